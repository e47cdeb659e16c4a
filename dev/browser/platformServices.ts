import { deviceAppLifecycle } from '@/services/platform/appLifecycle';
import type { BuildConfig } from '@/services/platform/buildConfig';
import { systemClock } from '@/services/platform/clock';
import { deviceLocalization } from '@/services/platform/localization';
import type { PlatformServices } from '@/services/platform/platformServices';
import { devicePreferenceStore } from '@/services/platform/preferenceStore';
import { noopHaptics, noopSystemUi } from '../fakes/noopServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserNotifications } from './notifications';

export function createBrowserPlatformServices(buildConfig: BuildConfig): PlatformServices {
  return {
    appLifecycle: deviceAppLifecycle,
    buildConfig,
    clock: systemClock,
    DateTimePicker: BrowserDateTimePicker,
    haptics: noopHaptics,
    localization: deviceLocalization,
    notifications: createBrowserNotifications(),
    preferenceStore: devicePreferenceStore,
    systemUi: noopSystemUi,
    openSystemSettings() {
      window.alert('On a phone, this opens the system settings.');
      return Promise.resolve();
    },
    shareText: (text) => navigator.clipboard.writeText(text),
  };
}
