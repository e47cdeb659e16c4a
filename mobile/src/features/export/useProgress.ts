import { useState } from 'react';
import type { ProgressListener } from '@/domain/batches';

/** Returns a long task's progress, and the listener that updates it and lets the screen render and take input. */
export function useProgress(): [number, ProgressListener] {
  const [progress, setProgress] = useState(0);

  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  return [progress, reportProgress];
}
