import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { ANDROID_VIBRATION_PATTERNS, IOS_VIBRATION_PATTERNS } from './vibrationPatterns';

const CUE_PATTERNS = Platform.OS === 'ios' ? IOS_VIBRATION_PATTERNS : ANDROID_VIBRATION_PATTERNS;

export function createHapticsService() {
  return {
    confirmTap: () => impactAsync(ImpactFeedbackStyle.Heavy),

    // expo-haptics is disabled in iOS Low Power Mode and faint on Android, where it would also
    // cancel a running pattern. Cues therefore use the vibration motor directly.
    playCue: (kind) => Vibration.vibrate(CUE_PATTERNS[kind]),
  };
}
