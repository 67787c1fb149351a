import type { NameMatch } from './nameBoundaries';
import { COMPANY_FORMS, LOCATION_LABELS, PARTY_ADDRESS_LABELS } from './vocabulary/properties';
import { buildAlternation } from './vocabulary/wordList';

/** The lines around the one that holds a name. */
export interface LineContext {
  previousText: string;
  nextText: string;
}

export const ADDRESS = /〒|[都道府県市区町村].{0,12}(?:\d+-\d|丁目|番地|\d番\d)/;

const ITEM_MARKER = '^[(【[■●○・\\d一二三四五六七八九、.) ]{0,5}';
/** Any short label that ends in one of these words: 発生場所, 借用戸室, 対象物件の所在地. */
const LOCATION_ENDING = '[^ :]{0,8}(?:場所|箇所|物件|現場|戸室|住戸|貸室|所在地)';
const LOCATION_LABEL = `(?:${buildAlternation(LOCATION_LABELS)}|${LOCATION_ENDING})`;
const STARTS_WITH_LOCATION_LABEL = new RegExp(`${ITEM_MARKER}${LOCATION_LABEL}`);
const ENDS_WITH_LOCATION_LABEL = new RegExp(
  `(?:^|[ (【[])${LOCATION_LABEL}(?:\\([^()]{1,10}\\))?[】\\] :|「]*$`,
);
const INTRODUCES_QUOTED_NAME =
  /(?:住宅|建物|物件|マンション|アパート|ビル|通称|名称|所有の) ?[「『(]$/;
const PROPERTY_COLUMN_HEADER = /^(?!.*\d)(?:.* )?(?:物件|建物|現場)(?: |$)/;
const PARTY_ADDRESS_LABEL = new RegExp(
  `(?<!物件|建物|現場|場所)${buildAlternation(PARTY_ADDRESS_LABELS)}`,
);
const PARTY_LABEL =
  /^\(?(?:甲|乙|丙|貸主|賃貸人|売主|買主|(?:連帯)?保証人|差出人|通知人|[^ ]{0,4}業者|[^ ]{0,4}会社|代理店)/;
const COMPANY_FORM = new RegExp(`${buildAlternation(COMPANY_FORMS)}|事務所|TEL`);
const OFFICE_FLOOR = /^ ?(?:\d{1,2}(?:階|F)|内)/;
const ADDRESSEE = /(?:様|殿)$/;
const TENANCY_WORD = /賃料|家賃|賃貸借|入居|退去|明渡|明け渡|更新料|管理費/;

/** Returns the text that leads up to the name, including an address that began a line above. */
function getLeadingText({ before }: NameMatch, { previousText }: LineContext): string {
  return before === '' && ADDRESS.test(previousText) ? previousText : before;
}

/** Whether the name stands under a label that says where something is or took place. */
export function isLocationField(match: NameMatch, context: LineContext): boolean {
  return (
    INTRODUCES_QUOTED_NAME.test(match.before) ||
    PROPERTY_COLUMN_HEADER.test(context.previousText) ||
    ENDS_WITH_LOCATION_LABEL.test(match.before || context.previousText) ||
    STARTS_WITH_LOCATION_LABEL.test(getLeadingText(match, context))
  );
}

/** Whether the name is part of the address of a company, an addressee or another party. */
export function isPartyAddress(match: NameMatch, context: LineContext, pageText: string): boolean {
  const { previousText, nextText } = context;
  const leadingText = getLeadingText(match, context);
  if (PARTY_ADDRESS_LABEL.test(leadingText) || /\dF $/.test(match.before)) return true;
  const isOffice = OFFICE_FLOOR.test(match.after);
  const isBesideCompany = COMPANY_FORM.test(previousText) || PARTY_LABEL.test(previousText);
  if (isOffice && isBesideCompany && /^(?:所在地|$)/.test(leadingText)) return true;
  if (!ADDRESS.test(leadingText) || isLocationField(match, context)) return false;
  if (ENDS_WITH_LOCATION_LABEL.test(previousText)) return false;
  if (isOffice || PARTY_LABEL.test(leadingText)) return true;
  // A letter about a tenancy goes to the property itself. Any other goes to a private address.
  const isAddressee = ADDRESSEE.test(nextText) || ADDRESSEE.test(match.after);
  return !(isAddressee && TENANCY_WORD.test(pageText));
}
