import type { FastifyInstance } from 'fastify';

import { type PingReply, PROTOCOL_VERSION, type PushReply } from '@/domain/sync/protocol';
import { ProtocolError } from '@/domain/sync/protocolError';
import { parsePullQuery, parsePushRequest } from '@/domain/sync/protocolRequests';

import type { verifyAccessKey } from './accessKeys';
import type { Database } from './database';
import { pullChanges, pushChanges, readHead } from './syncStore';

export interface SyncRouteOptions {
  database: Database;
  verifyAccessKey: typeof verifyAccessKey;
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export async function registerSyncRoutes(
  server: FastifyInstance,
  { database, verifyAccessKey }: SyncRouteOptions,
): Promise<void> {
  // `onRequest` runs before the body is read, so a client without a key cannot fill the memory.
  server.addHook('onRequest', async (request) => {
    const accessKey = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (accessKey === undefined || !(await verifyAccessKey(database, accessKey))) {
      throw new ProtocolError('unauthorized', 'The access key is missing, unknown or revoked');
    }
  });

  server.get('/ping', async (): Promise<PingReply> => {
    const { databaseId } = await readHead(database);
    return { protocolVersion: PROTOCOL_VERSION, databaseId };
  });

  server.get('/sync', async (request) => pullChanges(database, parsePullQuery(request.query)));

  server.post('/sync', async (request): Promise<PushReply> => {
    const push = parsePushRequest(request.body);
    await pushChanges(database, push);
    return { results: push.results };
  });
}
