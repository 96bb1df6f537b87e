import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

// A phone without a vibration motor rejects these calls, and the driver's action must still run.

/** For filters and toggles. */
export function playLightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

/** For actions. */
export function playMediumHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(noop);
}

/** For a completed order. */
export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
