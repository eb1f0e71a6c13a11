import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../system';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  vibrate(pattern) {
    // A scan result is information, so it vibrates even where touch feedback is switched off.
    const isResult = pattern !== 'selection';
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: isResult,
      ignoreAndroidSystemSettings: isResult,
    });
  },
};
