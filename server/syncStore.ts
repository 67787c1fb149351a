import type { Change, PullReply } from '@/domain/sync/protocol';
import { mergeChanges } from '@/domain/sync/protocolChanges';
import {
  assertSameDatabase,
  createPullReply,
  type SequencedChange,
  type SyncPosition,
} from '@/domain/sync/protocolCursor';
import type { ParsedPull, ParsedPush } from '@/domain/sync/protocolRequests';

import type { Database, SqlExecutor } from './database';

// pg returns a bigint as a string. A float8 arrives as a number and is exact up to 2^53.
const HEAD_COLUMNS = `database_id AS "databaseId", last_sequence_number::float8 AS "sequenceNumber"`;

async function querySyncState<Row extends SyncPosition>(
  executor: SqlExecutor,
  sql: string,
  parameters?: unknown[],
): Promise<Row> {
  const [row] = await executor.query<Row>(sql, parameters);
  if (!row) throw new Error('The table sync_state has no row');
  return row;
}

export function readHead(executor: SqlExecutor): Promise<SyncPosition> {
  return querySyncState(executor, `SELECT ${HEAD_COLUMNS} FROM sync_state`);
}

export function rotateDatabaseId(executor: SqlExecutor): Promise<SyncPosition> {
  return querySyncState(
    executor,
    `UPDATE sync_state SET database_id = gen_random_uuid() RETURNING ${HEAD_COLUMNS}`,
  );
}

/** Blocks every other push until `transaction` ends. Pulls are not blocked. */
function lockHead(transaction: SqlExecutor): Promise<SyncPosition> {
  return querySyncState(transaction, `SELECT ${HEAD_COLUMNS} FROM sync_state FOR UPDATE`);
}

/**
 * Joins on the whole primary key. With `entity_id = ANY(...)`, PostgreSQL scans the whole table
 * for each batch until it has statistics, which makes a first push quadratic.
 */
function readStoredCopies(executor: SqlExecutor, changes: readonly Change[]): Promise<Change[]> {
  return executor.query<Change>(
    `SELECT entity_type AS "entityType", payload
     FROM unnest($1::uuid[], $2::text[]) AS keys (entity_id, entity_type)
     JOIN entities USING (entity_id, entity_type)`,
    [changes.map(({ payload }) => payload.id), changes.map(({ entityType }) => entityType)],
  );
}

async function writeChanges(
  transaction: SqlExecutor,
  head: SyncPosition,
  changes: readonly Change[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO entities (entity_type, entity_id, sequence_number, payload)
     SELECT change->>'entityType', (change->'payload'->>'id')::uuid, $2 + ordinal, change->'payload'
     FROM jsonb_array_elements($1) WITH ORDINALITY AS changes (change, ordinal)
     ON CONFLICT (entity_id, entity_type)
     DO UPDATE SET sequence_number = excluded.sequence_number, payload = excluded.payload`,
    [JSON.stringify(changes), head.sequenceNumber],
  );
  await transaction.query('UPDATE sync_state SET last_sequence_number = $1', [
    head.sequenceNumber + changes.length,
  ]);
}

/** Commits the whole batch or none of it. An entity that the merge leaves as it was is not written. */
export function pushChanges(database: Database, push: ParsedPush): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const head = await lockHead(transaction);
    assertSameDatabase(push.databaseId, head);
    const storedCopies = await readStoredCopies(transaction, push.changes);
    const mergedChanges = mergeChanges(storedCopies, push.changes);
    if (mergedChanges.length > 0) await writeChanges(transaction, head, mergedChanges);
  });
}

/** One statement, so that the head and the page come from one snapshot. */
export async function pullChanges(executor: SqlExecutor, pull: ParsedPull): Promise<PullReply> {
  const { changes, ...head } = await querySyncState<SyncPosition & { changes: SequencedChange[] }>(
    executor,
    `WITH page AS (
       SELECT entity_type AS "entityType", payload, sequence_number AS "sequenceNumber"
       FROM entities WHERE sequence_number > $1 ORDER BY sequence_number LIMIT $2
     )
     SELECT ${HEAD_COLUMNS},
       (SELECT coalesce(json_agg(page ORDER BY "sequenceNumber"), '[]') FROM page) AS changes
     FROM sync_state`,
    [pull.since?.sequenceNumber ?? 0, pull.limit],
  );
  return createPullReply(pull.since, head, changes);
}
