import { createBackupBytes, restoreFile } from '@/test/support/backupFiles';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';
import { addRemoteContainer } from '@/test/support/testStocktake';

import { findContainerById, listInventoryLines } from '../containers/containerQueries';

describe('a record deleted since the backup', () => {
  async function deleteAfterBackup() {
    const register = await createTestRegister();
    const container = await addContainer(register, {}, ['契約書']);
    const fileBytes = await createBackupBytes(register);
    await editContainer(register, container.id, { deleted: true });
    return { register, container, fileBytes };
  }

  it('stays deleted unless it is asked for', async () => {
    const { register, container, fileBytes } = await deleteAfterBackup();

    await restoreFile(register, fileBytes);

    expect(await findContainerById(register.database, container.id)).toMatchObject({
      deleted: true,
    });
  });

  it('comes back with its lines when it is asked for', async () => {
    const { register, container, fileBytes } = await deleteAfterBackup();

    await restoreFile(register, fileBytes, { revivesDeleted: true });

    expect(await findContainerById(register.database, container.id)).toMatchObject({
      deleted: false,
    });
    expect(await listInventoryLines(register.database, container.id)).toMatchObject([
      { text: '契約書', deleted: false },
    ]);
  });

  it('is reported when its number is now in use', async () => {
    const { register, container, fileBytes } = await deleteAfterBackup();
    await addContainer(register, { labelNo: container.labelNo });

    expect(await restoreFile(register, fileBytes, { revivesDeleted: true })).toMatchObject({
      revivedCount: 0,
      blockedContainers: [{ id: container.id }],
    });
  });
});

it('gives a number that two deleted records share to the one that changed last', async () => {
  const register = await createTestRegister();
  const earlier = await addContainer(register);
  const later = await addRemoteContainer(register, {
    labelNo: earlier.labelNo,
    site: earlier.site,
  });
  const fileBytes = await createBackupBytes(register);
  for (const { id } of [earlier, later]) await editContainer(register, id, { deleted: true });

  expect(await restoreFile(register, fileBytes, { revivesDeleted: true })).toMatchObject({
    revivedCount: 1,
    blockedContainers: [{ id: earlier.id }],
  });
});
