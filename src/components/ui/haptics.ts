import * as Haptics from 'expo-haptics';

function reportHapticsError(error: unknown): void {
  // Feedback is optional, so a phone without a haptic engine must not fail the action.
  console.warn('Haptic feedback failed', error);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(reportHapticsError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportHapticsError);
}
