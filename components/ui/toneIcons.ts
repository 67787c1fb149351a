import type { Tone } from '@/constants/colors';

import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  neutral: 'information-circle-outline',
};
