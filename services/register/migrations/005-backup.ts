export const CREATE_BACKUP_TABLE = `
  -- A record keeps only its latest change time, so the backup reminder needs this one row.
  CREATE TABLE backup_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastBackupAt TEXT,
    oldestPendingChangeAt TEXT,
    changeCount INTEGER NOT NULL
  ) STRICT;

  INSERT INTO backup_state (id, changeCount) VALUES (1, 0);
`;
