import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { UNDECIDED_REASONS } from '@/domain/containers/container';
import { formatCalendarDate } from '@/domain/dates/calendarDate';
import { readWorkbook } from '@/domain/import/readWorkbook';
import { ignoreProgress } from '@/test/support/ignoreProgress';
import { collectBytes, importFile, listRecords, previewImport } from '@/test/support/ledgers';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { listInventoryLines } from '../containers/containerQueries';
import { moveInventoryLine, updateInventoryLine } from '../containers/inventoryCommands';
import type { Register } from '../register/registerTypes';
import { writeCsvExport, type WriteExport, writeWorkbookExport } from './exportRegister';

let register: Register;

beforeEach(async () => {
  register = await createTestRegister();
});

function exportBytes(writeExport: WriteExport, { database } = register) {
  return collectBytes((append) => writeExport(database, append, ignoreProgress));
}

async function exportCsvText() {
  return Buffer.from(await exportBytes(writeCsvExport)).toString();
}

async function listExportedFields({ database }: Register) {
  return (await listRecords(database)).map(({ id, updatedAt, ...fields }) => fields);
}

describe('CSV', () => {
  it('has the specified columns, a byte order mark and CRLF', async () => {
    const values = { title: '契約, "原本"', docType: '=1+1', yearFrom: '2026-05-20', shelf: '007' };
    await addContainer(register, values, ['302号室', '鍵']);

    expect(await exportCsvText()).toBe(
      '\uFEFFlabelNo,title,docType,propertyName,yearFrom,yearTo,site,shelf,position,status,undecidedReason,inventory,updatedAt\r\n' +
        `D-000001,"契約, ""原本""","'=1+1",,2026-05-20,,Warehouse A,007,,confirmed,,302号室 / 鍵,2026-05-20T00:00:00.000Z\r\n`,
    );
  });

  it('lists live containers in order of number', async () => {
    await addContainer(register, { labelNo: 'D-000003' });
    await addContainer(register, { labelNo: 'D-000001' });
    const { id } = await addContainer(register, { labelNo: 'D-000002' });
    await editContainer(register, id, { deleted: true });

    expect((await exportCsvText()).match(/D-\d+/g)).toEqual(['D-000001', 'D-000003']);
  });

  it('lists live lines in display order', async () => {
    const { id } = await addContainer(register, {}, ['一', '二', '三']);
    const lines = await listInventoryLines(register.database, id);
    await register.write(async (transaction) => {
      await moveInventoryLine(transaction, lines[2]!, 0);
      await updateInventoryLine(transaction, lines[1]!.id, { deleted: true });
    });

    expect(await exportCsvText()).toContain(',三 / 一,');
  });

  it('matches its own records although it splits a line that contains the separator', async () => {
    await addContainer(register, {}, ['甲 / 乙']);

    expect(await previewImport(register, await exportCsvText())).toMatchObject([
      { outcome: 'present' },
    ]);
  });
});

describe('workbook', () => {
  it('has a second sheet with one row per line', async () => {
    await addContainer(register, { title: '契約' }, ['=1+1', '007']);

    const [, inventorySheet] = readWorkbook(await exportBytes(writeWorkbookExport));

    expect(inventorySheet?.rows).toEqual([
      ['labelNo', 'title', 'line'],
      ['D-000001', '契約', '=1+1'],
      ['D-000001', '契約', '007'],
    ]);
  });

  it.each(['sheet1', 'sheet2'])(
    'freezes the header of %s and writes only text cells',
    async (name) => {
      await addContainer(register, { shelf: '007', yearFrom: '2026-05-20' }, ['1-2', '#N/A']);

      const xml = strFromU8(
        unzipSync(await exportBytes(writeWorkbookExport))[`xl/worksheets/${name}.xml`]!,
      );

      expect(xml).toContain('state="frozen"');
      expect(xml).not.toMatch(/<v>|<f>/);
    },
  );

  describe('with lines that do not fit one cell', () => {
    const lineTexts = Array.from({ length: 200 }, (_, index) => String(index).padEnd(200, 'あ'));

    beforeEach(() => addContainer(register, {}, lineTexts));

    it('refers to the second sheet', async () => {
      const [containerSheet] = readWorkbook(await exportBytes(writeWorkbookExport));

      expect(containerSheet?.rows[1]).toContain('(200 lines: see the "inventory" sheet)');
    });

    it('imports them back', async () => {
      const secondRegister = await createTestRegister();

      await importFile(secondRegister, await exportBytes(writeWorkbookExport));

      expect(await listExportedFields(secondRegister)).toMatchObject([{ lineTexts }]);
    });
  });
});

describe('export, then import', () => {
  const FRAGMENTS = [
    ...[
      '契約',
      'a',
      '007',
      '1-2',
      '😀',
      '𠮷',
      'ｻﾝ',
      '～',
      '〃',
      '同上',
      '合計',
      '※',
      '不明',
      'D-000001',
    ],
    ...[
      ' ',
      '\n',
      '\t',
      '\x01',
      ',',
      ';',
      '"',
      "'",
      '=',
      '-',
      '＠',
      '&amp;',
      '<t>',
      '_x0041_',
      '\\',
    ],
  ];

  function createRecordArbitrary(fragments: string[]) {
    const text = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 4 });
    const requiredText = text.filter((value) => value.trim() !== '');
    const date = (min: number, max: number) =>
      fc.option(fc.integer({ min, max }).map((year) => formatCalendarDate(year, 2, 28)));
    return fc.record({
      title: text,
      docType: text,
      propertyName: text,
      yearFrom: date(1, 2000),
      yearTo: date(2000, 9999),
      site: requiredText,
      shelf: text,
      position: text,
      undecidedReason: fc.option(fc.constantFrom(...UNDECIDED_REASONS), { freq: 2 }),
      lineTexts: fc.array(requiredText, { maxLength: 3 }),
    });
  }

  it.each([
    ['CSV', writeCsvExport, FRAGMENTS],
    ['the workbook', writeWorkbookExport, [...FRAGMENTS, ' / ', '/']],
  ])('keeps the exported fields through %s', async (_, writeExport, fragments) => {
    const recordsArbitrary = fc.array(createRecordArbitrary(fragments), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const [source, target] = [await createTestRegister(), await createTestRegister()];
        for (const { lineTexts, ...values } of records) {
          const status = values.undecidedReason ? 'undecided' : 'confirmed';
          await addContainer(source, { ...values, status }, lineTexts);
        }

        await importFile(target, await exportBytes(writeExport, source));

        expect(await listExportedFields(target)).toEqual(await listExportedFields(source));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
