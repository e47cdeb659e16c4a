import { valibotResolver } from '@hookform/resolvers/valibot';
import { usePreventRemove } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { emailSchema, newPasswordSchema } from '@/domain/credentials';
import { useConfirmPasswordReset, useStartPasswordReset } from '@/queries/auth';
import { useGoBack } from '../navigation/useGoBack';
import { CodeStep } from './CodeStep';
import { EmailField, PasswordField } from './CredentialFields';
import { FormIntro } from './FormIntro';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useExclusiveRequest } from './useExclusiveRequest';
import { useVerification } from './useVerification';

const resetSchema = v.object({ email: emailSchema, newPassword: newPasswordSchema });

export function PasswordResetScreen(): ReactNode {
  const { t } = useTranslation('account');
  const goBack = useGoBack();
  const { runRequest, error } = useExclusiveRequest();
  const startReset = useStartPasswordReset();
  const { requestCode, pending } = useVerification<v.InferOutput<typeof resetSchema>>(
    startReset.mutateAsync,
    useConfirmPasswordReset().mutateAsync,
  );
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(resetSchema),
    defaultValues: { email: '', newPassword: '' },
  });
  const submitForm = (): void => runRequest(handleSubmit(requestCode));
  usePreventRemove(pending !== null, () => pending?.cancel());

  if (pending) return <CodeStep {...pending} />;
  return (
    <ScrollScreen
      onBack={goBack}
      footer={
        <>
          <RequestErrorBanner error={error} />
          <Button label={t('code.send')} loading={startReset.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormIntro icon={KeyRound} title={t('passwordReset.title')} message={t('passwordReset.message')} />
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
    </ScrollScreen>
  );
}
