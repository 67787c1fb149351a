import { suggestFields } from './suggestFields';

it('leaves every field empty for a page that says nothing', () => {
  expect(suggestFields('101 68,000\n小計 68,000')).toEqual({
    title: '',
    docType: '',
    propertyName: '',
    yearFrom: null,
    yearTo: null,
    inventoryLines: [],
  });
});

describe('date span', () => {
  it('sets both ends from a single date', () => {
    expect(suggestFields('令和8年5月20日')).toMatchObject({
      yearFrom: '2026-05-20',
      yearTo: '2026-05-20',
    });
  });

  it('takes both ends of a contract period', () => {
    expect(suggestFields('契約期間 平成30年4月1日〜令和5年3月31日')).toMatchObject({
      yearFrom: '2018-04-01',
      yearTo: '2023-03-31',
    });
  });

  it('uses a fiscal year on a page with no full date', () => {
    expect(suggestFields('平成30年度 家賃台帳')).toMatchObject({
      yearFrom: '2018-04-01',
      yearTo: '2019-03-31',
    });
  });

  it.each([
    '生年月日 昭和35年4月5日',
    '生年月日\n昭和35年4月5日',
    '昭和35年4月5日生',
    '氏名 生年月日\n山田 S35.4.5\n佐藤 S40.1.2',
    'Date of birth: 14 March 1985',
    '民法（明治29年4月27日法律第89号）',
    '令和2年4月1日施行の改正民法',
    '昭和56年5月31日以前に着工',
    '建築年月 昭和63年11月',
  ])('is not widened by %j', (otherText) => {
    expect(suggestFields(`${otherText}\n令和4年2月6日`).yearFrom).toBe('2022-02-06');
  });

  it('keeps the date after a blank birth date field', () => {
    expect(suggestFields('生年月日 年 月 日\n令和4年2月6日').yearFrom).toBe('2022-02-06');
  });
});

describe('title', () => {
  it.each([
    ['letter-spaced', '建 物 賃 貸 借 契 約 書'],
    ['below a form number, date and addressee', '様式第1\nR5.4.1\n山田 殿\n建物賃貸借契約書'],
    ['wrapped', '建物賃貸借\n契約書'],
    ['beside a number and date', '建物賃貸借契約書 No.12 令和7年3月3日'],
    ['beside the property', 'メゾン青葉 建物賃貸借契約書'],
    ['in brackets', '【建物賃貸借契約書】'],
    ['one character a line', [...'建物賃貸借契約書'].join('\n')],
    ['misread at its end', '建物賃貸借契約害'],
  ])('finds a heading that is %s', (_layout, text) => {
    expect(suggestFields(text).title).toBe('建物賃貸借契約書');
  });

  it.each(['添付 修理見積書', '第5条 解約通知書', '解約通知書を提出する。', '必要書類'])(
    'does not take %s for a heading',
    (text) => {
      expect(suggestFields(text).title).toBe('');
    },
  );
});

it.each([
  ['建物賃貸借契約書', '契約書'],
  ['全部事項証明書（建物）', '証明書'],
  ['保証委託申込書兼同意書', '申込書兼同意書'],
  ['土地賣渡證書', '証書'],
  ['振込金受取書', '受取書'],
  ['RESIDENTIAL LEASE AGREEMENT', '契約書'],
  ['第2号議案 賛成多数で可決された。', '議事録'],
])('gives the document type of %s', (text, expectedType) => {
  expect(suggestFields(text).docType).toBe(expectedType);
});

describe('property name', () => {
  it.each([
    '物件名 レオーネ西船橋 302号室',
    '物件 名 レオ ー ネ 西 船橋 30 2 号室',
    '名　称\nレオーネ西船橋',
    '契約者 物件名 号室\n浜野 太一 レオーネ西船橋 202',
    '発注者 レオーネ西船橋管理組合',
    '工事名 レオーネ西船橋外壁改修工事',
    '貴殿が賃借するレオーネ西船橋三〇二号室の賃料',
    '現住所 サニーコート大池102\n物件 レオーネ西船橋',
    '件名 レオーネ西船橋揚水ポンプ取替工事',
    '本日レオーネ西船橋201を明け渡しました。',
    'レオーネ　西船橋　ご入居者様',
    '葛飾区新小岩5-1-1 パールハイム303\n堀 様\nレオーネ西船橋201号室のご退去について',
  ])('reads it from %j', (text) => {
    expect(suggestFields(text).propertyName).toBe('レオーネ西船橋');
  });

  it.each([
    '清風館',
    '昭和ハイツ',
    '陽だまりの家',
    'リブリ・つきみ野',
    '市営あかしや団地',
    'D-room朝霞',
  ])('reads %s in front of a room number', (name) => {
    expect(suggestFields(`${name} 201号室`).propertyName).toBe(name);
  });

  it.each([
    '株式会社コーポ内装 御中',
    '東邦ビルテクノ株式会社',
    '現住所 福岡市南区大池野1-4-2 サニーコート大池102',
    '東京都新宿区西新宿9-1-1 新宿オークビル12階',
    '市川市国府野1-5-18 コーポ松風101\n笹森 様\n納税通知書',
    '種別 分譲マンション',
    'ハウスクリーニング 33,000',
    'シリコンコーク 398',
    '管理会社 アーバンホームズ',
    '集合場所 山王公園',
    '木造瓦葺二階建長屋',
  ])('finds none in %j', (text) => {
    expect(suggestFields(text).propertyName).toBe('');
  });
});

it.each([
  ['物件名 メゾン青葉 ３０２号室', 'メゾン青葉 302号室'],
  ['物件名 メゾン青葉\n部屋番号 302', 'メゾン青葉 302号室'],
  ['物件名 メゾン青葉 B棟 102', 'メゾン青葉 B棟 102号室'],
  ['物件名 メゾン青葉 区画12番', 'メゾン青葉 区画12'],
])('writes one inventory line for a lease with %j', (text, expectedDetails) => {
  expect(suggestFields(`賃貸借契約書\n${text}`).inventoryLines).toEqual([
    `賃貸借契約書 ${expectedDetails}`,
  ]);
});

it.each([
  ['the same year', '令和7年10月27日\n点検日 11月15日（土）', '2025-11-15'],
  ['the next year', '2021年12月20日\n日時 1月12日（水）', '2022-01-12'],
  ['neither year', '令和7年10月27日\n点検日 11月15日（水）', '2025-10-27'],
])('ends the span by a date without a year whose weekday fits %s', (_name, text, expectedDate) => {
  expect(suggestFields(text).yearTo).toBe(expectedDate);
});
