import type { UseQueryResult } from '@tanstack/react-query';

import { type BackupState, readBackupState } from '@/services/backup/backupState';

import { useRegisterQuery } from '../useRegisterQuery';

export function useBackupState(): UseQueryResult<BackupState> {
  return useRegisterQuery(['backupState'], readBackupState);
}
