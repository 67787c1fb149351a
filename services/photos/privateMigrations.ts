const CREATE_PHOTO_TABLES = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    containerId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    readState TEXT NOT NULL DEFAULT 'unread',
    readAttemptCount INTEGER NOT NULL DEFAULT 0,
    -- 0 until the saved record has received, or has declined, this photo's suggestions.
    isApplied INTEGER NOT NULL DEFAULT 0,
    isDownsized INTEGER NOT NULL DEFAULT 0,
    ocrText TEXT NOT NULL DEFAULT ''
  ) STRICT;

  CREATE INDEX photos_by_container ON photos (containerId);
  CREATE INDEX photos_unread ON photos (readState) WHERE readState = 'unread';
  CREATE INDEX photos_unapplied ON photos (containerId) WHERE isApplied = 0;
  CREATE INDEX photos_full_size ON photos (isDownsized) WHERE isDownsized = 0;

  -- Files that may exist without a row in photos, so that no clean-up has to list the directory.
  CREATE TABLE unreferenced_files (fileName TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  CREATE TRIGGER reference_file AFTER INSERT ON photos BEGIN
    DELETE FROM unreferenced_files WHERE fileName = new.fileName;
  END;
  CREATE TRIGGER unreference_file AFTER DELETE ON photos BEGIN
    INSERT INTO unreferenced_files (fileName) VALUES (old.fileName);
  END;

  -- Suggested lines that the user deleted or rewrote. They are recognised text, so they never sync.
  CREATE TABLE dismissed_lines (
    containerId TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (containerId, text)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE capture_drafts (
    containerId TEXT PRIMARY KEY,
    draftJson TEXT NOT NULL
  ) STRICT;
`;

/** Append only: a released migration never changes. */
export const PRIVATE_MIGRATIONS: readonly string[] = [CREATE_PHOTO_TABLES];
