import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/colors';
import type { ReviewCause } from '@/services/review/reviewQueries';

import { REASON_ICONS } from '../containers/reasonIcons';
import type { IconName } from '../ui/Icon';

interface CauseDescription {
  title: string;
  icon: IconName;
  tone: Tone;
}

export function describeCause(cause: ReviewCause, t: TFunction): CauseDescription {
  switch (cause) {
    case 'duplicate':
      return { title: t('review.groups.duplicate'), icon: 'copy-outline', tone: 'error' };
    case 'missing':
      return { title: t('review.groups.missing'), icon: 'eye-off-outline', tone: 'error' };
    default:
      return { title: t(`common.reasons.${cause}`), icon: REASON_ICONS[cause], tone: 'warning' };
  }
}
