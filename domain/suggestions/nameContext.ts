// What the text around a name says: that it is the property, or that it belongs to a party.
import { COMPANY_FORM } from './companyNames';
import type { NameMatch } from './nameBoundaries';
import { hasBuildingWord } from './nameWording';
import type { PageLine } from './splitPageLines';
import { TRADE_NAME_WORDS } from './vocabulary/buildingWords';
import { BUSINESS_ROLES, PARTY_ADDRESS_LABELS, PERSONAL_ROLES } from './vocabulary/parties';
import {
  LOCATION_LABEL_ENDINGS,
  LOCATION_LABELS,
  NAME_LABELS,
  OWNERSHIP_PHRASES,
} from './vocabulary/propertyLabels';
import { buildAlternation } from './vocabulary/wordList';

/** The lines around the one that holds a name. */
export interface LineContext {
  previousText: string;
  nextText: string;
}

const MAX_LABEL_LENGTH = 12;

export const ADDRESS = /〒|[都道府県市区町村].{0,12}(?:\d+-\d|丁目|番地|\d番\d)/;
const BARE_ADDRESS = /^[^ ]+[市区町村][^ ]*\d[^ ]*$/;
const STARTS_WITH_CONTACT = /^(?:〒|TEL|電話|[^ ]+[市区町村][^ ]*\d)/;

const ITEM_MARKER = '^[(【[■●○・\\d一二三四五六七八九、.) ]{0,5}';
const LOCATION_LABEL = `(?:${buildAlternation([...NAME_LABELS, ...LOCATION_LABELS])}|[^ :]{0,8}${buildAlternation(LOCATION_LABEL_ENDINGS)})`;
const STARTS_WITH_LOCATION_LABEL = new RegExp(`${ITEM_MARKER}${LOCATION_LABEL}`);
const ENDS_WITH_LOCATION_LABEL = new RegExp(
  `(?:^|[ (【[])${LOCATION_LABEL}(?:\\([^()]{1,10}\\))?[)】\\] :|「]*$`,
);
const INTRODUCES_QUOTED_NAME =
  /(?:住宅|建物|物件|マンション|アパート|ビル|駐車場|通称|名称) ?[「『(]$/;
const ENDS_WITH_OWNERSHIP_PHRASE = new RegExp(`${buildAlternation(OWNERSHIP_PHRASES)} ?[「『]?$`);
const PROPERTY_COLUMN_HEADER = /^(?!.*\d)(?:.* )?(?:物件|建物|現場)(?: |$)/;

const PARTY_ADDRESS_LABEL = new RegExp(
  `(?<!物件|建物|現場|場所)${buildAlternation(PARTY_ADDRESS_LABELS)}`,
);
const BUSINESS_ROLE = `[^ ]{0,6}${buildAlternation(BUSINESS_ROLES)}`;
const STARTS_WITH_ROLE = new RegExp(
  `^\\(?(?:${buildAlternation(PERSONAL_ROLES)}|${BUSINESS_ROLE})`,
);
const BUSINESS_ROLE_LABEL = new RegExp(`(?:^| )${BUSINESS_ROLE}名?(?: 名称)?[)】 :]*$`);
const COMPANY_LINE = new RegExp(`${COMPANY_FORM}|事務所|TEL`);
const TRADE_NAME_WORD = new RegExp(buildAlternation(TRADE_NAME_WORDS), 'g');
const OFFICE_FLOOR = /^ ?(?:\d{1,2}(?:階|F)|内)/;
const ADDRESSEE = /(?:様|殿)$/;

/** An address on its own line is joined to the label above it. */
export function getLineContext(lines: readonly PageLine[], lineIndex: number): LineContext {
  const labelText = lines[lineIndex - 2]?.text ?? '';
  const previousText = lines[lineIndex - 1]?.text ?? '';
  const isLabelledAddress = labelText.length <= MAX_LABEL_LENGTH && BARE_ADDRESS.test(previousText);
  return {
    previousText: isLabelledAddress ? `${labelText} ${previousText}`.trim() : previousText,
    nextText: lines[lineIndex + 1]?.text ?? '',
  };
}

/** Returns the text that leads up to the name, including an address that began a line above. */
function getLeadingText({ before }: NameMatch, { previousText }: LineContext): string {
  return before === '' && ADDRESS.test(previousText) ? previousText : before;
}

export function followsAddress(match: NameMatch, context: LineContext): boolean {
  return ADDRESS.test(getLeadingText(match, context));
}

/** Whether a label or a phrase says that the name is where something is or took place. */
export function isLocationField(match: NameMatch, context: LineContext): boolean {
  return (
    INTRODUCES_QUOTED_NAME.test(match.before) ||
    ENDS_WITH_OWNERSHIP_PHRASE.test(match.before) ||
    PROPERTY_COLUMN_HEADER.test(context.previousText) ||
    ENDS_WITH_LOCATION_LABEL.test(match.before || context.previousText) ||
    STARTS_WITH_LOCATION_LABEL.test(getLeadingText(match, context))
  );
}

/** A business follows its role, or signs above its address or phone number. */
export function isTradeName({ name, before, after }: NameMatch, context: LineContext): boolean {
  if (BUSINESS_ROLE_LABEL.test(before)) return true;
  if (hasBuildingWord(name.replace(TRADE_NAME_WORD, '・'))) return false;
  if (BUSINESS_ROLE_LABEL.test(context.previousText)) return true;
  const contactText = after === '' ? context.nextText : after.trim();
  return before === '' && STARTS_WITH_CONTACT.test(contactText);
}

/**
 * Whether the name is part of the address of a company, an addressee or another party. A letter
 * about a tenancy goes to the property itself, and any other to a private address.
 */
export function isPartyAddress(
  match: NameMatch,
  context: LineContext,
  isAboutTenancy: boolean,
): boolean {
  const { previousText, nextText } = context;
  const leadingText = getLeadingText(match, context);
  if (PARTY_ADDRESS_LABEL.test(leadingText) || /\dF $/.test(match.before)) return true;
  const isOffice = OFFICE_FLOOR.test(match.after);
  const isBelowParty = COMPANY_LINE.test(previousText) || STARTS_WITH_ROLE.test(previousText);
  if (isOffice && isBelowParty && /^(?:所在地|$)/.test(leadingText)) return true;
  if (!ADDRESS.test(leadingText) || isLocationField(match, context)) return false;
  if (ENDS_WITH_LOCATION_LABEL.test(previousText)) return false;
  if (isOffice || STARTS_WITH_ROLE.test(leadingText)) return true;
  return !(isAboutTenancy && (ADDRESSEE.test(nextText) || ADDRESSEE.test(match.after)));
}
