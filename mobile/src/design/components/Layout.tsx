import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../tokens';

interface Props extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that the siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: Props): ReactNode {
  const layoutStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...columnProps
}: Props & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
});
