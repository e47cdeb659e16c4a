import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { IconTile } from '@/design/components/IconTile';
import { Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { spacing } from '@/design/tokens';
import type { Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import { formatDayLabel } from '@/i18n/relativeDates';
import { useAccount } from '@/providers/account';
import { useLocale } from '@/providers/LocaleProvider';
import { useRejectedChanges, useSyncOverview, useSyncStatus } from '@/queries/sync';
import { useGoBack } from '../navigation/useGoBack';
import { RejectedChangeCard } from './RejectedChangeCard';
import { useSyncSummary } from './useSyncSummary';

function ValueRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Row accessible gap="sm" justify="space-between" style={styles.valueRow}>
      <AppText>{label}</AppText>
      <AppText variant="bodyStrong" tabular>
        {value}
      </AppText>
    </Row>
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { t: translateCommon } = useTranslation();
  const locale = useLocale();
  const { syncEngine } = useAccount();
  const { isSyncing } = useSyncStatus();
  const { icon, title, message, problem } = useSyncSummary();
  const { data: rejectedChanges = [] } = useRejectedChanges();

  function formatSyncTime(timestamp: Timestamp): string {
    const day = formatDayLabel(
      toLocalDate(timestamp, locale.timeZone),
      'shortDayMonth',
      locale,
      translateCommon,
    );
    return `${day}, ${locale.formatTime(timestamp)}`;
  }

  return (
    <ScrollScreen
      title={t('title')}
      onBack={useGoBack()}
      footer={
        <Button label={t('syncNow')} icon={RefreshCw} loading={isSyncing} onPress={syncEngine.requestSync} />
      }
    >
      <Card>
        <Row gap="md">
          <IconTile icon={icon} accent={problem ? 'photo' : 'primary'} size={52} />
          <AppText aria-live="polite" variant="cardTitle">
            {title}
          </AppText>
        </Row>
        <AppText color="secondaryText">{message}</AppText>
      </Card>
      {rejectedChanges.length > 0 && (
        <Section title={t('rejected.title')}>
          {rejectedChanges.map((change) => (
            <RejectedChangeCard key={change.id} change={change} />
          ))}
        </Section>
      )}
      <QueryState query={useSyncOverview()}>
        {({ lastSyncedAt, waitingCount, pendingUploadCount }) => (
          <ListCard>
            <ValueRow
              label={t('lastSync')}
              value={lastSyncedAt ? formatSyncTime(lastSyncedAt) : t('never')}
            />
            <ValueRow label={t('waitingChanges')} value={waitingCount} />
            <ValueRow label={t('waitingUploads')} value={pendingUploadCount} />
          </ListCard>
        )}
      </QueryState>

      <Footnote icon={Lock} text={t('footnote')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ valueRow: { paddingVertical: spacing.lg } });
