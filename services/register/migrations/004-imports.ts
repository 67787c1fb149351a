export const CREATE_IMPORT_TABLES = `
  -- The latest imports on this device, kept so that they can be undone. Not synced.
  CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    containerCount INTEGER NOT NULL,
    labelCount INTEGER NOT NULL
  ) STRICT;

  -- rev is the container's rev as the import left it.
  CREATE TABLE imported_containers (
    importId TEXT NOT NULL,
    containerId TEXT NOT NULL,
    rev INTEGER NOT NULL,
    needsLabel INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX imported_containers_by_import ON imported_containers (importId);
`;
