import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '../appServices';
import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { openDatabase } from './databases';
import { fetchWithoutRedirects } from './fetchWithoutRedirects';
import { filePicker } from './filePicker';
import { idGenerator } from './idGenerator';
import { networkStatus } from './networkStatus';
import { photoStorage } from './photoStorage';
import { printer } from './printer';
import { recognizer } from './recognizer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { system } from './system';
import { temporaryFiles } from './temporaryFiles';

export const deviceServices: AppServices = {
  openDatabase,
  preferences: AsyncStorage,
  secureStorage,
  camera,
  recognizer,
  photoStorage,
  temporaryFiles,
  printer,
  shareSheet,
  filePicker,
  networkStatus,
  fetch: fetchWithoutRedirects,
  backgroundTask,
  system,
  clock: { now: (): Date => new Date() },
  idGenerator,
};
