import type { AppLifecycle, LifecycleEvent } from '@/services/platform/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitEvent: (event: LifecycleEvent) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners: Record<LifecycleEvent, Set<() => void>> = { foreground: new Set(), background: new Set() };
  return {
    addListener(event, listener) {
      listeners[event].add(listener);
      return () => listeners[event].delete(listener);
    },
    emitEvent: (event) => [...listeners[event]].forEach((listener) => listener()),
  };
}
