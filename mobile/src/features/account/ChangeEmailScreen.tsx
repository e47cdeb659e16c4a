import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useToast } from '@/design/components/ToastProvider';
import { emailSchema, reauthenticationSchema } from '@/domain/credentials';
import { useConfirmEmailChange, useStartEmailChange } from '@/queries/credentials';
import { useGoBack } from '../navigation/useGoBack';
import { CodeStep } from './CodeStep';
import { EmailField } from './EmailField';
import { INITIAL_REAUTHENTICATION, ReauthenticatedForm } from './ReauthenticatedForm';
import { useVerification } from './useVerification';

const emailChangeSchema = v.object({ email: emailSchema, reauthentication: reauthenticationSchema });

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation('account');
  const goBack = useGoBack();
  const showToast = useToast();
  const confirmChange = useConfirmEmailChange();
  const form = useForm({
    resolver: valibotResolver(emailChangeSchema),
    defaultValues: { email: '', reauthentication: INITIAL_REAUTHENTICATION },
  });
  const { requestCode, pending } = useVerification<v.InferOutput<typeof emailChangeSchema>>(
    useStartEmailChange().mutateAsync,
    async (input) => {
      await confirmChange.mutateAsync(input);
      showToast({ message: t('changeEmail.success') });
      goBack();
    },
  );

  if (pending) return <CodeStep {...pending} />;
  return (
    <ReauthenticatedForm
      title={t('changeEmail.title')}
      saveLabel={t('code.send')}
      form={form}
      onSubmit={requestCode}
    >
      <EmailField control={form.control} name="email" label={t('changeEmail.label')} returnKeyType="done" />
    </ReauthenticatedForm>
  );
}
