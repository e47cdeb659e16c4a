import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import type { PlatformServices } from '@/services/platform/platformServices';
import type { PreferenceStore } from '@/services/platform/preferenceStore';
import { createDevBuildConfig } from '../buildConfig';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import type { FakeClock } from './clock';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './dateTimePicker';
import { createFakeLocalization, type FakeLocalization } from './localization';
import { noopHaptics, noopSystemUi } from './noopServices';
import { createFakeNotifications, type FakeNotifications } from './notifications';

export interface FakePlatformServices extends PlatformServices, FakeDateTimePicker {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  localization: FakeLocalization;
  notifications: FakeNotifications;
}

function createFakePreferenceStore(): PreferenceStore {
  let storedPreferences = DEFAULT_PREFERENCES;
  return {
    loadPreferences: () => Promise.resolve(storedPreferences),
    savePreferences(preferences) {
      storedPreferences = preferences;
      return Promise.resolve();
    },
  };
}

export function createFakePlatformServices(clock: FakeClock): FakePlatformServices {
  return {
    appLifecycle: createFakeAppLifecycle(),
    buildConfig: createDevBuildConfig('http://localhost'),
    clock,
    ...createFakeDateTimePicker(),
    haptics: noopHaptics,
    localization: createFakeLocalization(),
    notifications: createFakeNotifications(clock),
    preferenceStore: createFakePreferenceStore(),
    systemUi: noopSystemUi,
    openSystemSettings: () => Promise.resolve(),
    shareText: () => Promise.resolve(),
  };
}
