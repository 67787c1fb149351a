import { createSeededRandom, type SeededRandom } from '@/dev/sampleData/seededRandom';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { createTestServices } from '@/test/support/createTestServices';
import { FakeSyncServer } from '@/test/support/fakeSyncServer';
import { SyncDevice } from '@/test/support/syncDevice';

import { EditLog } from './editLog';
import { makeRandomEdit } from './randomEdits';

const STEP_COUNT = 50;
const MAX_STATEMENTS_BEFORE_KILL = 40;

/** 3 to 5 real clients and one server, driven by `seed` alone. */
export class Simulation {
  readonly server = new FakeSyncServer();
  readonly devices: SyncDevice[] = [];
  readonly log = new EditLog();

  private readonly random: SeededRandom;
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  private dump = this.server.createSnapshot();
  private textCount = 0;

  constructor(seed: number) {
    this.random = createSeededRandom(seed);
  }

  async run() {
    this.server.pageSize = this.random.pickItem([2, 5, Infinity]);
    const deviceCount = this.random.nextInteger(3, 5);
    while (this.devices.length < deviceCount) await this.addDevice();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const elapsedMs = this.random.nextInteger(0, 2) * SECOND_MS;
      for (const { services } of this.devices) services.clock.advanceTime(elapsedMs);
      await this.runStep(this.random.pickItem(this.devices));
    }

    // The first round uploads everything, and the second delivers it to every device.
    for (const device of [...this.devices, ...this.devices]) await this.sync(device);
  }

  async close() {
    for (const { services } of this.devices) {
      await services.databases.getConnection('register').close();
    }
  }

  private async addDevice() {
    const services = createTestServices();
    services.clock.advanceTime(this.random.pickItem([-HOUR_MS, 0, HOUR_MS]));
    services.idGenerator.createUuid = () => this.createUuid();
    this.devices.push(await SyncDevice.start(this.server, services));
  }

  private createUuid() {
    const createDigits = () => this.random.nextInteger(0x10000000, 0x7ffffff0).toString(16);
    return `${createDigits()}-0000-4000-8000-0000${createDigits()}`;
  }

  private runStep(device: SyncDevice) {
    const percentile = this.random.nextInteger(1, 100);
    if (percentile <= 45) return this.edit(device);
    if (percentile <= 62) return this.sync(device);
    if (percentile <= 80) return this.syncOnFaultyNetwork(device);
    if (percentile <= 90) return this.syncUntilKilled(device);
    if (percentile <= 94) return this.delayedRequests.shift()?.();
    if (percentile <= 96) return device.engine.disconnect();
    if (percentile <= 98) return void (this.dump = this.server.createSnapshot());
    this.server.restoreSnapshot(this.dump);
    return this.server.rotateDatabaseId();
  }

  private edit(device: SyncDevice) {
    const { random, log } = this;
    const deviceIndex = this.devices.indexOf(device);
    const createUniqueText = () => `${random.nextInteger(0, 9)} 書類${++this.textCount}`;
    return makeRandomEdit({ device, deviceIndex, random, log, createUniqueText });
  }

  /** The user connects when no server is set, and confirms when its database has changed. */
  private async sync(device: SyncDevice) {
    await device.engine.syncNow();
    const { serverUrl, failure } = device.status;
    if (serverUrl === null || failure === 'databaseChanged') await device.connect();
  }

  private async syncOnFaultyNetwork(device: SyncDevice) {
    const { networkStatus } = device.services;
    networkStatus.setHandler(async (url, init) => {
      const deliverRequest = () => this.server.fetch(url, init);
      switch (this.random.nextInteger(1, 6)) {
        case 1:
          this.server.failNextRequest('dropBeforeApply');
          return deliverRequest();
        case 2:
          this.server.failNextRequest('dropAfterApply');
          return deliverRequest();
        case 3:
          this.delayedRequests.push(deliverRequest);
          throw new TypeError('Network request failed');
        case 4:
          // The user edits while the reply is on its way.
          return deliverRequest().finally(() => this.edit(device));
        default:
          return deliverRequest();
      }
    });
    await device.engine.syncNow();
    networkStatus.setHandler(this.server.fetch);
  }

  /** Kills the process before a random SQL statement, which may be in the middle of connecting. */
  private async syncUntilKilled(device: SyncDevice) {
    const { databases } = device.services;
    let remainingCount = this.random.nextInteger(1, MAX_STATEMENTS_BEFORE_KILL);
    const kill = new Promise<void>((resolve) => {
      databases.interceptStatement = () => {
        if (--remainingCount > 0) return;
        resolve();
        return new Promise<never>(() => {});
      };
    });
    await Promise.race([this.sync(device), kill]);
    databases.interceptStatement = null;
    await device.restart();
  }
}
