import { randomUUID } from 'node:crypto';

import type { ContainerValues } from '@/domain/containers/container';
import { changeContainer, markContainerSeen } from '@/domain/containers/containerChanges';
import {
  MAX_PULL_CHANGE_COUNT,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_OP_COUNT,
  PROTOCOL_VERSION,
} from '@/domain/sync/protocol';
import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { CONTRACT_SERVERS, type ContractServer } from './contractServers';
import {
  buildContainerChange,
  buildLineChange,
  buildOp,
  buildRangeChange,
  ProtocolClient,
  readError,
} from './protocolClient';

const EDITED_AT = '2026-05-21T01:00:00.000Z';

function editContainer(
  change: ReturnType<typeof buildContainerChange>,
  values: Partial<ContainerValues>,
  updatedAt = EDITED_AT,
) {
  return {
    ...change,
    payload: changeContainer(change.payload, values, { updatedAt, manual: true }),
  };
}

function buildOpWithFields(fields: object) {
  const op = buildOp(buildContainerChange());
  return { ...op, payload: { ...op.payload, ...fields } };
}

function buildLineChanges(count: number) {
  return Array.from({ length: count }, () => buildLineChange());
}

describe.each(CONTRACT_SERVERS)('$name', ({ startServer }) => {
  let server: ContractServer;
  let client: ProtocolClient;

  beforeAll(async () => {
    server = await startServer();
    client = new ProtocolClient(server);
  });
  beforeEach(() => server.reset());
  afterAll(() => server?.stop());

  describe('ping', () => {
    it('states the protocol version and the databaseId of a pull', async () => {
      const { databaseId } = await client.pullPage();

      const response = await client.sendRequest('/ping');

      expect(await response.json()).toEqual({ protocolVersion: PROTOCOL_VERSION, databaseId });
    });
  });

  describe('push', () => {
    it('answers each op in order', async () => {
      const ops = [buildLineChange(), buildContainerChange(), buildRangeChange()].map(buildOp);

      expect(await client.pushOps(ops)).toEqual(ops.map(({ id }) => ({ id, status: 'applied' })));
    });

    it('accepts an empty batch', async () => {
      expect(await client.pushOps([])).toEqual([]);
    });

    it.each([
      ['a container', buildContainerChange()],
      ['a line whose container is unknown', buildLineChange()],
      ['a printed label range', buildRangeChange()],
      ['a tombstone', editContainer(buildContainerChange(), { deleted: true })],
      ['quotes, escapes and astral characters', buildLineChange(`'"; -- \\u0000 {a,b}\n𠮷📦`)],
      [
        'a timestamp in 9999',
        editContainer(buildContainerChange(), { shelf: 'B' }, '9999-12-31T23:59:59.999Z'),
      ],
    ])('stores %s unchanged', async (_description, change) => {
      await client.pushChanges([change]);

      expect(await client.pullChanges()).toEqual([change]);
    });

    it('stores the largest rev exactly', async () => {
      const change = buildContainerChange();
      change.payload.rev = Number.MAX_SAFE_INTEGER;

      await client.pushChanges([change]);

      expect(await client.pullChanges()).toEqual([change]);
    });

    it('changes nothing when a request is repeated', async () => {
      const ops = [buildOp(buildContainerChange())];
      const results = await client.pushOps(ops);
      const page = await client.pullPage();

      expect(await client.pushOps(ops)).toEqual(results);
      expect(await client.pullPage()).toEqual(page);
    });

    it('applies an op that loses the merge without publishing a change', async () => {
      const original = buildContainerChange();
      await client.pushChanges([editContainer(original, { shelf: '棚2' })]);
      const { nextCursor } = await client.pullPage();

      expect(await client.pushChanges([original])).toMatchObject([{ status: 'applied' }]);
      expect(await client.pullChanges(nextCursor)).toEqual([]);
    });

    it('keeps a move when a copy with a higher rev was only marked seen', async () => {
      const original = buildContainerChange();
      const seenTwice = markContainerSeen(
        markContainerSeen(original.payload, EDITED_AT),
        EDITED_AT,
      );

      await client.pushChanges([editContainer(original, { shelf: '棚2' })]);
      await client.pushChanges([{ ...original, payload: seenTwice }]);

      expect(await client.pullChanges()).toMatchObject([
        { payload: { shelf: '棚2', lastSeenAt: EDITED_AT, rev: 3 } },
      ]);
    });

    it('merges several ops for one entity in one batch', async () => {
      const original = buildContainerChange();

      await client.pushChanges([
        editContainer(original, { shelf: '棚2' }),
        editContainer(original, { title: '請求書' }),
      ]);

      expect(await client.pullChanges()).toMatchObject([
        { payload: { shelf: '棚2', title: '請求書' } },
      ]);
    });

    it('keeps two containers that share a labelNo', async () => {
      await client.pushChanges([buildContainerChange(), buildContainerChange()]);

      expect(await client.pullChanges()).toHaveLength(2);
    });

    it('keeps entities of two types that share an id', async () => {
      const line = buildLineChange();

      await client.pushChanges([line]);
      await client.pushChanges([buildContainerChange({ id: line.payload.id })]);

      expect(await client.pullChanges()).toHaveLength(2);
    });

    it('accepts a full batch of the largest containers with every character escaped', async () => {
      const text = '𠮷'.repeat(MAX_TEXT_LENGTH);
      const fields = ['title', 'docType', 'propertyName', 'site', 'shelf', 'position', 'importKey'];
      const values = Object.fromEntries(fields.map((field) => [field, text]));
      const ops = Array.from({ length: MAX_PUSH_OP_COUNT }, () => buildOpWithFields(values));
      const body = JSON.stringify({ databaseId: await client.getDatabaseId(), ops });

      await client.postText(body.replaceAll('𠮷', '\\ud842\\udfb7'));

      expect(await client.pullChanges()).toHaveLength(MAX_PUSH_OP_COUNT);
    });
  });

  describe('an invalid op', () => {
    const validOp = buildOp(buildContainerChange());

    it.each([
      ['an unknown type', { ...validOp, entityType: 'photo' }, 'unknown_entity_type'],
      ['another entityId', { ...validOp, entityId: randomUUID() }, 'entity_id_mismatch'],
      ['another rev', { ...validOp, rev: 2 }, 'rev_mismatch'],
      ['no payload', { ...validOp, payload: undefined }, 'invalid_payload'],
      ['a payload of another type', { ...validOp, entityType: 'inventoryLine' }, 'invalid_payload'],
      ...Object.entries({
        ocrText: { ocrText: '契約書' },
        'a photo': { localUri: 'file:///photo.jpg' },
        'an empty site': { site: ' ' },
        'an invalid labelNo': { labelNo: 'D-1' },
        'too long a title': { title: 'あ'.repeat(MAX_TEXT_LENGTH + 1) },
        'a NUL character': { title: 'a\0b' },
        'a lone surrogate': { title: 'a\ud842' },
        'an impossible date': { yearFrom: '2026-02-30' },
        'a timestamp with an offset': { updatedAt: '2026-05-20T10:00:00.000+09:00' },
        'an unsafe rev': { rev: 2 ** 53 },
      }).map(([name, fields]) => [name, buildOpWithFields(fields), 'invalid_payload'] as const),
    ])('with %s is rejected without blocking the others', async (_description, op, reason) => {
      const [first, last] = buildLineChanges(2);

      const results = await client.pushOps([buildOp(first), op, buildOp(last)]);

      expect(results).toMatchObject([
        { status: 'applied' },
        { id: op.id, status: 'rejected', reason },
        { status: 'applied' },
      ]);
      expect(await client.pullChanges()).toEqual([first, last]);
    });

    it('has its field named in the message', async () => {
      expect(await client.pushOps([buildOpWithFields({ site: '' })])).toMatchObject([
        { message: 'payload.site: required' },
      ]);
    });
  });

  describe('pull', () => {
    it('returns only the changes after the cursor', async () => {
      const [earlier, later] = buildLineChanges(2);
      await client.pushChanges([earlier]);
      const { nextCursor } = await client.pullPage();
      await client.pushChanges([later]);

      expect(await client.pullChanges(nextCursor)).toEqual([later]);
    });

    it('keeps the cursor while nothing changes', async () => {
      await client.pushChanges([buildLineChange()]);
      const { nextCursor } = await client.pullPage();

      expect(await client.pullPage(nextCursor)).toMatchObject({ nextCursor, hasMore: false });
    });

    it('pages by limit and ends on an exactly full page', async () => {
      const changes = buildLineChanges(4);
      await client.pushChanges(changes);

      const firstPage = await client.pullPage(undefined, 2);
      const lastPage = await client.pullPage(firstPage.nextCursor, 2);

      expect(firstPage).toMatchObject({ changes: changes.slice(0, 2), hasMore: true });
      expect(lastPage).toMatchObject({ changes: changes.slice(2), hasMore: false });
    });

    it('caps a page without a limit', async () => {
      for (let count = 0; count <= MAX_PULL_CHANGE_COUNT; count += MAX_PUSH_OP_COUNT) {
        await client.pushChanges(buildLineChanges(MAX_PUSH_OP_COUNT));
      }

      expect(await client.pullChanges()).toHaveLength(MAX_PULL_CHANGE_COUNT);
    });

    it('returns an entity again when it changes between two pages', async () => {
      const [container, line] = [buildContainerChange(), buildLineChange()];
      await client.pushChanges([container, line]);
      const { nextCursor } = await client.pullPage(undefined, 1);
      const movedContainer = editContainer(container, { shelf: '棚2' });
      await client.pushChanges([movedContainer]);

      expect(await client.pullChanges(nextCursor)).toEqual([line, movedContainer]);
    });
  });

  describe('after a restore', () => {
    async function expectDatabaseChanged(response: Response) {
      const databaseId = await client.getDatabaseId();
      expect(await readError(response)).toEqual({
        status: 409,
        code: 'database_changed',
        databaseId,
      });
    }

    it('refuses a cursor that is ahead of the counter', async () => {
      const restoreState = await server.saveState();
      await client.pushChanges([buildLineChange()]);
      const { nextCursor } = await client.pullPage();
      await restoreState();

      await expectDatabaseChanged(await client.requestPage(nextCursor));
    });

    it('refuses a cursor of the previous databaseId', async () => {
      const { nextCursor } = await client.pullPage();
      await server.rotateDatabaseId();

      await expectDatabaseChanged(await client.requestPage(nextCursor));
    });

    it('refuses a push to the previous databaseId', async () => {
      const databaseId = await client.getDatabaseId();
      await server.rotateDatabaseId();

      const response = await client.postJson({ databaseId, ops: [buildOp(buildLineChange())] });

      await expectDatabaseChanged(response);
      expect(await client.pullChanges()).toEqual([]);
    });

    it('takes back what the dump lacks', async () => {
      const changes = buildLineChanges(2);
      await client.pushChanges(changes.slice(0, 1));
      const restoreState = await server.saveState();
      await client.pushChanges(changes);
      await restoreState();
      await server.rotateDatabaseId();

      await client.pushChanges(changes);

      expect(await client.pullChanges()).toEqual(changes);
    });
  });

  describe('a bad request', () => {
    const op = buildOp(buildLineChange());
    const buildBody = async (fields: object = {}) =>
      JSON.stringify({ databaseId: await client.getDatabaseId(), ops: [op], ...fields });
    const postFields = async (fields: object) => client.postText(await buildBody(fields));

    it.each<[string, number, string, () => Promise<Response>]>([
      ['an empty body', 400, 'invalid_json', () => client.postText('')],
      [
        'truncated JSON',
        400,
        'invalid_json',
        async () => client.postText((await buildBody()).slice(0, -1)),
      ],
      ['a null body', 400, 'invalid_request', () => client.postJson(null)],
      ['no databaseId', 400, 'invalid_request', () => postFields({ databaseId: undefined })],
      ['ops that are no array', 400, 'invalid_request', () => postFields({ ops: op })],
      ['an op that is no object', 400, 'invalid_request', () => postFields({ ops: [op, 7] })],
      ['an op without an id', 400, 'invalid_request', () => postFields({ ops: [op, {}] })],
      [
        'too many ops',
        413,
        'too_many_ops',
        () => postFields({ ops: Array(MAX_PUSH_OP_COUNT + 1).fill(op) }),
      ],
      [
        'an oversized body',
        413,
        'body_too_large',
        () => postFields({ padding: ' '.repeat(MAX_PUSH_BODY_BYTES) }),
      ],
      [
        'plain text',
        415,
        'unsupported_media_type',
        async () => client.postText(await buildBody(), 'text/plain'),
      ],
      ['a timestamp as the cursor', 400, 'invalid_cursor', () => client.requestPage(EDITED_AT)],
      ['an empty cursor', 400, 'invalid_request', () => client.requestPage('')],
      ['a limit of 0', 400, 'invalid_request', () => client.requestPage(undefined, 0)],
      [
        'too high a limit',
        400,
        'invalid_request',
        () => client.requestPage(undefined, MAX_PULL_CHANGE_COUNT + 1),
      ],
      ['an unknown path', 404, 'not_found', () => client.sendRequest('/records')],
      [
        'an unknown method',
        404,
        'not_found',
        () => client.sendRequest('/sync', { method: 'DELETE' }),
      ],
    ])(
      'with %s gets %i %s and changes nothing',
      async (_description, status, code, sendRequest) => {
        const page = await client.pullPage();

        expect(await readError(await sendRequest())).toEqual({ status, code });
        expect(await client.pullPage()).toEqual(page);
      },
    );

    it.each(['/ping', '/sync'])('to GET %s without a key gets 401', async (path) => {
      const response = await (server.fetch ?? fetch)(server.url + path, {});

      expect(await readError(response)).toEqual({ status: 401, code: 'unauthorized' });
    });

    it('with an unknown key gets 401 and changes nothing', async () => {
      const unknownClient = new ProtocolClient({ ...server, accessKey: `${server.accessKey}x` });

      const response = await unknownClient.postText(await buildBody());

      expect(await readError(response)).toEqual({ status: 401, code: 'unauthorized' });
      expect(await client.pullChanges()).toEqual([]);
    });
  });

  it.each(['/ping', '/sync', '/records'])('forbids caching the reply to GET %s', async (path) => {
    expect((await client.sendRequest(path)).headers.get('Cache-Control')).toBe('no-store');
  });
});
