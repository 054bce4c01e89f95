import HapticFeedback, {type HapticFeedbackTypes} from 'react-native-haptic-feedback';
import type {HapticKind, HapticsService} from '../AppServices';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  alarm: 'notificationError',
};

export const haptics: HapticsService = {
  // The iOS fallback is a long vibration, which suits only an alarm.
  trigger: kind =>
    HapticFeedback.trigger(FEEDBACK_TYPES[kind], {enableVibrateFallback: kind === 'alarm'}),
};
