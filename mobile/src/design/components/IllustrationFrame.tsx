import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../useIsShortScreen';

export const ILLUSTRATION_SIZE = 168;
const SHORT_SCREEN_SCALE = 0.7;

/** Centres a drawing of `ILLUSTRATION_SIZE`, and shrinks it where it would push a button out of view. */
export function IllustrationFrame({ children }: { children: ReactNode }): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-hidden style={[styles.frame, isShortScreen && styles.smallFrame]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  smallFrame: {
    marginVertical: (ILLUSTRATION_SIZE * (SHORT_SCREEN_SCALE - 1)) / 2,
    transform: [{ scale: SHORT_SCREEN_SCALE }],
  },
});
