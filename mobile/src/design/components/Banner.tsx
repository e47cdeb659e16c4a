import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Accent } from '../theme';
import { MIN_TARGET_SIZE, radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useIsLargeText } from '../useIsLargeText';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  accent?: Accent;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, accent = 'primary', icon, action }: Props): ReactNode {
  const { colors } = useTheme();
  const isError = accent === 'error';
  const Icon = icon ?? (isError ? CircleAlert : Info);
  const isLargeText = useIsLargeText();
  useAnnouncement(isError ? message : undefined);
  return (
    <Row gap="md" align="flex-start" style={[styles.banner, { backgroundColor: colors[`${accent}Tint`] }]}>
      {!isLargeText && <Icon size={20} color={colors[accent]} />}
      <Column fill>
        <AppText role={isError ? 'alert' : undefined} variant="label" color={isError ? 'error' : 'text'}>
          {message}
        </AppText>
        {action && (
          <Touchable {...action} style={styles.action}>
            <AppText variant="label" color={accent} style={styles.actionText}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.lg },
  action: { minHeight: MIN_TARGET_SIZE, marginBottom: -spacing.sm, justifyContent: 'center' },
  actionText: { textDecorationLine: 'underline' },
});
