import type { DateSpan } from '@/domain/dates/dateParts';
import { normalizePageText, removeJapaneseSpaces } from '@/domain/dates/normalizePageText';

import { classifyBody, classifyHeading } from './classifyDocument';
import { findDocumentSpan } from './findDocumentSpan';
import { findHeading } from './findHeading';
import { findProperty, listNameCandidates } from './findProperty';
import { findUnit } from './findUnit';
import { splitPageLines } from './splitPageLines';

/** What one page says about its document. An unknown text is ''. */
export interface PageFacts {
  title: string;
  docType: string;
  propertyName: string;
  /** When `propertyName` is '', the words that the register may still know as a property. */
  nameCandidates: string[];
  /** The wing, room, floor or parking space. */
  unit: string;
  span: DateSpan | null;
}

export function analyzePage(text: string): PageFacts {
  const normalizedText = normalizePageText(text);
  const compactText = removeJapaneseSpaces(normalizedText);
  const lines = splitPageLines(normalizedText);
  const title = findHeading(lines);
  const property = findProperty(lines);
  return {
    title,
    docType: classifyHeading(title.normalize('NFKC')) || classifyBody(compactText),
    propertyName: property?.name ?? '',
    nameCandidates: property ? [] : listNameCandidates(lines),
    unit: findUnit(lines, property),
    span: findDocumentSpan(compactText),
  };
}
