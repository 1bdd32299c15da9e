import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'

export const haptics = {
  playSelection: () => selectionAsync(),
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
}
