import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeading } from '@/design/components/CardHeading';
import { Footnote } from '@/design/components/Footnote';
import { Column, Row } from '@/design/components/Layout';
import { useTheme, type ColorName } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii } from '@/design/tokens';
import { calculateSymptomGrid, MIN_GRID_CHECK_IN_COUNT, type SymptomGrid } from '@/domain/symptomStatistics';
import { useLocale } from '@/providers/LocaleProvider';
import type { CheckInHistory } from '@/queries/checkIns';

export function SymptomGridCard({ history }: { history: CheckInHistory }): ReactNode {
  const { t } = useTranslation('checkIns', { keyPrefix: 'grid' });
  const { formatDate } = useLocale();
  const grid = calculateSymptomGrid(history.checkIns, history.injectionDates);

  function renderContent(): ReactNode {
    if (!grid)
      return (
        <AppText color="secondaryText">{t('notEnoughData', { minCount: MIN_GRID_CHECK_IN_COUNT })}</AppText>
      );
    if (grid.rows.length === 0) return <AppText color="secondaryText">{t('noSymptoms')}</AppText>;
    return <GridTable grid={grid} />;
  }

  return (
    <Card>
      <CardHeading
        title={t('title')}
        caption={t('range', {
          startDate: formatDate(history.range.startDate, 'monthYear'),
          endDate: formatDate(history.range.endDate, 'monthYear'),
        })}
      />
      {renderContent()}
    </Card>
  );
}

function selectCellColors(
  dayCount: number,
  checkInCount: number,
): { foreground: ColorName; background: ColorName } {
  if (dayCount === 0) return { foreground: 'secondaryText', background: 'background' };
  if (dayCount * 2 < checkInCount) return { foreground: 'checkIn', background: 'checkInTint' };
  return { foreground: 'onAccent', background: 'checkIn' };
}

function GridTable({ grid }: { grid: SymptomGrid }): ReactNode {
  const { t } = useTranslation('checkIns');
  const { colors } = useTheme();
  return (
    <>
      <Column aria-hidden gap="xs">
        <AppText variant="small" color="injection" align="center">
          {t('grid.columns')}
        </AppText>
        <Row gap="xs">
          {grid.checkInCounts.map((_, dayOffset) => (
            <Column key={dayOffset} fill>
              <AppText variant="captionStrong" color="injection" align="center">
                {dayOffset}
              </AppText>
            </Column>
          ))}
        </Row>
      </Column>
      {grid.rows.map(({ code, dayCounts }) => (
        <Column key={code} gap="xs">
          <AppText variant="captionStrong">{t(`symptoms.${code}`)}</AppText>
          <Row gap="xs">
            {dayCounts.map((dayCount, dayOffset) => {
              const checkInCount = grid.checkInCounts[dayOffset] ?? 0;
              const { foreground, background } = selectCellColors(dayCount, checkInCount);
              return (
                <View
                  key={dayOffset}
                  accessible
                  role="img"
                  aria-label={t('grid.cell', {
                    symptom: t(`symptoms.${code}`),
                    dayOffset,
                    dayCount,
                    checkInCount,
                  })}
                  style={[styles.cell, { backgroundColor: colors[background] }]}
                >
                  <AppText
                    variant="small"
                    color={foreground}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                  >
                    {checkInCount === 0 ? '–' : `${dayCount}/${checkInCount}`}
                  </AppText>
                </View>
              );
            })}
          </Row>
        </Column>
      ))}
      <Footnote text={t('grid.legend')} />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
