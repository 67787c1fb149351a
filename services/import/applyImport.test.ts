import { getManualFields } from '@/domain/containers/container';
import type { RowError } from '@/domain/import/ledgerTypes';
import { isUnmappedColumn } from '@/domain/import/sheetLayout';
import { importing as english } from '@/locales/en/importing';
import { importing as japanese } from '@/locales/ja/importing';
import { ignoreProgress } from '@/test/support/ignoreProgress';
import {
  collectBytes,
  importFile,
  listRecords,
  openLedger,
  previewImport,
  readEntries,
  readLedgerFixture,
} from '@/test/support/ledgers';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { findContainerById } from '../containers/containerQueries';
import { appendInventoryLines } from '../containers/inventoryCommands';
import { getNextLabelNo } from '../labels/nextLabelNo';
import { selectEntities } from '../register/entityTables';
import type { Register } from '../register/registerTypes';
import { searchContainers } from '../search/searchContainers';
import { applyImport } from './applyImport';
import { listImportLabelNos, listImports, undoImport } from './importHistory';
import { writeRejectedRows } from './writeRejectedRows';

const SAMPLE = readLedgerFixture('ledger-cp932.csv');
const HEADER = '箱番号,件名,保管場所\n';
const HEAD_OFFICE = `${HEADER}1,契約書,本社\n2,請求書,本社`;
const BRANCH = `${HEADER}1,図面,支店\n2,議事録,支店`;

let register: Register;

beforeEach(async () => {
  register = await createTestRegister();
});

async function listTitles() {
  return (await listRecords(register.database)).map(({ labelNo, title }) => `${labelNo} ${title}`);
}

async function listOutcomes(content: Uint8Array | string) {
  return (await previewImport(register, content)).map(({ outcome }) => outcome);
}

async function editFirstRecord(changes: Parameters<typeof editContainer>[2]) {
  const [record] = await listRecords(register.database);
  await editContainer(register, record!.id, changes);
}

function undo(importId: string | null) {
  return register.write((transaction) => undoImport(transaction, importId!, ignoreProgress));
}

describe('importing', () => {
  it('numbers the valid rows from nextLabelNo', async () => {
    await addContainer(register, { labelNo: 'D-000040', title: '既存' });

    await importFile(register, SAMPLE);

    expect(await listTitles()).toEqual([
      'D-000040 既存',
      'D-000041 賃貸借契約書 101～105号室',
      'D-000042 請求書綴',
      'D-000043 点検結果報告書',
    ]);
  });

  it('passes over the numbers in the file, also that of a rejected row', async () => {
    await importFile(register, `${HEADER}12,a,倉庫\nD-000001,b,倉庫\nD-000002,c,`);

    expect(await listTitles()).toEqual(['D-000001 b', 'D-000003 a']);
  });

  it('offers labels only for the numbers that it assigned', async () => {
    const importId = await importFile(register, `${HEADER}12,a,倉庫\nD-000001,b,倉庫`);

    expect(await listImportLabelNos(register.database, importId!)).toEqual(['D-000002']);
  });

  it('keeps the old number searchable', async () => {
    await importFile(register, SAMPLE);

    const page = await searchContainers(register.database, { query: 'a-13' });

    expect(JSON.stringify(page)).toContain('請求書綴');
  });

  it('makes the imported values manual, and leaves empty ones to recognition', async () => {
    await importFile(register, HEAD_OFFICE);

    const [record] = await listRecords(register.database);
    const container = await findContainerById(register.database, record!.id);
    expect(getManualFields(container!)).toEqual(['title']);
  });

  it('adds identical rows without a number as separate containers', async () => {
    await importFile(register, '件名,保管場所\n伝票,倉庫\n伝票,倉庫');

    expect(await listTitles()).toEqual(['D-000001 伝票', 'D-000002 伝票']);
  });

  it('changes nothing when the numbers run out', async () => {
    await addContainer(register, { labelNo: 'D-999998' });

    await expect(importFile(register, HEAD_OFFICE)).rejects.toMatchObject({
      code: 'labelNosExhausted',
    });
    expect(await listTitles()).toHaveLength(1);
  });

  it('leaves the register as it was after a failure midway', async () => {
    const entries = await readEntries(`件名,保管場所\n${'伝票,倉庫\n'.repeat(300)}`);
    const failMidway = async (fraction: number) => {
      if (fraction > 0.5) throw new Error('disk I/O error');
    };

    const result = applyImport(
      register,
      { fileName: 'a', entries, separateKeys: new Set() },
      failMidway,
    );

    await expect(result).rejects.toThrow('disk I/O error');
    expect(await listTitles()).toEqual([]);
    expect(await listImports(register.database)).toEqual([]);
    expect(await getNextLabelNo(register)).toBe('D-000001');
  });
});

describe('importing again', () => {
  it.each([
    ['the same file', SAMPLE, SAMPLE],
    ['the same ledger as a workbook', SAMPLE, readLedgerFixture('ledger.xlsx')],
    [
      'rows without numbers',
      '件名,保管場所\n伝票,倉庫\n伝票,倉庫',
      '保管場所,件名\n倉庫,伝票\n倉庫,伝票',
    ],
  ])('adds nothing for %s', async (_, firstFile, secondFile) => {
    await importFile(register, firstFile);

    expect(await importFile(register, secondFile)).toBeNull();
  });

  it('adds nothing on a second device that has the records', async () => {
    await importFile(register, HEAD_OFFICE);
    const container = await selectEntities(register.database, 'container', '');
    const secondRegister = await createTestRegister();
    await secondRegister.write((transaction) => transaction.storeEntities({ container }, 'remote'));

    expect(await importFile(secondRegister, HEAD_OFFICE)).toBeNull();
  });

  it('recognises a record that was edited in the app', async () => {
    await importFile(register, HEAD_OFFICE);
    await editFirstRecord({ title: '改題', site: '移転先', labelNo: 'D-000900' });

    expect(await listOutcomes(HEAD_OFFICE)).toEqual(['present', 'present']);
  });

  it('shows how an edited row differs from its record', async () => {
    await importFile(register, HEAD_OFFICE);

    const [planned] = await previewImport(register, HEAD_OFFICE.replace('本社', '倉庫'));

    expect(planned).toMatchObject({
      outcome: 'different',
      labelNo: 'D-000001',
      differences: [{ field: 'location', fileText: '倉庫', recordText: '本社' }],
    });
  });

  it('gives an edited row its record, and adds a new box with the same old number', async () => {
    await importFile(register, HEAD_OFFICE);

    expect(await listOutcomes(`${HEADER}1,図面,支店\n1,覚書,本社`)).toEqual(['new', 'different']);
  });

  it('adds nothing when the number column is no longer mapped', async () => {
    await importFile(register, HEAD_OFFICE);

    expect(await importFile(register, HEAD_OFFICE.replace('箱番号', '担当'))).toBeNull();
  });

  it('never overwrites the record that has the number of a row', async () => {
    await addContainer(register, { title: '既存' });

    await importFile(register, `${HEADER}D-000001,別の箱,倉庫`);

    expect(await listTitles()).toEqual(['D-000001 既存']);
  });
});

describe('importing a ledger without numbers again', () => {
  const LEDGER = '件名,保管場所,棚,年度,備考\n請求書,倉庫,1,2018,写し\n請求書,倉庫,1,2019,原本';

  beforeEach(() => importFile(register, LEDGER));

  it.each([
    ['an edited remark', LEDGER.replace('原本', '廃棄予定')],
    ['a column that is no longer mapped', LEDGER.replace('年度', '担当')],
    [
      'the heading and the contents exchanged',
      LEDGER.replace('件名', '内容').replace('備考', '件名'),
    ],
    ['a new column', LEDGER.replace('備考', '備考,種別').replace(/写し|原本/g, '$&,経理')],
    ['box numbers', `箱番号,${LEDGER.replace('\n', '\n1,').replace('写し\n', '写し\n2,')}`],
  ])('adds nothing after %s', async (_, editedLedger) => {
    expect(await importFile(register, editedLedger)).toBeNull();
  });

  it('does not take an edited row for a new one that leaves a field empty', async () => {
    const editedLedger = LEDGER.replace('請求書', '請求書,倉庫,1,,\n$&').replace('原本', '綴');

    expect(await listOutcomes(editedLedger)).toEqual(['new', 'present', 'different']);
  });

  it('adds only the new row beside an edited one', async () => {
    const editedLedger = LEDGER.replace('請求書', '請求書,倉庫,1,2020,\n$&').replace('原本', '綴');

    expect(await listOutcomes(editedLedger)).toEqual(['new', 'present', 'different']);
  });

  it('adds a row that differs from a known row only in its remark, when both are listed', async () => {
    expect(await listOutcomes(`${LEDGER}\n請求書,倉庫,1,2019,続き`)).toEqual([
      'present',
      'present',
      'new',
    ]);
  });
});

describe('a second ledger with the same box numbers', () => {
  async function importBranchSeparately() {
    const entries = await readEntries(BRANCH);
    const separateKeys = new Set(entries.map(({ importKey }) => importKey));
    return applyImport(register, { fileName: 'b', entries, separateKeys }, ignoreProgress);
  }

  beforeEach(() => importFile(register, HEAD_OFFICE));

  it('is shown as different, not as present', async () => {
    expect(await listOutcomes(BRANCH)).toEqual(['different', 'different']);
  });

  it('is added beside the first when the user says so', async () => {
    await importBranchSeparately();

    expect(await listTitles()).toEqual([
      'D-000001 契約書',
      'D-000002 請求書',
      'D-000003 図面',
      'D-000004 議事録',
    ]);
  });

  it('is present afterwards', async () => {
    await importBranchSeparately();

    expect(await listOutcomes(BRANCH)).toEqual(['present', 'present']);
  });

  it('is revived after an undo', async () => {
    await undo(await importBranchSeparately());

    expect(await listOutcomes(BRANCH)).toEqual(['revived', 'revived']);
  });
});

describe('undoing', () => {
  it('deletes the imported containers and no others', async () => {
    await addContainer(register, { title: '既存' });

    await undo(await importFile(register, HEAD_OFFICE));

    expect(await listTitles()).toEqual(['D-000001 既存']);
  });

  it('skips and counts a container that got a line since', async () => {
    const importId = await importFile(register, HEAD_OFFICE);
    const [record] = await listRecords(register.database);
    await register.write((transaction) =>
      appendInventoryLines(transaction, record!.id, [{ text: '追加', manual: true }]),
    );

    expect(await undo(importId)).toEqual({ revertedCount: 1, skippedCount: 1 });
  });

  it('lets a second import revive the same records', async () => {
    const importId = await importFile(register, SAMPLE);
    const expectedRecords = (await listRecords(register.database)).map(
      ({ updatedAt, ...record }) => record,
    );
    await undo(importId);

    await importFile(register, SAMPLE);

    expect(await listRecords(register.database)).toMatchObject(expectedRecords);
  });

  it('gives a corrected row the number that it had', async () => {
    await undo(await importFile(register, HEAD_OFFICE));

    await importFile(register, HEAD_OFFICE.replace('契約書', '賃貸借契約書'));

    expect(await listTitles()).toEqual(['D-000001 賃貸借契約書', 'D-000002 請求書']);
  });

  it('gives another ledger new numbers', async () => {
    await undo(await importFile(register, HEAD_OFFICE));

    await importFile(register, BRANCH);

    expect(await listTitles()).toEqual(['D-000003 図面', 'D-000004 議事録']);
  });

  it('assigns a new number when the former one has been reused', async () => {
    await undo(await importFile(register, HEAD_OFFICE));
    await addContainer(register, { labelNo: 'D-000001', title: '再利用' });

    await importFile(register, HEAD_OFFICE);

    expect(await listTitles()).toEqual(['D-000001 再利用', 'D-000002 請求書', 'D-000003 契約書']);
  });
});

describe('the file of rejected rows', () => {
  const LEDGER = '箱番号,件名,保管場所,棚,年度\n1,a,倉庫,007,2018\n2,b,〃,〃,30\n〃,c,〃,〃,2019';

  async function exportRejectedRows(errorHeader: string) {
    const request = {
      layout: openLedger(LEDGER).layout,
      entries: (await readEntries(LEDGER)).filter(({ errors }) => errors.length > 0),
      errorHeader,
      formatError: ({ rowNumber, cause }: RowError) => `${rowNumber} ${cause}`,
    };
    return openLedger(
      await collectBytes((append) => writeRejectedRows(request, append, ignoreProgress)),
    );
  }

  it('holds every row of a rejected box, with ditto marks resolved and the cause', async () => {
    const { sheet } = await exportRejectedRows(english.errorHeader);

    expect(sheet.rows.slice(1)).toEqual([
      ['2', 'b', '倉庫', '007', '30', '3 invalidDate'],
      ['2', 'c', '倉庫', '007', '2019'],
    ]);
  });

  it.each([english.errorHeader, japanese.errorHeader])(
    'has its column %s ignored',
    async (errorHeader) => {
      const { layout } = await exportRejectedRows(errorHeader);

      expect(layout.columns.filter(isUnmappedColumn)).toEqual([]);
    },
  );

  it('imports once corrected, as the rows of the corrected ledger', async () => {
    await importFile(register, LEDGER);
    const { sheet } = await exportRejectedRows(english.errorHeader);

    await importFile(register, sheet.rows.join('\n').replace(',30,', ',H30,'));

    expect(await listOutcomes(LEDGER.replace(',30', ',H30'))).toEqual(['present', 'present']);
  });
});
