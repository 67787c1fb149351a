import type { ComponentType, Ref } from 'react';

import type { SqlConnection } from './database/sqlTypes';

/** `register` may enter OS backups. `private` holds photos' rows and the draft, and may not. */
export type DatabaseName = 'register' | 'private';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `denied` means that the system will not prompt again; only system settings can grant it. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraHandle {
  /** Resolves to the URI of a full-size image in the cache directory. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchEnabled: boolean;
  /** Enables barcode scanning. Fires repeatedly while a code stays in view. */
  onBarcodeScanned?: (data: string) => void;
  onReady?: () => void;
  onError?: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Unmounting it releases the camera. */
  Preview: ComponentType<CameraPreviewProps>;
}

export type RecognitionMethod = 'standard' | 'extended';

export interface Recognizer {
  getMethod(): RecognitionMethod;
  /** Loads the model, so that the first `read` is not delayed by it. */
  warmUp(): Promise<void>;
  /** Resolves to the image's text in reading order, with `\n` between lines. */
  read(uri: string): Promise<string>;
}

/** Files are addressed by name, because the photo directory moves on an iOS update. */
export interface PhotoStorage {
  /** Moves a camera image into the photo directory. The source is deleted, also on failure. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  /** Replaces the file with a copy whose longer side is at most `maxDimension` pixels. */
  downsizeFile(fileName: string, maxDimension: number): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  getUri(fileName: string): string;
}

export interface TemporaryFileWriter {
  readonly uri: string;
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Files for the share sheet. A write that exhausts storage rejects with `StorageFullError`. */
export interface TemporaryFiles {
  createFile(fileName: string): Promise<TemporaryFileWriter>;
  deleteFilesOlderThan(ageMs: number): Promise<void>;
}

export interface Printer {
  /** Renders `html` on A4 without margins, and resolves to the URI of a temporary file. */
  createPdf(html: string, fileName: string): Promise<string>;
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Resolves when the sheet closes. The platforms do not report a cancellation. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface NetworkStatus {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface BackgroundTask {
  /** Must be called while the entry module loads: the OS can start the app without a screen. */
  defineHandler(handler: () => Promise<void>): void;
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export type Appearance = 'system' | 'light' | 'dark';

export interface DeviceSystem {
  appVersion: string;
  /** ISO 639 codes of the device's languages, the preferred one first. */
  getLanguageCodes(): string[];
  /** IANA time zone name. */
  getTimeZone(): string;
  openSettings(): Promise<void>;
  triggerHaptic(feedback: HapticFeedback): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Applies to what the OS draws for the app, such as the keyboard and the share sheet. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
}

export interface Clock {
  now(): Date;
}

export interface IdGenerator {
  createUuid(): string;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  openDatabase(name: DatabaseName): Promise<SqlConnection>;
  preferences: KeyValueStorage;
  secureStorage: KeyValueStorage;
  camera: Camera;
  recognizer: Recognizer;
  photoStorage: PhotoStorage;
  temporaryFiles: TemporaryFiles;
  printer: Printer;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  networkStatus: NetworkStatus;
  fetch(url: string, init: RequestInit): Promise<Response>;
  backgroundTask: BackgroundTask;
  system: DeviceSystem;
  clock: Clock;
  idGenerator: IdGenerator;
}
