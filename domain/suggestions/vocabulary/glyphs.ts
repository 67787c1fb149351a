import { splitWords } from './wordList';

/** Pairs of a pre-1949 glyph and its modern form. */
export const OLD_GLYPH_PAIRS = splitWords(`
  證証 賣売 讓譲 當当 權権 圖図 屆届 狀状 錄録 收収 爲為 豫予 對対 應応 變変 價価 實実 會会 檢検 險険
  續続 號号 處処 繪絵 臺台 舊旧 濟済 覺覚 辭辞 據拠 擔担 關関 總総 營営 區区 縣県 產産 稅税 莊荘
  舘館 數数 發発 參参 假仮 廢廃 轉転 屬属 圍囲 歷歴 雜雑 驗験 說説 內内 册冊 條条 拂払
`);

/** Groups of characters that OCR confuses, as `normalizeSearchText` leaves them. */
export const LOOKALIKE_GROUPS = splitWords(`
  -一 カ力 エ工ェ ロ口 ニ二 ト卜 タ夕 ハ八 ソン ツシッ ヤャ ユュ ヨョ アァ イィ ウゥ オォ 0o
  ヒビピ ハバパ フブプ ヘベペ ホボポ ハヘ バベ パペ ユコ クタ 台合 荘庄 土士 未末 日曰 書害 葉菜薬 青靑 桜接 丘兵 貸貨 約的釣 借惜 請諸 告吉
`);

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
  与賞雇用社居労働条件勤務職員採休暇業者人事任命令辞給険健康厚生得控除源泉徴民法所固資産都計画償却
  報告通知催督促承諾認確同意誓念覚協議合示談和委託媒介専属般代理負担抵当権利設登記録識情移転抹滅失
  申込依頼届願書票表状簿帳図面付属添附副写控原案決算予精清細訳総会監役選規則程款使駐場区画鍵敷礼
  更延滞遅損害賠故障漏雨音騒苦犯盗難空調照明昇降機械浄化槽貯質量測境界隣私公共分譲部屋宅住店舗倉庫
  施工竣引渡検済許可免資格仕様品質成績試験性能耐診断評価鑑相続贈遺言割婚戸籍印紙振替座預現借融残
  塗装壁床窓扉根管線灯具器材清掃除剪植栽害虫廃棄処理回開閉停止再継中間半四毎週曜午全個各甲種類型
`).join('');
