import type { Change, PullReply } from './protocol';
import { ProtocolError } from './protocolError';

/** A point in the commit order of one server database. */
export interface SyncPosition {
  databaseId: string;
  sequenceNumber: number;
}

export type SequencedChange = Change & { sequenceNumber: number };

// 15 digits are always a safe integer.
const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;

function formatCursor({ databaseId, sequenceNumber }: SyncPosition): string {
  return `${databaseId}.${sequenceNumber}`;
}

export function parseCursor(cursor: string): SyncPosition {
  const [, databaseId, digits] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (databaseId === undefined || digits === undefined) {
    throw new ProtocolError('invalid_cursor', 'since must be the nextCursor of an earlier pull');
  }
  return { databaseId, sequenceNumber: Number(digits) };
}

export function assertSameDatabase(databaseId: string, head: SyncPosition): void {
  if (databaseId !== head.databaseId) {
    const message = `databaseId is ${head.databaseId}, not ${databaseId}`;
    throw new ProtocolError('database_changed', message, head.databaseId);
  }
}

function assertReachable(since: SyncPosition, head: SyncPosition): void {
  assertSameDatabase(since.databaseId, head);
  if (since.sequenceNumber > head.sequenceNumber) {
    const message = `since is at sequence number ${since.sequenceNumber}, ahead of the server's ${head.sequenceNumber}`;
    throw new ProtocolError('database_changed', message, head.databaseId);
  }
}

/**
 * `head` is the server's latest position, and `changes` are the first ones after `since`, in order,
 * from the same snapshot. Throws when `since` is not a position of this database.
 */
export function createPullReply(
  since: SyncPosition | undefined,
  head: SyncPosition,
  changes: readonly SequencedChange[],
): PullReply {
  if (since) assertReachable(since, head);
  const sequenceNumber = changes.at(-1)?.sequenceNumber ?? head.sequenceNumber;
  return {
    changes: changes.map(({ sequenceNumber: _sequenceNumber, ...change }) => change),
    nextCursor: formatCursor({ databaseId: head.databaseId, sequenceNumber }),
    hasMore: sequenceNumber < head.sequenceNumber,
    databaseId: head.databaseId,
  };
}
