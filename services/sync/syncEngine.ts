import { createStore } from 'zustand/vanilla';

import { calculateBackoffMs } from '@/domain/sync/backoff';
import { MAX_PUSH_OP_COUNT } from '@/domain/sync/protocol';
import { getSyncFailure, isBlockingFailure, SyncError } from '@/domain/sync/syncFailure';
import { DISCONNECTED_STATUS, type SyncStatus } from '@/domain/sync/syncStatus';
import { SECOND_MS } from '@/domain/time/durations';

import type { AppServices, Unsubscribe } from '../appServices';
import { createTaskQueue } from '../createTaskQueue';
import type { Register } from '../register/registerTypes';
import { readAccessKey, removeAccessKey, saveAccessKey } from './accessKeyStorage';
import type { CheckedServer } from './checkServer';
import { readLastSyncAt, saveLastSyncAt } from './lastSyncAt';
import { countOps, requeueFailedOps } from './opQueue';
import { runSync } from './runSync';
import {
  deleteConnection,
  readConnection,
  replaceConnection,
  saveBlockingFailure,
} from './syncConnection';
import { startSyncTriggers } from './syncTriggers';

export type SyncServices = Pick<
  AppServices,
  | 'fetch'
  | 'networkStatus'
  | 'backgroundTask'
  | 'secureStorage'
  | 'preferences'
  | 'clock'
  | 'idGenerator'
>;

/** Lets a burst of edits travel in one request. */
export const LOCAL_CHANGE_DELAY_MS = 2 * SECOND_MS;

const MAX_PAGE_SIZE = MAX_PUSH_OP_COUNT;
const MIN_PAGE_SIZE = 25;

/** Decides when to sync, and publishes the status. The screens and the background task share one. */
export class SyncEngine {
  readonly statusStore = createStore<SyncStatus>(() => DISCONNECTED_STATUS);

  /** Serialises runs and changes of the connection. */
  private readonly enqueue = createTaskQueue();
  private waitingRun: Promise<boolean> | null = null;
  private runController = new AbortController();
  private timer: ReturnType<typeof setTimeout> | null = null;
  private stopTriggers: Unsubscribe | null = null;
  private failureCount = 0;
  private pageSize = MAX_PAGE_SIZE;

  private constructor(
    private readonly services: SyncServices,
    private readonly register: Register,
  ) {}

  /** Makes no request: the app or the background task starts the first run. */
  static async open(services: SyncServices, register: Register): Promise<SyncEngine> {
    const engine = new SyncEngine(services, register);
    await engine.loadConnection();
    return engine;
  }

  /**
   * Starts a run after the one in progress, whatever the backoff. Never rejects. Resolves to true
   * when the run completed or no server is set; otherwise the status says why not.
   */
  syncNow(): Promise<boolean> {
    this.waitingRun ??= this.enqueue(() => {
      this.waitingRun = null;
      return this.executeRun();
    });
    return this.waitingRun;
  }

  async retryFailedOps(): Promise<boolean> {
    await requeueFailedOps(this.register.database);
    await this.refreshCounts();
    return this.syncNow();
  }

  /** Resolves once the connection is stored. The first run continues by itself. */
  async connect(server: CheckedServer): Promise<void> {
    const { database } = this.register;
    await this.changeConnection(async () => {
      await saveAccessKey(this.services.secureStorage, server);
      if (server.relation === 'current') return saveBlockingFailure(database, null);
      await database.transaction((transaction) => replaceConnection(transaction, server));
      await saveLastSyncAt(this.services.preferences, null);
    });
    void this.syncNow();
  }

  disconnect(): Promise<void> {
    return this.changeConnection(async () => {
      await removeAccessKey(this.services.secureStorage);
      await this.register.database.transaction(deleteConnection);
    });
  }

  private changeConnection(change: () => Promise<void>): Promise<void> {
    // Cancels the run in progress and the one that waits, since both precede this task.
    this.runController.abort();
    return this.enqueue(async () => {
      this.runController = new AbortController();
      try {
        await change();
      } finally {
        await this.loadConnection();
      }
    });
  }

  private async loadConnection(): Promise<void> {
    this.clearTimer();
    this.resetBackoff();
    const connection = await readConnection(this.register.database);
    if (!connection) {
      this.stopTriggers?.();
      this.stopTriggers = null;
      this.statusStore.setState(DISCONNECTED_STATUS);
      return;
    }

    this.statusStore.setState({
      serverUrl: connection.serverUrl,
      failure: connection.blockingFailure,
      lastSyncAt: await readLastSyncAt(this.services.preferences),
      ...(await countOps(this.register.database)),
    });
    this.stopTriggers ??= startSyncTriggers(this.services, this.register, {
      onNetworkChange: (isOnline) => this.handleNetworkChange(isOnline),
      onLocalChange: () => void this.refreshCounts().then(() => this.scheduleRun()),
    });
  }

  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.statusStore.getState().isOnline) return;
    this.statusStore.setState({ isOnline });
    this.clearTimer();
    if (!isOnline) return;
    this.resetBackoff();
    void this.syncNow();
  }

  private async executeRun(): Promise<boolean> {
    const { serverUrl, failure } = this.statusStore.getState();
    if (serverUrl === null) return true;
    if (isBlockingFailure(failure)) return false;

    const { signal } = this.runController;
    this.clearTimer();
    this.statusStore.setState({ isSyncing: true });
    try {
      await this.exchangeChanges(signal);
      await this.recordSuccess();
      return true;
    } catch (error) {
      // A cancelled run is no failure: its connection is being replaced.
      if (!signal.aborted) await this.recordFailure(error);
      return false;
    } finally {
      await this.refreshCounts();
      this.statusStore.setState({ isSyncing: false, progress: null });
      this.scheduleRun();
    }
  }

  private async exchangeChanges(signal: AbortSignal): Promise<void> {
    const { services, register, pageSize } = this;
    const connection = await readConnection(register.database);
    const accessKey =
      connection && (await readAccessKey(services.secureStorage, connection.serverUrl));
    if (!accessKey) throw new SyncError('keyMissing');

    await runSync({
      services,
      register,
      connection,
      pageSize,
      endpoint: { services, serverUrl: connection.serverUrl, accessKey, signal },
      reportProgress: async (progress) =>
        this.statusStore.setState({ progress, ...(await countOps(register.database)) }),
    });
  }

  private async recordSuccess(): Promise<void> {
    const lastSyncAt = this.services.clock.now().toISOString();
    await saveLastSyncAt(this.services.preferences, lastSyncAt);
    this.resetBackoff();
    this.statusStore.setState({ isOnline: true, failure: null, lastSyncAt });
  }

  private async recordFailure(error: unknown): Promise<void> {
    const failure = getSyncFailure(error);
    if (failure === 'offline') return this.statusStore.setState({ isOnline: false });

    this.failureCount += 1;
    this.statusStore.setState({ isOnline: true, failure });
    // A slow link or a proxy's size limit may let a smaller page through.
    if (failure === 'timeout' || failure === 'requestTooLarge') {
      this.pageSize = Math.max(Math.floor(this.pageSize / 2), MIN_PAGE_SIZE);
    }
    if (isBlockingFailure(failure)) {
      // If this write fails, the first run after a restart meets the same failure again.
      await saveBlockingFailure(this.register.database, failure).catch(() => undefined);
    }
  }

  private async refreshCounts(): Promise<void> {
    // The counts stay as they were, and the next run reports the database's failure.
    const counts = await countOps(this.register.database).catch(() => ({}));
    this.statusStore.setState(counts);
  }

  /** Keeps a timer that is set, so that a local change does not cut a backoff short. */
  private scheduleRun(): void {
    const { isSyncing, isOnline, failure, pendingCount } = this.statusStore.getState();
    if (this.timer !== null || isSyncing || !isOnline || isBlockingFailure(failure)) return;
    if (this.failureCount === 0 && pendingCount === 0) return;
    const delayMs =
      this.failureCount > 0 ? calculateBackoffMs(this.failureCount) : LOCAL_CHANGE_DELAY_MS;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private resetBackoff(): void {
    this.failureCount = 0;
    this.pageSize = MAX_PAGE_SIZE;
  }
}
