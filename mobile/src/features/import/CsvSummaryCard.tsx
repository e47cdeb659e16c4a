import { extent } from 'd3-array';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { FigureRow } from '@/design/components/FigureRow';
import { Column, Row } from '@/design/components/Layout';
import { ListRow } from '@/design/components/ListRow';
import { spacing } from '@/design/tokens';
import { useCardContentWidth } from '@/design/useCardContentWidth';
import type { CsvContent } from '@/domain/import/csvTypes';
import type { ImportPlan } from '@/domain/import/importPlan';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import { WeightSparkline } from '../home/WeightSparkline';

interface Props {
  fileName: string;
  content: CsvContent;
  plan: ImportPlan;
}

export function CsvSummaryCard({ fileName, content, plan }: Props): ReactNode {
  const { t } = useTranslation(['import', 'report']);
  const { formatDate, formatWeight, timeZone } = useLocale();
  const unit = useProfile().weightUnit;
  const chartWidth = useCardContentWidth();
  const { weights, injections } = content;
  const times = [
    ...weights.map(({ measuredAt }) => measuredAt),
    ...injections.map(({ injectedAt }) => injectedAt),
  ];
  const [start, end] = extent(times).map(
    (time) => time && formatDate(toLocalDate(time, timeZone), 'shortDayMonthYear'),
  );
  const figures = [
    { label: t('preview.weights'), value: plan.weights.length },
    { label: t('preview.injections'), value: plan.injections.length },
    { label: t('preview.duplicates'), value: plan.duplicateCount },
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={FileSpreadsheet}
        accent="checkIn"
        title={fileName}
        subtitle={start && t('report:dateRange', { start, end })}
      />
      {weights.length > 1 && (
        <Column gap="xs">
          <WeightSparkline entries={weights} width={chartWidth} />
          <Row justify="space-between">
            {[...weights.slice(0, 1), ...weights.slice(-1)].map(({ weightKg }, index) => (
              <AppText key={index} variant="captionStrong" color="primary">
                {formatWeight(weightKg, unit)}
              </AppText>
            ))}
          </Row>
        </Column>
      )}
      <Divider />
      <FigureRow figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
