import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { deviceAppLifecycle, type AppLifecycle } from './appLifecycle';
import type { BuildConfig } from './buildConfig';
import { systemClock, type Clock } from './clock';

export interface PlatformServices {
  appLifecycle: AppLifecycle;
  buildConfig: BuildConfig;
  clock: Clock;
  openSystemSettings: () => Promise<void>;
  shareText: (text: string) => Promise<unknown>;
}

export function createDevicePlatformServices(buildConfig: BuildConfig): PlatformServices {
  return {
    appLifecycle: deviceAppLifecycle,
    buildConfig,
    clock: systemClock,
    openSystemSettings: openSettings,
    shareText: (message) => Share.share({ message }),
  };
}
