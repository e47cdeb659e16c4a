import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};

// On Android, the functions above run the vibrator and ignore the system's setting for touch feedback.
const androidHaptics: Haptics = {
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export const deviceHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
