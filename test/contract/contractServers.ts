import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { startPostgresSyncServer } from '@/test/support/postgresSyncServer';

import type { ServerAddress } from './protocolClient';

export interface ContractServer extends ServerAddress {
  /** Removes every entity. */
  reset(): Promise<void>;
  /** Resolves to a function that restores the present state. */
  saveState(): Promise<() => Promise<void>>;
  rotateDatabaseId(): Promise<void>;
  stop(): Promise<void>;
}

async function startFakeServer(): Promise<ContractServer> {
  const server = new FakeSyncServer();
  const emptySnapshot = server.createSnapshot();
  return {
    url: server.url,
    accessKey: server.accessKey,
    fetch: server.fetch,
    reset: async () => server.restoreSnapshot(emptySnapshot),
    async saveState() {
      const snapshot = server.createSnapshot();
      return async () => server.restoreSnapshot(snapshot);
    },
    rotateDatabaseId: async () => server.rotateDatabaseId(),
    stop: async () => {},
  };
}

async function startRealServer(): Promise<ContractServer> {
  const server = await startPostgresSyncServer();
  return {
    ...server,
    async saveState() {
      const snapshot = await server.createSnapshot();
      return () => server.restoreSnapshot(snapshot);
    },
  };
}

export const CONTRACT_SERVERS = [
  { name: 'the in-memory fake', startServer: startFakeServer },
  { name: 'the PostgreSQL server', startServer: startRealServer },
];
