import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Preferences } from '@/domain/preferences';

export interface SystemUi {
  /** Makes the window and the system's own pickers and sheets match the app. */
  applyAppearance: (appearance: Preferences['appearance'], backgroundColor: string) => void;
  keepSplashScreen: () => void;
  hideSplashScreen: () => void;
}

export const deviceSystemUi: SystemUi = {
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  keepSplashScreen: () => void preventAutoHideAsync(),
  hideSplashScreen,
};
