import { parseNumeral } from '@/domain/dates/numerals';

import type { PropertyMatch } from './findProperty';
import { ADDRESS } from './nameContext';
import { KANJI_NUMERAL, WING } from './patternParts';
import type { PageLine } from './splitPageLines';

const ROOM_NUMBER = `(?<room>[A-Z]?-?\\d{1,4}|${KANJI_NUMERAL}{1,5}|[A-Z])`;
const END_OF_NUMBER = '(?![\\dA-Za-z,./円年月-])';
/** Straight after the name, three digits are a room even without 号室. */
const UNIT_AFTER_NAME = new RegExp(
  `^[ (」#]{0,2}(?<wing>${WING})? ?(?:\\d{1,2}階 ?(?=\\d))?(?:第?${ROOM_NUMBER}(?: ?号(?![棟館])|(?<=\\d{3})(?<!(?:19|20)\\d\\d)${END_OF_NUMBER})|(?<floor>(?:地下|B)?\\d{1,2})(?:階(?!建)|F))?`,
);
const LABELLED_ROOM = new RegExp(
  `(?:部屋番号|住戸番号|室番号|(?<!(?:\\d|${KANJI_NUMERAL}) ?)号室|部屋No\\.?|Room(?: No\\.?)?|Unit)[ :]{0,3}${ROOM_NUMBER}${END_OF_NUMBER}`,
);
const ANY_ROOM = /(?<![\dA-Z~-])([A-Z]?-?\d{1,4}) ?号室/g;
const PARKING_SPACE =
  /(?:区画(?:番号)?|枠番号|駐車位置)[ :]{0,3}(?:No\.? ?|第)?([A-Z]?-?\d{1,3})(?![\d,台])|第?(\d{1,3})番?区画/;
const MAX_ROOM_DISTANCE = 2;

function formatRoom(room: string): string {
  const number = /^[ -~]+$/.test(room) ? room : parseNumeral(room);
  return Number.isNaN(number) ? '' : `${number}号室`;
}

/** Without a property to stand beside, a room counts only if the page names no other. */
function findRoomNearby(lines: readonly PageLine[], property: PropertyMatch | null): string {
  const nearbyLines = property
    ? lines.slice(Math.max(0, property.lineIndex - 1), property.lineIndex + MAX_ROOM_DISTANCE + 1)
    : lines;
  const nearbyText = nearbyLines
    .map(({ text }) => text)
    .filter((text) => !/住所|転居先/.test(text) && (property !== null || !ADDRESS.test(text)))
    .join('\n');
  const rooms = new Set(Array.from(nearbyText.matchAll(ANY_ROOM), (match) => match[1]));
  return rooms.size === 1 ? ([...rooms][0] ?? '') : '';
}

/** Returns the wing, room, floor or parking space that the page is about: 'A棟 302号室', or ''. */
export function findUnit(lines: readonly PageLine[], property: PropertyMatch | null): string {
  const { wing = '', room, floor } = UNIT_AFTER_NAME.exec(property?.after ?? '')?.groups ?? {};
  const pageText = lines.map(({ text }) => text).join('\n');
  const roomNumber =
    room ?? LABELLED_ROOM.exec(pageText)?.groups?.room ?? findRoomNearby(lines, property);
  const parkingMatch = PARKING_SPACE.exec(pageText);

  let unit = floor ? `${floor}階` : '';
  if (parkingMatch) unit = `区画${parkingMatch[1] ?? parkingMatch[2]}`;
  if (roomNumber) unit = formatRoom(roomNumber);
  return `${wing} ${unit}`.trim();
}
