import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { Section } from '@/design/components/Section';
import { useToast } from '@/design/components/ToastProvider';
import type { ReauthenticationChoice } from '@/domain/credentials';
import { useCredentials } from '@/queries/credentials';
import { FormScreen, type ActionResult } from '../forms/FormScreen';
import { MethodField } from './MethodField';
import { PasswordField } from './PasswordField';
import { isCancellation, useDescribeRequestError } from './useDescribeRequestError';

interface Values {
  reauthentication: ReauthenticationChoice;
}

export const INITIAL_REAUTHENTICATION: ReauthenticationChoice = { method: 'password', password: '' };

/** Offers the methods that the account has. Until they are known, it asks for the password. */
function ReauthenticationFields(): ReactNode {
  const { t } = useTranslation('account');
  const { control, setValue } = useFormContext<Values>();
  const { hasPassword = true, passkeys = [] } = useCredentials().data ?? {};
  const method = useWatch({ control, name: 'reauthentication.method' });

  useEffect(() => {
    if (!hasPassword) setValue('reauthentication.method', 'passkey');
  }, [hasPassword, setValue]);

  return (
    <Section title={t('reauthentication.title')}>
      <Card>
        {hasPassword && passkeys.length > 0 && (
          <MethodField control={control} name="reauthentication.method" />
        )}
        {method === 'password' ? (
          <PasswordField
            control={control}
            name="reauthentication.password"
            label={t('fields.currentPassword')}
          />
        ) : (
          <Footnote icon={FingerprintPattern} text={t('reauthentication.passkeyHint')} />
        )}
      </Card>
    </Section>
  );
}

interface Props<Input extends Values, Output> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSubmit: (values: Output) => Promise<void>;
  /** Shown as the form closes. Without it the form stays open, because another step follows. */
  successMessage?: string;
  children: ReactNode;
}

/** A form that changes a credential, and therefore also asks for the current password or a passkey. */
export function ReauthenticatedForm<Input extends Values, Output>({
  onSubmit,
  successMessage,
  children,
  ...screenProps
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation('account');
  const describeError = useDescribeRequestError();
  const showToast = useToast();

  async function saveValues(values: Output): Promise<ActionResult> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
    if (successMessage === undefined) return 'cancelled';
    showToast({ message: successMessage });
    return 'completed';
  }

  return (
    <FormScreen {...screenProps} onSave={saveValues} describeError={describeError}>
      <Card>{children}</Card>
      <FormProvider {...screenProps.form}>
        <ReauthenticationFields />
      </FormProvider>
      <Footnote text={t('reauthentication.footnote')} />
    </FormScreen>
  );
}
