import { randomUUID } from 'node:crypto';

import { FakeNetwork, type FetchHandler } from '@/dev/fakes/FakeNetwork';
import { buildContainerChange, buildOp } from '@/test/contract/protocolClient';

import { fetchChanges, fetchDatabaseId, postOps } from './syncApi';

const databaseId = randomUUID();

function createEndpoint(handler: FetchHandler) {
  const networkStatus = new FakeNetwork(handler);
  const services = { networkStatus, fetch: networkStatus.fetch.bind(networkStatus) };
  return { services, serverUrl: 'https://sync.example.test/prefix', accessKey: 'key' };
}

function createJsonEndpoint(body: unknown) {
  return createEndpoint(async () => Response.json(body));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

it('sends the key and the encoded cursor below the path prefix', async () => {
  const endpoint = createJsonEndpoint({ changes: [], nextCursor: 'b', hasMore: false, databaseId });

  await fetchChanges(endpoint, 'a&b', 500);

  expect(endpoint.services.networkStatus.requests).toMatchObject([
    {
      url: 'https://sync.example.test/prefix/sync?since=a%26b&limit=500',
      init: { headers: { Authorization: 'Bearer key' } },
    },
  ]);
});

it.each([
  [200, '<!doctype html>', 'htmlReply'],
  [511, '<!doctype html>', 'htmlReply'],
  [200, '{"ok":true}', 'invalidReply'],
  [200, '{"protocolVersion":', 'invalidReply'],
  [200, `{"protocolVersion":2,"databaseId":"${databaseId}"}`, 'unsupportedProtocol'],
  [302, '', 'redirect'],
  [400, '{"code":"invalid_cursor","message":""}', 'databaseChanged'],
  [401, '', 'keyRefused'],
  [403, '<html>', 'requestRefused'],
  [404, '<html>', 'notFound'],
  [409, '{"code":"database_changed","message":""}', 'databaseChanged'],
  [409, 'Conflict', 'requestRefused'],
  [413, '<html>', 'requestTooLarge'],
  [429, '', 'serverUnavailable'],
  [500, '', 'serverError'],
  [502, '<html>', 'serverUnavailable'],
])('names status %i with the body %j as %s', async (status, body, failure) => {
  const endpoint = createEndpoint(async () => new Response(body, { status }));

  await expect(fetchDatabaseId(endpoint)).rejects.toMatchObject({ failure });
});

it.each<[string, FetchHandler]>([
  ['headers', () => new Promise(() => {})],
  ['body', async () => new Response(new ReadableStream())],
])('times out after 15 s of waiting for the %s', async (_part, handler) => {
  const handleError = jest.fn();
  fetchDatabaseId(createEndpoint(handler)).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

it.each([
  ['no result', []],
  ['a result for another op', [{ id: randomUUID(), status: 'applied' }]],
])('refuses a push reply with %s', async (_description, results) => {
  const request = { databaseId, ops: [buildOp(buildContainerChange())] } as never;

  await expect(postOps(createJsonEndpoint({ results }), request)).rejects.toMatchObject({
    failure: 'invalidReply',
  });
});

it('refuses a page that promises more without moving the cursor', async () => {
  const endpoint = createJsonEndpoint({ changes: [], nextCursor: 'a', hasMore: true, databaseId });

  await expect(fetchChanges(endpoint, 'a', 500)).rejects.toMatchObject({ failure: 'invalidReply' });
});

it.each([{ labelNo: '123' }, { site: '' }, { rev: 0 }])(
  'refuses a page whose container has %j',
  async (values) => {
    const { entityType, payload } = buildContainerChange();
    const changes = [{ entityType, payload: { ...payload, ...values } }];
    const endpoint = createJsonEndpoint({ changes, nextCursor: 'a', hasMore: false, databaseId });

    await expect(fetchChanges(endpoint, null, 500)).rejects.toMatchObject({
      failure: 'invalidReply',
    });
  },
);

describe('a reply from a newer server', () => {
  const { entityType, payload } = buildContainerChange();

  it.each([
    ['entity type', { entityType: 'loan', payload }],
    ['field', { entityType, payload: { ...payload, retentionYears: 7 } }],
    ['status', { entityType, payload: { ...payload, status: 'lent' } }],
  ])('is named as such when a page has an unknown %s', async (_part, change) => {
    const page = { changes: [change], nextCursor: 'a', hasMore: false, databaseId };

    await expect(fetchChanges(createJsonEndpoint(page), null, 500)).rejects.toMatchObject({
      failure: 'appOutdated',
    });
  });

  it('is named as such when an op is rejected for an unknown reason', async () => {
    const op = buildOp({ entityType, payload });
    const results = [{ id: op.id, status: 'rejected', reason: 'locked', message: '' }];
    const request = { databaseId, ops: [op] } as never;

    await expect(postOps(createJsonEndpoint({ results }), request)).rejects.toMatchObject({
      failure: 'appOutdated',
    });
  });
});
