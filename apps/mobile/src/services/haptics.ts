import * as ExpoHaptics from 'expo-haptics';

export type Haptics = { playPhaseChange: () => void; playSuccess: () => void };

export function createHaptics(): Haptics {
  return {
    playPhaseChange: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
    playSuccess: () =>
      void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  };
}
