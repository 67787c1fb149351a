import type { PullReply } from '@/domain/sync/protocol';
import { groupChangesByType } from '@/domain/sync/protocolChanges';
import { getSyncFailure, isTransportFailure, SyncError } from '@/domain/sync/syncFailure';
import type { SyncProgress } from '@/domain/sync/syncStatus';

import type { AppServices } from '../appServices';
import { mergeEntityBatch } from '../register/mergeEntityBatch';
import type { Register } from '../register/registerTypes';
import {
  countOps,
  type OpBatch,
  recordFailedAttempt,
  recordOpResults,
  requeueTransportFailures,
  setOpState,
  takeOpBatch,
} from './opQueue';
import { fetchChanges, postOps, type ServerEndpoint } from './syncApi';
import { queueBacklogPage, removePulledFromBacklog } from './syncBacklog';
import { saveCursor, type SyncConnection } from './syncConnection';

export interface SyncRun {
  services: Pick<AppServices, 'clock' | 'idGenerator'>;
  register: Register;
  endpoint: ServerEndpoint;
  connection: SyncConnection;
  /** Ops per push request, and changes per pull request. */
  pageSize: number;
  /** Called after each page that another may follow. */
  reportProgress(progress: SyncProgress): Promise<void>;
}

async function pushBatch(run: SyncRun, { sequences, ops }: OpBatch): Promise<void> {
  const { database } = run.register;
  const request = { databaseId: run.connection.databaseId, ops };
  const results = await postOps(run.endpoint, request).catch(async (error: unknown) => {
    const failure = getSyncFailure(error);
    if (isTransportFailure(failure)) await recordFailedAttempt(database, sequences, failure);
    else await setOpState(database, sequences, 'pending');
    throw error;
  });
  await database.transaction(async (transaction) => {
    await recordOpResults(transaction, sequences, results);
    await requeueTransportFailures(transaction);
  });
}

/** Sends the queue. Whenever it is empty, `refillQueue` may add ops and resolve to true. */
async function pushOps(run: SyncRun, refillQueue?: () => Promise<boolean>): Promise<void> {
  let completedCount = 0;
  do {
    for (;;) {
      const batch = await takeOpBatch(run.register.database, run.pageSize);
      if (batch.ops.length === 0) break;
      await pushBatch(run, batch);
      completedCount += batch.ops.length;
      if (completedCount >= run.pageSize) {
        await run.reportProgress({ direction: 'push', completedCount });
      }
    }
  } while (await refillQueue?.());
}

/** The page and its cursor commit together, so a kill neither skips nor half-applies it. */
function applyPage(register: Register, { changes, nextCursor }: PullReply): Promise<void> {
  const batch = groupChangesByType(changes);
  return register.write(async (transaction) => {
    await mergeEntityBatch(transaction, batch, 'remote');
    await removePulledFromBacklog(transaction, batch);
    await saveCursor(transaction, nextCursor);
  });
}

/** Resolves to the cursor after the last page. */
async function pullChanges(run: SyncRun, firstCursor: string | null): Promise<string> {
  let cursor = firstCursor;
  let completedCount = 0;
  for (;;) {
    const page = await fetchChanges(run.endpoint, cursor, run.pageSize);
    // Without a cursor the server cannot notice the change itself.
    if (page.databaseId !== run.connection.databaseId) throw new SyncError('databaseChanged');
    await requeueTransportFailures(run.register.database);
    // An idle sync does not write, because a write makes the open screens read again.
    if (page.changes.length > 0 || page.nextCursor !== cursor) await applyPage(run.register, page);
    cursor = page.nextCursor;
    if (!page.hasMore) return cursor;
    completedCount += page.changes.length;
    await run.reportProgress({ direction: 'pull', completedCount });
  }
}

function queueNextBacklogPage({ services, register, pageSize }: SyncRun): Promise<boolean> {
  return register.database.transaction((transaction) =>
    queueBacklogPage(transaction, pageSize, {
      timestamp: services.clock.now().toISOString(),
      createId: () => services.idGenerator.createUuid(),
    }),
  );
}

/** One complete exchange with the server. It rejects at the first failure, and can be repeated. */
export async function runSync(run: SyncRun): Promise<void> {
  await pushOps(run);
  const cursor = await pullChanges(run, run.connection.cursor);

  // What remains is the backlog, which the pull has reduced to what the server lacks, and any
  // op that the pull re-queued.
  const { pendingCount } = await countOps(run.register.database);
  if (pendingCount === 0) return;
  await pushOps(run, () => queueNextBacklogPage(run));
  await pullChanges(run, cursor);
}
