import { TEST_ACCESS_KEY } from '@/dev/server/testAccessKey';
import { verifyAccessKey } from '@/server/accessKeys';
import { ProtocolClient } from '@/test/contract/protocolClient';
import {
  type PostgresSyncServer,
  startPostgresSyncServer,
} from '@/test/support/postgresSyncServer';

const PREVIEW_ORIGIN = 'http://localhost:8081';

let server: PostgresSyncServer;

beforeAll(async () => {
  server = await startPostgresSyncServer({ allowsCors: true });
});
afterAll(() => server?.stop());

it('accepts the test key without storing it', async () => {
  const client = new ProtocolClient({ url: server.url, accessKey: TEST_ACCESS_KEY });

  expect((await client.sendRequest('/ping')).status).toBe(200);
  expect(await verifyAccessKey(server.database, TEST_ACCESS_KEY)).toBe(false);
});

it.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://example.test', null],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await fetch(`${server.url}/sync`, {
    method: 'OPTIONS',
    headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
  });

  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

it('lets the preview read a 401', async () => {
  const response = await fetch(`${server.url}/ping`, { headers: { Origin: PREVIEW_ORIGIN } });

  expect(response.status).toBe(401);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(PREVIEW_ORIGIN);
});
