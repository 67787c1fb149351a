import { useBackupState } from './useBackupState';

/** `null` when there has been no backup, and `undefined` until that is known. */
export function useLastBackupAt(): string | null | undefined {
  return useBackupState().data?.lastBackupAt;
}
