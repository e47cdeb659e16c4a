import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type ColorName } from '../theme';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for numbers in a column. */
  tabular?: boolean;
}

// Text that is already large grows less, as it does in the platforms' own apps.
const VARIANT_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  screenTitle: 1.4,
  cardTitle: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={VARIANT_FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
