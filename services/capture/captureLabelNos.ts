import type { Container } from '@/domain/containers/container';
import { formatLabelNo, getLabelSerial, MAX_LABEL_SERIAL } from '@/domain/labels/labelNo';
import { isFarAhead } from '@/domain/labels/labelRange';

import { findContainersByLabelNos } from '../containers/containerQueries';
import { getNextLabelNo, type LabelNoSources } from '../labels/nextLabelNo';
import { findFirstUnusedPrintedLabelNo, isPrintedAndUnused } from '../labels/printedLabelQueries';
import { readLastCapture } from './lastCapture';

export interface LabelNoOffers {
  /** `null` once D-999999 is in use. */
  prefilledLabelNo: string | null;
  unusedPrintedLabelNo: string | null;
}

export type LabelNoStatus =
  | { kind: 'available' }
  | { kind: 'inUse'; container: Container }
  | { kind: 'deleted'; container: Container }
  | { kind: 'farAhead'; nextLabelNo: string };

/** The label after this device's last save, when the clerk is working through a printed sheet. */
async function findNextLabelOnSheet(sources: LabelNoSources): Promise<string | null> {
  const { labelNo: lastLabelNo } = await readLastCapture(sources.preferences);
  if (lastLabelNo === '' || getLabelSerial(lastLabelNo) === MAX_LABEL_SERIAL) return null;
  const labelNo = formatLabelNo(getLabelSerial(lastLabelNo) + 1);
  return (await isPrintedAndUnused(sources.database, labelNo)) ? labelNo : null;
}

export async function findLabelNoOffers(sources: LabelNoSources): Promise<LabelNoOffers> {
  return {
    prefilledLabelNo: (await findNextLabelOnSheet(sources)) ?? (await getNextLabelNo(sources)),
    unusedPrintedLabelNo: await findFirstUnusedPrintedLabelNo(sources.database),
  };
}

export async function getLabelNoStatus(
  sources: LabelNoSources,
  labelNo: string,
): Promise<LabelNoStatus> {
  const [container] = await findContainersByLabelNos(sources.database, [labelNo]);
  if (container) return { kind: container.deleted ? 'deleted' : 'inUse', container };

  const nextLabelNo = await getNextLabelNo(sources);
  if (nextLabelNo && isFarAhead(labelNo, nextLabelNo)) {
    return { kind: 'farAhead', nextLabelNo };
  }
  return { kind: 'available' };
}
