import { MAX_PUSH_OP_COUNT } from '@/domain/sync/protocol';
import { pullChanges, pushChanges, readHead } from '@/server/syncStore';
import { buildLineChange } from '@/test/contract/protocolClient';
import {
  type PostgresSyncServer,
  startPostgresSyncServer,
} from '@/test/support/postgresSyncServer';

import { createCountingDatabase } from './countingDatabase';

let server: PostgresSyncServer;

beforeAll(async () => {
  server = await startPostgresSyncServer();
});
afterAll(() => server?.stop());

it.each([1, MAX_PUSH_OP_COUNT])('stores a batch of %i in six statements', async (length) => {
  const { databaseId } = await readHead(server.database);
  const database = createCountingDatabase(server.database);
  const changes = Array.from({ length }, () => buildLineChange());

  await pushChanges(database, { databaseId, changes, results: [] });

  expect(database.statementCount).toBe(6);
});

it('reads a page in one statement', async () => {
  const database = createCountingDatabase(server.database);

  await pullChanges(database, { since: undefined, limit: MAX_PUSH_OP_COUNT });

  expect(database.statementCount).toBe(1);
});
