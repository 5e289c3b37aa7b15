import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect } from '../types';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
};

export function playHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
