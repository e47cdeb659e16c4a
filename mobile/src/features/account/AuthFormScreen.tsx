import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/design/components/Button';
import { HeroScreen, type HeroScreenProps } from '@/design/components/HeroScreen';
import { useGoBack } from '../navigation/useGoBack';
import { CodeStep } from './CodeStep';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { PendingVerification } from './useVerification';

interface Props extends Pick<HeroScreenProps, 'title' | 'message'> {
  submitLabel: string;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: () => void;
  /** While it is set, the code entry replaces the form, and going back returns to the form. */
  pendingVerification?: PendingVerification | null;
  children: ReactNode;
}

/** A signed-out form. It never closes itself: the route guards replace it after the sign-in. */
export function AuthFormScreen({
  title,
  message,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  pendingVerification = null,
  children,
}: Props): ReactNode {
  const goBack = useGoBack();
  usePreventRemove(pendingVerification !== null, () => pendingVerification?.cancel());

  if (pendingVerification) return <CodeStep {...pendingVerification} />;
  return (
    <HeroScreen
      title={title}
      message={message}
      onBack={goBack}
      footer={
        <>
          <RequestErrorBanner error={error} />
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </HeroScreen>
  );
}
