import fastifyCompress from '@fastify/compress';
import { fastify, type FastifyInstance } from 'fastify';

import { MAX_PUSH_BODY_BYTES } from '@/domain/sync/protocol';
import { ProtocolError } from '@/domain/sync/protocolError';

import { verifyAccessKey } from './accessKeys';
import type { Database } from './database';
import { sendErrorReply } from './errorReplies';
import { LOG_SERIALIZERS } from './logSerializers';
import { registerSyncRoutes } from './syncRoutes';
import { readHead } from './syncStore';

/** What an entry point can hand in. */
export interface ServerExtensions {
  /** Runs before any route is declared. */
  registerPlugins?: (server: FastifyInstance) => Promise<void>;
  verifyAccessKey?: typeof verifyAccessKey;
}

const REQUEST_TIMEOUT_MS = 60_000;

export async function createServer(
  database: Database,
  logLevel: string,
  extensions: ServerExtensions = {},
): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: logLevel, serializers: LOG_SERIALIZERS },
    bodyLimit: MAX_PUSH_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorReply,
    // Fastify's own 503 is not an error reply of the protocol.
    return503OnClosing: false,
  });
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(sendErrorReply);

  await extensions.registerPlugins?.(server);
  await server.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });

  server.addHook('onRequest', async (request, reply) => {
    // iOS writes a cacheable response to disk together with the request's Authorization header.
    reply.header('Cache-Control', 'no-store');
    // A not-found handler would run only after the unauthenticated body has been read.
    if (request.is404) throw new ProtocolError('not_found', 'No route matches the method and path');
  });

  server.addHook('onSend', async (_request, reply) => {
    // A connection that was busy when shutdown began would stay open and delay the exit.
    if (!server.server.listening) reply.header('Connection', 'close');
  });

  server.get('/health', { logLevel: 'warn' }, async () => {
    await readHead(database);
    return { status: 'ok' };
  });

  await server.register(registerSyncRoutes, {
    database,
    verifyAccessKey: extensions.verifyAccessKey ?? verifyAccessKey,
  });
  return server;
}
