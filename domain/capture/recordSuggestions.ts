import { type Container, UNDECIDED_TITLE } from '@/domain/containers/container';
import { changeContainer } from '@/domain/containers/containerChanges';
import { type InventoryLine, isManualLine } from '@/domain/containers/inventoryLine';
import { isSameInventoryLine } from '@/domain/suggestions/isSameInventoryLine';
import type { FieldVersion } from '@/domain/sync/fieldVersions';
import { MAX_LINE_COUNT } from '@/domain/validation/limits';

import { DETAIL_TEXT_FIELDS, type DetailValues, formatDetailTexts } from './detailFields';
import { selectLiveLines } from './draftLines';
import { selectNewLineTexts } from './photoSuggestions';

interface LineSources {
  /** The record's lines, deleted ones included. */
  storedLines: readonly InventoryLine[];
  /** Suggested texts that the user has deleted or rewritten on this device. */
  dismissedTexts: readonly string[];
  /** What the photos suggested before the new ones were read. */
  previousTexts: readonly string[];
  suggestedTexts: readonly string[];
}

interface LinePlan {
  newTexts: string[];
  /** Suggested lines whose document a new photo shows more fully. */
  refinements: { line: InventoryLine; text: string }[];
}

export function isSuggestedAfter({ manual, updatedAt }: FieldVersion, timestamp: string): boolean {
  return !manual && updatedAt > timestamp;
}

/** The values that fill the record's empty fields and widen its span. Manual fields are absent. */
export function getSuggestedChanges(
  container: Container,
  suggested: DetailValues,
): Partial<DetailValues> {
  const texts = formatDetailTexts(container);
  const changes: Partial<DetailValues> = {};
  for (const field of DETAIL_TEXT_FIELDS) {
    const isOpen = texts[field] === '' && !container.fieldVersions[field].manual;
    if (isOpen && suggested[field] !== '') changes[field] = suggested[field];
  }

  if (suggested.yearFrom !== null && !container.fieldVersions.dateSpan.manual) {
    const dates = [container.yearFrom, container.yearTo, suggested.yearFrom, suggested.yearTo]
      .filter((date) => date !== null)
      .sort();
    const [yearFrom, yearTo] = [dates[0], dates.at(-1)];
    if (yearFrom !== container.yearFrom || yearTo !== container.yearTo) {
      return { ...changes, yearFrom, yearTo };
    }
  }
  return changes;
}

/** Adds only what the new photos contribute, so a line edited on another device does not return. */
export function planSuggestedLines(sources: LineSources): LinePlan {
  const { storedLines, dismissedTexts, previousTexts, suggestedTexts } = sources;
  const knownTexts = [...storedLines.map(({ text }) => text), ...dismissedTexts, ...previousTexts];
  const liveLines = selectLiveLines(storedLines);
  const plan: LinePlan = { newTexts: [], refinements: [] };

  for (const text of selectNewLineTexts(suggestedTexts, knownTexts)) {
    // A fuller reading of a document takes the index of the partial one.
    const partialText = previousTexts[suggestedTexts.indexOf(text)];
    if (partialText === undefined || suggestedTexts.includes(partialText)) {
      if (liveLines.length + plan.newTexts.length < MAX_LINE_COUNT) plan.newTexts.push(text);
      continue;
    }
    const line = liveLines.find((candidate) => isSameInventoryLine(candidate.text, partialText));
    if (line && !isManualLine(line)) plan.refinements.push({ line, text });
  }
  return plan;
}

/** Gives an undecided record without a title the default one, and takes it from a confirmed one. */
export function applyDefaultTitle(container: Container, updatedAt: string): Container {
  if (formatDetailTexts(container).title !== '') return container;
  const title = container.status === 'undecided' ? UNDECIDED_TITLE : '';
  const { manual } = container.fieldVersions.title;
  return changeContainer(container, { title }, { updatedAt, manual });
}
