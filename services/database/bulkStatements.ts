import { splitIntoChunks } from '@/domain/collections';

import type { SqlExecutor, SqlValue } from './sqlTypes';

/** Keeps a statement below SQLite's limit of 32,766 parameters for up to 32 columns. */
const ROWS_PER_STATEMENT = 1000;

/** The right side of `IN`. Its one parameter is a JSON array, so the list has no size limit. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export interface InsertStatement {
  /** For example `INSERT INTO containers (id, title)`. */
  prefix: string;
  /** For example an `ON CONFLICT` clause. */
  suffix?: string;
}

/** Uses multi-row statements, because on a phone every statement crosses to native code. */
export async function insertRows(
  executor: SqlExecutor,
  { prefix, suffix = '' }: InsertStatement,
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const rowPlaceholders = `(${rows[0]?.map(() => '?').join(',')})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const placeholders = chunk.map(() => rowPlaceholders).join(',');
    await executor.run(`${prefix} VALUES ${placeholders} ${suffix}`, chunk.flat());
  }
}

/** Runs a statement that selects one value named `count`. */
export async function queryCount(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row] = await executor.query<{ count: number }>(sql, parameters);
  return row?.count ?? 0;
}
