import { trigger } from 'react-native-haptic-feedback';
import type { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, HapticsAdapter } from '../DeviceAdapters';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics: HapticsAdapter = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
