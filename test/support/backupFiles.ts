import { readFileSync } from 'node:fs';

import type { StocktakeWithItems } from '@/domain/stocktake/stocktake';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import type { Register } from '@/services/register/registerTypes';
import { forEachStocktake } from '@/services/stocktake/stocktakeBackup';

import { ignoreProgress } from './ignoreProgress';
import { readEntities } from './readEntities';
import { createTestRegister } from './testRegister';

export const BACKUP_CREATED_AT = '2026-05-25T03:00:00.000Z';

export const VERSION_1_BYTES = readFileSync('test/fixtures/backup/version-1.jsonl.gz');

export async function createBackupBytes(register: Register, reportProgress = ignoreProgress) {
  const chunks: Uint8Array[] = [];
  await writeBackup(register.database, {
    createdAt: BACKUP_CREATED_AT,
    append: async (chunk) => void chunks.push(chunk),
    reportProgress,
  });
  return new Uint8Array(Buffer.concat(chunks));
}

export function restoreFile(
  register: Register,
  fileBytes: Uint8Array,
  { revivesDeleted = false } = {},
) {
  return restoreBackup(register, fileBytes, { revivesDeleted, reportProgress: ignoreProgress });
}

/** A new register, restored from a backup of `source`. */
export async function copyRegister(source: Register) {
  const register = await createTestRegister();
  await restoreFile(register, await createBackupBytes(source));
  return register;
}

/** Everything that a backup holds, and the search rows derived from it. */
export async function readContents({ database }: Register) {
  const stocktakes: StocktakeWithItems[] = [];
  await forEachStocktake(database, async (stocktake) => void stocktakes.push(stocktake));
  const searchRows = await database.query('SELECT * FROM container_search ORDER BY containerId');
  return { ...(await readEntities(database)), stocktakes, searchRows };
}
