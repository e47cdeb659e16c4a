import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { FieldError } from '@/design/components/FieldError';
import { Column, Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { useTheme, type ColorName } from '@/design/theme';
import { CONTROL_HEIGHT, radii } from '@/design/tokens';
import { SCALE_LEVELS, type ScaleLevel } from '@/domain/entities';
import { useServices } from '@/providers/services';
import { useValidationMessage } from '../forms/useValidationMessage';
import type { CheckInControl } from './checkInFormSchema';
import { MOOD_ICONS } from './moodIcons';

export function ScaleField({
  control,
  name,
}: {
  control: CheckInControl;
  name: 'mood' | 'energy';
}): ReactNode {
  const { t } = useTranslation('checkIns');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error);
  // A new check-in starts without a value.
  const selectedLevel = SCALE_LEVELS.find((level) => level === value);

  function selectColors(level: ScaleLevel): { foreground: ColorName; background: ColorName } {
    if (level === selectedLevel) return { foreground: 'onAccent', background: 'checkIn' };
    if (name === 'energy' && level < (selectedLevel ?? 0))
      return { foreground: 'checkIn', background: 'checkInTint' };
    return { foreground: 'secondaryText', background: 'background' };
  }

  function selectLevel(level: ScaleLevel): void {
    haptics.playSelection();
    onChange(level);
  }

  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm">
        <AppText variant="bodyStrong">{t(name)}</AppText>
        {selectedLevel && (
          <AppText variant="caption" color="secondaryText">
            {t(`${name}Levels.level${selectedLevel}`)}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label={t(name)} gap="sm">
        {SCALE_LEVELS.map((level) => {
          const { foreground, background } = selectColors(level);
          const MoodIcon = MOOD_ICONS[level];
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={level === selectedLevel}
              label={t('level', { scale: t(name), level })}
              accessibilityHint={t(`${name}Levels.level${level}`)}
              onPress={() => selectLevel(level)}
              style={[styles.level, { backgroundColor: colors[background] }]}
            >
              {name === 'mood' ? (
                <MoodIcon size={28} color={colors[foreground]} />
              ) : (
                <AppText variant="bodyStrong" color={foreground}>
                  {level}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  level: {
    flex: 1,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
