import { type CellObject, utils, type WorkBook, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readLedgerFixture } from '@/test/support/ledgers';

import { detectLayout, findLedgerSheet } from './detectLayout';
import { readLedgerFile } from './readLedgerFile';

const HEADER = ['件名', '保管場所'];

function createWorkbook(rowsBySheetName: Record<string, (string | CellObject)[][]>) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return workbook;
}

function saveWorkbook(workbook: WorkBook, bookType: 'xlsx' | 'xls' = 'xlsx') {
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

/** The sample workbook, with `search` replaced in one of its XML parts. */
function editSample(path: string, search: string | RegExp, replacement: string) {
  const parts = unzipSync(readLedgerFixture('ledger.xlsx'));
  return zipSync({
    ...parts,
    [path]: strToU8(strFromU8(parts[path]!).replace(search, replacement)),
  });
}

/** Cell E8 of the sample, which holds the date 2026-05-20. */
function readSampleDate(bytes: Uint8Array) {
  return readLedgerFile(bytes)[0].rows[7]?.[4];
}

function readRefusal(bytes: Uint8Array) {
  try {
    return readLedgerFile(bytes);
  } catch (error) {
    return error;
  }
}

describe('workbook cells', () => {
  it.each([
    [7, '000', '007'],
    [123456789012, 'General', '123456789012'],
    [2018, '0"年度"', '2018年度'],
    [43191, 'yyyy/m/d', '2018-04-01'],
    [43191.99, 'yyyy/m/d h:mm', '2018-04-01'],
    [43191, '[$-411]ggge"年"m"月"d"日"', '2018-04-01'],
    [43191, 'yyyy"年"m"月"', '2018年4月'],
    [43191, '[$-411]ggge"年"m"月";@', '2018年4月'],
    [43191, '[$-ja-JP-x-gannen]ggge"年"m"月"', '2018年4月'],
    [43191, '[$-411]ge\\.m', '2018年4月'],
    [43191, '[$-411]ggge"年"', '2018年'],
    [43191, 'mmm-yy', '2018年4月'],
    [43191, '[$-411]ggge"年度"', '2018年度'],
    [43102, 'm"月"d"日"', '1月2日'],
    [0.5, 'h:mm', '12:00'],
  ])('reads %d in the format %s as %s', (value, numberFormat, expectedText) => {
    const workbook = createWorkbook({ 台帳: [HEADER, [{ t: 'n', v: value, z: numberFormat }]] });

    expect(readLedgerFile(saveWorkbook(workbook))[0].rows[1]).toEqual([expectedText]);
  });

  it.each([
    [27, '2026-05-20'],
    [31, '2026-05-20'],
    [34, '2026年5月'],
    [35, '5月20日'],
    [52, '2026年5月'],
    [53, '5月20日'],
    [55, '2026年5月'],
    [56, '5月20日'],
    [57, '2026-05-20'],
    [58, '2026-05-20'],
  ])("reads Japanese Excel's built-in date format %d", (formatId, expectedText) => {
    const bytes = editSample('xl/styles.xml', '<xf numFmtId="164"', `<xf numFmtId="${formatId}"`);

    expect(readSampleDate(bytes)).toBe(expectedText);
  });

  it('reads a date in the 1904 system', () => {
    const bytes = editSample('xl/workbook.xml', '<workbookPr/>', '<workbookPr date1904="1"/>');

    expect(readSampleDate(bytes)).toBe('2030-05-21');
  });

  it('leaves out furigana', () => {
    const phoneticRun = '<rPh sb="0" eb="1"><t>エー</t></rPh>';
    const bytes = editSample('xl/worksheets/sheet1.xml', '<t>A-12</t>', `$&${phoneticRun}`);

    expect(readLedgerFile(bytes)[0].rows[3]?.[0]).toBe('A-12');
  });

  it('repeats a merged cell down its rows, and not across its columns', () => {
    const workbook = createWorkbook({ 台帳: [[...HEADER, '棚'], ['a', '倉庫'], ['b']] });
    workbook.Sheets['台帳']!['!merges'] = [utils.decode_range('B2:C3')];

    expect(readLedgerFile(saveWorkbook(workbook))[0].rows.slice(1)).toEqual([
      ['a', '倉庫'],
      ['b', '倉庫'],
    ]);
  });

  it('reads an .xls file', () => {
    const bytes = saveWorkbook(createWorkbook({ 台帳: [HEADER, ['契約', '倉庫']] }), 'xls');

    expect(readLedgerFile(bytes)[0].rows).toEqual([HEADER, ['契約', '倉庫']]);
  });
});

describe('a stray control character in a text file', () => {
  it.each([
    ['NUL', '契\0約,A\0B', ['契約', 'AB']],
    ['ESC', '契\x1B約,倉庫', ['契\x1B約', '倉庫']],
    ['a final Ctrl-Z', '契約,倉庫\x1A', ['契約', '倉庫']],
  ])('does not garble or refuse it: %s', (_, row, expectedCells) => {
    const [{ rows }] = readLedgerFile(strToU8(`${HEADER}\r\n${row}`));

    expect(rows).toEqual([HEADER, expectedCells]);
  });
});

describe('sheets', () => {
  const rows = [HEADER, ['契約', '倉庫']];

  it('proposes the ledger and not the cover sheet', () => {
    const workbook = createWorkbook({
      表紙: [
        ['作成', '総務部'],
        ['更新', '4月'],
      ],
      本社: rows,
    });

    expect(findLedgerSheet(readLedgerFile(saveWorkbook(workbook))).name).toBe('本社');
  });

  it('leaves out empty and hidden sheets', () => {
    const workbook = createWorkbook({ 空: [], 非表示: rows, 本社: rows });
    utils.book_set_sheet_visibility(workbook, '非表示', 1);

    expect(readLedgerFile(saveWorkbook(workbook)).map(({ name }) => name)).toEqual(['本社']);
  });

  it('maps a merged two-row header, except the dates under a retention header', () => {
    const workbook = createWorkbook({
      台帳: [['件名', '保存期間', '', '場所', ''], ['', '開始', '終了', '倉庫', '棚'], ['契約']],
    });
    workbook.Sheets['台帳']!['!merges'] = ['A1:A2', 'B1:C1', 'D1:E1'].map(utils.decode_range);

    const { columns } = detectLayout(readLedgerFile(saveWorkbook(workbook))[0]);

    expect(columns.map(({ target }) => target)).toEqual([
      'title',
      'ignored',
      'ignored',
      'site',
      'shelf',
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', new Uint8Array(), 'notATable'],
    ['prose', strToU8('台帳は共有フォルダにあります。\nよろしくお願いします。'), 'notATable'],
    ['an image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46, 0, 0, 0), 'notATable'],
    ['another ZIP archive', zipSync({ 'a.txt': strToU8('a') }), 'unreadableWorkbook'],
    ['a truncated workbook', readLedgerFixture('ledger.xlsx').slice(0, 2000), 'unreadableWorkbook'],
    ['a table of 300 columns', strToU8('a,'.repeat(300)), 'tableTooLarge'],
  ])('refuses %s', (_, bytes, code) => {
    expect(readRefusal(bytes)).toMatchObject({ code });
  });

  it('names the row of an unclosed quote', () => {
    const bytes = strToU8('件名,保管場所\na,倉庫\n"b,倉庫\nc,倉庫');

    expect(readRefusal(bytes)).toMatchObject({ code: 'brokenQuotes', details: { rowNumber: 3 } });
  });

  it('refuses a workbook that expands past the limit, without expanding it', () => {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('a') }, { level: 0 }));
    const expandedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(2_000_000_000, expandedSizeOffset);

    expect(readRefusal(bytes)).toMatchObject({ code: 'tableTooLarge' });
  });
});
