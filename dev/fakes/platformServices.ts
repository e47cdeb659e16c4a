import type { PlatformServices } from '@/services/platform/platformServices';
import { createDevBuildConfig } from '../buildConfig';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import type { FakeClock } from './clock';

export interface FakePlatformServices extends PlatformServices {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
}

export function createFakePlatformServices(clock: FakeClock): FakePlatformServices {
  return {
    appLifecycle: createFakeAppLifecycle(),
    buildConfig: createDevBuildConfig('http://localhost'),
    clock,
    openSystemSettings: () => Promise.resolve(),
    shareText: () => Promise.resolve(),
  };
}
