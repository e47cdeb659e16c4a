import { Platform } from 'react-native';
import type * as DeviceModule from '@/deviceServices';
import type { Services } from '@/providers/services';
import type * as BrowserModule from './browser/browserServices';
import { createDevBuildConfig } from './buildConfig';

const DEFAULT_API_URL = 'http://localhost:8080';

/** Returns the real adapters on a phone and the stand-ins in a browser. */
export function createDevServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  /* eslint-disable @typescript-eslint/no-require-imports -- Each module fails to load on the other platform. */
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser/browserServices') as typeof BrowserModule;
    // The end-to-end tests point one build at their own server.
    return createBrowserServices(createDevBuildConfig(localStorage.getItem('apiUrl') ?? apiUrl));
  } else {
    const { createDeviceServices } = require('@/deviceServices') as typeof DeviceModule;
    return createDeviceServices(createDevBuildConfig(apiUrl));
  }
}
