import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, MIN_TARGET_SIZE, radii } from '@/design/tokens';
import { CHART_PERIODS, type ChartPeriod } from '@/domain/weightProgress';

export function PeriodPicker({
  value,
  onChange,
}: {
  value: ChartPeriod;
  onChange: (period: ChartPeriod) => void;
}): ReactNode {
  const { t } = useTranslation('weight');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('chart.period')} gap="xs">
      {CHART_PERIODS.map((period) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === value}
          label={t(`chart.periods.${period}`)}
          accessibilityHint={t(`chart.periodNames.${period}`)}
          onPress={() => onChange(period)}
          style={[styles.period, period === value && styles.selectedPeriod]}
        >
          <AppText
            variant="label"
            color={period === value ? 'onAccent' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {t(`chart.periods.${period}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  period: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPeriod: { backgroundColor: colors.primary },
}));
