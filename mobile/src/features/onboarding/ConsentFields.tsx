import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { confirmationSchema } from '@/domain/formSchemas';
import { FormCheckboxField } from '../forms/FormCheckboxField';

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
        <FormCheckboxField control={form.control} name="disclaimer" label={t('consent.disclaimer')} />
      </Card>
      <Card>
        <AppText variant="caption" color="secondaryText">
          {t('consent.storage')}
        </AppText>
        <FormCheckboxField control={form.control} name="consent" label={t('consent.consent')} />
      </Card>
      <Button
        variant="text"
        label={t('consent.privacyNotice')}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </>
  );
}
