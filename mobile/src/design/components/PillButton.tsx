import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Accent } from '../theme';
import { MIN_TARGET_SIZE, radii, spacing } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Replaces `label` for screen readers when that alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: LucideIcon;
  accent?: Accent;
  variant?: 'tinted' | 'plain';
}

/** A small button beside a title or in a row. */
export function PillButton({
  label,
  accessibilityLabel,
  onPress,
  icon: Icon,
  accent = 'primary',
  variant = 'tinted',
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.pill, variant === 'tinted' && { backgroundColor: colors[`${accent}Tint`] }]}
    >
      {Icon && <Icon size={16} color={colors[accent]} />}
      <AppText variant="label" color={accent}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
