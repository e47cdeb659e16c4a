import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { clamp, useSharedValue } from 'react-native-reanimated';
import * as v from 'valibot';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook, useTheme } from '@/design/theme';
import { fonts, spacing } from '@/design/tokens';
import type { WeightEntry } from '@/domain/entities';
import { createWeightInputSchema } from '@/domain/formSchemas';
import { toLocalDate } from '@/domain/timeZones';
import { parseDecimal, toDisplayWeight, type WeightUnit } from '@/domain/units';
import { getWeightRange } from '@/domain/weightProgress';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useValidationMessage } from '../forms/useValidationMessage';
import { useWeightRangeValues } from './useWeightRangeValues';
import type { WeightFormInput, WeightFormOutput } from './weightFormSchema';
import { WeightRuler } from './WeightRuler';

interface Props {
  control: Control<WeightFormInput, unknown, WeightFormOutput>;
  unit: WeightUnit;
  previousEntry: WeightEntry | null;
}

const EMPTY_RULER_POSITION_KG = 90;
const DIGIT_WIDTH = 41;
const SEPARATOR_WIDTH = 20;

function calculateInputWidth(text: string): number {
  const digitCount = text.replace(/[.,]/, '').length;
  return clamp(digitCount, 2, 5) * DIGIT_WIDTH + SEPARATOR_WIDTH;
}

export function WeightField({ control, unit, previousEntry }: Props): ReactNode {
  const { t } = useTranslation('weight');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const locale = useLocale();
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({ control, name: 'weightKg' });
  const { min, max } = getWeightRange(unit);
  const error = useValidationMessage(fieldState.error, useWeightRangeValues(unit));
  const dragPosition = useSharedValue<number | null>(null);
  const typedValue = parseDecimal(text);
  const rulerValue = Number.isNaN(typedValue)
    ? toDisplayWeight(previousEntry?.weightKg ?? EMPTY_RULER_POSITION_KG, unit)
    : clamp(typedValue, min, max);
  const rulerText = locale.formatDecimal(rulerValue);

  function describeChange(): string | null {
    const result = v.safeParse(createWeightInputSchema(unit), text);
    if (!previousEntry || !result.success) return null;
    const change = locale.formatWeightChange(previousEntry.weightKg, result.output, unit);
    const date = toLocalDate(previousEntry.measuredAt, locale.timeZone);
    if (date === locale.today) return t('changeSinceLastEntry', { change });
    return t('changeSince', { change, date: formatRecentDate(date, 'dayMonth', locale) });
  }
  const changeLabel = describeChange();

  return (
    <Card style={styles.card}>
      <Row align="baseline" gap="xs">
        <TextInput
          ref={ref}
          aria-label={t('weight')}
          value={text}
          onChangeText={(nextText) => {
            dragPosition.set(null);
            onChange(nextText);
          }}
          // A ruler that is still coasting would overwrite what the user types.
          onFocus={() => dragPosition.set(null)}
          autoFocus={text === ''}
          selectTextOnFocus
          inputMode="decimal"
          keyboardAppearance={colorScheme}
          allowFontScaling={false}
          placeholder={rulerText}
          placeholderTextColor={colors.outline}
          style={[styles.input, { width: calculateInputWidth(text || rulerText) }]}
        />
        <AppText variant="cardTitle" color="secondaryText" allowFontScaling={false}>
          {unit}
        </AppText>
      </Row>
      <Column justify="center" style={styles.status}>
        {error === undefined && changeLabel !== null && <Badge label={changeLabel} />}
        <FieldError message={error} />
      </Column>
      <WeightRuler
        value={rulerValue}
        valueText={`${rulerText} ${unit}`}
        min={min}
        max={max}
        dragPosition={dragPosition}
        onChange={(value) => onChange(locale.formatDecimal(value))}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('rulerHint')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  input: {
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.bold,
    fontSize: 64,
    fontVariant: ['tabular-nums'],
    letterSpacing: -2,
    textAlign: 'center',
    color: colors.text,
  },
  status: { minHeight: 30, maxWidth: '100%' },
}));
