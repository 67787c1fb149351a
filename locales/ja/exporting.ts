import type { exporting as english } from '../en/exporting';
import type { JapaneseMessages } from '../messageTypes';

export const exporting: JapaneseMessages<typeof english> = {
  title: '書き出し',
  sharingUnavailable: 'この端末ではファイルを共有できません。端末の機能制限を確認してください。',
  emptyTitle: '書き出す箱がありません',
  emptyMessage: '先に箱を登録するか、台帳を取り込んでください。',
  importLedger: '台帳を取り込む',
  scope_other: '全{{count, number}}件の箱と収納内容',
  format: 'ファイル形式',
  formats: {
    csv: {
      title: 'CSV',
      description: 'どの表計算ソフトでも開けます。1箱が1行になります。',
      action: 'CSVを書き出す',
    },
    xlsx: {
      title: 'Excelブック',
      description: '007 や 1-2 も入力どおりに残ります。収納内容の一覧シート付きです。',
      action: 'Excelを書き出す',
    },
  },
  csvHint:
    'CSVを表計算ソフトで開くと、棚の 007 は 7 に、1-2 は日付に変わります。そのまま残すにはExcelを選んでください。',
  privacy: '写真・読み取り文字・削除済みの箱は対象外です。',
  progress: 'ファイルを作成しています',
};
