import { editContainer } from '@/test/support/testRegister';
import { setUpStocktake, startTestStocktake } from '@/test/support/testStocktake';

import { markContainersSeen } from '../containers/containerCommands';
import type { Register } from '../register/registerTypes';
import { countMissingContainers, listMissingContainers } from './missingContainers';
import { uncheckItem } from './scanCommands';
import { deleteStocktake } from './stocktakeCommands';

async function listMissingTitles(register: Register) {
  return (await listMissingContainers(register.database, 10)).map(({ title }) => title);
}

async function setUpFinishedStocktake() {
  const context = await setUpStocktake();
  await context.stocktake.scanLabel(context.lease.labelNo);
  await context.stocktake.finish();
  return context;
}

it('lists nothing while the stocktake is in progress', async () => {
  const { register } = await setUpStocktake();

  expect(await listMissingTitles(register)).toEqual([]);
});

it('keeps a missing container listed after an edit', async () => {
  const { register, invoices } = await setUpFinishedStocktake();

  await editContainer(register, invoices.id, { title: 'Invoices 2020' });

  expect(await listMissingTitles(register)).toEqual(['Invoices 2020']);
});

it('drops a container once it is seen', async () => {
  const { register, invoices } = await setUpFinishedStocktake();

  await register.write((transaction) => markContainersSeen(transaction, [invoices.id]));

  expect(await listMissingTitles(register)).toEqual([]);
});

it('drops a container that another device saw during the stocktake', async () => {
  const { register, stocktake, invoices } = await setUpFinishedStocktake();
  const [foundItem] = await stocktake.listItems();
  const seenContainer = { ...invoices, lastSeenAt: foundItem!.checkedAt };

  await register.write((transaction) =>
    transaction.storeEntities({ container: [seenContainer] }, 'remote'),
  );

  expect(await listMissingTitles(register)).toEqual([]);
});

it('omits a deleted container', async () => {
  const { register, invoices } = await setUpFinishedStocktake();

  await editContainer(register, invoices.id, { deleted: true });

  expect(await countMissingContainers(register.database)).toBe(0);
});

it('lists a container whose scan was taken back', async () => {
  const { register, stocktake, lease } = await setUpStocktake();
  await stocktake.scanLabel(lease.labelNo);
  await register.write((transaction) => uncheckItem(transaction, stocktake.id, lease.id));

  await stocktake.finish();

  expect(await listMissingTitles(register)).toEqual(['Lease', 'Invoices']);
});

it('counts a container once when two stocktakes left it missing', async () => {
  const { register } = await setUpFinishedStocktake();

  await (await startTestStocktake(register)).finish();

  expect(await listMissingTitles(register)).toEqual(['Lease', 'Invoices']);
  expect(await countMissingContainers(register.database)).toBe(2);
});

it('drops the entries of a deleted stocktake', async () => {
  const { register, stocktake } = await setUpFinishedStocktake();

  await register.write((transaction) => deleteStocktake(transaction, stocktake.id));

  expect(await listMissingTitles(register)).toEqual([]);
});

describe('a scan on another shelf', () => {
  const SECOND_SHELF = { site: 'Warehouse A', shelf: 'Shelf 2' };

  it('drops a missing container', async () => {
    const { register, invoices } = await setUpFinishedStocktake();
    const otherStocktake = await startTestStocktake(register, SECOND_SHELF);

    await otherStocktake.scanLabel(invoices.labelNo);

    expect(await listMissingTitles(register)).toEqual([]);
  });

  it('lists the container again when it is taken back', async () => {
    const { register, invoices } = await setUpFinishedStocktake();
    const otherStocktake = await startTestStocktake(register, SECOND_SHELF);
    await otherStocktake.scanLabel(invoices.labelNo);

    await register.write((transaction) => uncheckItem(transaction, otherStocktake.id, invoices.id));

    expect(await listMissingTitles(register)).toEqual(['Invoices']);
  });

  it('does not count for a stocktake that starts later', async () => {
    const { register, stocktake, minutes } = await setUpStocktake();
    await stocktake.scanLabel(minutes.labelNo);

    await (await startTestStocktake(register, SECOND_SHELF)).finish();

    expect(await listMissingTitles(register)).toEqual(['Minutes']);
  });
});
