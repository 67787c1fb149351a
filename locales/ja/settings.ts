import type { settings as english } from '../en/settings';
import type { JapaneseMessages } from '../messageTypes';

export const settings: JapaneseMessages<typeof english> = {
  sections: { labels: 'ラベル', register: '台帳', device: 'この端末' },
  printLabels: 'ラベルを印刷',
  printLabelsDetail: 'A4・65面',
  nextNumber: '次の管理番号',
  noNextNumber: '空きなし',
  resetTitle: '次の番号を戻しますか？',
  resetMessage:
    '登録済み・印刷済みの最大の番号の次に戻します。入力を誤った番号を直した後にお使いください。',
  resetConfirm: '戻す',
  resetDone: '次の管理番号は {{labelNo}} です',
  export: '書き出し',
  exportDetail: 'CSV・Excel',
  import: '台帳の取り込み',
  importDetail: 'Excel・CSVから',
  backup: 'バックアップと復元',
  lastBackup: '前回のバックアップ：{{date}}',
  noBackup: 'バックアップは未作成です',
  recentlyDeleted: '最近削除した箱',
  readingMethod: '読み取り方式',
  readingMethods: { standard: '標準（横書き）', extended: '拡張（縦書き対応）' },
  language: '言語',
  languages: { system: '端末の設定', ja: '日本語', en: 'English' },
  appearance: '外観',
  appearances: { system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  version: 'バージョン',
  privacy: '写真と読み取った文字は、この端末の外には送信されません。',
};
