import type { review as english } from '../en/review';
import type { JapaneseMessages } from '../messageTypes';

export const review: JapaneseMessages<typeof english> = {
  empty: '確認が必要な箱はありません',
  emptyMessage: '保留にした箱や、棚卸で見つからなかった箱がここに表示されます。',
  all: 'すべて',
  groups: { duplicate: '管理番号の重複', missing: '棚卸で所在不明' },
  duplicateHint: 'どちらかの番号を変更してください。同じ箱の場合は、一方を開いて削除します。',
  missingSince: '{{date}} の棚卸で未確認',
  renumber: 'この箱の番号を振り直す',
  renumberTitle: '{{labelNo}} に変更しますか？',
  renumberMessage: '「{{title}}」（{{location}}）のラベルを貼り替えてください。',
  renumberConfirm: '番号を変更',
  renumbered: '{{labelNo}} に変更しました',
  printLabel: 'ラベルを印刷',
};
