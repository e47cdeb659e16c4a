import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';
import { spacing } from '../tokens';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

export interface ScrollScreenProps extends ScreenHeaderProps {
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards. It keeps the focused field and the footer above the keyboard. */
export function ScrollScreen({ footer, children, ...headerProps }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        // A hardware keyboard must be able to scroll a screen that has no control.
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
