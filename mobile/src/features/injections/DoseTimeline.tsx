import { useRouter } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Column, Row } from '@/design/components/Layout';
import { PillButton } from '@/design/components/PillButton';
import { createStylesHook } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { DosePeriod } from '@/domain/dosePeriods';
import { joinLabels } from '@/i18n/joinLabels';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';

const INITIAL_PERIOD_COUNT = 2;
const PERIODS_PER_PAGE = 20;

export function DoseTimeline({ periods }: { periods: DosePeriod[] }): ReactNode {
  const { t } = useTranslation('injections');
  const router = useRouter();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PERIOD_COUNT);
  const visiblePeriods = periods.slice(-visibleCount).reverse();
  const hasEarlierPeriods = periods.length > visibleCount;
  return (
    <Card gap="sm" style={hasEarlierPeriods && styles.expandableCard}>
      <Row gap="sm" justify="space-between" wrap>
        <AppText role="heading" variant="bodyStrong">
          {t('dosePeriods.title')}
        </AppText>
        <PillButton
          label={t('medications.title')}
          accessibilityLabel={t('medications.manage')}
          icon={Pill}
          accent="injection"
          onPress={() => router.navigate('/medications')}
        />
      </Row>
      <Column>
        {visiblePeriods.map((period, index) => (
          <PeriodRow key={index} period={period} isLast={index === visiblePeriods.length - 1} />
        ))}
      </Column>
      {hasEarlierPeriods && (
        <Button
          variant="text"
          label={t('dosePeriods.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PERIODS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

function PeriodRow({ period, isLast }: { period: DosePeriod; isLast: boolean }): ReactNode {
  const { t } = useTranslation('injections', { keyPrefix: 'dosePeriods' });
  const styles = useStyles();
  const locale = useLocale();
  const { weightUnit } = useProfile();
  const { weightChange } = period;
  const dateText = t(period.isOngoing ? 'since' : 'range', {
    startDate: formatRecentDate(period.startDate, 'shortDayMonth', locale),
    endDate: formatRecentDate(period.endDate, 'shortDayMonth', locale),
  });
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, period.isOngoing && styles.ongoingMarker]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spacedContent}>
        <Row gap="sm" style={styles.titleRow}>
          <Row fill wrap align="baseline" style={styles.title}>
            {period.dose !== '' && <AppText variant="bodyStrong">{period.dose}</AppText>}
            <AppText variant="caption">{period.medicationName}</AppText>
          </Row>
          {weightChange && (
            <Badge label={locale.formatWeightChange(weightChange.startKg, weightChange.endKg, weightUnit)} />
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {joinLabels([dateText, t('injectionCount', { count: period.injectionCount })])}
        </AppText>
        {!weightChange && (
          <AppText variant="caption" color="secondaryText">
            {t('noWeightChange')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  expandableCard: { paddingBottom: spacing.xs },
  marker: {
    width: 14,
    height: 14,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.injection,
  },
  ongoingMarker: { backgroundColor: colors.injection },
  connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.injectionTint },
  title: { columnGap: spacing.sm },
  titleRow: { minHeight: 30 },
  spacedContent: { paddingBottom: spacing.md },
}));
