import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { FieldLabel } from '@/design/components/FieldLabel';
import { Column } from '@/design/components/Layout';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import type { ProfileData } from '@/domain/entities';
import {
  createNullableWeightInputSchema,
  createRequiredTextInputSchema,
  createWeightInputSchema,
} from '@/domain/formSchemas';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { toDisplayWeight, WEIGHT_UNITS, type WeightUnit } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { FormTextField } from '../forms/FormTextField';
import { useWeightRangeValues } from '../weight/useWeightRangeValues';

export type ProfileFormOutput = Pick<ProfileData, 'displayName' | 'weightUnit' | 'startWeightKg'>;
/** `startWeightKg` is typed in the selected unit; the schema converts it. */
type ProfileFormInput = Omit<ProfileFormOutput, 'startWeightKg'> & { startWeightKg: string };
type ProfileFormHandle = UseFormReturn<ProfileFormInput, unknown, ProfileFormOutput>;

const formSchema = v.variant(
  'weightUnit',
  WEIGHT_UNITS.map((unit) =>
    v.object({
      displayName: createRequiredTextInputSchema(MAX_TEXT_LENGTHS.displayName),
      weightUnit: v.literal(unit),
      startWeightKg: createNullableWeightInputSchema(unit),
    }),
  ),
);

export function useProfileForm({
  displayName,
  weightUnit,
  startWeightKg,
}: ProfileFormOutput): ProfileFormHandle {
  const { formatDecimal } = useLocale();
  const startWeightText =
    startWeightKg === null ? '' : formatDecimal(toDisplayWeight(startWeightKg, weightUnit));
  return useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { displayName, weightUnit, startWeightKg: startWeightText },
  });
}

export function ProfileFields({ form }: { form: ProfileFormHandle }): ReactNode {
  const { t } = useTranslation(['weight', 'settings']);
  const { formatDecimal } = useLocale();
  const { control } = form;
  const unit = useWatch({ control, name: 'weightUnit' });

  function selectUnit(nextUnit: WeightUnit): void {
    const startWeight = v.safeParse(createWeightInputSchema(unit), form.getValues('startWeightKg'));
    form.setValue('weightUnit', nextUnit, { shouldDirty: true });
    if (startWeight.success)
      form.setValue('startWeightKg', formatDecimal(toDisplayWeight(startWeight.output, nextUnit)));
  }

  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings:profile.name')}
        hint={t('settings:profile.nameHint')}
        maxLength={MAX_TEXT_LENGTHS.displayName}
        autoComplete="given-name"
      />
      <Column gap="xs">
        <FieldLabel text={t('unit')} />
        <SegmentedControl
          label={t('unit')}
          options={WEIGHT_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unit}
          onChange={selectUnit}
        />
      </Column>
      <FormTextField
        control={control}
        name="startWeightKg"
        label={t('startWeight', { unit })}
        hint={t('startWeightHint')}
        messageValues={useWeightRangeValues(unit)}
        inputMode="decimal"
      />
    </Card>
  );
}
