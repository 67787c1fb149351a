import { groupItemsBy } from '@/domain/collections';
import { MAX_ATTEMPT_COUNT } from '@/domain/sync/backoff';
import type { EntityType } from '@/domain/sync/entities';
import { getEntityRev, type OpResult, type PushOp } from '@/domain/sync/protocol';
import type { TransportFailure } from '@/domain/sync/syncFailure';
import type { SyncStatus } from '@/domain/sync/syncStatus';

import { JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

interface OpRow {
  sequence: number;
  id: string;
  entityType: EntityType;
  entityId: string;
  payload: string;
}

/** The head of the queue. `sequences[n]` is the row of `ops[n]`. */
export interface OpBatch {
  sequences: number[];
  ops: PushOp[];
}

export type OpCounts = Pick<SyncStatus, 'pendingCount' | 'failedCount'>;

const REQUEUE_FAILED_OPS = `
  UPDATE sync_ops SET state = 'pending', attempts = 0, failureReason = NULL, isRejected = 0
  WHERE state = 'failed'`;

/** The payload was validated when its entity was written, so it is not parsed again. */
function decodeOp({ id, entityType, entityId, payload: payloadText }: OpRow): PushOp {
  const payload = JSON.parse(payloadText) as PushOp['payload'];
  return { id, entityType, entityId, rev: getEntityRev(payload), payload } as PushOp;
}

export async function countOps(executor: SqlExecutor): Promise<OpCounts> {
  const [row] = await executor.query<{ unsentCount: number; failedCount: number }>(
    `SELECT unsentCount, (SELECT count(*) FROM sync_ops WHERE state = 'failed') AS failedCount
     FROM sync_connection`,
  );
  const { unsentCount = 0, failedCount = 0 } = row ?? {};
  return { pendingCount: unsentCount - failedCount, failedCount };
}

/**
 * Marks the first ops as `sent` and resolves to them. Runs never overlap, so an op that is `sent`
 * already was interrupted by a kill, and is sent again.
 */
export async function takeOpBatch(executor: SqlExecutor, maxOpCount: number): Promise<OpBatch> {
  const rows = await executor.query<OpRow>(
    `SELECT sequence, id, entityType, entityId, payload FROM sync_ops
     WHERE state <> 'failed' ORDER BY sequence LIMIT ?`,
    [maxOpCount],
  );
  const sequences = rows.map((row) => row.sequence);
  if (sequences.length > 0) await setOpState(executor, sequences, 'sent');
  return { sequences, ops: rows.map(decodeOp) };
}

export function setOpState(
  executor: SqlExecutor,
  sequences: readonly number[],
  state: 'pending' | 'sent',
): Promise<void> {
  return executor.run(`UPDATE sync_ops SET state = ? WHERE sequence IN ${JSON_LIST}`, [
    state,
    JSON.stringify(sequences),
  ]);
}

export function recordFailedAttempt(
  executor: SqlExecutor,
  sequences: readonly number[],
  failure: TransportFailure,
): Promise<void> {
  return executor.run(
    `UPDATE sync_ops SET attempts = attempts + 1, failureReason = ?,
       state = CASE WHEN attempts + 1 >= ${MAX_ATTEMPT_COUNT} THEN 'failed' ELSE 'pending' END
     WHERE sequence IN ${JSON_LIST}`,
    [failure, JSON.stringify(sequences)],
  );
}

/** An op carries its whole entity, so it also supersedes that entity's earlier failed ops. */
async function deleteAppliedOps(transaction: SqlExecutor, sequenceList: string): Promise<void> {
  await transaction.run(
    `DELETE FROM sync_ops WHERE sequence IN (
       SELECT failed.sequence FROM sync_ops AS applied
       CROSS JOIN sync_ops AS failed ON failed.entityId = applied.entityId
       WHERE applied.sequence IN ${JSON_LIST}
         AND failed.state = 'failed' AND failed.sequence < applied.sequence)`,
    [sequenceList],
  );
  await transaction.run(`DELETE FROM sync_ops WHERE sequence IN ${JSON_LIST}`, [sequenceList]);
}

/** `results[n]` is the server's answer to the op in row `sequences[n]`. */
export async function recordOpResults(
  transaction: SqlExecutor,
  sequences: readonly number[],
  results: readonly OpResult[],
): Promise<void> {
  const answers = results.map((result, index) => ({
    sequence: sequences[index],
    outcome: result.status === 'applied' ? result.status : result.reason,
  }));
  const answersByOutcome = groupItemsBy(answers, (answer) => answer.outcome);
  const listSequences = (outcome: (typeof answers)[number]['outcome']): string =>
    JSON.stringify((answersByOutcome.get(outcome) ?? []).map((answer) => answer.sequence));

  for (const outcome of answersByOutcome.keys()) {
    if (outcome === 'applied') continue;
    await transaction.run(
      `UPDATE sync_ops SET state = 'failed', attempts = attempts + 1, failureReason = ?, isRejected = 1
       WHERE sequence IN ${JSON_LIST}`,
      [outcome, listSequences(outcome)],
    );
  }
  await deleteAppliedOps(transaction, listSequences('applied'));
}

export function requeueTransportFailures(executor: SqlExecutor): Promise<void> {
  return executor.run(`${REQUEUE_FAILED_OPS} AND isRejected = 0`);
}

export function requeueFailedOps(executor: SqlExecutor): Promise<void> {
  return executor.run(REQUEUE_FAILED_OPS);
}
