import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The background and header of a screen whose content scrolls itself, such as a virtualised list. */
export function Screen({ children, ...headerProps }: ScreenHeaderProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[{ paddingTop: insets.top }, headerProps.isBranded && styles.brandedHeader]}>
        <ScreenHeader {...headerProps} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  brandedHeader: { backgroundColor: colors.header },
}));
