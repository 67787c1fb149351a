import { randomUUID } from 'node:crypto';

import type { EntityBatch } from '@/domain/sync/entities';
import {
  type Change,
  MAX_PUSH_BODY_BYTES,
  PROTOCOL_VERSION,
  type PullReply,
  type PushReply,
  type RejectionReason,
} from '@/domain/sync/protocol';
import { groupChangesByType, mergeChanges } from '@/domain/sync/protocolChanges';
import {
  assertSameDatabase,
  createPullReply,
  type SequencedChange,
  type SyncPosition,
} from '@/domain/sync/protocolCursor';
import { ProtocolError } from '@/domain/sync/protocolError';
import { parsePullQuery, parsePushRequest } from '@/domain/sync/protocolRequests';

export type FakeFault =
  | 'unauthorized'
  /** Never answers. The request rejects when its signal aborts. */
  | 'timeout'
  | 'dropBeforeApply'
  | 'dropAfterApply'
  /** 200 with a captive portal's page. */
  | 'html'
  /** 200 with JSON that is not a protocol reply. */
  | 'invalidReply'
  | 'unavailable';

export interface RecordedRequest {
  method: string;
  url: string;
  /** Relative to the server URL, without the query: `/ping` or `/sync`. */
  path: string;
  authorization: string | null;
  body: string | undefined;
}

export interface FakeServerSnapshot {
  head: SyncPosition;
  changes: Map<string, SequencedChange>;
}

function getChangeKey({ entityType, payload }: Change): string {
  return `${entityType}/${payload.id}`;
}

function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' },
  });
}

function createErrorResponse(error: ProtocolError): Response {
  return createJsonResponse(error.reply, error.statusCode);
}

/** Rejects with a plain `Error`, as the phone's `fetch` does. */
function waitForAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () => reject(new Error('The request was aborted'));
    if (signal?.aborted) rejectRequest();
    signal?.addEventListener('abort', rejectRequest);
  });
}

function parseJsonBody(body: string, contentType: string | null): unknown {
  if (!contentType?.startsWith('application/json')) {
    throw new ProtocolError('unsupported_media_type', 'Content-Type must be application/json');
  }
  if (Buffer.byteLength(body) > MAX_PUSH_BODY_BYTES) {
    throw new ProtocolError('body_too_large', `The body exceeds ${MAX_PUSH_BODY_BYTES} bytes`);
  }
  try {
    return JSON.parse(body);
  } catch {
    throw new ProtocolError('invalid_json', 'The body is not valid JSON');
  }
}

/** The sync protocol in memory. Inject `fetch` into the client; no socket is opened. */
export class FakeSyncServer {
  readonly url: string;
  accessKey: string;
  protocolVersion = PROTOCOL_VERSION;
  /** Caps each pull page below the request's `limit`. */
  pageSize = Infinity;
  /** Applies to every request until it is set back to `undefined`. */
  fault: FakeFault | undefined;
  /** Ops for these entity ids are rejected with the given reason. */
  readonly rejectedEntities = new Map<string, RejectionReason>();
  /** Every request that reached `fetch`, including those that met a fault. */
  readonly requests: RecordedRequest[] = [];

  private head: SyncPosition = { databaseId: randomUUID(), sequenceNumber: 0 };
  /** In order of sequence number. */
  private changes = new Map<string, SequencedChange>();
  private readonly queuedFaults: { fault: FakeFault; method?: string }[] = [];

  constructor({ url = 'https://sync.example.test', accessKey = 'fake-access-key' } = {}) {
    this.url = url;
    this.accessKey = accessKey;
  }

  get databaseId(): string {
    return this.head.databaseId;
  }

  readonly fetch = async (url: string, init: RequestInit = {}): Promise<Response> => {
    const headers = new Headers(init.headers);
    const request: RecordedRequest = {
      method: init.method ?? 'GET',
      url,
      path: url.slice(this.url.length).replace(/\?.*/, ''),
      authorization: headers.get('Authorization'),
      body: typeof init.body === 'string' ? init.body : undefined,
    };
    this.requests.push(request);
    if (!url.startsWith(`${this.url}/`)) throw new TypeError('Network request failed');

    switch (this.takeFault(request.method)) {
      case 'unauthorized':
        return createErrorResponse(new ProtocolError('unauthorized', 'The key was revoked'));
      case 'unavailable':
        return createErrorResponse(new ProtocolError('database_unavailable', 'Retry later'));
      case 'timeout':
        return waitForAbort(init.signal);
      case 'html':
        return new Response('<!doctype html><title>Wi-Fi sign-in</title>', {
          headers: { 'Content-Type': 'text/html' },
        });
      case 'invalidReply':
        return createJsonResponse({ ok: true });
      case 'dropBeforeApply':
        throw new TypeError('Network request failed');
      case 'dropAfterApply':
        this.createResponse(request, headers);
        throw new TypeError('Network request failed');
      case undefined:
        return this.createResponse(request, headers);
    }
  };

  /** Queues `fault` for one request: the next one, or the next one with `method`. */
  failNextRequest(fault: FakeFault, method?: 'GET' | 'POST'): void {
    this.queuedFaults.push({ fault, method });
  }

  getEntities(): Required<EntityBatch> {
    return groupChangesByType([...this.changes.values()]);
  }

  /** Merges `changes` as if another device had pushed them. */
  applyChanges(changes: readonly Change[]): void {
    const storedChanges = changes.flatMap((change) => this.changes.get(getChangeKey(change)) ?? []);
    for (const change of mergeChanges(storedChanges, changes)) {
      const sequenceNumber = this.head.sequenceNumber + 1;
      this.head = { ...this.head, sequenceNumber };
      this.changes.delete(getChangeKey(change));
      this.changes.set(getChangeKey(change), { ...change, sequenceNumber });
    }
  }

  createSnapshot(): FakeServerSnapshot {
    return { head: this.head, changes: new Map(this.changes) };
  }

  /** Like restoring a dump, which the operator follows with `rotateDatabaseId`. */
  restoreSnapshot(snapshot: FakeServerSnapshot): void {
    this.head = snapshot.head;
    this.changes = new Map(snapshot.changes);
  }

  rotateDatabaseId(): void {
    this.head = { ...this.head, databaseId: randomUUID() };
  }

  private takeFault(method: string): FakeFault | undefined {
    const index = this.queuedFaults.findIndex((queued) => (queued.method ?? method) === method);
    return index === -1 ? this.fault : this.queuedFaults.splice(index, 1)[0]?.fault;
  }

  private createResponse(request: RecordedRequest, headers: Headers): Response {
    try {
      return createJsonResponse(this.routeRequest(request, headers));
    } catch (error) {
      if (error instanceof ProtocolError) return createErrorResponse(error);
      throw error;
    }
  }

  private routeRequest(request: RecordedRequest, headers: Headers): unknown {
    const route = `${request.method} ${request.path}`;
    if (!['GET /ping', 'GET /sync', 'POST /sync'].includes(route)) {
      throw new ProtocolError('not_found', 'No route matches the method and path');
    }
    if (request.authorization !== `Bearer ${this.accessKey}`) {
      throw new ProtocolError('unauthorized', 'The access key is missing or unknown');
    }
    if (route === 'GET /ping') {
      return { protocolVersion: this.protocolVersion, databaseId: this.databaseId };
    }
    if (route === 'GET /sync') return this.pullChanges(new URL(request.url).searchParams);
    return this.pushOps(parseJsonBody(request.body ?? '', headers.get('Content-Type')));
  }

  private pullChanges(searchParams: URLSearchParams): PullReply {
    const { since, limit } = parsePullQuery(Object.fromEntries(searchParams));
    const changes = [...this.changes.values()]
      .filter(({ sequenceNumber }) => sequenceNumber > (since?.sequenceNumber ?? 0))
      .slice(0, Math.min(limit, this.pageSize));
    return createPullReply(since, this.head, changes);
  }

  private pushOps(body: unknown): PushReply {
    const { databaseId, changes, results } = parsePushRequest(body);
    assertSameDatabase(databaseId, this.head);
    this.applyChanges(changes.filter(({ payload }) => !this.rejectedEntities.has(payload.id)));

    const { ops } = body as { ops: { entityId: string }[] };
    return {
      results: results.map((result, index) => {
        const reason = this.rejectedEntities.get(ops[index]!.entityId);
        if (!reason) return result;
        return { id: result.id, status: 'rejected', reason, message: 'Rejected by the test' };
      }),
    };
  }
}
