import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { durationsMs, spacing } from '../tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { ModalOverlay } from './ModalOverlay';
import { TitledMessage } from './TitledMessage';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

interface Props extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  destructive,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalOverlay label={title} justify="center" onDismiss={() => onClose(false)}>
      <Animated.View entering={FadeInDown.duration(durationsMs.short)} style={styles.dialog}>
        <Card style={styles.card}>
          <ScrollView testID="dialog" bounces={false} contentContainerStyle={styles.content}>
            <Column gap="sm" align="center">
              {icon && <IconTile icon={icon} accent={destructive ? 'error' : 'primary'} size={52} />}
              <TitledMessage title={title} message={message} />
            </Column>
            <Column gap="xs">
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : 'primary'}
                onPress={() => onClose(true)}
              />
              <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={() => onClose(false)} />
            </Column>
          </ScrollView>
        </Card>
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '86%', maxWidth: 380, maxHeight: '80%', alignSelf: 'center' },
  card: { flexShrink: 1, padding: 0 },
  content: { gap: 20, padding: spacing.xl, paddingBottom: spacing.md },
});
