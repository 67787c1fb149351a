import { writeBackup } from '@/services/backup/writeBackup';
import type { Register } from '@/services/register/registerTypes';
import type { ReportProgress } from '@/services/reportProgress';

export const BACKUP_CREATED_AT = '2026-05-25T03:00:00.000Z';

export const ignoreProgress: ReportProgress = async () => {};

export async function createBackupBytes(register: Register, reportProgress = ignoreProgress) {
  const chunks: Uint8Array[] = [];
  await writeBackup(register.database, {
    createdAt: BACKUP_CREATED_AT,
    append: async (chunk) => void chunks.push(chunk),
    reportProgress,
  });
  return new Uint8Array(Buffer.concat(chunks));
}
