import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { Stepper } from '@/design/components/Stepper';
import { medicationSchema, type MedicationData } from '@/domain/entities';
import { createRequiredTextInputSchema, createTextInputSchema } from '@/domain/formSchemas';
import { MAX_INTERVAL_DAYS, MAX_TEXT_LENGTHS, MIN_INTERVAL_DAYS } from '@/domain/limits';
import { FormTextField } from '../forms/FormTextField';

type MedicationFormHandle = UseFormReturn<MedicationData, unknown, MedicationData>;

const NEW_MEDICATION: MedicationData = { name: '', defaultDose: '', intervalDays: 7, archived: false };

const formSchema = v.object({
  ...medicationSchema.entries,
  name: createRequiredTextInputSchema(MAX_TEXT_LENGTHS.medicationName),
  defaultDose: createTextInputSchema(MAX_TEXT_LENGTHS.dose),
});

export function useMedicationForm(medication: MedicationData | null): MedicationFormHandle {
  return useForm({ resolver: valibotResolver(formSchema), defaultValues: medication ?? NEW_MEDICATION });
}

export function MedicationFields({ form: { control } }: { form: MedicationFormHandle }): ReactNode {
  const { t } = useTranslation('injections', { keyPrefix: 'medications' });
  const {
    field: { value: intervalDays, onChange },
  } = useController({ control, name: 'intervalDays' });
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        maxLength={MAX_TEXT_LENGTHS.medicationName}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="defaultDose"
        label={t('defaultDose')}
        hint={t('defaultDoseHint')}
        maxLength={MAX_TEXT_LENGTHS.dose}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Divider />
      <Stepper
        label={t('interval')}
        value={intervalDays}
        valueText={t('intervalDays', { count: intervalDays })}
        min={MIN_INTERVAL_DAYS}
        max={MAX_INTERVAL_DAYS}
        onChange={onChange}
      />
    </Card>
  );
}
