import type { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@/domain/sync/backoff';
import {
  errorReplySchema,
  type OpResult,
  pingReplySchema,
  PROTOCOL_VERSION,
  type PullReply,
  pullReplySchema,
  pushReplySchema,
  type PushRequest,
} from '@/domain/sync/protocol';
import type { ServerSettings } from '@/domain/sync/serverSettings';
import { SyncError, type SyncFailure } from '@/domain/sync/syncFailure';

import type { AppServices } from '../appServices';

export interface ServerEndpoint extends ServerSettings {
  services: Pick<AppServices, 'fetch' | 'networkStatus'>;
  /** Cancels the request in flight and refuses later ones. */
  signal?: AbortSignal;
}

interface HttpReply {
  status: number;
  bodyText: string;
}

const FAILURE_BY_STATUS: Partial<Record<number, SyncFailure>> = {
  401: 'keyRefused',
  404: 'notFound',
  413: 'requestTooLarge',
  429: 'serverUnavailable',
  502: 'serverUnavailable',
  503: 'serverUnavailable',
  504: 'serverUnavailable',
  // Network Authentication Required: a captive portal.
  511: 'htmlReply',
};

/** What zod reports for an unknown field, enum value or entity type. */
const UNKNOWN_DATA_ISSUE_CODES = ['unrecognized_keys', 'invalid_value', 'invalid_union'];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // No reply schema accepts `undefined`, so the caller names the failure.
    return undefined;
  }
}

function classifyErrorStatus({ status, bodyText }: HttpReply): SyncFailure {
  const failure = FAILURE_BY_STATUS[status];
  if (failure) return failure;
  const errorCode = errorReplySchema.safeParse(parseJson(bodyText)).data?.code;
  if (errorCode === 'database_changed' || errorCode === 'invalid_cursor') return 'databaseChanged';
  if (status >= 500) return 'serverError';
  if (status >= 400) return 'requestRefused';
  return status >= 300 ? 'redirect' : 'invalidReply';
}

function classifyInvalidBody(bodyText: string, error: z.ZodError): SyncFailure {
  if (bodyText.trimStart().startsWith('<')) return 'htmlReply';
  const isNewerFormat = error.issues.every(({ code }) => UNKNOWN_DATA_ISSUE_CODES.includes(code));
  return isNewerFormat ? 'appOutdated' : 'invalidReply';
}

async function fetchReply(
  { services, serverUrl, accessKey }: ServerEndpoint,
  path: string,
  body: string | undefined,
  signal: AbortSignal,
): Promise<HttpReply> {
  const response = await services.fetch(serverUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      Accept: 'application/json',
      Authorization: `Bearer ${accessKey}`,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body,
    signal,
  });
  return { status: response.status, bodyText: await response.text() };
}

async function fetchWithTimeout(
  endpoint: ServerEndpoint,
  path: string,
  body?: string,
): Promise<HttpReply> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  endpoint.signal?.addEventListener('abort', abortRequest);
  // An abort is not certain to end a body that is being read, so the race enforces it.
  const abortRejection = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', () => reject(new Error('The request aborted'))),
  );

  try {
    return await Promise.race([
      fetchReply(endpoint, path, body, controller.signal),
      abortRejection,
    ]);
  } catch (cause) {
    // A cancellation says nothing about the server, so it must not use an attempt.
    if (endpoint.signal?.aborted) throw cause;
    if (!(await endpoint.services.networkStatus.isConnected())) {
      throw new SyncError('offline', { cause });
    }
    throw new SyncError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    endpoint.signal?.removeEventListener('abort', abortRequest);
  }
}

async function sendRequest<Reply>(
  endpoint: ServerEndpoint,
  replySchema: z.ZodType<Reply>,
  path: string,
  body?: string,
): Promise<Reply> {
  if (!(await endpoint.services.networkStatus.isConnected())) throw new SyncError('offline');
  if (endpoint.signal?.aborted) throw new Error(`The request for ${path} was cancelled`);

  const reply = await fetchWithTimeout(endpoint, path, body);
  if (reply.status !== 200) throw new SyncError(classifyErrorStatus(reply));
  const { data, error } = replySchema.safeParse(parseJson(reply.bodyText));
  if (error) throw new SyncError(classifyInvalidBody(reply.bodyText, error), { cause: error });
  return data;
}

export async function fetchDatabaseId(endpoint: ServerEndpoint): Promise<string> {
  const { protocolVersion, databaseId } = await sendRequest(endpoint, pingReplySchema, '/ping');
  if (protocolVersion !== PROTOCOL_VERSION) throw new SyncError('unsupportedProtocol');
  return databaseId;
}

/** Resolves to one result per op, in order. */
export async function postOps(endpoint: ServerEndpoint, request: PushRequest): Promise<OpResult[]> {
  const body = JSON.stringify(request);
  const { results } = await sendRequest(endpoint, pushReplySchema, '/sync', body);
  const isComplete =
    results.length === request.ops.length &&
    results.every((result, index) => result.id === request.ops[index]?.id);
  if (!isComplete) throw new SyncError('invalidReply');
  return results;
}

export async function fetchChanges(
  endpoint: ServerEndpoint,
  cursor: string | null,
  limit: number,
): Promise<PullReply> {
  const sinceParameter = cursor === null ? '' : `since=${encodeURIComponent(cursor)}&`;
  const page = await sendRequest(
    endpoint,
    pullReplySchema,
    `/sync?${sinceParameter}limit=${limit}`,
  );
  // Requesting the next page would repeat this one for ever.
  if (page.hasMore && page.nextCursor === cursor) throw new SyncError('invalidReply');
  return page;
}
