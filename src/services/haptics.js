import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic() {
  selectionAsync();
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playPromotionHaptic() {
  impactAsync(ImpactFeedbackStyle.Heavy);
}
