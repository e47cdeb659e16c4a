import { useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Syringe from 'lucide-react-native/icons/syringe';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { ProgressBar } from '@/design/components/ProgressBar';
import { ScreenIntro } from '@/design/components/ScreenIntro';
import { ScrollScreen } from '@/design/components/ScrollScreen';

export const STEP_NAMES = ['consent', 'profile', 'medication', 'reminder'] as const;
export type StepName = (typeof STEP_NAMES)[number];

const STEP_ICONS = {
  consent: { icon: ShieldCheck, accent: 'checkIn' },
  profile: { icon: UserRound, accent: 'primary' },
  medication: { icon: Syringe, accent: 'injection' },
  reminder: { icon: Bell, accent: 'photo' },
} as const;

interface Props {
  name: StepName;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ name, onBack, footer, children }: Props): ReactNode {
  const { t } = useTranslation('onboarding');
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const progressText = t('progress', { step: stepNumber, stepCount: STEP_NAMES.length });

  useFocusEffect(
    useCallback(() => {
      // On the first step, Android's back button leaves the app as usual.
      if (stepNumber === 1) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack, stepNumber]),
  );

  return (
    <ScrollScreen
      key={name}
      onBack={onBack}
      headerAction={
        <AppText aria-hidden variant="captionStrong" color="secondaryText">
          {progressText}
        </AppText>
      }
      footer={footer}
    >
      <ProgressBar label={progressText} progress={stepNumber / STEP_NAMES.length} />
      <ScreenIntro {...STEP_ICONS[name]} title={t(`${name}.title`)} message={t(`${name}.message`)} />
      {children}
    </ScrollScreen>
  );
}
