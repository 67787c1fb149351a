import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { fetchWithoutRedirects } from './fetchWithoutRedirects';

jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

const server = createServer((request, response) => {
  response.writeHead(request.url === '/ping' ? 307 : 200, {
    Location: '/target',
    Connection: 'close',
  });
  response.end();
});

function getPingUrl() {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/ping`;
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it('returns a redirect instead of following it', async () => {
  expect((await fetchWithoutRedirects(getPingUrl(), { redirect: 'follow' })).status).toBe(307);
});

it('rejects when its signal is aborted', async () => {
  await expect(
    fetchWithoutRedirects(getPingUrl(), { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });
});
