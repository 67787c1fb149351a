import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface LocationRowProps {
  icon: IconName;
  name: string;
  countsText: string;
  onPress: () => void;
}

/** A site or a shelf. */
export function LocationRow({ icon, name, countsText, onPress }: LocationRowProps): ReactNode {
  return (
    <ListRow icon={icon} aria-label={`${name}, ${countsText}`} onPress={onPress}>
      <AppText variant="rowTitle" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {countsText}
      </AppText>
    </ListRow>
  );
}
