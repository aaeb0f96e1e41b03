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

export function playSelectionHaptic() {
  // selectionAsync runs Android's vibrator for 50 ms. Clock_Tick exists on every API level.
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else selectionAsync();
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playPromotionHaptic() {
  impactAsync(ImpactFeedbackStyle.Heavy);
}
