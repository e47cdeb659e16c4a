import { valibotResolver } from '@hookform/resolvers/valibot';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { useServices } from '@/providers/services';
import { useConfirmSignUp, useStartSignUp } from '@/queries/auth';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { LegalLinks } from '../legal/LegalLinks';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { MethodField } from './MethodField';
import { PasswordField } from './PasswordField';
import { useVerification } from './useVerification';

const signUpSchema = v.pipe(
  v.variant('method', [
    v.object({ method: v.literal('password'), email: emailSchema, password: newPasswordSchema }),
    v.object({ method: v.literal('passkey'), email: emailSchema, password: v.string() }),
  ]),
  v.transform(({ method, email, password }) => ({
    email,
    password: method === 'password' ? password : null,
  })),
);

type SignUpInput = v.InferInput<typeof signUpSchema>;
type SignUpOutput = v.InferOutput<typeof signUpSchema>;

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const { runRequest, error } = useExclusiveRequest();
  const startSignUp = useStartSignUp();
  const { requestCode, pending } = useVerification<SignUpOutput>(
    startSignUp.mutateAsync,
    useConfirmSignUp().mutateAsync,
  );
  const { control, handleSubmit, setFocus } = useForm<SignUpInput, unknown, SignUpOutput>({
    resolver: valibotResolver(signUpSchema),
    defaultValues: { method: 'password', email: '', password: '' },
  });
  const usesPassword = useWatch({ control, name: 'method' }) === 'password';
  const submitForm = (): void => runRequest(handleSubmit(requestCode));

  return (
    <AuthFormScreen
      title={t('signUp.title')}
      message={t('signUp.message')}
      submitLabel={t('code.send')}
      isSubmitting={startSignUp.isPending}
      error={error}
      onSubmit={submitForm}
      pendingVerification={pending}
    >
      <Card gap="lg">
        <EmailField
          control={control}
          name="email"
          label={t('fields.email')}
          onSubmitEditing={usesPassword ? () => setFocus('password') : submitForm}
        />
        {passkeys.isSupported && <MethodField control={control} name="method" />}
        {usesPassword ? (
          <PasswordField
            control={control}
            name="password"
            label={t('fields.password')}
            isNew
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        ) : (
          <ListRow
            isFlush
            icon={FingerprintPattern}
            title={t('signUp.passkeyTitle')}
            subtitle={t('signUp.passkeyMessage')}
          />
        )}
      </Card>
      <LegalLinks />
    </AuthFormScreen>
  );
}
