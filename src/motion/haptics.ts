import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** Named for what happened, so that one event feels the same everywhere. */
export const vibrateFor = {
  statusChanged: (): void => void selectionAsync(),
  poseMastered: (): void =>
    void notificationAsync(NotificationFeedbackType.Success),
  poseDropped: (): void => void impactAsync(ImpactFeedbackStyle.Light),
};
