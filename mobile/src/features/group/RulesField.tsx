import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { useProfile } from '@/queries/profile';
import type { FieldProps } from '../forms/fieldProps';
import { FormCheckboxField } from '../forms/FormCheckboxField';
import { GroupRules } from './GroupRules';

export function RulesField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Input, Output, boolean>): ReactNode {
  const { t } = useTranslation('group');
  const { displayName } = useProfile();
  return (
    <>
      <GroupRules />
      <Card gap="sm">
        <FormCheckboxField control={control} name={name} label={t('rules.accept')} />
        <Footnote icon={Eye} text={t('displayNameNote', { name: displayName })} />
      </Card>
    </>
  );
}
