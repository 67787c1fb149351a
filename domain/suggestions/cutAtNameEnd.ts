import { BUILDING_WORD, LOANWORD_RUN } from './nameWording';
import { KANJI_NUMERAL, KATAKANA } from './patternParts';
import { JOB_ENDINGS, NAME_TERMINATORS } from './vocabulary/commonWords';
import { DOCUMENT_TYPES } from './vocabulary/documentTypes';
import { buildAlternation } from './vocabulary/wordList';

/** 302号室, 一〇二号, 3階, 第24期, 4月分, but not the district 五月台. */
const COUNTED_NUMBER = `第?(?:\\d+|${KANJI_NUMERAL}+) ?(?:号(?!館)|階|期|回|[年月](?![極台町丘])|室|区画|号?棟|F\\b)`;
/** An era with its year. Alone, an era may be part of a name: 昭和ハイツ. */
const ERA_YEAR = `(?:令和|平成|昭和)(?:\\d|(?:元|${KANJI_NUMERAL}+)年)`;
/** A棟, A-203, #502, 東棟. */
const LETTERED_UNIT = '(?<![A-Za-z])[A-Z](?:棟|号|-?\\d{2,4})|#\\d|[東西南北]棟';
/** A room, an amount or an address. A shorter number may belong to the name: アネックス21. */
const LONG_NUMBER = '\\d{3,}|\\d+[-/.,]\\d';
/** 青葉ハイツ内 and メゾン青葉分, but not 庄内 or 国分. */
const TRAILING_SUFFIX = `(?:(?<=${KATAKANA}|荘|団地)内|(?<![国追大])分)$`;
const TERMINATOR_WORD = buildAlternation([
  ...NAME_TERMINATORS,
  ...DOCUMENT_TYPES.filter((type) => type.length > 2),
]);
/** 高田様邸 and 山本集合住宅 are whole names. */
const TERMINATOR = `${TERMINATOR_WORD}(?!邸|(?<=集合)住宅)`;
/** The car park of a building that is already named: メゾン青葉駐車場舗装. */
const OWN_CAR_PARK = `駐車場(?<=${BUILDING_WORD}.{3,12})(?=[一-龠])`;
/** A thing after a loanword and a place: シャリエ長泉バルコニー防水. */
const EQUIPMENT = `(?=${KATAKANA})(?<=${KATAKANA}[一-龠]{2,6})${LOANWORD_RUN}`;
/** A job after a word that completes a name: 若草荘畳表替. */
const JOB = `(?<=.(?:ビル|荘|団地|アパート))(?![第東西南北本新別])[一-龠]{1,8}${buildAlternation(JOB_ENDINGS)}`;

const NAME_END = new RegExp(
  [
    COUNTED_NUMBER,
    ERA_YEAR,
    LETTERED_UNIT,
    LONG_NUMBER,
    TERMINATOR,
    TRAILING_SUFFIX,
    OWN_CAR_PARK,
    EQUIPMENT,
    JOB,
  ].join('|'),
);

/** Cuts `text` where a room number or a word that follows names begins. */
export function cutAtNameEnd(text: string): string {
  return text.slice(0, NAME_END.exec(text)?.index).trim();
}
