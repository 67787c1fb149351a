import { randomUUID } from 'node:crypto';

import type { NewContainer } from '@/domain/containers/containerChanges';
import { createContainer } from '@/domain/containers/containerChanges';
import { createInventoryLine } from '@/domain/containers/inventoryLine';
import {
  type Change,
  errorReplySchema,
  getEntityRev,
  pingReplySchema,
  pullReplySchema,
  pushReplySchema,
} from '@/domain/sync/protocol';

export const CREATED_AT = '2026-05-20T01:00:00.000Z';

export interface ServerAddress {
  url: string;
  accessKey: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

export function buildContainerChange(values: Partial<NewContainer> = {}) {
  const input = { id: randomUUID(), labelNo: 'D-000001', site: '第一倉庫', ...values };
  return { entityType: 'container' as const, payload: createContainer(input, CREATED_AT) };
}

export function buildLineChange(text = '建物賃貸借契約書') {
  const input = { id: randomUUID(), containerId: randomUUID(), text, sortOrder: 0, manual: true };
  return { entityType: 'inventoryLine' as const, payload: createInventoryLine(input, CREATED_AT) };
}

export function buildRangeChange() {
  const range = { firstLabelNo: 'D-000001', lastLabelNo: 'D-000024', printedAt: CREATED_AT };
  return { entityType: 'printedLabelRange' as const, payload: { id: randomUUID(), ...range } };
}

export function buildOp({ entityType, payload }: Change) {
  return {
    id: randomUUID(),
    entityType,
    entityId: payload.id,
    rev: getEntityRev(payload),
    payload,
  };
}

export async function readError(response: Response) {
  const { code, databaseId } = errorReplySchema.parse(await response.json());
  return { status: response.status, code, databaseId };
}

/** Speaks the protocol directly, without the app's queue, and checks each reply's schema. */
export class ProtocolClient {
  constructor(private readonly server: ServerAddress) {}

  sendRequest(path: string, init: RequestInit = {}) {
    return (this.server.fetch ?? fetch)(this.server.url + path, {
      ...init,
      headers: { Authorization: `Bearer ${this.server.accessKey}`, ...init.headers },
    });
  }

  postText(body: string, contentType = 'application/json') {
    return this.sendRequest('/sync', {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
    });
  }

  postJson(body: unknown) {
    return this.postText(JSON.stringify(body));
  }

  async getDatabaseId() {
    return pingReplySchema.parse(await (await this.sendRequest('/ping')).json()).databaseId;
  }

  async pushOps(ops: unknown[], databaseId?: string) {
    const body = { databaseId: databaseId ?? (await this.getDatabaseId()), ops };
    return pushReplySchema.parse(await (await this.postJson(body)).json()).results;
  }

  pushChanges(changes: Change[], databaseId?: string) {
    return this.pushOps(changes.map(buildOp), databaseId);
  }

  requestPage(since?: string, limit?: number) {
    const query = new URLSearchParams();
    if (since !== undefined) query.set('since', since);
    if (limit !== undefined) query.set('limit', String(limit));
    return this.sendRequest(`/sync?${query}`);
  }

  async pullPage(since?: string, limit?: number) {
    return pullReplySchema.parse(await (await this.requestPage(since, limit)).json());
  }

  async pullChanges(since?: string) {
    return (await this.pullPage(since)).changes;
  }
}
