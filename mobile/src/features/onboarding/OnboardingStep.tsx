import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { HeroScreen } from '@/design/components/HeroScreen';
import { TrailProgress } from './TrailProgress';

export const STEP_NAMES = ['consent', 'profile', 'medication', 'reminder'] as const;
export type StepName = (typeof STEP_NAMES)[number];

interface Props {
  name: StepName;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ name, onBack, footer, children }: Props): ReactNode {
  const { t } = useTranslation('onboarding');
  const stepNumber = STEP_NAMES.indexOf(name) + 1;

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
    <HeroScreen
      key={name}
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
      onBack={onBack}
      headerAction={<TrailProgress stepNumber={stepNumber} stepCount={STEP_NAMES.length} />}
      footer={footer}
    >
      {children}
    </HeroScreen>
  );
}
