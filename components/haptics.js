import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android the general calls run the vibrator, which is too strong for a tap.
const taps = Platform.select({
  android: {
    press: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    select: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  },
  default: { press: () => impactAsync(ImpactFeedbackStyle.Light), select: () => selectionAsync() },
});

export const haptics = {
  ...taps,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};
