import { useRef } from 'react';

/**
 * Returns a function that starts a mutation unless the previous one is still running.
 * A rejection is left to the mutation's error state.
 */
export function useSingleFlight(): (task: () => Promise<unknown>) => void {
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  return (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void Promise.allSettled([task()]).then(() => {
      isRunningRef.current = false;
    });
  };
}
