import { AppState } from 'react-native';

export type LifecycleEvent = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns the function that removes the listener. */
  addListener: (event: LifecycleEvent, listener: () => void) => () => void;
}

export const deviceAppLifecycle: AppLifecycle = {
  addListener(event, listener) {
    const expectedStatus = event === 'foreground' ? 'active' : 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === expectedStatus) listener();
    });
    return () => subscription.remove();
  },
};
