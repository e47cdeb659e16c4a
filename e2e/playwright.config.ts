import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import {
  createTestServerEnvironment,
  DEV_SERVER_COMMAND,
  getReadinessUrl,
} from '@etappe/dev/scripts/devServer';
import { API_URL, APP_URL, findChromium } from './support/environment';
import { LARGE_TEXT_OPTIONS } from './support/largeText';

const LOCALES = ['de-DE', 'en-GB'];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects = LOCALES.flatMap((locale) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `screenshots-${locale.slice(0, 2)}-${colorScheme}-${viewport.width}`,
      testMatch: 'screenshots.spec.ts',
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    command: DEV_SERVER_COMMAND,
    url: getReadinessUrl(API_URL),
    env: createTestServerEnvironment(API_URL),
    timeout: 900_000,
    reuseExistingServer: 'E2E_API_URL' in process.env,
    cwd: '..',
  },
  {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${new URL(APP_URL).port}`,
    url: APP_URL,
    reuseExistingServer: 'E2E_APP_URL' in process.env,
    cwd: '..',
  },
];

export default defineConfig({
  outputDir: '../test-results',
  tsconfig: '../tsconfig.json',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: VIEWPORTS[0],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    ...screenshotProjects,
    {
      name: 'screenshots-de-light-390-large-text',
      testMatch: 'screenshots.spec.ts',
      use: { locale: 'de-DE', deviceScaleFactor: 2, ...LARGE_TEXT_OPTIONS },
    },
  ],
  webServer: webServers,
});
