import { Platform } from 'react-native';
import type * as DeviceModule from '@/deviceServices';
import type { Services } from '@/providers/services';
import type * as BrowserModule from '../browser/browserServices';
import { createDevBuildConfig } from '../buildConfig';
import { addCodeNotices } from './codeNotices';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';

/** Returns the real adapters on a phone and the stand-ins in a browser. */
export function createDevServices(): Services {
  /* eslint-disable @typescript-eslint/no-require-imports -- Each module fails to load on the other platform. */
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('../browser/browserServices') as typeof BrowserModule;
    // The end-to-end tests point the preview at their own server, and read its mail themselves.
    const testApiUrl = localStorage.getItem('apiUrl');
    const services = createBrowserServices(createDevBuildConfig(testApiUrl ?? API_URL));
    return testApiUrl === null ? addCodeNotices(services) : services;
  } else {
    const { createDeviceServices } = require('@/deviceServices') as typeof DeviceModule;
    return addCodeNotices(createDeviceServices(createDevBuildConfig(API_URL)));
  }
}
