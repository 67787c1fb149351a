import type { ContainerSummary } from '@/domain/containers/container';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import { calculateSignature } from '@/domain/search/searchSignature';
import { parseSearchTerms } from '@/domain/search/searchText';
import { isWithinLength } from '@/domain/validation/fieldSchemas';
import { MAX_QUERY_LENGTH } from '@/domain/validation/limits';

import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import type { SqlExecutor, SqlValue } from '../database/sqlTypes';

export const SEARCH_PAGE_SIZE = 20;

export interface SearchRequest {
  query: string;
  site?: string;
  docType?: string;
}

export interface SearchResult extends ContainerSummary {
  updatedAt: string;
  /** The live inventory lines, separated by newlines. */
  inventoryText: string | null;
}

/** The sort key of the last result of a page. */
export type SearchCursor = Pick<SearchResult, 'updatedAt' | 'labelNo' | 'id'>;

export interface SearchPage {
  results: SearchResult[];
  nextCursor: SearchCursor | null;
}

type Condition = readonly [sql: string, ...parameters: SqlValue[]];

function createTermConditions(terms: readonly string[]): Condition[] {
  const signatureConditions = calculateSignature(terms).flatMap((word, wordIndex): Condition[] =>
    word === 0 ? [] : [[`search.signature${wordIndex} & ? = ?`, word, word]],
  );
  // `instr` treats %, _ and quotes literally, and matches terms too short for a trigram index.
  const textConditions = terms.map((term): Condition => ['instr(search.searchText, ?)', term]);
  return [...signatureConditions, ...textConditions];
}

function selectResults(
  executor: SqlExecutor,
  conditions: readonly Condition[],
): Promise<SearchResult[]> {
  // CROSS JOIN fixes the join order, so that `container_search` is scanned in result order.
  return executor.query<SearchResult>(
    `SELECT ${SUMMARY_COLUMNS}, search.updatedAt,
       (SELECT group_concat(text, char(10)) FROM inventory_lines
        WHERE containerId = containers.id AND deleted = 0) AS inventoryText
     FROM container_search AS search CROSS JOIN containers ON containers.id = search.containerId
     WHERE ${conditions.map(([sql]) => sql).join(' AND ') || 'true'}
     ORDER BY search.updatedAt DESC, search.labelNo DESC, search.containerId DESC
     LIMIT ${SEARCH_PAGE_SIZE}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
}

/** An exact number first, then the containers that hold every term, the latest change first. */
export async function searchContainers(
  executor: SqlExecutor,
  { query, site, docType }: SearchRequest,
  cursor: SearchCursor | null = null,
): Promise<SearchPage> {
  if (!isWithinLength(query, MAX_QUERY_LENGTH)) {
    throw new RangeError(`query must be at most ${MAX_QUERY_LENGTH} characters`);
  }
  const exactLabelNo = parseLabelNo(query);

  const filters: Condition[] = [];
  if (site) filters.push(['search.site = ?', site]);
  if (docType) filters.push(['search.docType = ?', docType]);

  const conditions = [...createTermConditions(parseSearchTerms(query)), ...filters];
  if (exactLabelNo) conditions.push(['search.labelNo <> ?', exactLabelNo]);
  if (cursor) {
    conditions.push([
      '(search.updatedAt, search.labelNo, search.containerId) < (?, ?, ?)',
      cursor.updatedAt,
      cursor.labelNo,
      cursor.id,
    ]);
  }

  const exactResults =
    exactLabelNo && !cursor
      ? await selectResults(executor, [
          ...filters,
          [
            'search.containerId IN (SELECT id FROM containers WHERE deleted = 0 AND labelNo = ?)',
            exactLabelNo,
          ],
        ])
      : [];
  const termResults = await selectResults(executor, conditions);
  return {
    results: [...exactResults, ...termResults],
    nextCursor: termResults[SEARCH_PAGE_SIZE - 1] ?? null,
  };
}
