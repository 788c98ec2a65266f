import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A phone that cannot vibrate is nothing to report.
const ignore = (): void => {};

/** Named for what happened, so that one event feels the same everywhere. */
export const vibrateFor = {
  statusChanged: (): void => void selectionAsync().catch(ignore),
  poseMastered: (): void =>
    void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  poseDropped: (): void =>
    void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
};
