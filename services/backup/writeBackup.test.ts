import fc from 'fast-check';

import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import { requiredTextSchema } from '@/domain/validation/fieldSchemas';
import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';
import {
  copyRegister,
  createBackupBytes,
  readContents,
  restoreFile,
} from '@/test/support/backupFiles';
import { importFile } from '@/test/support/ledgers';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';
import { addRemoteContainer, FIRST_SHELF, setUpStocktake } from '@/test/support/testStocktake';

import { findContainerById } from '../containers/containerQueries';
import { recordPrintedRange } from '../labels/printedRangeCommands';
import { recordScan } from '../stocktake/scanCommands';
import { finishStocktake, startStocktake } from '../stocktake/stocktakeCommands';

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

it.each([
  ['an old number that normalisation lengthens', '㍿'.repeat(150)],
  ['an old number of surrogate pairs', '𠮷'.repeat(150)],
  ['an old number that normalises to a space and a mark', 'A゛'],
  ['an old number at the length limit', 'x'.repeat(MAX_TEXT_LENGTH - 10)],
])('reproduces a record imported with %s', async (_description, oldNumber) => {
  const source = await createTestRegister();
  await importFile(source, `箱番号,文書名,保管場所\n${oldNumber},契約書,第一倉庫`);

  const contents = await readContents(await copyRegister(source));

  expect(contents.container).toHaveLength(1);
  expect(contents).toEqual(await readContents(source));
});

it('reproduces a stocktake in progress with scans of every outcome', async () => {
  const { register: source, stocktake, invoices, minutes, deeds } = await setUpStocktake();
  await editContainer(source, invoices.id, { shelf: 'Shelf 9' });
  await editContainer(source, deeds.id, { deleted: true });
  await addContainer(source, { ...FIRST_SHELF, labelNo: 'D-000050' });
  await addRemoteContainer(source, { ...FIRST_SHELF, labelNo: 'D-000050' });
  for (const labelNo of ['D-000001', minutes.labelNo, deeds.labelNo, 'D-000050', 'D-000099']) {
    await stocktake.scanLabel(labelNo);
  }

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
  await restoreFile(register, fileBytes);
  expect(await findContainerById(register.database, container.id)).toEqual(container);
});
