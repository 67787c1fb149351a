import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContainerSummary } from '@/domain/containers/container';
import type { BulkMove } from '@/hooks/locations/useBulkMove';

import { LocationFields } from '../containers/LocationFields';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { ScreenScroll } from '../ui/Screen';

interface MoveDestinationProps {
  containers: readonly ContainerSummary[];
  move: BulkMove;
}

export function MoveDestination({ containers, move }: MoveDestinationProps): ReactNode {
  const { t } = useTranslation();
  const { form, keepsPositions, setKeepsPositions } = move;
  const hasTypedPosition = useWatch({ control: form.control, name: 'position' }).trim() !== '';
  const positionCount = containers.filter(({ position }) => position !== '').length;
  const replacesPositions = positionCount > 0 && hasTypedPosition;

  return (
    <ScreenScroll>
      <LocationFields
        form={form}
        positionHint={
          replacesPositions
            ? t('storeroom.move.replacesPositions', { count: positionCount })
            : undefined
        }
      />
      {positionCount > 0 && !hasTypedPosition && (
        <MenuGroup>
          <MenuRow
            title={t('storeroom.move.keepPositions')}
            isChecked={keepsPositions}
            onPress={() => setKeepsPositions(true)}
          />
          <MenuRow
            title={t('storeroom.move.clearPositions')}
            isChecked={!keepsPositions}
            onPress={() => setKeepsPositions(false)}
          />
        </MenuGroup>
      )}
    </ScreenScroll>
  );
}
