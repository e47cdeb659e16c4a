import { openSettings } from 'expo-linking';
import type { ComponentType } from 'react';
import { Share } from 'react-native';
import { deviceAppLifecycle, type AppLifecycle } from './appLifecycle';
import type { BuildConfig } from './buildConfig';
import { systemClock, type Clock } from './clock';
import { DeviceDateTimePicker, type DateTimePickerProps } from './DeviceDateTimePicker';
import { deviceHaptics, type Haptics } from './haptics';
import { deviceLocalization, type Localization } from './localization';
import { createDeviceNotifications, type Notifications } from './notifications';
import { devicePreferenceStore, type PreferenceStore } from './preferenceStore';
import { deviceSystemUi, type SystemUi } from './systemUi';

export interface PlatformServices {
  appLifecycle: AppLifecycle;
  buildConfig: BuildConfig;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  localization: Localization;
  notifications: Notifications;
  preferenceStore: PreferenceStore;
  systemUi: SystemUi;
  openSystemSettings: () => Promise<void>;
  shareText: (text: string) => Promise<unknown>;
}

export function createDevicePlatformServices(buildConfig: BuildConfig): PlatformServices {
  return {
    appLifecycle: deviceAppLifecycle,
    buildConfig,
    clock: systemClock,
    DateTimePicker: DeviceDateTimePicker,
    haptics: deviceHaptics,
    localization: deviceLocalization,
    notifications: createDeviceNotifications(),
    preferenceStore: devicePreferenceStore,
    systemUi: deviceSystemUi,
    openSystemSettings: openSettings,
    shareText: (message) => Share.share({ message }),
  };
}
