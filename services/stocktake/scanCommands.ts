import type { Container, ContainerLocation } from '@/domain/containers/container';
import type { ContainerRevision } from '@/domain/containers/containerChanges';
import type { ScanOutcome, Stocktake } from '@/domain/stocktake/stocktake';
import {
  type CheckStamp,
  clearItemCheck,
  createCheckedItem,
  createLabelItem,
  reconcileItem,
} from '@/domain/stocktake/stocktakeItems';

import { markContainersSeen } from '../containers/containerCommands';
import { findContainerById, findContainersByLabelNos } from '../containers/containerQueries';
import { moveContainers } from '../locations/locationCommands';
import type { RegisterTransaction } from '../register/registerTypes';
import { findLatestItem, getStocktakeInProgress } from './stocktakeQueries';
import { deleteItems, findItemsByKeys, upsertItems } from './stocktakeTables';

async function createCheckStamp(
  transaction: RegisterTransaction,
  stocktakeId: string,
): Promise<CheckStamp> {
  const latestItem = await findLatestItem(transaction, stocktakeId);
  return { checkedAt: transaction.timestamp, scanIndex: (latestItem?.scanIndex ?? -1) + 1 };
}

/** Stores the check of one container. It also answers an open question about its number. */
async function checkContainer(
  transaction: RegisterTransaction,
  stocktake: Stocktake,
  container: Container,
): Promise<ScanOutcome> {
  const { id, labelNo } = container;
  const itemByKey = await findItemsByKeys(transaction, stocktake.id, [id, labelNo]);
  if (itemByKey.has(labelNo)) await deleteItems(transaction, stocktake.id, [labelNo]);
  const storedItem = itemByKey.get(id);
  if (storedItem?.outcome) return 'duplicate_scan';

  const stamp = await createCheckStamp(transaction, stocktake.id);
  const item = createCheckedItem(container, stocktake, stamp, storedItem);
  await upsertItems(transaction, stocktake.id, [item]);
  return item.outcome;
}

async function scanContainer(
  transaction: RegisterTransaction,
  stocktake: Stocktake,
  container: Container,
): Promise<ScanOutcome> {
  const outcome = await checkContainer(transaction, stocktake, container);
  if (outcome === 'matched') await markContainersSeen(transaction, [container.id]);
  return outcome;
}

/** Stores the scan of a number that has no record, or several `candidates`. */
async function scanUnidentifiedLabel(
  transaction: RegisterTransaction,
  stocktakeId: string,
  labelNo: string,
  candidates: readonly Container[],
): Promise<ScanOutcome> {
  const itemKeys = [labelNo, ...candidates.map(({ id }) => id)];
  const itemByKey = await findItemsByKeys(transaction, stocktakeId, itemKeys);
  const items = [...itemByKey.values()];
  // After an answer, the number is asked about again only while another of its records is expected.
  const isAnswered =
    items.some(({ outcome }) => outcome !== null) &&
    items.every(({ status }) => status !== 'missing');
  if (itemByKey.has(labelNo) || isAnswered) return 'duplicate_scan';

  const outcome = candidates.length === 0 ? 'unregistered' : 'duplicate_label';
  const stamp = await createCheckStamp(transaction, stocktakeId);
  await upsertItems(transaction, stocktakeId, [createLabelItem(labelNo, outcome, stamp)]);
  return outcome;
}

/** Stores a scanned or typed number. Its cost does not depend on the size of the register. */
export async function recordScan(
  transaction: RegisterTransaction,
  stocktakeId: string,
  labelNo: string,
): Promise<ScanOutcome> {
  const stocktake = await getStocktakeInProgress(transaction, stocktakeId);
  const containers = await findContainersByLabelNos(transaction, [labelNo]);
  const liveContainers = containers.filter(({ deleted }) => !deleted);
  const [container] = containers;
  return container && liveContainers.length <= 1
    ? scanContainer(transaction, stocktake, container)
    : scanUnidentifiedLabel(transaction, stocktakeId, labelNo, liveContainers);
}

async function getContainer(
  transaction: RegisterTransaction,
  containerId: string,
): Promise<Container> {
  const container = await findContainerById(transaction, containerId);
  if (!container) throw new Error(`container ${containerId} does not exist`);
  return container;
}

/** The answer to a `duplicate_label`: the scanned label is on `containerId`. */
export async function chooseScannedContainer(
  transaction: RegisterTransaction,
  stocktakeId: string,
  containerId: string,
): Promise<ScanOutcome> {
  const stocktake = await getStocktakeInProgress(transaction, stocktakeId);
  return scanContainer(transaction, stocktake, await getContainer(transaction, containerId));
}

/**
 * A tick can be a slip of the finger, and `lastSeenAt` never decreases. So unlike a scan, a tick
 * sets it only when the stocktake finishes.
 */
export async function tickContainer(
  transaction: RegisterTransaction,
  stocktakeId: string,
  containerId: string,
): Promise<ScanOutcome> {
  const stocktake = await getStocktakeInProgress(transaction, stocktakeId);
  return checkContainer(transaction, stocktake, await getContainer(transaction, containerId));
}

/** Takes back a scan or a tick. */
export async function uncheckItem(
  transaction: RegisterTransaction,
  stocktakeId: string,
  itemKey: string,
): Promise<void> {
  const stocktake = await getStocktakeInProgress(transaction, stocktakeId);
  const item = (await findItemsByKeys(transaction, stocktakeId, [itemKey])).get(itemKey);
  if (!item?.containerId || item.expectedIndex === null) {
    await deleteItems(transaction, stocktakeId, [itemKey]);
    return;
  }
  const container = await getContainer(transaction, item.containerId);
  await upsertItems(transaction, stocktakeId, [
    reconcileItem(clearItemCheck(item), container, stocktake),
  ]);
}

/** "Move here": records where a misplaced container was seen, which makes its item `found`. */
export async function moveScannedContainer(
  transaction: RegisterTransaction,
  containerId: string,
  location: ContainerLocation,
): Promise<ContainerRevision[]> {
  const revisions = await moveContainers(transaction, [containerId], location);
  await markContainersSeen(transaction, [containerId]);
  return revisions;
}
