import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/design/components/Button';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useGoBack } from '../navigation/useGoBack';
import { CodeStep } from './CodeStep';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { PendingVerification } from './useVerification';

interface Props {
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
    <ScrollScreen
      onBack={goBack}
      footer={
        <>
          <RequestErrorBanner error={error} />
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
