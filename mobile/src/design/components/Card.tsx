import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme';
import { radii, spacing, type Spacing } from '../tokens';
import { SpringTouchable } from './SpringTouchable';

interface Props {
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ gap = 'md', style, children }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, { gap: spacing[gap] }, style]}>{children}</View>;
}

export function PressableCard({
  gap = 'md',
  style,
  ...touchableProps
}: Props & { label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return <SpringTouchable style={[styles.card, { gap: spacing[gap] }, style]} {...touchableProps} />;
}

const useStyles = createStylesHook(({ colors, cardElevation }) => ({
  card: { ...cardElevation, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
}));
