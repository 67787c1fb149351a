import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { getNextLabelNo, resetNextLabelNo } from './nextLabelNo';

let register;
beforeEach(async () => {
  register = await createTestRegister();
});

async function addDeletedContainer(labelNo) {
  const container = await addContainer(register, { labelNo });
  await editContainer(register, container.id, { deleted: true });
}

it('starts at D-000001', async () => {
  expect(await getNextLabelNo(register)).toBe('D-000001');
});

it('moves past the highest saved number', async () => {
  await addContainer(register, { labelNo: 'D-000123' });
  await addContainer(register, { labelNo: 'D-000005' });

  expect(await getNextLabelNo(register)).toBe('D-000124');
});

it('stays past a deleted number', async () => {
  await addDeletedContainer('D-009000');

  expect(await getNextLabelNo(register)).toBe('D-009001');
});

it('skips deleted numbers after a reset', async () => {
  await addContainer(register, { labelNo: 'D-000005' });
  await addDeletedContainer('D-000006');
  await addDeletedContainer('D-009000');

  await resetNextLabelNo(register);

  expect(await getNextLabelNo(register)).toBe('D-000007');
});

it('has no next number after D-999999', async () => {
  await addContainer(register, { labelNo: 'D-999999' });

  expect(await getNextLabelNo(register)).toBeNull();
});
