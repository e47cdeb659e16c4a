import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Accent } from '../theme';
import { radii, spacing } from '../tokens';
import { AppText } from './AppText';
import { Row } from './Layout';

interface Props {
  label: string;
  accent?: Accent;
  icon?: LucideIcon;
}

export function Badge({ label, accent = 'primary', icon: Icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${accent}Tint`] }]}>
      {Icon && <Icon size={14} color={colors[accent]} />}
      <AppText variant="captionStrong" color={accent}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.control },
});
