import { useEffect, useState } from 'react';

/** Becomes true, and stays so, once a render with `isStarted` has reached the screen. */
export function useIsAfterFrame(isStarted = true): boolean {
  const [isAfterFrame, setIsAfterFrame] = useState(false);
  useEffect(() => {
    if (!isStarted) return;
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setIsAfterFrame(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isStarted]);
  return isAfterFrame;
}
