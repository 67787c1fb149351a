import { splitWords } from './wordList';

const PROPERTY_NOUNS = splitWords(`
  物件 建物 建物等 建築物 マンション アパート ビル 団地 住宅 共同住宅 施設 駐車場 防火対象物 対象物 事業場 寮 社宅
`);

/** Labels whose value is the property that the document is about: 物件名, 建物の名称. */
export const PROPERTY_LABELS = PROPERTY_NOUNS.flatMap((noun) =>
  ['名', '名称', 'の名称'].map((suffix) => noun + suffix),
);

/** Labels whose value is the property if it reads like a building. */
export const NAME_LABELS = splitWords(`
  名称 物件 建物 建築物 施設 現場 現場名 駐車場 防火対象物
`);

/** Words that may lead into a label: ご契約物件名, 調査対象建築物. */
export const PROPERTY_LABEL_PREFIXES = splitWords(`
  ご 御 お住まいの 対象 賃貸 賃借 管理 入居 退去 解約 申込 契約 利用 希望 所有 売買 目的 調査 点検
  検査 作業 工事 本
`);

/** Labels whose value may be the property, an address or a description of work. */
export const LOCATION_LABELS = splitWords(`
  物件の表示 建物の表示 件名 工事名 工事名称 工事件名 業務名 計画名称 事業名称 納入先 納品先 所在
  物件住所 保険の対象 保険の目的 対象 但し 但 訪問先 届け先 お届け先 Re Subject Location Premises
  Property Site 方書 但し書 摘要 用件 案件名 業務名称 委託名 作業先 設置先 供給先 お客様名
  お客さま名 ご使用者名 需要家名 保管場所の位置
  点検先 巡回先 清掃先 勤務地
`);

/** Any short label that ends in one of these is a location label: 発生場所, 借用戸室. */
export const LOCATION_LABEL_ENDINGS = splitWords(`
  場所 箇所 地点 物件 現場 戸室 住戸 貸室 所在地 建物 建築物 施設 目的物 不動産の表示
`);

/** Phrases that lead into the property within a sentence: 貴殿が賃借する…. */
export const OWNERSHIP_PHRASES = splitWords(`
  所有の 所有する 所有されている 所在の 所在する 管理の 管理する 管理している 賃借する 賃借している
  賃借中の 賃貸する 賃貸している 賃貸中の お住まいの 入居中の ご入居の ご契約の 契約中の
  ご契約いただいております ご入居いただいております お借りしている
`);

/** What a document says about the building that it has just named. */
export const BUILDING_TOPICS = splitWords(`
  共用 管理室 管理員室 管理人室 管理規約 細則 工事 新築 清掃 点検 保守 巡回 修繕 収支 家賃 賃料
  管理費 敷地 屋上 駐車場 駐輪場 集会室 総会 台帳 入居 退去
`);

/** Words that show a letter to be about the dwelling that it is addressed to. */
export const TENANCY_WORDS = splitWords(`
  賃料 家賃 賃貸借 入居 退去 明渡 明け渡 更新料 管理費 契約更新
`);
