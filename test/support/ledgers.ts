import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LedgerSource } from '@/domain/import/createEntryBuilder';
import { detectLayout, findLedgerSheet } from '@/domain/import/detectLayout';
import { readLedgerFile } from '@/domain/import/readLedgerFile';
import type { SqlExecutor } from '@/services/database/sqlTypes';
import { findExportRecords } from '@/services/export/exportQueries';
import type { AppendChunk } from '@/services/files/sharedFiles';
import { applyImport } from '@/services/import/applyImport';
import { planImport } from '@/services/import/planImport';
import { readLedger } from '@/services/import/readLedger';
import type { Register } from '@/services/register/registerTypes';

import { ignoreProgress } from './ignoreProgress';

/** A string stands for its UTF-8 bytes. */
export type FileContent = Uint8Array | string;

export function readLedgerFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/ledgers', fileName)));
}

export async function collectBytes(writeContent: (append: AppendChunk) => Promise<void>) {
  const chunks: Buffer[] = [];
  await writeContent(async (chunk) => void chunks.push(Buffer.from(chunk)));
  return new Uint8Array(Buffer.concat(chunks));
}

/** The sheet and the mapping that the import screen proposes. */
export function openLedger(content: FileContent, defaultSite = ''): LedgerSource {
  const sheet = findLedgerSheet(readLedgerFile(new Uint8Array(Buffer.from(content))));
  return { sheet, layout: detectLayout(sheet), defaultSite };
}

export async function readEntries(content: FileContent, defaultSite = '') {
  return (await readLedger(openLedger(content, defaultSite), ignoreProgress)).entries;
}

export async function previewImport(register: Register, content: FileContent) {
  return planImport(register.database, await readEntries(content), ignoreProgress);
}

export async function importFile(register: Register, content: FileContent) {
  const request = {
    fileName: 'ledger',
    entries: await readEntries(content),
    separateKeys: new Set<string>(),
  };
  return applyImport(register, request, ignoreProgress);
}

/** The live containers with their lines, in order of number. */
export async function listRecords(database: SqlExecutor) {
  const rows = await database.query<{ id: string }>('SELECT id FROM containers WHERE deleted = 0');
  return findExportRecords(
    database,
    rows.map(({ id }) => id),
  );
}
