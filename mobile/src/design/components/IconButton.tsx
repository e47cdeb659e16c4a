import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStylesHook, useTheme, type ColorName } from '../theme';
import { MIN_TARGET_SIZE, radii } from '../tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  neutral: 'text',
  tinted: 'primary',
  plain: 'secondaryText',
  onHeader: 'onHeader',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({ label, icon: Icon, onPress, variant = 'neutral', disabled }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon size={22} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  neutral: { backgroundColor: colors.divider },
  tinted: { backgroundColor: colors.primaryTint },
  plain: {},
  onHeader: { backgroundColor: colors.onHeaderTint },
  disabled: { opacity: 0.35 },
}));
