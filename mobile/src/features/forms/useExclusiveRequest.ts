import { useRef, useState } from 'react';

interface ExclusiveRequest {
  /** Ignores `request` while another one runs, so a double tap sends once. */
  runRequest: (request: () => Promise<unknown>) => void;
  /** The error of the last request, until the next one starts. */
  error: unknown;
}

export function useExclusiveRequest(): ExclusiveRequest {
  const [error, setError] = useState<unknown>(null);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  function runRequest(request: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    void request()
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
      });
  }

  return { runRequest, error };
}
