import * as Haptics from "expo-haptics";

export const haptics = {
  playTap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
