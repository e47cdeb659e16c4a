import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string | undefined>;
}

/** The native files as the config plugins generate them. */
interface NativeConfig {
  android: {
    manifest: { manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: Record<'infoPlist' | 'entitlements' | 'podfileProperties', Record<string, unknown>>;
}

const PLATFORMS = ['ios', 'android'];
const BLOCKED_PERMISSIONS = ['RECORD_AUDIO', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW'];
const DEV_SOURCE_PATTERN = /^\/?(\.\.\/)?dev\/|@etappe\/dev|mobile\/src\/(testing|.*__tests__)\//;

function runExpo(commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], { cwd: 'mobile', encoding: 'utf8' });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const [bytecodePath] = globSync(path.join(outputDirectory, `_expo/static/js/${platform}/*.hbc`));
  assert.ok(bytecodePath, `${platform}: the export has no Hermes bytecode`);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  assert.ok(
    sources.some((source) => source.endsWith('HomeScreen.tsx')),
    `${platform}: the bundle lacks the app's routes`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
    `${platform}: the bundle contains development code`,
  );
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of bytecode, without development code`,
  );
}

function checkAndroidConfig({ manifest: { manifest }, gradleProperties }: NativeConfig['android']): void {
  assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');
  assert.ok(
    manifest.application[0].$['android:dataExtractionRules'],
    'the secure store backup rules are missing',
  );
  assert.equal(gradleProperties.find(({ key }) => key === 'expo.sqlite.useSQLCipher')?.value, 'true');
  for (const name of BLOCKED_PERMISSIONS) {
    const permission = manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    assert.equal(permission?.$['tools:node'], 'remove', `permission ${name} is not blocked`);
  }
}

function checkIosConfig({ infoPlist, entitlements, podfileProperties }: NativeConfig['ios']): void {
  assert.equal(podfileProperties['expo.sqlite.useSQLCipher'], 'true');
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
  assert.partialDeepStrictEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.equal(entitlements['aps-environment'], undefined);
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'webcredentials:api.example.org',
  ]);
  for (const key of ['NSCameraUsageDescription', 'NSFaceIDUsageDescription']) {
    assert.match(String(infoPlist[key]), /^Etappe/, `${key} is not the app's own text`);
  }
}

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'])) as {
  _internal: { modResults: NativeConfig };
};
checkAndroidConfig(config._internal.modResults.android);
checkIosConfig(config._internal.modResults.ios);

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'etappe-export-'));
runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
rmSync(outputDirectory, { recursive: true });
