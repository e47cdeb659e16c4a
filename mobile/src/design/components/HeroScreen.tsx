import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { spacing } from '../tokens';
import { useIsShortScreen } from '../useIsShortScreen';
import { AppText } from './AppText';
import { HillsBackdrop } from './HillsBackdrop';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

export interface HeroScreenProps extends Pick<
  ScrollScreenProps,
  'onBack' | 'headerAction' | 'footer' | 'children'
> {
  title: string;
  message: string;
}

const HILLS_HEIGHT = 220;
/** The part of the hills below the text, which fades out behind the first card. */
const HILLS_OVERHANG = 135;
const OVERSCROLL_HEIGHT = 1000;

/** A step on the way into the app: its title stands on the blue hills. `children` must start with a card. */
export function HeroScreen({ title, message, children, ...screenProps }: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollScreen isBranded {...screenProps}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, !isShortScreen && styles.tallHero]}>
        <View style={styles.overscroll} />
        <View style={styles.hills}>
          <HillsBackdrop height={HILLS_HEIGHT} />
        </View>
        <AppText role="heading" variant="screenTitle" color="onHeader">
          {title}
        </AppText>
        <AppText color="onHeader">{message}</AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The margins cancel the padding of `ScrollScreen`.
  hero: {
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header,
  },
  tallHero: { paddingTop: spacing.xl, paddingBottom: spacing.xl },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  hills: { position: 'absolute', bottom: -HILLS_OVERHANG, left: 0, right: 0, height: HILLS_HEIGHT },
}));
