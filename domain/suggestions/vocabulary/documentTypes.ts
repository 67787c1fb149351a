import { splitWords } from './wordList';

/** The longest of these at the end of a heading is its document type. */
export const DOCUMENT_TYPES = splitWords(`
  契約書 覚書 合意書 協定書 念書 誓約書 確約書 同意書 承諾書 承認書 確認書 示談書 和解書 協議書 約定書
  証書 遺言書 委任状 約款 特約 規約 細則 規則 規程 規定 定款 会則 協定 要領 要綱
  重要事項説明書 説明書 告知書 申込書 申請書 依頼書 届出書 申出書 申立書 申告書 申入書 要望書 承諾願
  請求書 領収書 領収証 領収証書 受領書 受領証 預り証 預かり証 預り書 借用書 見積書 納品書 注文書 発注書 請書
  明細書 計算書 精算書 清算書 内訳書 納付書 払込票 払込取扱票 検針票 伝票 仕訳帳 元帳 出納帳
  決算書 予算書 収支表 貸借対照表 試算表 予定表 一覧表 集計表 工程表 料金表 管理表 目録 レントロール
  通知書 通知 通告書 催告書 督促状 警告書 決定書 指示書 命令書 回答書 照会書 案内書 送付状 送付書
  送信票 送信状 案内状 挨拶状 礼状 訴状 答弁書 調書 判決 お知らせ 案内 お願い お詫び 回覧
  報告書 調査書 診断書 評価書 鑑定書 査定書 意見書 成績書 計画書 提案書 企画書 仕様書 概要書 設計書
  点検票 点検表 記録表 記録票 記録簿 記録 調査票 検査表 結果表 総括表 チェックリスト チェックシート
  日報 週報 月報 日誌 議事録 議案書 行使書 出席票 稟議書 決裁書 伺書 復命書 始末書 顛末書 理由書
  証明書 保証書 引渡書 完了届 許可書 許可証 認定書 認可書 免許証 登録証 修了証 確認済証 検査済証
  登記済証 権利証 登記識別情報 要約書 謄本 抄本 住民票 名寄帳 保険証券 証券 保険証 加入者証
  図面 平面図 立面図 断面図 配置図 測量図 設計図 竣工図 施工図 間取図 間取り図 案内図 系統図 詳細図 公図
  台帳 名簿 出勤簿 管理簿 受付簿 受付票 履歴書 経歴書 辞令 源泉徴収票 離職票 タイムカード
  届 願 マニュアル 手順書 しおり アンケート メモ パンフレット カタログ
  受付書 受取書 内訳表 明細表 計算表 精算表 比較表 日程表 設備表 価格表 査定表 確認表 残高表
  連絡票 連絡書 作業票 確認票 申込票 調査表 報告票 整理票 入金票 納入書 結果書 完了証 完了書 確定書 指図書
  写真帳 領収帳 通帳 家賃帳 出納簿 日計表 売渡証 借用証 賃借証 請願書 陳情書 嘆願書 上申書 陳述書 準備書面
`);

/** Endings that make a heading, besides the types and the keys of `TYPE_BY_HEADING_ENDING`. */
export const HEADING_ENDINGS = splitWords(`書 証 票 状 簿 表 帳 録 図 券 綴 控 の件 書面 情報`);

/** The type of a heading that ends in the key, where the key itself is not a type. */
export const TYPE_BY_HEADING_ENDING: Readonly<Record<string, string>> = {
  契約: '契約書',
  報告: '報告書',
  明細: '明細書',
  申請: '申請書',
  申込: '申込書',
  見積: '見積書',
  見積り: '見積書',
  見積もり: '見積書',
  計画: '計画書',
  予算: '予算書',
  予算案: '予算書',
  決算: '決算書',
  一覧: '一覧表',
  証明: '証明書',
  説明: '説明書',
  概要: '概要書',
  写真: '写真',
  カード: 'カード',
  シート: 'シート',
  手引: '手引',
  手引き: '手引',
  履歴: '履歴',
  結果: '報告書',
  レポート: '報告書',
  内訳: '内訳書',
  予定: '予定表',
  依頼: '依頼書',
  リスト: '一覧表',
  挨拶: '挨拶状',
  あいさつ: '挨拶状',
  連絡: '連絡',
  ご確認: '確認書',
  資料: '資料',
  注意: '注意',
  注意事項: '注意事項',
  御礼: '御礼',
  募集: '募集',
  だより: 'だより',
  便り: '便り',
  について: 'お知らせ',
};

/** English headings get the Japanese type, so that one search finds both. */
export const TYPE_BY_ENGLISH_WORD: Readonly<Record<string, string>> = {
  agreement: '契約書',
  contract: '契約書',
  lease: '契約書',
  invoice: '請求書',
  receipt: '領収書',
  quotation: '見積書',
  estimate: '見積書',
  statement: '明細書',
  report: '報告書',
  notice: '通知書',
  certificate: '証明書',
  application: '申込書',
  minutes: '議事録',
  memorandum: '覚書',
  order: '注文書',
  policy: '保険証券',
  warranty: '保証書',
  deed: '証書',
  attorney: '委任状',
};

/** Words that cannot end a heading but lead into its type: 建物賃貸借 / 契約書. */
export const HEADING_SUBJECTS = splitWords(`
  賃貸借 貸借 売買 請負 委託 受託 媒介 設定 保証 使用 利用 譲渡 贈与 雇用 更新 変更 解約 解除 合意 重要事項
  点検 検査 調査 結果 完了 業務 収支 決算 総会 理事会 納税 課税 精算 設備等 保守 修繕 登記事項 全部事項
`);

/** Lines that end like a heading but are a stamp, a field label or a section of a form. */
export const NON_HEADINGS = splitWords(`
  必要書類 添付書類 添付資料 別表 付表 代表 発表 公表 司法書 行政書 秘書 図書 頭書 文書 前書 肩書 但書
  但し書 清書 保証 連帯保証 認証 検証 登録 現状 形状 症状 原状 契約 新規契約 内訳 明細 概要 結果 特約
  記録 控 お客様控 本人控 貸主控 借主控 会社控 契約者控 事業主控 注意 ご注意 注意事項 情報 予定 写真
  連絡 履歴 資料 回覧 意図 重要 物件概要 建物概要 工事概要 物件情報 契約者情報 個人情報 請求明細
  請求内訳 点検結果 検査結果 調査結果 内容証明 配達証明 証券 規定 依頼 募集 ご確認 説明 収入印紙 社外秘 株式会社 有限会社
`);

/** For a page without a heading: a type applies when all of its patterns occur on the page. */
export const BODY_TYPE_CUES: readonly { docType: string; patterns: readonly RegExp[] }[] = [
  { docType: '議事録', patterns: [/議案/, /議長|可決|承認された/] },
  { docType: '請求書', patterns: [/[ご御]請求(?:申し上げ|いたし|金額|額)|請求(?:日|書?番号)/] },
  { docType: '領収書', patterns: [/(?:領収|受領)(?:いた|致)?しました/, /[円¥]/] },
  {
    docType: '見積書',
    patterns: [/[お御]見積も?り?(?:申し上げ|いたし|金額)|見積(?:番号|有効期限)/],
  },
  { docType: '規約', patterns: [/第.{1,3}条/, /区分所有者|組合員/] },
  { docType: '契約書', patterns: [/第.{1,3}条/, /本契約|この契約|甲(?:は|及び|に)|乙は/] },
  { docType: '手紙', patterns: [/拝啓|謹啓|前略/, /敬具|敬白|草々|かしこ/] },
  {
    docType: 'メモ',
    patterns: [/(?:TEL|電話)(?:あり|有|済|する)|にTEL|→|折り?返し|留守|伝言|[一-龠]さん/],
  },
];
