import type {
  AppServices,
  DatabaseName,
  DeviceSystem,
  KeyValueStorage,
} from '@/services/appServices';
import type { SqlConnection } from '@/services/database/sqlTypes';
import { openExpoSqliteConnection } from '@/services/device/expoSqliteConnection';
import { idGenerator } from '@/services/device/idGenerator';

import { version } from '../../package.json';
import { createPreviewPhotoStorage } from '../camera/createPreviewPhotoStorage';
import { previewCamera } from '../camera/previewCamera';
import { previewRecognizer } from '../camera/previewRecognizer';
import { FakeBackgroundTask } from '../fakes/FakeBackgroundTask';
import { FakeDisk } from '../fakes/FakeDisk';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakePrinter } from '../fakes/FakePrinter';
import { FakeShareSheet } from '../fakes/FakeShareSheet';
import { FakeTemporaryFiles } from '../fakes/FakeTemporaryFiles';
import { downloadFile, pickFile } from './browserFiles';
import { type Simulation, useSimulationStore } from './simulationStore';

export function createPreviewServices(): AppServices {
  const clock = { now: (): Date => new Date() };
  const disk = new FakeDisk();
  const temporaryFiles = new FakeTemporaryFiles(disk, clock);
  const printer = new FakePrinter(temporaryFiles);
  const shareSheet = new FakeShareSheet(temporaryFiles, downloadFile);
  const network = new FakeNetwork((url, init) => fetch(url, init));

  function applySimulation(simulation: Simulation): void {
    disk.isFull = simulation.isStorageFull;
    shareSheet.isSharingAvailable = !simulation.isSharingUnavailable;
    network.setConnected(!simulation.isOffline);
  }
  applySimulation(useSimulationStore.getState());
  useSimulationStore.subscribe(applySimulation);
  useSimulationStore.subscribe(emitForegroundOnPermissionChange);

  return {
    openDatabase,
    preferences: createLocalStorage('preference:'),
    secureStorage: createLocalStorage('secure:'),
    camera: previewCamera,
    recognizer: previewRecognizer,
    photoStorage: createPreviewPhotoStorage(disk),
    temporaryFiles,
    printer: {
      createPdf: (html, fileName) => printer.createPdf(html, fileName.replace(/\.pdf$/, '.html')),
    },
    shareSheet,
    filePicker: { pickFile },
    networkStatus: network,
    fetch: (url, init) => network.fetch(url, init),
    backgroundTask: new FakeBackgroundTask(),
    system: previewSystem,
    clock,
    idGenerator,
  };
}

async function openDatabase(name: DatabaseName): Promise<SqlConnection> {
  if (useSimulationStore.getState().isDatabaseUnavailable) {
    throw new Error(`Simulated failure to open database ${name}`);
  }
  // expo-sqlite's web worker initialises on its first open, and fails if two opens overlap.
  return navigator.locks.request('openDatabase', () => openExpoSqliteConnection(`${name}.db`));
}

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** On a phone, a permission changes in system settings, and the app then becomes active again. */
function emitForegroundOnPermissionChange(current: Simulation, previous: Simulation): void {
  if (current.cameraPermission !== previous.cameraPermission) {
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

const previewSystem: DeviceSystem = {
  appVersion: version,
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  openSettings: async () => {
    if (window.confirm('Simulated system settings: allow the camera?')) {
      useSimulationStore.setState({ cameraPermission: 'granted' });
    }
  },
  // A browser has no haptics or splash screen, and the preview need not keep the display on.
  triggerHaptic: () => {},
  acquireWakeLock: () => () => {},
  setAppearance: () => {},
  hideSplashScreen: () => {},
};
