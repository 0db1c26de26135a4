import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticType } from '../services';

/** These need no VIBRATE permission and exist on every Android version; Confirm needs Android 11. */
const ANDROID_HAPTICS: Record<HapticType, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Context_Click,
  error: AndroidHaptics.Long_Press,
};

const IOS_HAPTICS: Record<HapticType, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(type: HapticType): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_HAPTICS[type]);
  else void IOS_HAPTICS[type]();
}
