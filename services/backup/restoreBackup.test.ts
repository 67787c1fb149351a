import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import type { StocktakeWithItems } from '@/domain/stocktake/stocktake';
import { requiredTextSchema } from '@/domain/validation/fieldSchemas';
import { createBackupBytes, ignoreProgress } from '@/test/support/backupFiles';
import { createTestServices } from '@/test/support/createTestServices';
import { readEntities } from '@/test/support/syncDevice';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { findContainerById, listInventoryLines } from '../containers/containerQueries';
import { queryCount } from '../database/bulkStatements';
import { getNextLabelNo } from '../labels/nextLabelNo';
import { recordPrintedRange } from '../labels/printedRangeCommands';
import { openRegister } from '../register/openRegister';
import type { Register } from '../register/registerTypes';
import { WorkCancelledError } from '../reportProgress';
import { searchContainers } from '../search/searchContainers';
import { recordScan } from '../stocktake/scanCommands';
import { forEachStocktake } from '../stocktake/stocktakeBackup';
import { finishStocktake, startStocktake } from '../stocktake/stocktakeCommands';
import { replaceConnection } from '../sync/syncConnection';
import { previewRestore, restoreBackup } from './restoreBackup';

const VERSION_1_BYTES = readFileSync('test/fixtures/backup/version-1.jsonl.gz');

function restore(register: Register, fileBytes: Uint8Array, revivesDeleted = false) {
  return restoreBackup(register, fileBytes, { revivesDeleted, reportProgress: ignoreProgress });
}

async function copyRegister(source: Register) {
  const register = await createTestRegister();
  await restore(register, await createBackupBytes(source));
  return register;
}

async function readContents({ database }: Register) {
  const stocktakes: StocktakeWithItems[] = [];
  await forEachStocktake(database, async (stocktake) => void stocktakes.push(stocktake));
  const searchRows = await database.query('SELECT * FROM container_search ORDER BY containerId');
  return { ...(await readEntities(database)), stocktakes, searchRows };
}

describe('backup then restore', () => {
  const text = fc
    .oneof(fc.string({ unit: 'binary', maxLength: 12 }), fc.constantFrom('a\r\nb', '"\\\u2028x'))
    .filter((value) => requiredTextSchema.safeParse(value).success);
  const record = fc.record({
    values: fc.record({ title: text, shelf: text, yearFrom: fc.option(fc.constant('2018-04-01')) }),
    lineTexts: fc.array(text, { maxLength: 3 }),
    changes: fc.record({ position: text, deleted: fc.boolean() }, { requiredKeys: [] }),
    isScanned: fc.boolean(),
  });

  it('reproduces every record, line, printed range and stocktake', async () => {
    const records = fc.array(record, { maxLength: 5 });

    await fc.assert(
      fc.asyncProperty(records, fc.boolean(), async (generatedRecords, isFinished) => {
        const source = await createTestRegister();
        await addContainer(source);
        const stocktakeId = await source.write(async (transaction) => {
          await recordPrintedRange(transaction, {
            firstLabelNo: 'D-000001',
            lastLabelNo: 'D-000009',
          });
          return startStocktake(transaction, { site: 'Warehouse A', shelf: null });
        });
        for (const { values, lineTexts, changes, isScanned } of generatedRecords) {
          const { id, labelNo } = await addContainer(source, values, lineTexts);
          if (isScanned)
            await source.write((transaction) => recordScan(transaction, stocktakeId, labelNo));
          await editContainer(source, id, changes);
        }
        if (isFinished)
          await source.write((transaction) => finishStocktake(transaction, stocktakeId));

        expect(await readContents(await copyRegister(source))).toEqual(await readContents(source));
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  it('reproduces a register of several pages', async () => {
    const source = await createTestRegister();
    await storeSampleContainers(source, { containerCount: 1001, lineCount: 2 });

    expect(await readContents(await copyRegister(source))).toEqual(await readContents(source));
  });

  it('holds none of a write that starts during the backup', async () => {
    const source = await createTestRegister();
    const container = await addContainer(source, { title: 'before' }, ['line']);
    let edit: Promise<unknown> | undefined;

    const fileBytes = await createBackupBytes(source, async () => {
      edit ??= editContainer(source, container.id, { title: 'after' });
      await new Promise((resolve) => setTimeout(resolve, 5));
    });
    await edit;

    const register = await createTestRegister();
    await restore(register, fileBytes);
    expect(await findContainerById(register.database, container.id)).toEqual(container);
  });
});

describe('a file of format version 1', () => {
  it('restores its records, lines, printed range and stocktake', async () => {
    const register = await createTestRegister();

    await restore(register, VERSION_1_BYTES);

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
    expect(await getNextLabelNo(register)).toBe('D-000066');
  });

  it('becomes searchable', async () => {
    const register = await createTestRegister();

    await restore(register, VERSION_1_BYTES);

    const page = await searchContainers(register.database, { query: '302号室' });
    expect(JSON.stringify(page)).toContain('D-000001');
  });
});

describe('merging', () => {
  it('changes nothing the second time', async () => {
    const register = await createTestRegister();
    await restore(register, VERSION_1_BYTES);
    const expectedContents = await readContents(register);

    const result = await restore(register, VERSION_1_BYTES);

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

    await restore(register, fileBytes);

    expect(await readContents(register)).toEqual(expectedContents);
  });

  it('combines edits to different fields of one record', async () => {
    const source = await createTestRegister();
    const { id } = await addContainer(source);
    const register = await copyRegister(source);
    await editContainer(source, id, { title: '契約書' });
    await editContainer(register, id, { shelf: '棚2' });

    await restore(register, await createBackupBytes(source));

    expect(await findContainerById(register.database, id)).toMatchObject({
      title: '契約書',
      shelf: '棚2',
    });
  });

  it('queues only the entities that it changes for the server', async () => {
    const source = await createTestRegister();
    await addContainer(source, {}, ['known']);
    const register = await copyRegister(source);
    await addContainer(source, {}, ['new']);
    await register.database.transaction(async (transaction) => {
      await replaceConnection(transaction, { serverUrl: 'https://sync.example', databaseId: 'id' });
    });

    await restore(register, await createBackupBytes(source));

    expect(await queryCount(register.database, 'SELECT count(*) AS count FROM sync_ops')).toBe(2);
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

    expect(await restore(register, fileBytes)).toMatchObject(preview);
  });
});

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

    await restore(register, fileBytes);

    expect(await findContainerById(register.database, container.id)).toMatchObject({
      deleted: true,
    });
  });

  it('comes back with its lines when it is asked for', async () => {
    const { register, container, fileBytes } = await deleteAfterBackup();

    await restore(register, fileBytes, true);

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

    expect(await restore(register, fileBytes, true)).toMatchObject({
      revivedCount: 0,
      blockedContainers: [{ id: container.id }],
    });
  });

  it('is reported when another one that comes back has its number', async () => {
    const { register, container, fileBytes } = await deleteAfterBackup();
    const other = await addContainer(await createTestRegister(), { labelNo: container.labelNo });
    const source = await createTestRegister();
    await restore(source, fileBytes);
    await source.write((transaction) => transaction.storeEntities({ container: [other] }));
    await register.write((transaction) => transaction.storeEntities({ container: [other] }));
    await editContainer(register, other.id, { deleted: true });

    expect(await restore(register, await createBackupBytes(source), true)).toMatchObject({
      revivedCount: 1,
      blockedContainers: [{ id: container.id }],
    });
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
      const result = await restore(register, VERSION_1_BYTES).catch(() => null);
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

    const result = restore(register, fileBytes.subarray(0, -1));

    await expect(result).rejects.toMatchObject({ problem: 'truncated' });
    expect(await readContents(register)).toEqual(expectedContents);
  });
});
