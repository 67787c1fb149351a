import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { countFieldValues } from './fieldValueQueries';

let register;
let container;
beforeEach(async () => {
  register = await createTestRegister();
  container = await addContainer(register, { site: '倉庫10' });
  await addContainer(register, { site: '倉庫2' });
});

it('counts the containers of each value, in natural order', async () => {
  await addContainer(register, { site: '倉庫10' });

  expect(await countFieldValues(register.database, 'site')).toEqual([
    { value: '倉庫2', containerCount: 1 },
    { value: '倉庫10', containerCount: 2 },
  ]);
});

it('omits the empty value', async () => {
  expect(await countFieldValues(register.database, 'docType')).toEqual([]);
});

it.each([
  ['a move', [{ site: '倉庫2' }], [2]],
  ['a delete', [{ deleted: true }], [1]],
  ['an edit of a deleted container', [{ deleted: true }, { site: '倉庫2' }], [1]],
  ['a restore', [{ deleted: true }, { deleted: false }], [1, 1]],
])('follows %s', async (_name, edits, expectedCounts) => {
  for (const changes of edits) await editContainer(register, container.id, changes);

  const valueCounts = await countFieldValues(register.database, 'site');

  expect(valueCounts.map(({ containerCount }) => containerCount)).toEqual(expectedCounts);
});
