import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** The phone's own lock: face, fingerprint or device code. */
export interface DeviceLock {
  isEnrolled: () => Promise<boolean>;
  /** Returns false if the user cancels or fails the prompt. */
  authenticate: (promptMessage: string) => Promise<boolean>;
  /** Hides the app's preview in the app switcher. On Android this also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
