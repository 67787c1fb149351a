import { v7 as createUuid } from 'uuid';

import { FakeBackgroundTask } from '@/dev/fakes/FakeBackgroundTask';
import { FakeDisk } from '@/dev/fakes/FakeDisk';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { FakePrinter } from '@/dev/fakes/FakePrinter';
import { FakeShareSheet, type SharedFile } from '@/dev/fakes/FakeShareSheet';
import { FakeTemporaryFiles } from '@/dev/fakes/FakeTemporaryFiles';
import type { AppServices, DatabaseName } from '@/services/appServices';

import { FakeCamera, type PageContent } from './fakes/FakeCamera';
import { FakeClock } from './fakes/FakeClock';
import { FakeDatabases } from './fakes/FakeDatabases';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { FakePhotoStorage } from './fakes/FakePhotoStorage';
import { FakeRecognizer } from './fakes/FakeRecognizer';
import { FakeSystem } from './fakes/FakeSystem';

export type TestServices = ReturnType<typeof createTestServices>;

/** One in-memory device: `AppServices` whose members tests can configure and inspect. */
export function createTestServices() {
  const clock = new FakeClock();
  const disk = new FakeDisk();
  const databases = new FakeDatabases();
  const imagesByUri = new Map<string, PageContent>();
  const temporaryFiles = new FakeTemporaryFiles(disk, clock);
  const sharedFiles: SharedFile[] = [];
  const networkStatus = new FakeNetwork(async (url) => {
    throw new TypeError(`No fetch handler is set for url ${url}`);
  });

  const services = {
    openDatabase: (name: DatabaseName) => databases.open(name),
    preferences: new FakeKeyValueStorage(),
    secureStorage: new FakeKeyValueStorage(),
    camera: new FakeCamera(imagesByUri),
    recognizer: new FakeRecognizer(imagesByUri),
    photoStorage: new FakePhotoStorage(imagesByUri, disk),
    temporaryFiles,
    printer: new FakePrinter(temporaryFiles),
    shareSheet: new FakeShareSheet(temporaryFiles, (file) => sharedFiles.push(file)),
    filePicker: new FakeFilePicker(),
    networkStatus,
    fetch: (url: string, init: RequestInit) => networkStatus.fetch(url, init),
    backgroundTask: new FakeBackgroundTask(),
    system: new FakeSystem(),
    clock,
    idGenerator: { createUuid: (): string => createUuid() },
  } satisfies AppServices;

  return { ...services, databases, disk, imagesByUri, sharedFiles };
}
