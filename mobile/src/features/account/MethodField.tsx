import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import type { CredentialMethod } from '@/domain/credentials';
import type { FieldProps } from '../forms/fieldProps';

export function MethodField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Input, Output, CredentialMethod>): ReactNode {
  const { t } = useTranslation('account');
  const { value, onChange } = useController({ control, name }).field;
  const options = [
    { value: 'password', label: t('fields.withPassword') },
    { value: 'passkey', label: t('fields.withPasskey') },
  ];
  return <SegmentedControl label={t('fields.method')} options={options} value={value} onChange={onChange} />;
}
