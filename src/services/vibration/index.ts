import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Vibrate } from './types';

/** Two 400 ms pulses. Android alternates delays and durations; iOS takes only the delays between starts. */
const WARNING_PATTERN_MS = Platform.OS === 'ios' ? [0, 700] : [0, 400, 300, 400];

export const vibrate: Vibrate = (kind) => {
  if (kind === 'warning') Vibration.vibrate(WARNING_PATTERN_MS);
  else notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
};
