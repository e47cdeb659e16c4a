import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { newPasswordSchema, reauthenticationSchema } from '@/domain/credentials';
import { useChangePassword, useCredentials } from '@/queries/credentials';
import { PasswordField } from './PasswordField';
import { INITIAL_REAUTHENTICATION, ReauthenticatedForm } from './ReauthenticatedForm';

const passwordChangeSchema = v.object({
  newPassword: newPasswordSchema,
  reauthentication: reauthenticationSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('account');
  const isFirstPassword = useCredentials().data?.hasPassword === false;
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useForm({
    resolver: valibotResolver(passwordChangeSchema),
    defaultValues: { newPassword: '', reauthentication: INITIAL_REAUTHENTICATION },
  });
  return (
    <ReauthenticatedForm
      title={t(isFirstPassword ? 'changePassword.firstTitle' : 'changePassword.title')}
      form={form}
      onSubmit={changePassword}
      successMessage={t('changePassword.success')}
    >
      <PasswordField control={form.control} name="newPassword" label={t('fields.newPassword')} isNew />
    </ReauthenticatedForm>
  );
}
