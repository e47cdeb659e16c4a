import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/deviceServices';
import type { BuildConfig } from '@/services/platform/buildConfig';

// app.config.ts has validated these values.
const buildConfig = Constants.expoConfig?.extra?.buildConfig as BuildConfig;

registerRootComponent(createApp(createDeviceServices(buildConfig)));
