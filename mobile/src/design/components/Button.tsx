import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStylesHook, useTheme, type ColorName } from '../theme';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, radii, spacing } from '../tokens';
import { AppText } from './AppText';
import { SpringTouchable } from './SpringTouchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  destructive: 'error',
  text: 'primary',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  disabled = false,
  loading = false,
}: Props): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  return (
    <SpringTouchable
      label={label}
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        Icon && <Icon size={20} color={iconColor} />
      )}
      <AppText variant="bodyStrong" color={labelColor} align="center">
        {label}
      </AppText>
    </SpringTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1.5, borderColor: colors.primary },
  destructive: { backgroundColor: colors.errorTint },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
}));
