import { groupItemsBy } from '@/domain/collections';
import type { Container } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';

import { isSameText } from './compareEntry';
import { getNumberKey, normalizeKeyText } from './importKey';
import type { LedgerEntry } from './ledgerTypes';

const DESCRIPTION_FIELDS = [
  'title',
  'site',
  'shelf',
  'position',
  'propertyName',
  'docType',
  'yearFrom',
  'yearTo',
] as const;

/** Keeps matching linear when thousands of records share a key. */
const MAX_CANDIDATE_COUNT = 100;

type Description = Pick<Container, (typeof DESCRIPTION_FIELDS)[number]>;

export type RecordIdentity = Description &
  Pick<Container, 'id' | 'labelNo' | 'importKey' | 'deleted'>;

/** An entry or an imported record, as the rules see it. */
interface Subject {
  /** The normalised number in the file, or empty. */
  number: string;
  description: Description;
}

/** Pairs a row that was edited or mapped differently with the record that it was imported as. */
interface MatchRule {
  /** `null` when the rule does not apply to `subject`. */
  getKey(subject: Subject): string | null;
  isMatch?(entry: Subject, record: Subject): boolean;
}

const SAME_NUMBER: MatchRule = { getKey: ({ number }) => number || null };

const SAME_NUMBER_AND_LOCATION: MatchRule = {
  getKey: ({ number, description }) =>
    number ? `${number}\n${formatLocation(description)}` : null,
};

const SAME_NUMBER_AND_TITLE: MatchRule = {
  getKey: ({ number, description }) => (number ? `${number}\n${description.title}` : null),
};

/** An empty value contradicts nothing, because its column may not have been mapped. */
function isCompatible(left: string | null, right: string | null): boolean {
  return !left || !right || isSameText(left, right);
}

const COMPATIBLE_DESCRIPTION: MatchRule = {
  getKey: ({ description: { title, site } }) =>
    title ? `${normalizeKeyText(title)}\n${normalizeKeyText(site)}` : null,
  isMatch: (entry, record) =>
    isCompatible(entry.number, record.number) &&
    DESCRIPTION_FIELDS.every((field) =>
      isCompatible(entry.description[field], record.description[field]),
    ),
};

/** Runs first, so that a row with an empty field does not take another row's record. */
const SAME_DESCRIPTION: MatchRule = {
  getKey: ({ description }) =>
    description.title ? DESCRIPTION_FIELDS.map((field) => description[field]).join('\n') : null,
  isMatch: COMPATIBLE_DESCRIPTION.isMatch,
};

const LIVE_RULES = [
  SAME_NUMBER_AND_LOCATION,
  SAME_NUMBER_AND_TITLE,
  SAME_NUMBER,
  SAME_DESCRIPTION,
  COMPATIBLE_DESCRIPTION,
];
/** The old number alone is not enough, so that another ledger does not inherit the label. */
const DELETED_RULES = LIVE_RULES.filter((rule) => rule !== SAME_NUMBER);

type Matches = Map<LedgerEntry, RecordIdentity>;

function describeRecord(record: RecordIdentity): Subject {
  return { number: getNumberKey(record.importKey ?? ''), description: record };
}

/** Adds to `matches`, and gives each record to one entry at most. */
function applyRule(
  { getKey, isMatch = () => true }: MatchRule,
  records: readonly RecordIdentity[],
  entries: readonly LedgerEntry[],
  matches: Matches,
): void {
  const openEntries = entries.filter((entry) => !entry.labelNo && !matches.has(entry));
  if (openEntries.length === 0 || records.length === 0) return;
  const matchedRecords = new Set(matches.values());
  const recordsByKey = groupItemsBy(
    records.filter((record) => !matchedRecords.has(record)),
    (record) => getKey(describeRecord(record)),
  );

  for (const entry of openEntries) {
    const subject = { number: getNumberKey(entry.importKey), description: entry.values };
    const key = getKey(subject);
    const candidates = (key !== null && recordsByKey.get(key)) || [];
    const record = candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .find((candidate) => isMatch(subject, describeRecord(candidate)));
    if (!record) continue;
    candidates.splice(candidates.indexOf(record), 1);
    matches.set(entry, record);
  }
}

/** Adds the entries whose `importKey` or `D-` number a record has. */
function matchIdentities(
  records: readonly RecordIdentity[],
  entries: readonly LedgerEntry[],
  matches: Matches,
): void {
  const recordsByImportKey = groupItemsBy(records, ({ importKey }) => importKey);
  const recordsByLabelNo = groupItemsBy(records, ({ labelNo }) => labelNo);
  for (const entry of entries) {
    const [record] =
      recordsByImportKey.get(entry.importKey) ?? recordsByLabelNo.get(entry.labelNo ?? '') ?? [];
    if (record && !matches.has(entry)) matches.set(entry, record);
  }
}

/**
 * Finds the record that each entry stands for, by the strongest evidence first. Among equally good
 * records, a live one wins, and then the earliest in `records`.
 */
export function matchRecords(
  records: readonly RecordIdentity[],
  entries: readonly LedgerEntry[],
): ReadonlyMap<LedgerEntry, RecordIdentity> {
  const matches: Matches = new Map();
  const liveRecords = records.filter(({ deleted }) => !deleted);
  const deletedRecords = records.filter(({ deleted }) => deleted);
  matchIdentities(liveRecords, entries, matches);
  matchIdentities(deletedRecords, entries, matches);

  // A record that was imported from one row of the file does not stand for another row.
  const fileKeys = new Set(entries.map(({ importKey }) => importKey));
  const isCandidate = ({ importKey }: RecordIdentity): boolean =>
    importKey !== null && !fileKeys.has(importKey);
  const liveCandidates = liveRecords.filter(isCandidate);
  const deletedCandidates = deletedRecords.filter(isCandidate);
  for (const rule of LIVE_RULES) applyRule(rule, liveCandidates, entries, matches);
  for (const rule of DELETED_RULES) applyRule(rule, deletedCandidates, entries, matches);
  return matches;
}
