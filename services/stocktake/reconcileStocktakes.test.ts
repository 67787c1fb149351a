import fc from 'fast-check';

import { ITEM_STATUSES } from '@/domain/stocktake/stocktake';
import { addContainer, editContainer } from '@/test/support/testRegister';
import { addRemoteContainer, FIRST_SHELF, setUpStocktake } from '@/test/support/testStocktake';

import { markContainersSeen, undoRevisions } from '../containers/containerCommands';
import { uncheckItem } from './scanCommands';

const REMOVALS = [{ deleted: true }, { shelf: 'Shelf 2' }, { site: 'Warehouse B' }];

it.each(REMOVALS)('stops expecting a container after the change %j', async (changes) => {
  const { register, stocktake, lease } = await setUpStocktake();

  await editContainer(register, lease.id, changes);

  expect(await stocktake.getStatus(lease.labelNo)).toBe('excluded');
});

it.each(REMOVALS)('expects a container again when the change %j is undone', async (changes) => {
  const { register, stocktake, lease } = await setUpStocktake();
  const revisions = await editContainer(register, lease.id, changes);

  await register.write((transaction) => undoRevisions(transaction, revisions));

  expect(await stocktake.getStatus(lease.labelNo)).toBe('missing');
});

it.each(REMOVALS)('keeps a matched container found after the change %j', async (changes) => {
  const { register, stocktake, lease } = await setUpStocktake();
  await stocktake.scanLabel(lease.labelNo);

  await editContainer(register, lease.id, changes);

  expect(await stocktake.getStatus(lease.labelNo)).toBe('found');
});

it('stops expecting a container that sync moves to another shelf of the same site', async () => {
  const { register, stocktake, minutes } = await setUpStocktake({ ...FIRST_SHELF, shelf: null });

  await register.write((transaction) =>
    transaction.storeEntities({ container: [{ ...minutes, ...FIRST_SHELF }] }, 'remote'),
  );

  expect(await stocktake.getStatus(minutes.labelNo)).toBe('excluded');
});

it('does not expect containers that arrive after the start', async () => {
  const { register, stocktake, minutes } = await setUpStocktake();

  await addRemoteContainer(register, { ...FIRST_SHELF, labelNo: 'D-000050' });
  await editContainer(register, minutes.id, FIRST_SHELF);

  expect(await stocktake.getCounts()).toMatchObject({ missing: 2 });
});

it('counts a container as found when it is seen outside the stocktake', async () => {
  const { register, stocktake, lease } = await setUpStocktake();

  await register.write((transaction) => markContainersSeen(transaction, [lease.id]));

  expect(await stocktake.getStatus(lease.labelNo)).toBe('found');
});

it('ignores a lastSeenAt from before the start that sync delivers late', async () => {
  const { register, stocktake, lease } = await setUpStocktake();
  const seenContainer = { ...lease, lastSeenAt: lease.createdAt };

  await register.write((transaction) =>
    transaction.storeEntities({ container: [seenContainer] }, 'remote'),
  );

  expect(await stocktake.getStatus(lease.labelNo)).toBe('missing');
});

it.each([
  ['Shelf 1', { found: 1, misplaced: 0 }],
  ['Shelf 2', { found: 0, misplaced: 1 }],
])('passes an unregistered scan to the record saved on %s', async (shelf, expectedCounts) => {
  const { register, stocktake } = await setUpStocktake();
  await stocktake.scanLabel('D-000900');

  await addContainer(register, { labelNo: 'D-000900', shelf });

  expect(await stocktake.getCounts()).toMatchObject({ ...expectedCounts, unregistered: 0 });
});

it('passes an unregistered scan to an expected record whose number is corrected', async () => {
  const { register, stocktake, lease } = await setUpStocktake();
  await stocktake.scanLabel('D-000900');

  await editContainer(register, lease.id, { labelNo: 'D-000900' });

  expect(await stocktake.getCounts()).toMatchObject({ found: 1, missing: 1, unregistered: 0 });
});

it('leaves a finished stocktake unchanged', async () => {
  const { register, stocktake, lease, invoices, minutes } = await setUpStocktake();
  for (const labelNo of [lease.labelNo, minutes.labelNo, 'D-000900']) {
    await stocktake.scanLabel(labelNo);
  }
  await stocktake.finish();
  const finishedItems = await stocktake.listItems();

  await editContainer(register, lease.id, { title: 'Renamed', deleted: true });
  await editContainer(register, minutes.id, FIRST_SHELF);
  await addContainer(register, { ...FIRST_SHELF, labelNo: 'D-000900' });
  await register.write((transaction) => markContainersSeen(transaction, [invoices.id]));

  expect(await stocktake.listItems()).toEqual(finishedItems);
});

it('keeps the counts equal to the items after any sequence of actions', async () => {
  const actionArbitrary = fc.tuple(
    fc.constantFrom('scan', 'uncheck', 'move', 'return', 'delete', 'restore'),
    fc.constantFrom('lease', 'invoices', 'minutes'),
  );
  const property = fc.asyncProperty(fc.array(actionArbitrary), async (actions) => {
    const { register, stocktake, ...containers } = await setUpStocktake();
    for (const [actionName, containerName] of actions) {
      const { id, labelNo } = containers[containerName];
      const actionByName = {
        scan: () => stocktake.scanLabel(labelNo),
        uncheck: () => register.write((transaction) => uncheckItem(transaction, stocktake.id, id)),
        move: () => editContainer(register, id, { shelf: 'Shelf 9' }),
        return: () => editContainer(register, id, FIRST_SHELF),
        delete: () => editContainer(register, id, { deleted: true }),
        restore: () => editContainer(register, id, { deleted: false }),
      };
      await actionByName[actionName]();
    }

    const items = await stocktake.listItems();
    const counts = await stocktake.getCounts();
    for (const status of ITEM_STATUSES) {
      expect(counts[status]).toBe(items.filter((item) => item.status === status).length);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
