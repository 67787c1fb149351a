import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { BackupFileError, type BackupFileProblem } from '@/domain/backup/backupFileError';
import {
  previewRestore,
  readBackupFile,
  restoreBackup,
  type RestorePreview,
  type RestoreResult,
} from '@/services/backup/restoreBackup';

import { type Action, useAction } from '../useAction';
import { type LongWork, useLongWork } from '../useLongWork';

export type RestoreStep =
  | { name: 'refused'; problem: BackupFileProblem }
  | { name: 'preview'; fileName: string; fileBytes: Uint8Array; preview: RestorePreview }
  | { name: 'result'; result: RestoreResult };

export interface Restore extends Pick<LongWork, 'progress' | 'cancel'> {
  /** `null` until a file has been checked. */
  step: RestoreStep | null;
  chooseFile: Action<[]>;
  revivesDeleted: boolean;
  setRevivesDeleted(revivesDeleted: boolean): void;
  confirm: Action<[fileBytes: Uint8Array]>;
  /** Also cancels work in progress. */
  reset(): void;
}

export function useRestore(): Restore {
  const { register, services } = useRuntime();
  const { progress, run, cancel } = useLongWork();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const [revivesDeleted, setRevivesDeleted] = useState(false);

  const chooseFile = useAction(async () => {
    const file = await services.filePicker.pickFile();
    if (!file) return;
    setRevivesDeleted(false);
    await run(async (reportProgress) => {
      try {
        const fileBytes = await readBackupFile(file);
        const preview = await previewRestore(register.database, fileBytes, reportProgress);
        setStep({ name: 'preview', fileName: file.name, fileBytes, preview });
      } catch (error) {
        if (!(error instanceof BackupFileError)) throw error;
        setStep({ name: 'refused', problem: error.problem });
      }
    });
  });

  const confirm = useAction((fileBytes: Uint8Array) =>
    run(async (reportProgress) => {
      const result = await restoreBackup(register, fileBytes, { revivesDeleted, reportProgress });
      setStep({ name: 'result', result });
    }),
  );

  function reset(): void {
    cancel();
    setStep(null);
  }

  return { step, chooseFile, revivesDeleted, setRevivesDeleted, confirm, progress, cancel, reset };
}
