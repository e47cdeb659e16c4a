import type { BuildConfig } from '@/services/platform/buildConfig';

export function createDevBuildConfig(apiUrl: string): BuildConfig {
  return {
    apiUrl,
    appVersion: '1.0.0-dev',
    operator: {
      name: 'Beispiel GmbH',
      address: 'Beispielstraße 1, 10115 Berlin',
      email: 'kontakt@example.org',
    },
  };
}
