import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { currentPasswordSchema, emailSchema } from '@/domain/credentials';
import { useServices } from '@/providers/services';
import { useSignIn, useSignInWithPasskey } from '@/queries/auth';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const router = useRouter();
  const { runRequest, error } = useExclusiveRequest();
  const signIn = useSignIn();
  const signInWithPasskey = useSignInWithPasskey();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = (): void => runRequest(handleSubmit((values) => signIn.mutateAsync(values)));

  return (
    <AuthFormScreen
      title={t('signIn.title')}
      message={t('signIn.message')}
      submitLabel={t('signIn.action')}
      isSubmitting={signIn.isPending}
      error={error}
      onSubmit={submitForm}
    >
      <Card>
        <EmailField
          control={control}
          name="email"
          label={t('fields.email')}
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          onPress={() =>
            router.navigate({ pathname: '/reset-password', params: { email: getValues('email') } })
          }
        />
      </Card>
      {passkeys.isSupported && (
        <Button
          label={t('signIn.withPasskey')}
          icon={FingerprintPattern}
          variant="secondary"
          loading={signInWithPasskey.isPending}
          onPress={() => runRequest(signInWithPasskey.mutateAsync)}
        />
      )}
    </AuthFormScreen>
  );
}
