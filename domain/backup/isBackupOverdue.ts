import { DAY_MS } from '@/domain/time/durations';

export const REMINDER_AGE_DAYS = 14;

export function isBackupOverdue(oldestPendingChangeAt: string | null, now: Date): boolean {
  if (oldestPendingChangeAt === null) return false;
  return now.getTime() - Date.parse(oldestPendingChangeAt) > REMINDER_AGE_DAYS * DAY_MS;
}
