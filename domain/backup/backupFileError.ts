export type BackupFileProblem = 'notBackup' | 'truncated' | 'damaged' | 'newerVersion' | 'tooLarge';

export class BackupFileError extends Error {
  readonly problem: BackupFileProblem;

  constructor(problem: BackupFileProblem, detail: string, options?: ErrorOptions) {
    super(`Backup file refused (${problem}): ${detail}`, options);
    this.name = 'BackupFileError';
    this.problem = problem;
  }
}
