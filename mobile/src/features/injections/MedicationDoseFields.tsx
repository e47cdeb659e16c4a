import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { CheckboxRow } from '@/design/components/CheckboxRow';
import { Chip } from '@/design/components/Chip';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import { isSameDose } from '@/domain/dosePeriods';
import type { Medication } from '@/domain/entities';
import { DoseField } from './DoseField';
import type { InjectionFormHandle } from './injectionFormSchema';

export function MedicationDoseFields({
  form,
  medications,
}: {
  form: InjectionFormHandle;
  medications: Medication[];
}): ReactNode {
  const { t } = useTranslation('injections');
  const { control } = form;
  const [medicationId, dose] = useWatch({ control, name: ['medicationId', 'dose'] });
  const { field: defaultDoseField } = useController({ control, name: 'shouldUpdateDefaultDose' });
  const medication = medications.find(({ id }) => id === medicationId);
  const hasChoice = medications.length > 1;
  const isNewDose =
    medication !== undefined && dose.trim() !== '' && !isSameDose(dose, medication.defaultDose);

  function selectMedication({ id, defaultDose }: Medication): void {
    if (id === medicationId) return;
    form.setValue('medicationId', id, { shouldDirty: true });
    form.setValue('dose', defaultDose);
    form.setValue('shouldUpdateDefaultDose', false);
  }

  return (
    <Column gap="md">
      {hasChoice && (
        <Row role="radiogroup" aria-label={t('medication')} gap="sm" wrap>
          {medications.map((option) => (
            <Chip
              key={option.id}
              role="radio"
              accent="injection"
              label={option.name}
              selected={option.id === medicationId}
              onPress={() => selectMedication(option)}
            />
          ))}
        </Row>
      )}
      <DoseField control={control}>
        <Row gap="md" style={styles.doseLabel}>
          <IconTile icon={Syringe} accent="injection" />
          <AppText variant="bodyStrong">{hasChoice ? t('dose') : medication?.name}</AppText>
        </Row>
      </DoseField>
      {(isNewDose || defaultDoseField.value) && (
        <CheckboxRow
          label={t('makeDefaultDose', { dose })}
          checked={defaultDoseField.value}
          onChange={defaultDoseField.onChange}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ doseLabel: { maxWidth: '100%' } });
