import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Chip } from '@/design/components/Chip';
import { Column, Row } from '@/design/components/Layout';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { SEVERITIES, SYMPTOM_CODES, type Severity, type SymptomCode } from '@/domain/entities';
import { useServices } from '@/providers/services';
import type { CheckInControl } from './checkInFormSchema';

export function SymptomsField({ control }: { control: CheckInControl }): ReactNode {
  const { t } = useTranslation('checkIns');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const {
    field: { value: symptoms, onChange },
  } = useController({ control, name: 'symptoms' });
  const unselectedCodes = SYMPTOM_CODES.filter((code) => !symptoms.some((symptom) => symptom.code === code));
  const severityOptions = SEVERITIES.map((value) => ({ value, label: t(`severities.${value}`) }));

  function changeSymptoms(nextSymptoms: typeof symptoms): void {
    haptics.playSelection();
    onChange(nextSymptoms);
  }

  const addSymptom = (code: SymptomCode): void => changeSymptoms([...symptoms, { code, severity: 'mild' }]);
  const removeSymptom = (code: SymptomCode): void =>
    changeSymptoms(symptoms.filter((symptom) => symptom.code !== code));
  const setSeverity = (code: SymptomCode, severity: Severity): void =>
    changeSymptoms(symptoms.map((symptom) => (symptom.code === code ? { code, severity } : symptom)));

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('symptomsTitle')}
      </AppText>
      {symptoms.map(({ code, severity }) => (
        <Row key={code} wrap>
          <Touchable
            role="checkbox"
            aria-checked
            label={t(`symptoms.${code}`)}
            onPress={() => removeSymptom(code)}
            style={styles.symptom}
          >
            <CircleCheck size={20} color={colors.checkIn} />
            <AppText variant="label">{t(`symptoms.${code}`)}</AppText>
          </Touchable>
          <Column style={styles.severity}>
            <SegmentedControl
              label={t('severityOf', { symptom: t(`symptoms.${code}`) })}
              options={severityOptions}
              value={severity}
              onChange={(nextSeverity) => setSeverity(code, nextSeverity)}
            />
          </Column>
        </Row>
      ))}
      <Row gap="sm" wrap>
        {unselectedCodes.map((code) => (
          <Chip
            key={code}
            role="checkbox"
            selected={false}
            label={t(`symptoms.${code}`)}
            onPress={() => addSymptom(code)}
          />
        ))}
      </Row>
    </Card>
  );
}

// The severity stays beside a short name and fills its own line below a long one.
const styles = StyleSheet.create({
  symptom: {
    flexGrow: 100,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  severity: { flexGrow: 1, minWidth: 204, maxWidth: '100%' },
});
