import type { Haptics } from '@/services/platform/haptics';
import type { SystemUi } from '@/services/platform/systemUi';

export const noopHaptics: Haptics = { playSelection: () => undefined, playSuccess: () => undefined };
export const noopSystemUi: SystemUi = {
  applyAppearance: () => undefined,
  keepSplashScreen: () => undefined,
  hideSplashScreen: () => undefined,
};
