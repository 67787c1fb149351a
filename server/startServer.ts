import closeWithGrace from 'close-with-grace';

import type { ServerConfig } from './config';
import { createServer, type ServerExtensions } from './createServer';
import { openDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Migrates and listens. On SIGINT or SIGTERM, running requests finish before the process exits. */
export async function startServer(
  config: ServerConfig,
  extensions?: ServerExtensions,
): Promise<void> {
  await migrateDatabase(config.databaseUrl);
  const database = openDatabase(config.databaseUrl);
  const server = await createServer(database, config.logLevel, extensions);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.error({ err }, 'shutting down after an uncaught error');
    else server.log.info({ signal }, 'shutting down');
    await server.close();
    await database.close();
  });
  await server.listen({ host: config.host, port: config.port });
}
