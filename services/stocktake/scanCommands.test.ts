import { editContainer } from '@/test/support/testRegister';
import { addRemoteContainer, FIRST_SHELF, setUpStocktake } from '@/test/support/testStocktake';

import { undoRevisions } from '../containers/containerCommands';
import { findContainerById } from '../containers/containerQueries';
import type { Register } from '../register/registerTypes';
import {
  chooseScannedContainer,
  moveScannedContainer,
  tickContainer,
  uncheckItem,
} from './scanCommands';
import { listStocktakeItems } from './stocktakeQueries';

const WHOLE_SITE = { site: 'Warehouse A', shelf: null };

async function getLastSeenAt(register: Register, containerId: string) {
  return (await findContainerById(register.database, containerId))!.lastSeenAt;
}

describe('recordScan', () => {
  it.each([
    ['D-000001', 'matched'],
    ['D-000003', 'location_mismatch'],
    ['D-000004', 'location_mismatch'],
    ['D-000900', 'unregistered'],
  ])('gives %s the outcome %s', async (labelNo, expectedOutcome) => {
    const { stocktake } = await setUpStocktake();

    expect(await stocktake.scanLabel(labelNo)).toBe(expectedOutcome);
  });

  it('matches any shelf in a stocktake of a whole site', async () => {
    const { stocktake } = await setUpStocktake(WHOLE_SITE);

    expect(await stocktake.scanLabel('D-000003')).toBe('matched');
  });

  it('sets lastSeenAt for a match only', async () => {
    const { register, stocktake, lease, minutes } = await setUpStocktake();

    await stocktake.scanLabel(lease.labelNo);
    await stocktake.scanLabel(minutes.labelNo);

    expect(await getLastSeenAt(register, lease.id)).not.toBeNull();
    expect(await getLastSeenAt(register, minutes.id)).toBeNull();
  });

  it.each(['D-000001', 'D-000003', 'D-000900'])('counts four scans of %s once', async (labelNo) => {
    const { stocktake } = await setUpStocktake();
    await stocktake.scanLabel(labelNo);
    const itemsAfterFirstScan = await stocktake.listItems();

    const outcomes = await Promise.all([1, 2, 3].map(() => stocktake.scanLabel(labelNo)));

    expect(outcomes).toEqual(['duplicate_scan', 'duplicate_scan', 'duplicate_scan']);
    expect(await stocktake.listItems()).toEqual(itemsAfterFirstScan);
  });

  it('prefers the live record when a deleted one had the number', async () => {
    const { register, stocktake, lease } = await setUpStocktake();
    await editContainer(register, lease.id, { deleted: true });
    await addRemoteContainer(register, { ...FIRST_SHELF, labelNo: lease.labelNo });

    expect(await stocktake.scanLabel(lease.labelNo)).toBe('matched');
  });

  it('stores concurrent scans in call order', async () => {
    const { register, stocktake } = await setUpStocktake();
    const labelNos = ['D-000903', 'D-000901', 'D-000902'];

    await Promise.all(labelNos.map(stocktake.scanLabel));

    const items = await listStocktakeItems(register.database, stocktake.id, ['unregistered'], 10);
    expect(items.map(({ labelNo }) => labelNo).reverse()).toEqual(labelNos);
  });

  it('rejects a scan after the finish', async () => {
    const { stocktake } = await setUpStocktake();
    await stocktake.finish();

    await expect(stocktake.scanLabel('D-000001')).rejects.toThrow('is not in progress');
  });
});

describe('a number that two records share', () => {
  async function setUpAnsweredScan(otherShelf: string) {
    const context = await setUpStocktake();
    const { register, stocktake, lease, invoices } = context;
    const other = { ...invoices, labelNo: lease.labelNo, shelf: otherShelf };
    await register.write((transaction) =>
      transaction.storeEntities({ container: [other] }, 'remote'),
    );
    await stocktake.scanLabel(lease.labelNo);
    await register.write((transaction) =>
      chooseScannedContainer(transaction, stocktake.id, lease.id),
    );
    return context;
  }

  it('counts only the chosen record', async () => {
    const { stocktake } = await setUpAnsweredScan('Shelf 1');

    expect(await stocktake.getCounts()).toMatchObject({ found: 1, missing: 1, ambiguous: 0 });
  });

  it.each([
    ['Shelf 1', 'duplicate_label'],
    ['Shelf 9', 'duplicate_scan'],
  ])('with the other record on %s, a second scan is a %s', async (otherShelf, expectedOutcome) => {
    const { stocktake } = await setUpAnsweredScan(otherShelf);

    expect(await stocktake.scanLabel('D-000001')).toBe(expectedOutcome);
  });
});

describe('tickContainer', () => {
  it('sets lastSeenAt to the time of the tick when the stocktake finishes', async () => {
    const { register, stocktake, lease } = await setUpStocktake();
    await register.write((transaction) => tickContainer(transaction, stocktake.id, lease.id));

    await stocktake.finish();

    const [foundItem] = await stocktake.listItems();
    expect(await getLastSeenAt(register, lease.id)).toBe(foundItem!.checkedAt);
  });
});

describe('uncheckItem', () => {
  it('leaves no trace of a tick in the record', async () => {
    const { register, stocktake, lease } = await setUpStocktake();
    await register.write((transaction) => tickContainer(transaction, stocktake.id, lease.id));

    await register.write((transaction) => uncheckItem(transaction, stocktake.id, lease.id));
    await stocktake.finish();

    expect(await findContainerById(register.database, lease.id)).toEqual(lease);
  });

  it('keeps a scan taken back when the record changes afterwards', async () => {
    const { register, stocktake, lease } = await setUpStocktake();
    await stocktake.scanLabel(lease.labelNo);

    await register.write((transaction) => uncheckItem(transaction, stocktake.id, lease.id));
    await editContainer(register, lease.id, { title: 'Leases' });

    expect(await stocktake.getStatus(lease.labelNo)).toBe('missing');
  });

  it('removes an item that was not expected', async () => {
    const { register, stocktake, minutes } = await setUpStocktake();
    await stocktake.scanLabel(minutes.labelNo);

    await register.write((transaction) => uncheckItem(transaction, stocktake.id, minutes.id));

    expect(await stocktake.getStatus(minutes.labelNo)).toBeUndefined();
  });
});

describe('moveScannedContainer', () => {
  it('makes the item misplaced again when the move is undone', async () => {
    const { register, stocktake, minutes } = await setUpStocktake();
    await stocktake.scanLabel(minutes.labelNo);
    const revisions = await register.write((transaction) =>
      moveScannedContainer(transaction, minutes.id, { ...FIRST_SHELF, position: '' }),
    );

    await register.write((transaction) => undoRevisions(transaction, revisions));

    expect(await stocktake.getStatus(minutes.labelNo)).toBe('misplaced');
  });
});
