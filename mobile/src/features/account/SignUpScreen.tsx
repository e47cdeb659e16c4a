import { valibotResolver } from '@hookform/resolvers/valibot';
import { usePreventRemove } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { useServices } from '@/providers/services';
import { useConfirmSignUp, useStartSignUp } from '@/queries/auth';
import { LegalLinks } from '../legal/LegalLinks';
import { useGoBack } from '../navigation/useGoBack';
import { CodeStep } from './CodeStep';
import { EmailField, MethodField, PasswordField } from './CredentialFields';
import { FormIntro } from './FormIntro';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useExclusiveRequest } from './useExclusiveRequest';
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
  const goBack = useGoBack();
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
  usePreventRemove(pending !== null, () => pending?.cancel());

  if (pending) return <CodeStep {...pending} />;
  return (
    <ScrollScreen
      onBack={goBack}
      footer={
        <>
          <RequestErrorBanner error={error} />
          <Button label={t('code.send')} loading={startSignUp.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormIntro icon={UserRoundPlus} title={t('signUp.title')} message={t('signUp.message')} />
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
            icon={FingerprintPattern}
            title={t('signUp.passkeyTitle')}
            subtitle={t('signUp.passkeyMessage')}
          />
        )}
      </Card>
      <LegalLinks />
    </ScrollScreen>
  );
}
