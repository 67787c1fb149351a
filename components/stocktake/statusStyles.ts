import type { Tone } from '@/constants/colors';
import type { ItemStatus } from '@/domain/stocktake/stocktake';

import type { IconName } from '../ui/Icon';

export const STATUS_STYLES: Record<ItemStatus, { icon: IconName; tone: Tone }> = {
  found: { icon: 'checkmark-circle-outline', tone: 'success' },
  missing: { icon: 'alert-circle-outline', tone: 'error' },
  misplaced: { icon: 'swap-horizontal', tone: 'warning' },
  unregistered: { icon: 'add-circle-outline', tone: 'error' },
  deleted: { icon: 'trash-outline', tone: 'error' },
  ambiguous: { icon: 'copy-outline', tone: 'warning' },
  excluded: { icon: 'remove-circle-outline', tone: 'neutral' },
};
