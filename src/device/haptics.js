import * as Haptics from 'expo-haptics';

// A device with no haptic engine rejects, and a tap must still work.
const ignore = () => {};

export const feelTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelRefusal = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
