import { splitWords } from './wordList';

/** Pairs of a pre-1949 glyph and its modern form. */
export const OLD_GLYPH_PAIRS = splitWords(`
  證証 賣売 讓譲 當当 權権 圖図 屆届 狀状 錄録 收収 爲為 豫予 對対 應応 變変 價価 實実 會会 檢検 險険
  遺遺 續続 號号 處処 繪絵 臺台 舊旧 濟済 覺覚 辭辞 據拠 擔担 關関 總総 營営 區区 縣県 產産 稅税 莊荘
  舘館 數数 發発 參参 認認 諾諾 假仮 廢廃 轉転 屬属 圍囲 歷歴 雜雑 驗験 說説 內内 册冊 條条 拂払
`).filter((pair) => pair[0] !== pair[1]);

/** Characters that OCR confuses. The first of each group stands for the rest in comparisons. */
export const LOOKALIKE_GROUPS = splitWords(`
  -一 カ力 エ工ェ ロ口 ニ二 ト卜 タ夕 ハ八 ン ソン ツシッ ヤャ ユュ ヨョ アァ イィ ウゥ オォ 0o 1l
  ヒビピ ハバパ フブプ ヘベペ ホボポ 台合 荘庄 土士 未末 日曰 書害
`).filter((group) => group.length > 1);

/** OCR's readings of the 書 that ends most headings. */
export const MISREAD_HEADING_ENDING =
  /(?<=契約|報告|請求|領収|見積|通知|証明|説明|申込|確認|承諾|明細)[害青晝畫喜春普曹圭言]$/;

/**
 * Characters that tell real names and headings apart: 青葉 and 若葉, 東館 and 西館, 電気 and 電話.
 * OCR errors mostly produce a character outside this set.
 */
export const DISTINGUISHING_CHARACTERS = splitWords(`
  東西南北上下中内外前後左右新旧本別元大小高低長第号館棟番丁
  山川河田野原沢谷島崎浜海港湖池泉井岡丘坂台森林木松竹梅桜杉柳藤菊桃栗楓椿葵萩楠欅柏橘桂花葉草芝
  青若赤白黒緑紅金銀光星月日春夏秋冬朝夕風雲空水石岩町村市里宿駅橋門宮寺神城園苑道通江戸津浦瀬塚
  平和幸福寿栄富豊美吉永清明昭安久佐伊加鈴渡辺斎近遠横古今国京都府
  入出退去貸借受払収支売買増減甲乙正副発注送返納未済仮再初終始着完解契更変追
  電気話道地建物室車輪火災震防消給排設備修繕改築点検査定期臨時常年次税料費賃管理保険証請求領見積
`).join('');
