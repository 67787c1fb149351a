import type { ContainerSummary } from '@/domain/containers/container';

import { updateContainers } from '../containers/containerCommands';
import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import { JSON_LIST } from '../database/bulkStatements';
import type { RegisterTransaction } from '../register/registerTypes';

export interface RevivalResult {
  revivedCount: number;
  /** Left deleted, because a live container has the number. */
  blockedContainers: ContainerSummary[];
}

/** Of several deleted containers with one free number, the one that changed last gets it. */
export async function reviveContainers(
  transaction: RegisterTransaction,
  deletedIds: readonly string[],
): Promise<RevivalResult> {
  const candidates = await transaction.query<ContainerSummary & { isLabelNoInUse: number }>(
    `SELECT ${SUMMARY_COLUMNS}, EXISTS (
       SELECT 1 FROM containers AS owner WHERE owner.deleted = 0 AND owner.labelNo = containers.labelNo
     ) AS isLabelNoInUse
     FROM containers WHERE id IN ${JSON_LIST} ORDER BY labelNo, updatedAt DESC`,
    [JSON.stringify(deletedIds)],
  );

  const revivedIdByLabelNo = new Map<string, string>();
  const blockedContainers: ContainerSummary[] = [];
  for (const { isLabelNoInUse, ...container } of candidates) {
    if (isLabelNoInUse || revivedIdByLabelNo.has(container.labelNo)) {
      blockedContainers.push(container);
    } else {
      revivedIdByLabelNo.set(container.labelNo, container.id);
    }
  }
  await updateContainers(transaction, [...revivedIdByLabelNo.values()], { deleted: false });
  return { revivedCount: revivedIdByLabelNo.size, blockedContainers };
}
