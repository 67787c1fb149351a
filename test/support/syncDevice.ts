import { openRegister } from '@/services/register/openRegister';
import type { Register } from '@/services/register/registerTypes';
import { saveAccessKey } from '@/services/sync/accessKeyStorage';
import { checkServer } from '@/services/sync/checkServer';
import { replaceConnection } from '@/services/sync/syncConnection';
import { SyncEngine } from '@/services/sync/syncEngine';
import type { ServerAddress } from '@/test/contract/protocolClient';

import { createTestServices, type TestServices } from './createTestServices';
import type { FakeSyncServer } from './fakeSyncServer';
import { readEntities } from './readEntities';

interface StoredOp {
  entityId: string;
  state: string;
  attempts: number;
  failureReason: string | null;
}

/** For `renderApp`'s `seed`: the app then starts connected to `server`. */
export async function storeConnection(
  services: TestServices,
  register: Register,
  server: FakeSyncServer,
) {
  const { url: serverUrl, accessKey, databaseId } = server;
  services.networkStatus.setHandler(server.fetch);
  await saveAccessKey(services.secureStorage, { serverUrl, accessKey });
  await register.database.transaction((transaction) =>
    replaceConnection(transaction, { serverUrl, databaseId }),
  );
}

/** The real register and sync engine on fake devices, without screens. Use it with fake timers. */
export class SyncDevice {
  register!: Register;
  engine!: SyncEngine;

  private constructor(
    private readonly server: ServerAddress,
    readonly services: TestServices,
  ) {}

  static async start(server: ServerAddress, services = createTestServices()) {
    services.networkStatus.setHandler(server.fetch ?? fetch);
    const device = new SyncDevice(server, services);
    await device.open();
    return device;
  }

  static async startConnected(server: ServerAddress) {
    const device = await SyncDevice.start(server);
    await device.connect();
    return device;
  }

  get status() {
    return this.engine.statusStore.getState();
  }

  checkServer(settings = { serverUrl: this.server.url, accessKey: this.server.accessKey }) {
    return checkServer(this.services, this.register.database, settings);
  }

  /** As when the user confirms. Resolves after the first run. */
  async connect() {
    await this.engine.connect(await this.checkServer());
    await this.waitUntilIdle();
  }

  /** Resolves after the run that is in progress, if any. */
  async waitUntilIdle() {
    await new Promise((resolve) => process.nextTick(resolve));
    if (!this.status.isSyncing) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.engine.statusStore.subscribe(({ isSyncing }) => {
        if (isSyncing) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** As when the OS kills the process: the old engine never runs another statement. */
  async restart() {
    await this.services.databases.terminateConnections();
    this.services.networkStatus.removeAllListeners();
    await this.open();
  }

  readEntities() {
    return readEntities(this.register.database);
  }

  listOps() {
    return this.register.database.query<StoredOp>(
      'SELECT entityId, state, attempts, failureReason FROM sync_ops ORDER BY sequence',
    );
  }

  private async open() {
    this.register = await openRegister(this.services);
    this.engine = await SyncEngine.open(this.services, this.register);
  }
}
