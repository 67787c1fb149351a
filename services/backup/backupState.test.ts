import { BACKUP_CREATED_AT, restoreFile, VERSION_1_BYTES } from '@/test/support/backupFiles';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import type { Register } from '../register/registerTypes';
import { readBackupState, recordBackup } from './backupState';

async function takeSnapshot(register: Register) {
  const { changeCount } = await readBackupState(register.database);
  return { createdAt: BACKUP_CREATED_AT, changeCount };
}

it('keeps the time of the oldest change when the record is edited again', async () => {
  const register = await createTestRegister();
  const container = await addContainer(register);

  await editContainer(register, container.id, { title: '契約書' });

  expect(await readBackupState(register.database)).toMatchObject({
    oldestPendingChangeAt: container.createdAt,
  });
});

it('has no pending change after a backup', async () => {
  const register = await createTestRegister();
  await addContainer(register);

  await recordBackup(register.database, await takeSnapshot(register));

  expect(await readBackupState(register.database)).toMatchObject({
    lastBackupAt: BACKUP_CREATED_AT,
    oldestPendingChangeAt: null,
  });
});

it('keeps a change pending that was made while the share sheet was open', async () => {
  const register = await createTestRegister();
  const snapshot = await takeSnapshot(register);
  await addContainer(register);

  await recordBackup(register.database, snapshot);

  expect(await readBackupState(register.database)).toMatchObject({
    oldestPendingChangeAt: BACKUP_CREATED_AT,
  });
});

it('takes the file that fills an empty register as its last backup', async () => {
  const register = await createTestRegister();

  await restoreFile(register, VERSION_1_BYTES);

  expect(await readBackupState(register.database)).toMatchObject({
    lastBackupAt: BACKUP_CREATED_AT,
    oldestPendingChangeAt: null,
  });
});

it("does not take a restored file as a backup of the register's own changes", async () => {
  const register = await createTestRegister();
  const container = await addContainer(register);

  await restoreFile(register, VERSION_1_BYTES);

  expect(await readBackupState(register.database)).toMatchObject({
    lastBackupAt: null,
    oldestPendingChangeAt: container.createdAt,
  });
});

it('counts records merged from another file as changes that the last backup lacks', async () => {
  const register = await createTestRegister();
  await addContainer(register);
  await recordBackup(register.database, await takeSnapshot(register));

  await restoreFile(register, VERSION_1_BYTES);

  expect(await readBackupState(register.database)).toMatchObject({
    oldestPendingChangeAt: expect.any(String),
  });
});
