// Regular expressions and their sources, shared by the rules for names and rooms.
export const KATAKANA = '[ァ-ヺー]';
/** Needs the `u` flag. */
export const KANJI = '[\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{2ffff}々〇]';
export const KANJI_NUMERAL = '[〇一二三四五六七八九十百壱弐参]';

/** A棟, 東棟, 3号棟. */
export const WING = '(?:[A-Z東西南北]|\\d{1,2})号?棟';
/** A floor and a door number up to 29, which few prices are, and neither a year nor a quantity. */
const BARE_ROOM =
  '[A-Z#]?-?(?!19\\d\\d|20\\d\\d)\\d{1,2}(?!00)[0-2]\\d(?= ?(?:号|\\)|$)|[のをにで]| [^\\d]|[様、/])';
const MARKED_ROOM = `(?:[A-Z]?-?\\d{1,4}|[A-Z]|${KANJI_NUMERAL}{1,4}) ?号室`;
/** The wing or room that follows a building's name. */
const UNIT = `[ (」・/の]?(?:${WING}|(?:\\d{1,2}階 ?)?(?:${BARE_ROOM}|${MARKED_ROOM}))`;
/** The words for the people who own or live in the building that precedes them. */
const RESIDENTS =
  ' ?(?:(?:団地)?管理組合|自治会|理事[会長]|の?(?:ご?入居者|居住者|区分所有者|住民|オーナー)|に(?:お住まい|お住い|ご?入居|居住))';

export const STARTS_WITH_UNIT = new RegExp(`^${UNIT}`);
export const STARTS_WITH_RESIDENTS = new RegExp(`^${RESIDENTS}`);
