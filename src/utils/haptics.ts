import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

const feedbackTypes = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(outcome: keyof typeof feedbackTypes): void {
  if (Platform.OS !== 'web') void notificationAsync(feedbackTypes[outcome]);
}
