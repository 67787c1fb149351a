export const CREATE_SYNC_TABLES = `
  -- Holds one row while a server is set.
  CREATE TABLE sync_connection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    serverUrl TEXT NOT NULL,
    databaseId TEXT NOT NULL,
    cursor TEXT,
    blockingFailure TEXT,
    -- The rows of sync_ops and sync_backlog, kept by the triggers so that no count scans them.
    unsentCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE sync_ops (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    payload TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'pending',
    failureReason TEXT,
    isRejected INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX sync_ops_to_send ON sync_ops (sequence) WHERE state <> 'failed';
  CREATE INDEX sync_ops_failed_by_kind ON sync_ops (isRejected) WHERE state = 'failed';
  CREATE INDEX sync_ops_failed_by_entity ON sync_ops (entityId) WHERE state = 'failed';

  -- Entities from before the connection that have no op yet. Ids are ordered by time,
  -- which keeps a container's lines together.
  CREATE TABLE sync_backlog (
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    PRIMARY KEY (entityType, entityId)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER sync_ops_count_insert AFTER INSERT ON sync_ops
  BEGIN UPDATE sync_connection SET unsentCount = unsentCount + 1; END;
  CREATE TRIGGER sync_ops_count_delete AFTER DELETE ON sync_ops
  BEGIN UPDATE sync_connection SET unsentCount = unsentCount - 1; END;
  CREATE TRIGGER sync_backlog_count_insert AFTER INSERT ON sync_backlog
  BEGIN UPDATE sync_connection SET unsentCount = unsentCount + 1; END;
  CREATE TRIGGER sync_backlog_count_delete AFTER DELETE ON sync_backlog
  BEGIN UPDATE sync_connection SET unsentCount = unsentCount - 1; END;
`;
