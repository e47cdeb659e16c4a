import { useState } from 'react';
import type { ApiTypes } from '@/api/apiTypes';

export interface PendingVerification {
  email: string;
  submitCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
  cancel: () => void;
}

interface Verification<Values> {
  requestCode: (values: Values) => Promise<void>;
  /** Set from the moment a code is sent. */
  pending: PendingVerification | null;
}

/** Keeps a form's `Values` in memory while its e-mailed code is outstanding, so no password enters a route. */
export function useVerification<Values extends { email: string }>(
  startVerification: (values: Values) => Promise<ApiTypes['Verification']>,
  confirmCode: (input: Values & ApiTypes['CodeSubmission']) => Promise<void>,
): Verification<Values> {
  const [request, setRequest] = useState<(Values & ApiTypes['Verification']) | null>(null);

  async function requestCode(values: Values): Promise<void> {
    setRequest({ ...values, ...(await startVerification(values)) });
  }

  return {
    requestCode,
    pending: request && {
      email: request.email,
      submitCode: (code) => confirmCode({ ...request, code }),
      resendCode: () => requestCode(request),
      cancel: () => setRequest(null),
    },
  };
}
