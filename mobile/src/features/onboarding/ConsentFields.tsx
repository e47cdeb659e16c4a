import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CheckboxRow } from '@/design/components/CheckboxRow';
import { confirmationSchema } from '@/domain/formSchemas';
import { useValidationMessage } from '../forms/useValidationMessage';

/** Recorded with the consent. Change it whenever the meaning of the consent texts changes. */
export const CONSENT_VERSION = '2027-01';

const formSchema = v.object({ disclaimer: confirmationSchema, consent: confirmationSchema });

type ConsentValues = v.InferInput<typeof formSchema>;
type ConsentFormHandle = UseFormReturn<ConsentValues, unknown, ConsentValues>;

export function useConsentForm(): ConsentFormHandle {
  return useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { disclaimer: false, consent: false },
  });
}

export function ConsentFields({ form }: { form: ConsentFormHandle }): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const router = useRouter();
  return (
    <>
      <Card>
        <AppText variant="caption" color="secondaryText">
          {t('common:disclaimer')}
        </AppText>
        <ConfirmationField form={form} name="disclaimer" />
      </Card>
      <Card>
        <AppText variant="caption" color="secondaryText">
          {t('consent.storage')}
        </AppText>
        <ConfirmationField form={form} name="consent" />
      </Card>
      <Button
        variant="text"
        label={t('consent.privacyNotice')}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </>
  );
}

function ConfirmationField({
  form,
  name,
}: {
  form: ConsentFormHandle;
  name: keyof ConsentValues;
}): ReactNode {
  const { t } = useTranslation('onboarding');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <CheckboxRow
      label={t(`consent.${name}`)}
      checked={value}
      onChange={onChange}
      error={useValidationMessage(fieldState.error)}
    />
  );
}
