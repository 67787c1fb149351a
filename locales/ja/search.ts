import type { search as english } from '../en/search';
import type { JapaneseMessages } from '../messageTypes';

export const search: JapaneseMessages<typeof english> = {
  fieldLabel: '検索',
  placeholder: '物件名・書類名・番号',
  clear: '検索語を消去',
  firstRun: 'まだ箱がありません。\n「登録」から始めましょう。',
  firstRunMessage: '箱にラベルを貼って書類を数枚撮るだけで、誰でも保管先を探せます。',
  captureFirst: '箱を登録する',
  importLedger: 'Excelの台帳を取り込む',
  noMatch: '該当なし',
  noMatchMessage: '検索語を減らすか、短くしてください。',
  nextPageFailed: '続きを表示できません。',
  clearFilters: '絞り込みを解除',
  startOver: '検索し直す',
  recent: '最近の更新',
  totals: { containers: '登録件数', sites: '保管場所', review: '要確認' },
  locations: '保管先一覧',
  stocktake: '棚卸',
  moreValues: { site: 'ほかの保管場所', docType: 'ほかの種別' },
  select: '選択',
  selectHint: '移動する箱を選択',
  unregistered: '{{labelNo}} は未登録です',
  register: '{{labelNo}} を登録する',
};
