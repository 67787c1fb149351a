import type { backup as english } from '../en/backup';
import type { JapaneseMessages } from '../messageTypes';

export const backup: JapaneseMessages<typeof english> = {
  title: 'バックアップと復元',
  reminder: '{{dayCount}}日以上バックアップされていない変更があります。',
  reminderAction: '作成する',
  status: {
    empty: 'まだ登録がありません',
    emptyDetail: '機種変更のときは、バックアップから復元できます。',
    never: 'バックアップ未作成',
    neverDetail: '端末の紛失や故障に備えて、定期的に作成してください。',
    last: '前回のバックアップ\n{{dateTime}}',
    upToDate: 'その後、登録内容の変更はありません。',
    pending: '{{date}}以降の変更は、バックアップにありません。',
  },
  included: '含まれるもの',
  includedDetail: 'すべての箱と収納内容、印刷済みの番号、棚卸',
  excluded: '含まれないもの',
  excludedDetail: '写真、読み取った文字、アクセスキー',
  create: 'バックアップを作成',
  creating: 'バックアップを作成しています',
  saved: {
    title: 'ファイルを保存しましたか？',
    message: '共有ドライブなど、この端末以外の場所に保管してください。',
    confirm: '保存しました',
    cancel: 'まだ保存していない',
  },
  restore: {
    title: '復元',
    choose: 'バックアップから復元',
    chooseAnother: '別のファイルを選ぶ',
    checking: 'ファイルを確認しています',
    restoring: '復元しています',
    restoringDetail: 'キャンセルすると、復元前に戻ります。',
    madeAt: '{{dateTime}} 時点',
    added: '追加',
    updated: '更新',
    unchanged: '変更なし',
    mergeNote: 'この端末の台帳と統合し、新しい変更は残します。',
    nothingNew: 'このバックアップの内容は、すべてこの端末にあります。',
    stocktakes_other: '追加される棚卸：{{count, number}}回分',
    removed_other: 'バックアップで削除済みの{{count, number}}件は、この端末でも削除されます。',
    duplicates_other:
      '{{count, number}}件の管理番号がほかの箱と重複します。どちらも残り、「要確認」に表示されます。',
    deletedSince_other: 'バックアップ後に削除した箱：{{count, number}}件',
    keepDeleted: '削除したままにする',
    revive: '台帳に戻す',
    confirm: '復元する',
    finished: '復元しました',
    blocked_other:
      '次の{{count, number}}件は、管理番号が使用中のため戻していません。タップすると、新しい番号で戻せます。',
  },
  problems: {
    unchanged: '台帳は変更されていません。',
    notBackup: {
      title: 'バックアップではありません',
      message: '「tanafuda-backup-….jsonl.gz」を、\n展開せずに選んでください。',
    },
    truncated: {
      title: 'ファイルが途中で切れています',
      message: 'ファイルをコピーし直してください。',
    },
    damaged: {
      title: 'ファイルが破損しています',
      message: '別のコピーか、以前のバックアップをお試しください。',
    },
    newerVersion: {
      title: '新しいバージョンのファイルです',
      message: 'アプリを更新してから、やり直してください。',
    },
    tooLarge: {
      title: 'ファイルが大きすぎます',
      message: '上限は{{maxMegabytes}} MBです。正しいファイルか確認してください。',
    },
  },
};
