import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import {
  copyRegister,
  createBackupBytes,
  readContents,
  restoreFile,
  VERSION_1_BYTES,
} from '@/test/support/backupFiles';
import { createTestServices } from '@/test/support/createTestServices';
import { ignoreProgress } from '@/test/support/ignoreProgress';
import { readEntities } from '@/test/support/readEntities';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';
import { setUpStocktake } from '@/test/support/testStocktake';

import { findContainerById } from '../containers/containerQueries';
import { getNextLabelNo } from '../labels/nextLabelNo';
import { openRegister } from '../register/openRegister';
import type { Register } from '../register/registerTypes';
import { WorkCancelledError } from '../reportProgress';
import { searchContainers } from '../search/searchContainers';
import { recordScan } from '../stocktake/scanCommands';
import { findStocktake } from '../stocktake/stocktakeQueries';
import { replaceConnection } from '../sync/syncConnection';
import { previewRestore, restoreBackup } from './restoreBackup';

describe('a file of format version 1', () => {
  it('restores its records, lines, printed range and stocktake', async () => {
    const register = await createTestRegister();

    await restoreFile(register, VERSION_1_BYTES);

    const contents = await readContents(register);
    expect(contents.container).toHaveLength(3);
    expect(contents.container).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ labelNo: 'D-000001', yearTo: '2023-03-31', shelf: '棚3' }),
        expect.objectContaining({ labelNo: 'D-000002', undecidedReason: 'sealed_envelope' }),
        expect.objectContaining({ labelNo: 'D-000003', deleted: true, importKey: 'A-17' }),
      ]),
    );
    expect(contents.inventoryLine.map((line) => line.text).sort()).toEqual([
      '"駐車場" 契約 📦',
      '302号室 𠮷田様',
      '4月分',
    ]);
    expect(contents.stocktakes.map(({ items }) => items.length)).toEqual([3]);
  });

  it('becomes searchable', async () => {
    const register = await createTestRegister();

    await restoreFile(register, VERSION_1_BYTES);

    const page = await searchContainers(register.database, { query: '302号室' });
    expect(JSON.stringify(page)).toContain('D-000001');
  });
});

describe('merging', () => {
  it('changes nothing the second time', async () => {
    const register = await createTestRegister();
    await restoreFile(register, VERSION_1_BYTES);
    const expectedContents = await readContents(register);

    const result = await restoreFile(register, VERSION_1_BYTES);

    expect(result).toMatchObject({ hasChanges: false, unchangedCount: 2 });
    expect(await readContents(register)).toEqual(expectedContents);
  });

  it('keeps work that is newer than the file', async () => {
    const register = await createTestRegister();
    const container = await addContainer(register, { shelf: '棚1' }, ['契約書']);
    const fileBytes = await createBackupBytes(register);
    await editContainer(register, container.id, { shelf: '棚2' });
    await addContainer(register);
    const expectedContents = await readContents(register);

    await restoreFile(register, fileBytes);

    expect(await readContents(register)).toEqual(expectedContents);
  });

  it('combines edits to different fields of one record', async () => {
    const source = await createTestRegister();
    const { id } = await addContainer(source);
    const register = await copyRegister(source);
    await editContainer(source, id, { title: '契約書' });
    await editContainer(register, id, { shelf: '棚2' });

    await restoreFile(register, await createBackupBytes(source));

    expect(await findContainerById(register.database, id)).toMatchObject({
      title: '契約書',
      shelf: '棚2',
    });
  });
});

describe('on a new phone', () => {
  it('numbering continues after the last printed label', async () => {
    const register = await createTestRegister();

    await restoreFile(register, VERSION_1_BYTES);

    expect(await getNextLabelNo(register)).toBe('D-000066');
  });

  it('numbering skips the number of a deleted record', async () => {
    const source = await createTestRegister();
    await addContainer(source);
    await editContainer(source, (await addContainer(source)).id, { deleted: true });

    expect(await getNextLabelNo(await copyRegister(source))).toBe('D-000003');
  });

  it('a stocktake in progress keeps its scans and takes more', async () => {
    const { register: source, stocktake, lease, invoices } = await setUpStocktake();
    await stocktake.scanLabel(lease.labelNo);
    const register = await copyRegister(source);

    await register.write((transaction) => recordScan(transaction, stocktake.id, invoices.labelNo));

    expect(await findStocktake(register.database, stocktake.id)).toMatchObject({
      counts: { found: 2, missing: 0 },
    });
  });
});

describe('with a server set', () => {
  function connectRegister({ database }: Register) {
    return database.transaction((transaction) =>
      replaceConnection(transaction, { serverUrl: 'https://sync.example', databaseId: 'id' }),
    );
  }

  async function listQueuedPayloads({ database }: Register) {
    const ops = await database.query<{ payload: string }>(
      'SELECT payload FROM sync_ops ORDER BY entityId',
    );
    return ops.map(({ payload }) => JSON.parse(payload));
  }

  it('queues an op for each entity that it adds', async () => {
    const register = await createTestRegister();
    await connectRegister(register);

    await restoreFile(register, VERSION_1_BYTES);

    const entities = Object.values(await readEntities(register.database)).flat();
    expect(new Set(await listQueuedPayloads(register))).toEqual(new Set(entities));
  });

  it('queues a record that it updates, and none that is unchanged', async () => {
    const source = await createTestRegister();
    await addContainer(source, {}, ['unchanged']);
    const { id } = await addContainer(source);
    const register = await copyRegister(source);
    await editContainer(source, id, { title: '契約書' });
    await connectRegister(register);

    await restoreFile(register, await createBackupBytes(source));

    expect(await listQueuedPayloads(register)).toMatchObject([{ id, title: '契約書' }]);
  });

  it('queues a record that it brings back', async () => {
    const register = await createTestRegister();
    const { id } = await addContainer(register);
    const fileBytes = await createBackupBytes(register);
    await editContainer(register, id, { deleted: true });
    await connectRegister(register);

    await restoreFile(register, fileBytes, { revivesDeleted: true });

    expect(await listQueuedPayloads(register)).toMatchObject([{ id, deleted: false }]);
  });
});

describe('the preview', () => {
  async function createDivergedRegisters() {
    const source = await createTestRegister();
    await addContainer(source);
    const [edited, removed, deletedSince] = [
      await addContainer(source),
      await addContainer(source),
      await addContainer(source),
    ];
    const register = await copyRegister(source);
    await editContainer(source, edited.id, { title: '契約書' });
    await editContainer(source, removed.id, { deleted: true });
    await editContainer(register, deletedSince.id, { deleted: true });
    await addContainer(source, { labelNo: 'D-000050' });
    await addContainer(register, { labelNo: 'D-000050' });
    return {
      register,
      fileBytes: await createBackupBytes(source),
      deletedSinceId: deletedSince.id,
    };
  }

  it('counts each outcome', async () => {
    const { register, fileBytes, deletedSinceId } = await createDivergedRegisters();

    expect(await previewRestore(register.database, fileBytes, ignoreProgress)).toMatchObject({
      addedCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      removedCount: 1,
      duplicateCount: 1,
      deletedSinceIds: [deletedSinceId],
    });
  });

  it('agrees with the restore that follows', async () => {
    const { register, fileBytes } = await createDivergedRegisters();

    const preview = await previewRestore(register.database, fileBytes, ignoreProgress);

    expect(await restoreFile(register, fileBytes)).toMatchObject(preview);
  });
});

describe('the register stays as it was', () => {
  it('when any one statement of the restore fails', async () => {
    const services = createTestServices();
    const register = await openRegister(services);
    await addContainer(register, { labelNo: 'D-000100' }, ['契約書']);
    const expectedContents = await readContents(register);

    let failingIndex = 0;
    for (; ; failingIndex++) {
      let statementIndex = 0;
      services.databases.interceptStatement = () => {
        if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
      };
      const result = await restoreFile(register, VERSION_1_BYTES).catch(() => null);
      services.databases.interceptStatement = null;
      if (result) break;
      expect(await readContents(register)).toEqual(expectedContents);
    }

    expect(failingIndex).toBeGreaterThan(10);
  });

  it('when the restore is cancelled at its last page', async () => {
    const register = await createTestRegister();
    const expectedContents = await readContents(register);
    let pageCount = 0;
    const reportProgress = async () => {
      if (++pageCount === 4) throw new WorkCancelledError();
    };

    const result = restoreBackup(register, VERSION_1_BYTES, {
      revivesDeleted: false,
      reportProgress,
    });

    await expect(result).rejects.toThrow(WorkCancelledError);
    expect(await readContents(register)).toEqual(expectedContents);
  });

  it('when the file ends after several valid pages', async () => {
    const source = await createTestRegister();
    await storeSampleContainers(source, { containerCount: 300 });
    const fileBytes = await createBackupBytes(source);
    const register = await createTestRegister();
    const expectedContents = await readContents(register);

    const result = restoreFile(register, fileBytes.subarray(0, -1));

    await expect(result).rejects.toMatchObject({ problem: 'truncated' });
    expect(await readContents(register)).toEqual(expectedContents);
  });
});
