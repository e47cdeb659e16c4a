import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.example.etappe.dev';

// Development builds use the release's native configuration, with its relative paths pointing at mobile/.
const releaseJson = readFileSync(path.join(__dirname, '../mobile/app.json'), 'utf8');
const { expo: releaseConfig } = JSON.parse(releaseJson.replaceAll('"./', '"../mobile/')) as {
  expo: ExpoConfig;
};

const config: ExpoConfig = {
  ...releaseConfig,
  name: 'Etappe Dev',
  slug: 'etappe-dev',
  scheme: 'etappe-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...releaseConfig.android, package: APPLICATION_ID },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
