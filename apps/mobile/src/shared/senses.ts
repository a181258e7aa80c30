import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this once it has finished its sentence. */
export function announce(message: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function buzz() {
  void notificationAsync(NotificationFeedbackType.Success);
}
