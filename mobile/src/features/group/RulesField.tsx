import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/design/components/CheckboxRow';
import { Footnote } from '@/design/components/Footnote';
import { useProfile } from '@/queries/profile';
import type { FieldProps } from '../forms/fieldProps';
import { useValidationMessage } from '../forms/useValidationMessage';
import { GroupRules } from './GroupRules';

export function RulesField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Input, Output, boolean>): ReactNode {
  const { t } = useTranslation('group');
  const { displayName } = useProfile();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useValidationMessage(fieldState.error);
  return (
    <>
      <GroupRules />
      <CheckboxRow label={t('rules.accept')} checked={value} onChange={onChange} error={error} />
      <Footnote icon={Eye} text={t('displayNameNote', { name: displayName })} />
    </>
  );
}
