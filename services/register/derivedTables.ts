import type { Container } from '@/domain/containers/container';
import { calculateSignature, SIGNATURE_WORD_COUNT } from '@/domain/search/searchSignature';
import { buildSearchText, type SearchableFields } from '@/domain/search/searchText';

import { insertRows, JSON_LIST } from '../database/bulkStatements';
import type { SqlExecutor, SqlValue } from '../database/sqlTypes';

interface SearchSourceRow
  extends SearchableFields, Pick<Container, 'id' | 'docType' | 'updatedAt'> {
  inventoryText: string | null;
}

const SEARCH_COLUMNS = [
  'containerId',
  'updatedAt',
  'labelNo',
  'site',
  'docType',
  'searchText',
  ...Array.from({ length: SIGNATURE_WORD_COUNT }, (_, wordIndex) => `signature${wordIndex}`),
];

function createSearchRow(source: SearchSourceRow): SqlValue[] {
  const { id, updatedAt, labelNo, site, docType, inventoryText } = source;
  const searchText = buildSearchText(source, inventoryText ?? '');
  return [id, updatedAt, labelNo, site, docType, searchText, ...calculateSignature([searchText])];
}

export async function rebuildSearchRows(
  executor: SqlExecutor,
  containerIds: readonly string[],
): Promise<void> {
  if (containerIds.length === 0) return;
  const idList = JSON.stringify(containerIds);
  const rows = await executor.query<SearchSourceRow>(
    `SELECT id, labelNo, title, docType, propertyName, site, shelf, position, updatedAt,
       (SELECT group_concat(text, char(10)) FROM inventory_lines
        WHERE containerId = containers.id AND deleted = 0) AS inventoryText
     FROM containers WHERE id IN ${JSON_LIST} AND deleted = 0`,
    [idList],
  );
  await executor.run(`DELETE FROM container_search WHERE containerId IN ${JSON_LIST}`, [idList]);
  await insertRows(
    executor,
    { prefix: `INSERT INTO container_search (${SEARCH_COLUMNS.join(', ')})` },
    rows.map(createSearchRow),
  );
}

/** Keeps the time of the first observation while a container stays deleted. */
export async function updateDeletionRows(
  executor: SqlExecutor,
  containers: readonly Container[],
  timestamp: string,
): Promise<void> {
  if (containers.length === 0) return;
  const liveIds = containers.filter(({ deleted }) => !deleted).map(({ id }) => id);
  await executor.run(`DELETE FROM container_deletions WHERE containerId IN ${JSON_LIST}`, [
    JSON.stringify(liveIds),
  ]);
  await insertRows(
    executor,
    { prefix: 'INSERT OR IGNORE INTO container_deletions (containerId, observedAt)' },
    containers.filter(({ deleted }) => deleted).map(({ id }) => [id, timestamp]),
  );
}

export async function recordDuplicateLabelNos(
  executor: SqlExecutor,
  containers: readonly Container[],
): Promise<void> {
  if (containers.length === 0) return;
  await executor.run(
    `INSERT OR IGNORE INTO duplicate_label_candidates
     SELECT labelNo FROM containers WHERE deleted = 0 AND labelNo IN ${JSON_LIST}
     GROUP BY labelNo HAVING count(*) > 1`,
    [JSON.stringify(containers.map((container) => container.labelNo))],
  );
}
