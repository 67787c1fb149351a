import { keepUnmappedColumns, setColumnTarget } from '@/domain/import/sheetLayout';
import { detectLayout, NO_HEADER_INDEX } from '@/domain/import/detectLayout';
import { ignoreProgress } from '@/test/support/ignoreProgress';
import { openLedger, readEntries, readLedgerFixture } from '@/test/support/ledgers';

import { readLedger, readLedgerSheets } from './readLedger';

const SAMPLE_TEXT = Buffer.from(readLedgerFixture('ledger-utf8.csv')).toString();

const EXPECTED_SAMPLE_ENTRIES = [
  {
    oldNumber: 'A-12',
    values: {
      title: '賃貸借契約書 101～105号室',
      propertyName: 'メゾン青葉',
      yearFrom: '2018-04-01',
      yearTo: '2020-03-31',
      site: '第一倉庫',
      shelf: '007',
      position: '1-2',
    },
    lineTexts: ['賃貸借契約書 101～105号室', '㈱髙橋商事 ①', '駐車場使用契約書', '箱番号: A-12'],
    errors: [],
  },
  {
    oldNumber: 'A-13',
    values: {
      title: '請求書綴',
      propertyName: 'ｻﾝﾊｲﾂ桜台',
      yearFrom: '2018-04-01',
      yearTo: '2019-03-31',
      site: '第一倉庫',
      shelf: '棚2',
      position: '3',
    },
    lineTexts: ['4月分', '5月分', '箱番号: A-13'],
    errors: [],
  },
  {
    oldNumber: 'B-1',
    values: {
      title: '点検結果報告書',
      propertyName: '第一パークビル',
      yearFrom: '2026-05-20',
      yearTo: '2026-05-20',
      site: '本社書庫',
      shelf: '棚10',
      position: '',
    },
    lineTexts: ['-B1 機械室', '箱番号: B-1'],
    errors: [],
  },
  { oldNumber: 'B-2', errors: [{ rowNumber: 9, cause: 'missingSite' }] },
];

async function readEntry(text: string) {
  return (await readEntries(text))[0]!;
}

describe('the sample ledger', () => {
  it.each(['ledger-utf8.csv', 'ledger-cp932.csv', 'ledger-utf16.txt', 'ledger.xlsx'])(
    'is read from %s',
    async (fileName) => {
      expect(await readEntries(readLedgerFixture(fileName))).toMatchObject(EXPECTED_SAMPLE_ENTRIES);
    },
  );

  it.each([
    ['semicolons', SAMPLE_TEXT.replaceAll(',', ';')],
    ['tabs', SAMPLE_TEXT.replaceAll(',', '\t')],
    ['LF line ends', SAMPLE_TEXT.replaceAll('\r\n', '\n')],
    ['CR line ends', SAMPLE_TEXT.replaceAll('\r\n', '\r')],
    ['mixed line ends', SAMPLE_TEXT.replace('\r\n', '\n')],
    ['spaces before separators', SAMPLE_TEXT.replaceAll(',', '　 ,')],
    ['no trailing separators', SAMPLE_TEXT.replace(/,+\r/g, '\r')],
    ['other date spellings', SAMPLE_TEXT.replace('2026/5/20', '令和８年５月２０日')],
  ])('is read with %s', async (_, text) => {
    expect(await readEntries(text)).toMatchObject(EXPECTED_SAMPLE_ENTRIES);
  });

  it('gives rows without a site the default site', async () => {
    const entries = await readEntries(SAMPLE_TEXT, '仮置き場');

    expect(entries.map(({ values }) => values.site)).toEqual([
      '第一倉庫',
      '第一倉庫',
      '本社書庫',
      '仮置き場',
    ]);
  });
});

describe('a printed office ledger', () => {
  const source = openLedger(readLedgerFixture('office-ledger.csv'));

  it('maps a two-row, full-width header, and leaves out the retention period', () => {
    expect(source.layout.columns.map(({ target }) => target)).toEqual([
      ...['ignored', 'oldNumber', 'title', 'propertyName', 'yearFrom', 'yearTo'],
      ...['site', 'shelf', 'position', 'ignored', 'ignored'],
    ]);
  });

  it('skips totals, a repeated header, a prenumbered row and a footnote', async () => {
    const { skippedRowNumbers } = await readLedger(source, ignoreProgress);

    expect(skippedRowNumbers).toEqual([9, 10, 13, 14, 15]);
  });

  it('adds a row without number and location to the box above', async () => {
    const { entries } = await readLedger(source, ignoreProgress);

    expect(entries[0]).toMatchObject({
      values: { yearFrom: '2018-04-01', yearTo: '2021-04-30' },
      lineTexts: ['賃貸借契約書 101～105号室', '駐車場使用契約書', '箱　番　号: 1'],
    });
  });

  it('resolves ditto marks across such a row', async () => {
    const { entries } = await readLedger(source, ignoreProgress);

    expect(entries[1]?.values).toMatchObject({
      propertyName: 'メゾン青葉',
      site: '第一倉庫',
      shelf: '1-2',
    });
  });

  it('keeps unmapped columns as lines on request', async () => {
    const layout = keepUnmappedColumns(source.layout);
    const { entries } = await readLedger({ ...source, layout }, ignoreProgress);

    expect(entries[1]?.lineTexts).toEqual(
      expect.arrayContaining(['保存期間: 10年', '担当者: 佐藤']),
    );
  });
});

describe('numbers', () => {
  it.each(['D-000012', 'd000012', 'Ｄー００００１２'])(
    'reads %s as a label number',
    async (number) => {
      expect(await readEntry(`管理番号,件名,保管場所\n${number},契約,倉庫`)).toMatchObject({
        labelNo: 'D-000012',
        lineTexts: [],
      });
    },
  );

  it.each(['12', 'D-12', '000012'])('keeps %s as an old number', async (number) => {
    expect(await readEntry(`管理番号,件名,保管場所\n${number},契約,倉庫`)).toMatchObject({
      labelNo: null,
      lineTexts: [`管理番号: ${number}`],
    });
  });

  it.each([
    ['joins rows of one box that are apart', '1,a,倉庫\n2,b,倉庫\n１,c,倉庫', [[2, 4], [3]]],
    ['separates one old number at two sites', '1,a,本社\n1,b,倉庫\n1,c,本社', [[2, 4], [3]]],
    ['does not join rows whose number is a dash', '-,a,倉庫\n-,b,倉庫', [[2], [3]]],
    ['does not continue a box across an empty row', '1,a,倉庫\n\n,b,', [[2], [4]]],
    ['does not continue a box with a row that has a location', '1,a,倉庫\n,b,倉庫', [[2], [3]]],
  ])('%s', async (_, rows, expectedRowNumbers) => {
    const entries = await readEntries(`箱番号,件名,保管場所\n${rows}`);

    expect(entries.map((entry) => entry.rows.map((row) => row.rowNumber))).toEqual(
      expectedRowNumbers,
    );
  });

  it('groups by box number when each document has its own 管理番号', async () => {
    const entries = await readEntries('管理番号,箱番号,件名,保管場所\nK1,7,a,倉庫\nK2,7,b,倉庫');

    expect(entries.map(({ lineTexts }) => lineTexts)).toEqual([
      ['a', 'b', '管理番号: K1', '箱番号: 7', '管理番号: K2'],
    ]);
  });
});

describe('dates', () => {
  it.each([
    ['年度', '2018', '2018-04-01', '2019-03-31'],
    ['年度', 'H30～R2', '2018-04-01', '2021-03-31'],
    ['年度', '2018-2019', '2018-04-01', '2020-03-31'],
    ['年度', 'H25～27', '2013-04-01', '2016-03-31'],
    ['年度', 'H25～27年度', '2013-04-01', '2016-03-31'],
    ['年度', '2019・2020', '2019-04-01', '2021-03-31'],
    ['年度', 'H31/R1', '2019-04-01', '2020-03-31'],
    ['年度', '2018/4', '2018-04-01', '2018-04-30'],
    ['年度', '令和元', '2019-04-01', '2020-03-31'],
    ['対象期間', '2018', '2018-01-01', '2018-12-31'],
    ['対象期間（和暦）', 'H30.4.1', '2018-04-01', '2018-04-01'],
    ['対象期間', '不明', null, null],
    ['終了日', '継続中', null, null],
    ['開始日', '2018/4/1', '2018-04-01', null],
  ])('reads %s %s', async (header, cell, yearFrom, yearTo) => {
    expect(await readEntry(`件名,保管場所,${header}\n契約,倉庫,${cell}`)).toMatchObject({
      values: { yearFrom, yearTo },
      errors: [],
    });
  });

  it.each(['29/9/1', '30', '43191', '2018/2/30', '4月1日'])('reports %s', async (cell) => {
    const { errors } = await readEntry(`件名,保管場所,年度\n契約,倉庫,${cell}`);

    expect(errors).toEqual([{ rowNumber: 2, cause: 'invalidDate', value: cell }]);
  });
});

describe('row errors', () => {
  const manyLines = Array.from({ length: 1001 }, (_, index) => index).join('\n');

  it.each([
    ['unresolvedDitto', '件名,保管場所\n契約,〃', 2],
    ['tooLong', `件名,保管場所\n${'あ'.repeat(201)},倉庫`, 2],
    ['tooLong', `箱番号,備考,保管場所\n1,a,倉庫\n1,${'あ'.repeat(201)},倉庫`, 3],
    ['tooManyLines', `内容,保管場所\n"${manyLines}",倉庫`, 2],
    ['reversedDateSpan', '保管場所,開始日,終了日\n倉庫,2020/1/1,2019/1/1', 2],
    ['duplicateLabelNo', '管理番号,保管場所\nD-000001,本社\nD-000001,倉庫', 3],
  ])('reports %s with its row', async (cause, text, rowNumber) => {
    const errors = (await readEntries(text)).flatMap((entry) => entry.errors);

    expect(errors).toMatchObject([{ cause, rowNumber }]);
  });
});

describe('mapping', () => {
  it.each([
    ['備考2', 'inventory'],
    ['内容・備考', 'inventory'],
    ['物件名／部屋番号', 'propertyName'],
    ['保存期間・廃棄日', 'ignored'],
  ])('maps the header %s to %s', (header, expectedTarget) => {
    const { layout } = openLedger(`件名,保管場所,${header}\n契約,倉庫,a`);

    expect(layout.columns[2]?.target).toBe(expectedTarget);
  });

  it('lists a document name before its remark, whatever the column order', async () => {
    const { lineTexts } = await readEntry('備考,件名,箱番号,保管場所\n写し,a,1,倉庫\n,b,1,倉庫');

    expect(lineTexts).toEqual(['a', '写し', 'b', '箱番号: 1']);
  });

  it.each(['同　上', '上に同じ', '々'])('reads %s as a ditto mark', async (mark) => {
    const entries = await readEntries(`件名,保管場所\na,倉庫\nb,${mark}`);

    expect(entries[1]?.values.site).toBe('倉庫');
  });

  it('reads a two-row header with an empty row inside', async () => {
    const { values } = await readEntry('件名,保管場所,\n,,\n,倉庫,棚\n契約,本社,3');

    expect(values).toMatchObject({ title: '契約', site: '本社', shelf: '3' });
  });

  it('skips a total whose count comes first', async () => {
    expect(await readEntries('件名,箱番号,保管場所\n契約,1,倉庫\n1箱,小計,')).toHaveLength(1);
  });

  it("recognises the app's own columns when they are written as words", async () => {
    const header =
      'Label No,Title,Doc Type,Property Name,Year From,Year To,Site,Shelf,Position,Status,Undecided Reason,Inventory';

    const { lineTexts } = await readEntry(`${header}\nD-000001,,,,,,倉庫,,,confirmed,,甲 / 乙`);

    expect(lineTexts).toEqual(['甲', '乙']);
  });

  it('keeps a row whose heading merely starts like a total', async () => {
    expect(await readEntries('件名,保管場所\n合計残高試算表,倉庫\n計画書,倉庫')).toHaveLength(2);
  });

  it('keeps a second property of one box searchable', async () => {
    const { lineTexts } = await readEntry('箱番号,物件名,保管場所\n1,青葉,倉庫\n1,桜台,倉庫');

    expect(lineTexts).toContain('桜台');
  });

  it('takes the first line of contents as a missing heading', async () => {
    expect((await readEntry('内容,保管場所\n"図面\n写真",倉庫')).values.title).toBe('図面');
  });

  it('reads a sheet without a header once its columns are chosen', async () => {
    const source = openLedger('契約,倉庫\n請求,本社');
    const layout = setColumnTarget(detectLayout(source.sheet, NO_HEADER_INDEX), 1, 'site');

    const { entries } = await readLedger({ ...source, layout }, ignoreProgress);

    expect(entries.map(({ values }) => values.site)).toEqual(['倉庫', '本社']);
  });

  it('takes a field away from its previous column', () => {
    const layout = setColumnTarget(openLedger('件名,保管場所\n契約,倉庫').layout, 0, 'site');

    expect(layout.columns.map(({ target }) => target)).toEqual(['site', 'ignored']);
  });
});

describe('limits', () => {
  it('refuses a file over 30 MB without reading it', async () => {
    const file = { name: 'a.csv', sizeBytes: 31 * 1024 * 1024, readBytes: jest.fn() };

    await expect(readLedgerSheets(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses more than 50,000 containers', async () => {
    const text = `件名,保管場所\n${'a,b\n'.repeat(50_001)}`;

    await expect(readEntries(text)).rejects.toMatchObject({ code: 'tooManyContainers' });
  });
});
