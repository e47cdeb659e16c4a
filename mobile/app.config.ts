import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { BuildConfig } from './src/services/platform/buildConfig';

function readSetting(name: string): string {
  const environment: Record<string, string | undefined> = process.env;
  const value = environment[name];
  if (!value) throw new Error(`${name} is not set; docs/operations.md lists the app's build settings`);
  return value;
}

export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = new URL(readSetting('ETAPPE_API_URL'));
  if (apiUrl.protocol !== 'https:') throw new Error(`ETAPPE_API_URL must use HTTPS, got "${apiUrl.href}"`);
  const applicationId = readSetting('ETAPPE_APPLICATION_ID');
  const buildConfig: BuildConfig = {
    apiUrl: apiUrl.href.replace(/\/$/, ''),
    appVersion: config.version ?? '',
    operator: {
      name: readSetting('ETAPPE_OPERATOR_NAME'),
      address: readSetting('ETAPPE_OPERATOR_ADDRESS'),
      email: readSetting('ETAPPE_OPERATOR_EMAIL'),
    },
  };
  return {
    ...config,
    // Passkeys belong to the API's host, which serves the association files.
    ios: {
      ...config.ios,
      bundleIdentifier: applicationId,
      associatedDomains: [`webcredentials:${apiUrl.hostname}`],
    },
    android: { ...config.android, package: applicationId },
    extra: { buildConfig },
  };
}
