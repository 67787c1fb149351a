import type { ExportRecord } from '@/domain/export/exportTable';

import { JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

export interface StoredRecord extends ExportRecord {
  id: string;
}

type RecordRow = Omit<StoredRecord, 'lineTexts'> & { linesJson: string };

/** Containers with their live lines, in order of number, from one statement. */
export async function findExportRecords(
  executor: SqlExecutor,
  containerIds: readonly string[],
): Promise<StoredRecord[]> {
  const rows = await executor.query<RecordRow>(
    `SELECT id, labelNo, title, docType, propertyName, yearFrom, yearTo, site, shelf, position,
       status, undecidedReason, updatedAt,
       (SELECT json_group_array(text ORDER BY sortOrder, id) FROM inventory_lines
        WHERE containerId = containers.id AND deleted = 0) AS linesJson
     FROM containers WHERE id IN ${JSON_LIST} ORDER BY labelNo, id`,
    [JSON.stringify(containerIds)],
  );
  return rows.map(({ linesJson, ...values }) => ({
    ...values,
    lineTexts: JSON.parse(linesJson) as string[],
  }));
}
