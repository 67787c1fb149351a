import { isManualLine } from '@/domain/containers/inventoryLine';
import { addContainer, createTestRegister } from '@/test/support/testRegister';

import { searchContainers } from '../search/searchContainers';
import { LineLimitError } from './containerErrors';
import { findContainerById, listInventoryLines } from './containerQueries';
import {
  appendInventoryLines,
  createLines,
  moveInventoryLine,
  updateInventoryLine,
} from './inventoryCommands';

let register;
let container;
beforeEach(async () => {
  register = await createTestRegister();
  container = await addContainer(register, {}, ['4月分', '5月分', '6月分']);
});

const readLines = () => listInventoryLines(register.database, container.id);
const appendLines = (newLines) =>
  register.write((transaction) => appendInventoryLines(transaction, container.id, newLines));

it('moves a line', async () => {
  const lines = await readLines();

  await register.write((transaction) => moveInventoryLine(transaction, lines[2], 0));

  expect((await readLines()).map((line) => line.text)).toEqual(['6月分', '4月分', '5月分']);
});

it('makes a suggested line manual when its text is edited', async () => {
  await appendLines([{ text: '請求書', manual: false }]);
  const line = (await readLines())[3];

  await register.write((transaction) =>
    updateInventoryLine(transaction, line.id, { text: '領収書' }),
  );

  expect(isManualLine((await readLines())[3])).toBe(true);
});

it('removes a deleted line from search', async () => {
  const [line] = await readLines();

  await register.write((transaction) =>
    updateInventoryLine(transaction, line.id, { deleted: true }),
  );

  expect((await searchContainers(register.database, { query: '4月分' })).results).toEqual([]);
});

it("raises the container's updatedAt", async () => {
  await appendLines([{ text: '7月分', manual: true }]);

  const { updatedAt } = await findContainerById(register.database, container.id);
  expect(updatedAt).toBe('2026-05-20T00:00:01.000Z');
});

it('refuses more than 1,000 lines', async () => {
  const append = appendLines(Array(998).fill({ text: '請求書', manual: true }));

  await expect(append).rejects.toBeInstanceOf(LineLimitError);
});

it('accepts an empty append to a container that sync took past 1,000 lines', async () => {
  const pulledLines = Array(998).fill({ text: '請求書', manual: true });
  await register.write((transaction) =>
    transaction.storeEntities(
      { inventoryLine: createLines(transaction, container.id, pulledLines) },
      'remote',
    ),
  );

  await expect(appendLines([])).resolves.toBeUndefined();
});
