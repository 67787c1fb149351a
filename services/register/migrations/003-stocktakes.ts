export const CREATE_STOCKTAKE_TABLES = `
  -- shelf is NULL for a whole site.
  CREATE TABLE stocktakes (
    id TEXT PRIMARY KEY,
    site TEXT NOT NULL,
    shelf TEXT,
    startedAt TEXT NOT NULL,
    finishedAt TEXT
  ) STRICT;

  CREATE INDEX stocktakes_in_progress ON stocktakes (site) WHERE finishedAt IS NULL;

  -- itemKey is containerId, or labelNo while no record is identified.
  CREATE TABLE stocktake_items (
    stocktakeId TEXT NOT NULL,
    itemKey TEXT NOT NULL,
    containerId TEXT,
    labelNo TEXT NOT NULL,
    title TEXT NOT NULL,
    site TEXT NOT NULL,
    shelf TEXT NOT NULL,
    position TEXT NOT NULL,
    lastSeenAt TEXT,
    status TEXT NOT NULL,
    expectedIndex INTEGER,
    outcome TEXT,
    checkedAt TEXT,
    scanIndex INTEGER,
    isStillMissing INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (stocktakeId, itemKey)
  ) STRICT;

  CREATE INDEX stocktake_items_by_status
    ON stocktake_items (stocktakeId, status, scanIndex DESC, expectedIndex);
  CREATE INDEX stocktake_items_by_scan ON stocktake_items (stocktakeId, scanIndex)
    WHERE scanIndex IS NOT NULL;
  CREATE INDEX stocktake_items_still_missing ON stocktake_items (containerId)
    WHERE isStillMissing = 1;
  CREATE INDEX stocktake_items_unmatched ON stocktake_items (containerId, checkedAt)
    WHERE outcome <> 'matched';

  -- Maintained by the triggers below, so that showing progress does not count a site's items.
  CREATE TABLE stocktake_counts (
    stocktakeId TEXT NOT NULL,
    status TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    PRIMARY KEY (stocktakeId, status)
  ) STRICT;

  CREATE TRIGGER count_inserted_stocktake_item AFTER INSERT ON stocktake_items BEGIN
    INSERT INTO stocktake_counts VALUES (NEW.stocktakeId, NEW.status, 1)
    ON CONFLICT (stocktakeId, status) DO UPDATE SET itemCount = itemCount + 1;
  END;

  CREATE TRIGGER count_updated_stocktake_item AFTER UPDATE OF status ON stocktake_items BEGIN
    UPDATE stocktake_counts SET itemCount = itemCount - 1
    WHERE stocktakeId = OLD.stocktakeId AND status = OLD.status;
    INSERT INTO stocktake_counts VALUES (NEW.stocktakeId, NEW.status, 1)
    ON CONFLICT (stocktakeId, status) DO UPDATE SET itemCount = itemCount + 1;
  END;

  CREATE TRIGGER count_deleted_stocktake_item AFTER DELETE ON stocktake_items BEGIN
    UPDATE stocktake_counts SET itemCount = itemCount - 1
    WHERE stocktakeId = OLD.stocktakeId AND status = OLD.status;
  END;
`;
