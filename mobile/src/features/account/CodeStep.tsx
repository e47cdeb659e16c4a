import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/apiError';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import { Footnote } from '@/design/components/Footnote';
import { HeroScreen } from '@/design/components/HeroScreen';
import { useToast } from '@/design/components/ToastProvider';
import { CODE_LENGTH } from '@/domain/credentials';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { CodeInput } from './CodeInput';
import { RequestErrorBanner } from './RequestErrorBanner';
import type { PendingVerification } from './useVerification';

/** Submits the code as soon as it is complete. */
export function CodeStep({ email, submitCode, resendCode, cancel }: PendingVerification): ReactNode {
  const { t } = useTranslation(['account', 'validation']);
  const showToast = useToast();
  const { runRequest, error } = useExclusiveRequest();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const submission = useMutation({
    mutationFn: submitCode,
    onError(submissionError) {
      if (hasErrorCode(submissionError, 'invalid_code', 'code_expired')) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: resendCode,
    onSuccess() {
      setCode('');
      showToast({ message: t('code.resent') });
    },
  });

  function submitIfComplete(candidate: string): void {
    if (candidate.length === CODE_LENGTH) runRequest(() => submission.mutateAsync(candidate));
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setIsIncomplete(false);
    if (nextCode !== code) submitIfComplete(nextCode);
  }

  function confirmCode(): void {
    setIsIncomplete(code.length < CODE_LENGTH);
    submitIfComplete(code);
  }

  return (
    <HeroScreen
      title={t('code.title')}
      message={t('code.message', { email })}
      onBack={cancel}
      footer={<Button label={t('code.confirm')} loading={submission.isPending} onPress={confirmCode} />}
    >
      <Card>
        <CodeInput
          label={t('code.label')}
          value={code}
          isInvalid={isIncomplete || (code === '' && hasErrorCode(error, 'invalid_code'))}
          onChange={changeCode}
        />
        <FieldError message={isIncomplete ? t('validation:invalidCode') : undefined} />
        <RequestErrorBanner error={error} />
        <Button
          label={t('code.resend')}
          variant="text"
          loading={resending.isPending}
          onPress={() => runRequest(resending.mutateAsync)}
        />
      </Card>
      <Footnote text={t('code.footnote')} />
    </HeroScreen>
  );
}
