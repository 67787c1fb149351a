import { type ReactNode, useState } from 'react';

import { ChooseRecordSheet } from '@/components/stocktake/ChooseRecordSheet';
import { MoveHereSheet } from '@/components/stocktake/MoveHereSheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getItemKey, type Stocktake, type StocktakeItem } from '@/domain/stocktake/stocktake';
import { findShelfAtScan } from '@/services/stocktake/stocktakeQueries';

import { useRestoreContainer } from '../deleted/useRestoreContainer';
import { useAction } from '../useAction';
import { useMoveHere } from './useMoveHere';

export interface CaptureRequest {
  labelNo: string;
  site: string;
  shelf: string;
}

export interface ItemAnswers {
  /** Starts the correction that an unresolved item offers. */
  answerItem(item: StocktakeItem): void;
  answerSheets: ReactNode;
}

/** A sheet opens only for a tap, so a scan that needs an answer never interrupts scanning. */
export function useItemAnswers(
  stocktake: Stocktake,
  onCapture: (request: CaptureRequest) => void,
): ItemAnswers {
  const { register } = useRuntime();
  const { restoreContainer, restoreSheet } = useRestoreContainer();
  const moveHere = useMoveHere();
  const [sheet, setSheet] = useState<{ item: StocktakeItem; shelf: string } | null>(null);
  const sheetProps = { stocktake, onClose: () => setSheet(null) };

  const answer = useAction(async (item: StocktakeItem) => {
    const { status, labelNo } = item;
    const shelf = await findShelfAtScan(register.database, stocktake, item);
    const { site } = stocktake;
    if (status === 'unregistered') {
      onCapture({ labelNo, site, shelf });
    } else if (status === 'deleted') {
      await restoreContainer({ id: getItemKey(item), labelNo });
    } else if (status === 'misplaced' && stocktake.shelf !== null) {
      // The stored position describes the previous shelf.
      await moveHere(item, { site, shelf, position: '' });
    } else {
      setSheet({ item, shelf });
    }
  });

  return {
    answerItem: (item) => void answer.run(item),
    answerSheets: (
      <>
        {restoreSheet}
        {sheet?.item.status === 'misplaced' && <MoveHereSheet {...sheetProps} {...sheet} />}
        {sheet?.item.status === 'ambiguous' && (
          <ChooseRecordSheet {...sheetProps} labelNo={sheet.item.labelNo} />
        )}
      </>
    ),
  };
}
