import { z } from 'zod';

import { containerSchema } from '@/domain/containers/container';
import { inventoryLineSchema } from '@/domain/containers/inventoryLine';
import { printedLabelRangeSchema } from '@/domain/labels/printedLabelRange';
import { stocktakeWithItemsSchema } from '@/domain/stocktake/stocktake';
import { timestampSchema } from '@/domain/validation/fieldSchemas';

import { BackupFileError, type BackupFileProblem } from './backupFileError';
import { type FilePart, readGzipLines } from './gzipLines';

export const BACKUP_FILE_TYPE = { extension: 'jsonl.gz', mimeType: 'application/gzip' } as const;

const FORMAT_NAME = 'tanafuda-backup';
/** Raise it with any change to `backupPageSchema`, and keep reading the earlier versions. */
const FORMAT_VERSION = 1;

/** The part of the header that every version shares. */
const signatureSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const headerSchema = signatureSchema.extend({ createdAt: timestampSchema });

export type BackupHeader = z.infer<typeof headerSchema>;

const backupPageSchema = z
  .strictObject({
    inventoryLine: z.array(inventoryLineSchema),
    container: z.array(containerSchema),
    printedLabelRange: z.array(printedLabelRangeSchema),
    stocktake: z.array(stocktakeWithItemsSchema),
  })
  .partial();

/** One line of the file after the header. */
export type BackupPage = z.infer<typeof backupPageSchema>;

/** Validates about four times as fast on Hermes. It is lazy, so that start-up compiles nothing. */
const compiledPageSchema = z.lazy(() => z.compile(backupPageSchema));

export function createBackupHeader(createdAt: string): BackupHeader {
  return { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt };
}

function parseLine<Value>(
  line: string,
  schema: z.ZodType<Value>,
  problem: BackupFileProblem,
): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupFileError(problem, 'a line does not match its schema', { cause: error });
  }
}

function parseHeader(line: string): BackupHeader {
  const { version } = parseLine(line, signatureSchema, 'notBackup');
  if (version > FORMAT_VERSION) {
    const detail = `version must be at most ${FORMAT_VERSION}, received ${version}`;
    throw new BackupFileError('newerVersion', detail);
  }
  return parseLine(line, headerSchema, 'damaged');
}

function* parsePages(lines: Iterable<FilePart<string>>): Generator<FilePart<BackupPage>> {
  for (const { content, fraction } of lines) {
    yield { content: parseLine(content, compiledPageSchema, 'damaged'), fraction };
  }
}

export interface OpenedBackup {
  header: BackupHeader;
  /** Iterable once. The file is known to be intact only when the iteration ends without an error. */
  pages: Iterable<FilePart<BackupPage>>;
}

/** This and the iteration of `pages` throw a `BackupFileError`. */
export function openBackup(fileBytes: Uint8Array): OpenedBackup {
  const lines = readGzipLines(fileBytes);
  const header = parseHeader(lines.next().value?.content ?? '');
  return { header, pages: parsePages(lines) };
}
