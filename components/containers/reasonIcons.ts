import type { UndecidedReason } from '@/domain/containers/container';

import type { IconName } from '../ui/Icon';

export const REASON_ICONS: Record<UndecidedReason, IconName> = {
  sealed_envelope: 'mail-outline',
  illegible_handwriting: 'pencil-outline',
  mixed_contents: 'layers-outline',
  other: 'ellipsis-horizontal',
};
