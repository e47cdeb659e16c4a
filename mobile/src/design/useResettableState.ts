import { useState } from 'react';

/** State that starts as null and returns to null whenever `resetKey` changes. */
export function useResettableState<Value>(resetKey: string): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);
  const [previousKey, setPreviousKey] = useState(resetKey);
  if (resetKey !== previousKey) {
    setPreviousKey(resetKey);
    setValue(null);
  }
  return [value, setValue];
}
