import { splitWords } from './wordList';

/** Labels whose value is where a party lives or works, not the property. */
export const PARTY_ADDRESS_LABELS = splitWords(`
  住所 ご住所 現住所 新住所 旧住所 前住所 転居先 移転先 引越先 引越し先 連絡先 勤務先 送付先 返送先 郵送先
  本店 本社 支店 営業所 事務所 事業所 本籍 取扱店 問い合わせ お問い合わせ お問合せ 問合せ 会場 開催場所
  振込先 口座名義
`);

/** Roles whose line holds a party and its address. */
export const PERSONAL_ROLES = splitWords(`
  甲 乙 丙 貸主 賃貸人 売主 買主 保証人 連帯保証人 差出人 通知人
`);

/** Endings of the roles that a business fills: 管理会社, 仲介業者. */
export const BUSINESS_ROLES = splitWords(`
  業者 会社 代理店 取扱店 販売店 加盟店 仲介 施工者 受注者 請負者 受託者 点検者 発行者 発行元 商号
  メーカー 勤務先
`);

export const COMPANY_FORMS = splitWords(`
  株式会社 有限会社 合同会社 合資会社 合名会社 (株) (有) (同) 社団法人 財団法人 医療法人 税理士法人
  宗教法人 学校法人 社会福祉法人 弁護士法人 司法書士法人 NPO法人
`);

/** After a building word, these make the name a company's: 東邦ビルテクノ. */
export const COMPANY_SUFFIXES = splitWords(`
  サービス メンテナンス メンテ システム マネジメント マネージメント エンジニアリング コミュニティ
  レーション ホールディングス リアルティ パートナーズ クリーニング メーカー 不動産 建設 工業 工務店
  産業 商事 興産 開発 総業 企画 美装 食品 銀行 信用金庫 保険 管理士 管理業 管理会社 管理センター 事業部
  管理部 管理課 協会
  リース ファイナンス 住販 住建 地所 建託 商会 商店 電設 電機 造園 運輸 警備 証券 信託
  保証 事務所
  エステート
`);

/** Trades that end a company name: サンライズ設備. */
export const TRADES = splitWords(`
  管理 設備 電気 水道 防災
`);

/** Loanwords that mark a trade name wherever they stand in it: クリーンワークス横浜. */
export const COMPANY_WORDS = splitWords(`
  ワークス テック テクノ クリーン ナビ レスキュー ハウジング ショップ ストア マート ソリューション ビルメン
`);
