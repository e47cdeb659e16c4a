import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { useConfirmPasswordReset, useStartPasswordReset } from '@/queries/auth';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useVerification } from './useVerification';

const resetSchema = v.object({ email: emailSchema, newPassword: newPasswordSchema });

export function PasswordResetScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { runRequest, error } = useExclusiveRequest();
  const startReset = useStartPasswordReset();
  const { requestCode, pending } = useVerification<v.InferOutput<typeof resetSchema>>(
    startReset.mutateAsync,
    useConfirmPasswordReset().mutateAsync,
  );
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(resetSchema),
    defaultValues: { email, newPassword: '' },
  });
  const submitForm = (): void => runRequest(handleSubmit(requestCode));

  return (
    <AuthFormScreen
      title={t('passwordReset.title')}
      message={t('passwordReset.message')}
      submitLabel={t('code.send')}
      isSubmitting={startReset.isPending}
      error={error}
      onSubmit={submitForm}
      pendingVerification={pending}
    >
      <Card>
        <EmailField
          control={control}
          name="email"
          label={t('fields.email')}
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t('fields.newPassword')}
          isNew
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Footnote text={t('reauthentication.footnote')} />
    </AuthFormScreen>
  );
}
