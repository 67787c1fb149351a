import { once } from 'node:events';
import { request } from 'node:http';

import { TEST_ACCESS_KEY } from '@/dev/server/testAccessKey';
import { MAX_PUSH_BODY_BYTES } from '@/domain/sync/protocol';
import {
  buildLineChange,
  buildOp,
  ProtocolClient,
  readError,
} from '@/test/contract/protocolClient';
import { runAdminStatement } from '@/test/support/postgresDatabase';
import {
  type PostgresSyncServer,
  startPostgresSyncServer,
} from '@/test/support/postgresSyncServer';

import { blockEntityWrites, waitForBlockedPush, waitUntil } from './serverTestSupport';

const UNAVAILABLE_ERROR = { status: 503, code: 'database_unavailable' };

let server: PostgresSyncServer;
let client: ProtocolClient;

beforeAll(async () => {
  server = await startPostgresSyncServer();
  client = new ProtocolClient(server);
});
beforeEach(() => server.reset());
afterAll(() => server?.stop());

async function postLine(text?: string) {
  const ops = [buildOp(buildLineChange(text))];
  return client.postJson({ databaseId: await client.getDatabaseId(), ops });
}

/** Fails the last statement of a push, after its entities are written. */
async function postLineWithFailingCounter() {
  await server.database.query(
    'ALTER TABLE sync_state ADD CONSTRAINT failing CHECK (last_sequence_number = 0)',
  );
  return postLine().finally(() =>
    server.database.query('ALTER TABLE sync_state DROP CONSTRAINT failing'),
  );
}

describe('HTTP', () => {
  it('answers the health route without a key', async () => {
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
  });

  it.each([
    ['/sync', 401],
    ['/records', 404],
  ])('refuses POST %s without a key before the body is sent', async (path, expectedStatus) => {
    const upload = request(server.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': MAX_PUSH_BODY_BYTES },
    });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each(['/%zz', '/sync?since=a&since=b'])(
    'answers the malformed URL %s with 400',
    async (path) => {
      expect(await readError(await client.sendRequest(path))).toEqual({
        status: 400,
        code: 'invalid_request',
      });
    },
  );

  it('compresses a page', async () => {
    await client.pushChanges(Array.from({ length: 10 }, () => buildLineChange()));

    expect((await client.requestPage()).headers.get('Content-Encoding')).toBe('gzip');
  });

  it('sends no CORS header', async () => {
    const response = await client.sendRequest('/ping', { headers: { Origin: 'http://localhost' } });

    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
  });

  it('refuses the development test key', async () => {
    const testKeyClient = new ProtocolClient({ url: server.url, accessKey: TEST_ACCESS_KEY });

    expect((await testKeyClient.sendRequest('/ping')).status).toBe(401);
  });
});

describe('a database failure', () => {
  async function setDatabaseOnline(isOnline: boolean) {
    await runAdminStatement(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS ${isOnline}`);
    if (isOnline) return;
    await runAdminStatement(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = '${server.databaseName}'`,
    );
  }

  it('rolls back the whole batch', async () => {
    expect(await readError(await postLineWithFailingCounter())).toEqual(UNAVAILABLE_ERROR);
    expect(await client.pullChanges()).toEqual([]);
  });

  it.each(['/ping', '/sync', '/health'])('gives GET %s a 503 while it lasts', async (path) => {
    await setDatabaseOnline(false);
    const response = await client.sendRequest(path).finally(() => setDatabaseOnline(true));

    expect(await readError(response)).toEqual(UNAVAILABLE_ERROR);
    expect((await client.sendRequest(path)).status).toBe(200);
  });

  it('in the middle of a push leaves the server able to take the retry', async () => {
    const unblockWrites = await blockEntityWrites(server.databaseUrl);
    const response = postLine();
    const { pid } = await waitForBlockedPush(server.database);

    await server.database.query('SELECT pg_terminate_backend($1, 10000)', [pid]);
    await unblockWrites();

    expect(await readError(await response)).toEqual(UNAVAILABLE_ERROR);
    expect((await postLine()).status).toBe(200);
  });
});

describe('the log', () => {
  const RECORD_TEXT = 'confidential';

  async function postLineViolatingConstraint() {
    await server.database.query(
      `ALTER TABLE entities ADD CONSTRAINT failing CHECK ((payload->>'text')::integer > 0)`,
    );
    return postLine(RECORD_TEXT).finally(() =>
      server.database.query('ALTER TABLE entities DROP CONSTRAINT failing'),
    );
  }

  async function captureLog(sendRequest: () => Promise<Response>) {
    const startIndex = server.serverProcess.getOutput().length;
    const getLog = () => server.serverProcess.getOutput().slice(startIndex);
    await (await sendRequest()).text();
    // Log lines are ordered, so this request's line follows those under test.
    await client.sendRequest('/end', { method: 'PUT' });
    await waitUntil(() => getLog().includes('"PUT"'));
    return getLog();
  }

  it.each([
    ['an applied op', () => postLine(RECORD_TEXT)],
    ['invalid JSON', () => client.postText(`{"text": ${RECORD_TEXT}}`)],
    ['a key in the URL', () => client.sendRequest(`/${RECORD_TEXT}?key=${server.accessKey}`)],
    ['a PostgreSQL error that quotes the row', postLineViolatingConstraint],
  ])('holds no key or record text after %s', async (_description, sendRequest) => {
    const log = await captureLog(sendRequest);

    expect(log).not.toContain(RECORD_TEXT);
    expect(log).not.toContain(server.accessKey);
  });

  it('names the SQLSTATE of a PostgreSQL error', async () => {
    expect(await captureLog(postLineWithFailingCounter)).toContain('SQLSTATE 23514');
  });
});
