import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Tone } from '@/constants/colors';

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 8000;

export interface ToastContent {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}
