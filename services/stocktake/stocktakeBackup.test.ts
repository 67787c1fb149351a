import { type StocktakeWithItems, stocktakeWithItemsSchema } from '@/domain/stocktake/stocktake';
import { addContainer, editContainer } from '@/test/support/testRegister';
import { FIRST_SHELF, setUpStocktake } from '@/test/support/testStocktake';

import type { Register } from '../register/registerTypes';
import { countMissingContainers } from './missingContainers';
import { forEachStocktake, insertStocktakeIfAbsent } from './stocktakeBackup';
import { deleteStocktake } from './stocktakeCommands';

async function readFirstStocktake(register: Register) {
  const stocktakes: StocktakeWithItems[] = [];
  await forEachStocktake(register.database, async (stocktake) => void stocktakes.push(stocktake));
  return stocktakeWithItemsSchema.parse(stocktakes[0]);
}

async function removeStocktake(register: Register) {
  const stocktake = await readFirstStocktake(register);
  await register.write((transaction) => deleteStocktake(transaction, stocktake.id));
  return stocktake;
}

function insertStocktake(register: Register, stocktake: StocktakeWithItems) {
  return register.write((transaction) => insertStocktakeIfAbsent(transaction, stocktake));
}

it('restores a finished stocktake with its entries in Review', async () => {
  const { register, stocktake } = await setUpStocktake();
  for (const labelNo of ['D-000001', 'D-000003', 'D-000900']) await stocktake.scanLabel(labelNo);
  await stocktake.finish();
  const savedStocktake = await removeStocktake(register);

  await insertStocktake(register, savedStocktake);

  expect(await readFirstStocktake(register)).toEqual(savedStocktake);
  expect(await countMissingContainers(register.database)).toBe(1);
});

it('brings a restored stocktake in progress up to date with the records', async () => {
  const { register, stocktake, lease } = await setUpStocktake();
  const savedStocktake = await removeStocktake(register);
  await editContainer(register, lease.id, { deleted: true });

  await insertStocktake(register, savedStocktake);

  expect(await stocktake.getStatus(lease.labelNo)).toBe('excluded');
});

it('counts a restored scan as found when its number has been registered since', async () => {
  const { register, stocktake } = await setUpStocktake();
  await stocktake.scanLabel('D-000900');
  const savedStocktake = await removeStocktake(register);
  await addContainer(register, { ...FIRST_SHELF, labelNo: 'D-000900' });

  await insertStocktake(register, savedStocktake);

  expect(await stocktake.getStatus('D-000900')).toBe('found');
});

it('keeps the later scans of a stocktake that exists', async () => {
  const { register, stocktake, lease } = await setUpStocktake();
  const savedStocktake = await readFirstStocktake(register);
  await stocktake.scanLabel(lease.labelNo);

  await insertStocktake(register, savedStocktake);

  expect(await stocktake.getStatus(lease.labelNo)).toBe('found');
});
