/** A value outside React, in the form that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns the function that removes the listener. */
  subscribe: (listener: () => void) => () => void;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> & { setValue: (value: Value) => void } {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener());
    },
  };
}
