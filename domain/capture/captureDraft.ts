import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import {
  type ContainerLocation,
  SUGGESTED_FIELDS,
  type UndecidedReason,
} from '@/domain/containers/container';
import type { NewContainer } from '@/domain/containers/containerChanges';
import type { NewInventoryLine } from '@/domain/containers/inventoryLine';

import { detailTextsSchema, parseDetailEdits } from './detailFields';
import { draftLineSchema, mergeDraftLines, selectLiveLines } from './draftLines';
import type { PhotoSuggestions } from './photoSuggestions';

export const CAPTURE_STEPS = ['labelNo', 'location', 'photos'] as const;

export type CaptureStep = (typeof CAPTURE_STEPS)[number];

export const captureDraftSchema = z.object({
  /** The id of the record that the draft becomes, so that its photos never change owner. */
  containerId: z.string(),
  step: z.enum(CAPTURE_STEPS),
  /** `null` while the field follows the prefilled number, which it does only on step 1. */
  labelNoText: z.string().nullable(),
  location: z.object({ site: z.string(), shelf: z.string(), position: z.string() }),
  edits: detailTextsSchema.partial(),
  lines: z.array(draftLineSchema),
});

/** The user's input. Suggestions are derived from the photos and cannot overwrite it. */
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export interface DraftRecord {
  container: NewContainer;
  lines: NewInventoryLine[];
}

interface DraftOutcome {
  labelNo: string;
  /** `null` saves a confirmed record. */
  undecidedReason: UndecidedReason | null;
}

/** A draft that has its number starts at the location. */
export function createCaptureDraft(
  containerId: string,
  { site, shelf }: Pick<ContainerLocation, 'site' | 'shelf'>,
  labelNoText: string | null = null,
): CaptureDraft {
  const location = { site, shelf, position: '' };
  const step = labelNoText === null ? 'labelNo' : 'location';
  return { containerId, step, labelNoText, location, edits: {}, lines: [] };
}

/** Moving between steps is not input. */
export function hasNewInput(draft: CaptureDraft, initialDraft: CaptureDraft): boolean {
  return !isEqual({ ...draft, step: initialDraft.step }, initialDraft);
}

/** `draft.edits` must be valid. An undecided record gets the user's input and no suggestion. */
export function buildDraftRecord(
  draft: CaptureDraft,
  suggestions: PhotoSuggestions,
  { labelNo, undecidedReason }: DraftOutcome,
): DraftRecord {
  const isConfirmed = undecidedReason === null;
  const lines = mergeDraftLines(draft.lines, isConfirmed ? suggestions.lineTexts : []);
  return {
    container: {
      id: draft.containerId,
      labelNo,
      ...draft.location,
      ...(isConfirmed ? suggestions.values : {}),
      ...parseDetailEdits(draft.edits).values,
      status: isConfirmed ? 'confirmed' : 'undecided',
      undecidedReason,
      manualFields: SUGGESTED_FIELDS.filter((field) => draft.edits[field] !== undefined),
    },
    lines: selectLiveLines(lines).map(({ text, manual }) => ({ text, manual })),
  };
}
