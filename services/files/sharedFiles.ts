import { DAY_MS } from '@/domain/time/durations';
import { formatLocalDate } from '@/domain/time/formatTimestamp';

import type { AppServices, TemporaryFiles } from '../appServices';

/** The receiving app can read a file long after the share sheet has closed. */
const RETENTION_MS = DAY_MS;

/** Appends to a file. A string is encoded as UTF-8. */
export type AppendChunk = (chunk: string | Uint8Array) => Promise<void>;

/** For example `tanafuda-2026-05-20.csv`, with the local Gregorian date. */
export function createDatedFileName(
  { clock, system }: Pick<AppServices, 'clock' | 'system'>,
  baseName: string,
  extension: string,
): string {
  const date = formatLocalDate(clock.now().toISOString(), system.getTimeZone());
  return `${baseName}-${date}.${extension}`;
}

/** Never rejects. An incomplete file can hold the last free storage, which the register needs. */
async function truncateFile(temporaryFiles: TemporaryFiles, fileName: string): Promise<void> {
  try {
    const writer = await temporaryFiles.createFile(fileName);
    await writer.close();
  } catch {
    // Ignored: the caller reports the first error, and the file expires like any other.
  }
}

/** Resolves to the URI of a file that holds the chunks that `writeContent` appends. */
export async function writeTemporaryFile(
  temporaryFiles: TemporaryFiles,
  fileName: string,
  writeContent: (append: AppendChunk) => Promise<void>,
): Promise<string> {
  const encoder = new TextEncoder();
  const writer = await temporaryFiles.createFile(fileName);
  const append: AppendChunk = (chunk) =>
    writer.append(typeof chunk === 'string' ? encoder.encode(chunk) : chunk);
  try {
    await writeContent(append).finally(() => writer.close());
  } catch (error) {
    await truncateFile(temporaryFiles, fileName);
    throw error;
  }
  return writer.uri;
}

/** Never rejects. */
export async function deleteExpiredSharedFiles(temporaryFiles: TemporaryFiles): Promise<void> {
  try {
    await temporaryFiles.deleteFilesOlderThan(RETENTION_MS);
  } catch {
    // Ignored: the files are in the cache directory, and the next call tries again.
  }
}
