export const CREATE_SYNC_TABLES = `
  -- Holds one row while a server is set.
  CREATE TABLE sync_connection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    serverUrl TEXT NOT NULL,
    databaseId TEXT NOT NULL,
    cursor TEXT
  ) STRICT;

  CREATE TABLE sync_ops (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    payload TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'pending',
    createdAt TEXT NOT NULL
  ) STRICT;
`;
