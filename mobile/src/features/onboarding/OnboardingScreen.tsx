import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { useConfirm } from '@/design/components/ConfirmProvider';
import type { MedicationData } from '@/domain/entities';
import { useServices } from '@/providers/services';
import { useSignOut } from '@/queries/auth';
import { useCompleteOnboarding } from '@/queries/completeOnboarding';
import { RequestErrorBanner } from '../account/RequestErrorBanner';
import { FormErrorSummary } from '../forms/FormErrorSummary';
import { MedicationFields, useMedicationForm } from '../medications/MedicationFields';
import { ReminderFields, type ReminderValues } from '../reminders/ReminderFields';
import { ReminderPreview } from '../reminders/ReminderPreview';
import { ProfileFields, useProfileForm, type ProfileFormOutput } from '../settings/ProfileFields';
import { CONSENT_VERSION, ConsentFields, useConsentForm } from './ConsentFields';
import { OnboardingStep, STEP_NAMES, type StepName } from './OnboardingStep';

type Answers = ProfileFormOutput & ReminderValues & { medication: MedicationData | null };

const INITIAL_ANSWERS: Answers = {
  displayName: '',
  weightUnit: 'kg',
  startWeightKg: null,
  medication: null,
  reminderEnabled: true,
  reminderTime: '09:00',
};

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common', 'reminders']);
  const { clock, notifications } = useServices();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const { mutateAsync: completeOnboarding } = useCompleteOnboarding();
  const [stepName, setStepName] = useState<StepName>('consent');
  const [answers, setAnswers] = useState(INITIAL_ANSWERS);
  // The forms outlive their steps, so Back keeps what was typed.
  const consentForm = useConsentForm();
  const profileForm = useProfileForm(INITIAL_ANSWERS);
  const medicationForm = useMedicationForm(null);

  const completion = useMutation({
    async mutationFn({ medication, ...profile }: Answers) {
      // A failed request must not block the diary. Home's banner asks again.
      if (profile.reminderEnabled)
        await notifications.requestPermission(t('reminders:title')).catch(() => undefined);
      const now = clock.now();
      await completeOnboarding({
        consentVersion: CONSENT_VERSION,
        profile: { ...profile, disclaimerAcceptedAt: now, createdAt: now },
        medication,
      });
    },
  });

  function openStep(nextStepName: StepName, changes: Partial<Answers> = {}): void {
    setAnswers({ ...answers, ...changes });
    setStepName(nextStepName);
  }

  async function goBack(): Promise<void> {
    const previousStepName = STEP_NAMES[STEP_NAMES.indexOf(stepName) - 1];
    if (previousStepName) {
      openStep(previousStepName);
    } else if (
      await confirm({
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
      })
    ) {
      signOut.mutate({ shouldRemoveDiary: false });
    }
  }

  const steps: Record<StepName, { fields: ReactNode; submitStep: () => unknown }> = {
    consent: {
      fields: <ConsentFields form={consentForm} />,
      submitStep: consentForm.handleSubmit(() => openStep('profile')),
    },
    profile: {
      fields: <ProfileFields form={profileForm} />,
      submitStep: profileForm.handleSubmit((profile) => openStep('medication', profile)),
    },
    medication: {
      fields: <MedicationFields form={medicationForm} />,
      submitStep: medicationForm.handleSubmit((medication) => openStep('reminder', { medication })),
    },
    reminder: {
      fields: (
        <>
          <ReminderFields values={answers} onChange={(changes) => setAnswers({ ...answers, ...changes })} />
          {answers.reminderEnabled && <ReminderPreview time={answers.reminderTime} />}
        </>
      ),
      submitStep: () => completion.mutate(answers),
    },
  };

  return (
    <OnboardingStep
      name={stepName}
      onBack={() => void goBack()}
      footer={
        <>
          {stepName === 'consent' && <FormErrorSummary control={consentForm.control} />}
          <RequestErrorBanner error={signOut.error} />
          {completion.isError && <Banner accent="error" message={t('common:saveFailed')} />}
          <Button
            label={t(stepName === 'reminder' ? 'finish' : 'common:continue')}
            loading={completion.isPending || completion.isSuccess}
            onPress={steps[stepName].submitStep}
          />
        </>
      }
    >
      {steps[stepName].fields}
    </OnboardingStep>
  );
}
