import { useRouter } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { PressableCard } from '@/design/components/Card';
import { Column, Row } from '@/design/components/Layout';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import { toLocalDate } from '@/domain/timeZones';
import { calculatePercentChange } from '@/domain/units';
import { joinLabels } from '@/i18n/joinLabels';
import { formatRecentDate, formatRelativeDay } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import type { WeightSummary } from '@/queries/weightEntries';
import { WeightFigure } from '../weight/WeightFigure';
import { WeightSparkline } from './WeightSparkline';

export function WeightSummaryCard({ summary }: { summary: WeightSummary | null }): ReactNode {
  const { t } = useTranslation(['common', 'home', 'weight']);
  const router = useRouter();
  const locale = useLocale();
  const { weightUnit, startWeightKg } = useProfile();
  const isCompact = useIsCompactLayout();
  if (!summary) {
    return (
      <ListCard>
        <ListRow
          icon={Weight}
          title={t('noEntries')}
          subtitle={t('home:weight.emptyHint')}
          onPress={() => router.navigate('/weight/new')}
        />
      </ListCard>
    );
  }

  const { earliest, latest, recent } = summary;
  const caption = t('home:weight.caption', {
    when: formatRelativeDay(toLocalDate(latest.measuredAt, locale.timeZone), locale.today, t),
  });
  const startKg = startWeightKg ?? earliest.weightKg;
  const hasChange = startWeightKg !== null || earliest.id !== latest.id;
  const changeText = locale.formatWeightChange(startKg, latest.weightKg, weightUnit);
  const percentText = locale.formatSignedPercent(calculatePercentChange(startKg, latest.weightKg));
  const sinceText =
    startWeightKg === null
      ? t('weight:since', {
          date: formatRecentDate(toLocalDate(earliest.measuredAt, locale.timeZone), 'shortDayMonth', locale),
        })
      : t('weight:sinceStart');

  return (
    <PressableCard
      label={joinLabels(
        [
          caption,
          locale.formatWeight(latest.weightKg, weightUnit),
          hasChange && `${changeText}, ${percentText} ${sinceText}`,
        ],
        ', ',
      )}
      gap="xs"
      onPress={() => router.navigate({ pathname: '/diary', params: { section: 'weight' } })}
    >
      <Row gap="sm">
        <Column fill>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          <WeightFigure weightKg={latest.weightKg} />
        </Column>
        <WeightSparkline entries={recent} width={isCompact ? 80 : 132} />
      </Row>
      {hasChange && (
        <Row gap="sm" wrap>
          <Badge label={changeText} />
          <Badge label={percentText} />
          <AppText variant="caption" color="secondaryText">
            {sinceText}
          </AppText>
        </Row>
      )}
    </PressableCard>
  );
}
