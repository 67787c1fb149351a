import type { Container } from '@/domain/containers/container';
import { isInScope, type LocationScope } from '@/domain/locations/locationScope';

import type { Stocktake, StocktakeItem } from './stocktake';

type RecordFields = Pick<
  Container,
  'id' | 'labelNo' | 'title' | 'site' | 'shelf' | 'position' | 'lastSeenAt'
>;

/** When, and in which order, a label was scanned or a row was ticked. */
export type CheckStamp = Pick<StocktakeItem, 'checkedAt' | 'scanIndex'>;

type CopiedFields = Omit<RecordFields, 'id'> & { containerId: string };

type RecordOutcome = 'matched' | 'location_mismatch' | 'deleted';

const UNCHECKED_FIELDS = { outcome: null, checkedAt: null, scanIndex: null } as const;

const STATUS_BY_OUTCOME = {
  matched: 'found',
  location_mismatch: 'misplaced',
  unregistered: 'unregistered',
  deleted: 'deleted',
  duplicate_label: 'ambiguous',
} as const;

function copyRecordFields(container: RecordFields): CopiedFields {
  const { id, labelNo, title, site, shelf, position, lastSeenAt } = container;
  return { containerId: id, labelNo, title, site, shelf, position, lastSeenAt };
}

function classifyContainer(container: Container, scope: LocationScope): RecordOutcome {
  if (container.deleted) return 'deleted';
  return isInScope(container, scope) ? 'matched' : 'location_mismatch';
}

export function createExpectedItems(sortedContainers: readonly RecordFields[]): StocktakeItem[] {
  return sortedContainers.map((container, expectedIndex) => ({
    ...copyRecordFields(container),
    ...UNCHECKED_FIELDS,
    status: 'missing',
    expectedIndex,
  }));
}

/** The item for a scanned label that identifies no record, or several. */
export function createLabelItem(
  labelNo: string,
  outcome: 'unregistered' | 'duplicate_label',
  stamp: CheckStamp,
): StocktakeItem {
  const emptyRecordFields = { title: '', site: '', shelf: '', position: '', lastSeenAt: null };
  const status = STATUS_BY_OUTCOME[outcome];
  return {
    containerId: null,
    labelNo,
    ...emptyRecordFields,
    status,
    expectedIndex: null,
    outcome,
    ...stamp,
  };
}

/** The item for a container that has been scanned or ticked. It replaces `storedItem`. */
export function createCheckedItem(
  container: Container,
  scope: LocationScope,
  stamp: CheckStamp,
  storedItem?: StocktakeItem,
): StocktakeItem & { outcome: RecordOutcome } {
  const outcome = classifyContainer(container, scope);
  return {
    ...copyRecordFields(container),
    status: STATUS_BY_OUTCOME[outcome],
    expectedIndex: storedItem?.expectedIndex ?? null,
    outcome,
    checkedAt: stamp.checkedAt,
    scanIndex: stamp.scanIndex,
  };
}

/** `item` without its check. Pass the result to `reconcileItem` for its current status. */
export function clearItemCheck(item: StocktakeItem): StocktakeItem {
  return { ...item, ...UNCHECKED_FIELDS, status: 'missing' };
}

function reconcileUncheckedItem(
  item: StocktakeItem,
  container: Container,
  stocktake: Stocktake,
): StocktakeItem {
  // A move within the site also excludes it, because the clerk may have passed its new shelf.
  // The item keeps the original shelf, so that undoing the move makes it expected again.
  if (container.deleted || !isInScope(container, item)) {
    return { ...item, lastSeenAt: container.lastSeenAt, status: 'excluded' };
  }
  const { lastSeenAt } = container;
  const isSeenElsewhere =
    lastSeenAt !== null && lastSeenAt !== item.lastSeenAt && lastSeenAt > stocktake.startedAt;
  return isSeenElsewhere
    ? createCheckedItem(container, stocktake, { checkedAt: lastSeenAt, scanIndex: null }, item)
    : { ...item, ...copyRecordFields(container), status: 'missing' };
}

/** Updates an item of a stocktake in progress after its container has changed. */
export function reconcileItem(
  item: StocktakeItem,
  container: Container,
  stocktake: Stocktake,
): StocktakeItem {
  if (item.outcome === null) return reconcileUncheckedItem(item, container, stocktake);
  // It was where the register said, whatever has happened to it since.
  if (item.outcome === 'matched') return { ...item, lastSeenAt: container.lastSeenAt };
  const status = STATUS_BY_OUTCOME[classifyContainer(container, stocktake)];
  return { ...item, ...copyRecordFields(container), status };
}
