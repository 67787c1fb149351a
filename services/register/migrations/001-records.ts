/** Adds `delta` to the counts of a trigger row's values, unless the row is deleted. */
function buildCountUpdate(row: 'OLD' | 'NEW', delta: number): string {
  const values = ['site', 'docType', 'propertyName'].map(
    (field) => `('${field}', ${row}.${field}, iif(${row}.deleted, 0, ${delta}))`,
  );
  return `
    INSERT INTO field_value_counts VALUES ${values.join(', ')}
    ON CONFLICT (field, value) DO UPDATE SET containerCount = containerCount + excluded.containerCount;`;
}

export const CREATE_RECORD_TABLES = `
  CREATE TABLE containers (
    id TEXT PRIMARY KEY,
    labelNo TEXT NOT NULL,
    title TEXT NOT NULL,
    docType TEXT NOT NULL,
    propertyName TEXT NOT NULL,
    yearFrom TEXT,
    yearTo TEXT,
    site TEXT NOT NULL,
    shelf TEXT NOT NULL,
    position TEXT NOT NULL,
    status TEXT NOT NULL,
    undecidedReason TEXT,
    deleted INTEGER NOT NULL,
    importKey TEXT,
    lastSeenAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    rev INTEGER NOT NULL,
    fieldVersions TEXT NOT NULL
  ) STRICT;

  -- Not unique: sync can deliver two records with one number.
  CREATE INDEX containers_by_label ON containers (labelNo, id, deleted);
  CREATE INDEX containers_by_location ON containers (site, shelf) WHERE deleted = 0;
  CREATE INDEX containers_by_reason ON containers (undecidedReason, labelNo)
    WHERE deleted = 0 AND undecidedReason IS NOT NULL;
  CREATE INDEX containers_by_import_key ON containers (importKey) WHERE importKey IS NOT NULL;

  -- Live containers per site, docType and propertyName, so that start-up counts no records.
  CREATE TABLE field_value_counts (
    field TEXT NOT NULL,
    value TEXT NOT NULL,
    containerCount INTEGER NOT NULL,
    PRIMARY KEY (field, value)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER count_inserted_container AFTER INSERT ON containers BEGIN
    ${buildCountUpdate('NEW', 1)}
  END;

  CREATE TRIGGER count_updated_container AFTER UPDATE ON containers BEGIN
    ${buildCountUpdate('OLD', -1)}
    ${buildCountUpdate('NEW', 1)}
  END;

  -- No foreign key: a line can arrive before its container.
  CREATE TABLE inventory_lines (
    id TEXT PRIMARY KEY,
    containerId TEXT NOT NULL,
    text TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    rev INTEGER NOT NULL,
    fieldVersions TEXT NOT NULL
  ) STRICT;

  CREATE INDEX inventory_lines_by_container ON inventory_lines (containerId, sortOrder);

  CREATE TABLE printed_label_ranges (
    id TEXT PRIMARY KEY,
    firstLabelNo TEXT NOT NULL,
    lastLabelNo TEXT NOT NULL,
    printedAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX printed_label_ranges_by_end ON printed_label_ranges (lastLabelNo);

  -- One row per live container.
  CREATE TABLE container_search (
    containerId TEXT PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    labelNo TEXT NOT NULL,
    site TEXT NOT NULL,
    docType TEXT NOT NULL,
    searchText TEXT NOT NULL,
    signature0 INTEGER, signature1 INTEGER, signature2 INTEGER, signature3 INTEGER,
    signature4 INTEGER, signature5 INTEGER, signature6 INTEGER, signature7 INTEGER,
    signature8 INTEGER, signature9 INTEGER, signature10 INTEGER, signature11 INTEGER,
    signature12 INTEGER, signature13 INTEGER, signature14 INTEGER, signature15 INTEGER
  ) STRICT;

  -- A search scans this index in result order, and stops at the first full page.
  CREATE INDEX container_search_by_order ON container_search (
    updatedAt, labelNo, containerId, site, docType,
    signature0, signature1, signature2, signature3, signature4, signature5, signature6, signature7,
    signature8, signature9, signature10, signature11, signature12, signature13, signature14, signature15
  );

  -- Numbers that two live containers have shared, so that Review finds them without a scan.
  CREATE TABLE duplicate_label_candidates (labelNo TEXT PRIMARY KEY) STRICT;

  -- One row per deleted container: when this device learned of the delete. Not synced.
  CREATE TABLE container_deletions (
    containerId TEXT PRIMARY KEY,
    observedAt TEXT NOT NULL
  ) STRICT;

  CREATE INDEX container_deletions_by_time ON container_deletions (observedAt);
`;
