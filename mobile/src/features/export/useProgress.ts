import { useRef, useState } from 'react';
import type { ProgressListener } from '@/domain/batches';

/** Returns a long task's progress, and its listener. At each new percent, that lets the screen render and take input. */
export function useProgress(): [number, ProgressListener] {
  const [progress, setProgress] = useState(0);
  const renderedPercentRef = useRef<number>(undefined);

  async function reportProgress(fraction: number): Promise<void> {
    const percent = Math.round(fraction * 100);
    if (percent === renderedPercentRef.current) return;
    renderedPercentRef.current = percent;
    setProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }

  return [progress, reportProgress];
}
