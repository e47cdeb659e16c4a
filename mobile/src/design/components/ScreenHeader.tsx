import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  title?: string;
  /** A pushed screen has Back. */
  onBack?: () => void;
  /** A modal screen has Close. */
  onClose?: () => void;
  headerAction?: ReactNode;
  /** Draws the header in the app's blue, for `HeroScreen`. */
  isBranded?: boolean;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  headerAction,
  isBranded,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTopLevel = !onBack && !onClose;
  return (
    <Row gap="sm" style={styles.header}>
      {onBack && (
        <IconButton
          label={t('back')}
          icon={ChevronLeft}
          variant={isBranded ? 'onHeader' : 'neutral'}
          onPress={onBack}
        />
      )}
      <Column fill style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isTopLevel ? 'screenTitle' : 'cardTitle'}
            numberOfLines={isTopLevel ? 1 : 2}
          >
            {title}
          </AppText>
        )}
      </Column>
      {headerAction}
      {onClose && <IconButton label={t('close')} icon={X} onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { paddingLeft: spacing.xs },
});
