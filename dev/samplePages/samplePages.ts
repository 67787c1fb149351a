export interface SamplePage {
  /** The first line is the heading. */
  lines: readonly string[];
  layout: 'horizontal' | 'vertical';
  /** A blurred page is drawn out of focus, and reading it fails. */
  isBlurred?: boolean;
}

/** Fictional paperwork, in the order in which the fake camera offers it. */
export const SAMPLE_PAGES = {
  lease302: {
    layout: 'horizontal',
    lines: [
      '建物賃貸借契約書',
      '物件名 青葉ハイツ 302号室',
      '所在地 東京都世田谷区青葉台二丁目4番8号',
      '契約期間 平成30年4月1日〜令和5年3月31日',
      '賃料 月額 98,000円',
      '敷金 196,000円',
      '貸主 青葉不動産株式会社',
      '借主 山田 太郎',
    ],
  },
  lease205: {
    layout: 'horizontal',
    lines: [
      '建物賃貸借契約書',
      '物件名 青葉ハイツ 205号室',
      '所在地 東京都世田谷区青葉台二丁目4番8号',
      '契約期間 令和2年10月1日〜令和6年9月30日',
      '賃料 月額 86,000円',
      '敷金 172,000円',
      '貸主 青葉不動産株式会社',
      '借主 髙橋 美咲',
    ],
  },
  invoice: {
    layout: 'horizontal',
    lines: [
      '請求書',
      '令和8年5月20日',
      '青葉不動産株式会社 御中',
      '物件名 グランメゾン桜坂',
      '下記のとおりご請求申し上げます。',
      '給水ポンプ交換工事 一式 420,000円',
      '消費税 42,000円',
      '合計 462,000円',
      '株式会社みなと設備',
    ],
  },
  parkingContract: {
    layout: 'horizontal',
    lines: [
      '駐車場使用契約書',
      '物件名 若葉第二駐車場',
      '区画番号 12番',
      '契約期間 令和元年6月1日から令和3年5月31日まで',
      '使用料 月額 15,000円',
      '貸主 青葉不動産株式会社',
      '借主 佐藤 健一',
    ],
  },
  verticalDeed: {
    layout: 'vertical',
    lines: [
      '土地売渡証書',
      '一、金壱千弐百万円也',
      '右代金をもって後記の土地を貴殿に売り渡し',
      '代金全額を確かに受領いたしました',
      '所在 横浜市港北区桜坂三丁目',
      '昭和六十二年三月十五日',
      '売主 渡邊 清',
      '買主 青葉不動産株式会社 殿',
    ],
  },
  blank: { layout: 'horizontal', lines: [] },
  unreadable: {
    layout: 'horizontal',
    isBlurred: true,
    lines: ['点検報告書', '消防用設備等の点検結果を報告します。', '消火器 良好', '誘導灯 良好'],
  },
} as const satisfies Record<string, SamplePage>;

export type SamplePageId = keyof typeof SAMPLE_PAGES;

export const SAMPLE_PAGE_IDS = Object.keys(SAMPLE_PAGES) as SamplePageId[];
