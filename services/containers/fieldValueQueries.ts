import { sortNaturally } from '@/domain/containers/location';

import type { SqlExecutor } from '../database/sqlTypes';

export interface ValueCount {
  value: string;
  containerCount: number;
}

/** The non-empty values of a field among live containers, in natural order. */
export async function countFieldValues(
  executor: SqlExecutor,
  field: 'site' | 'docType' | 'propertyName',
): Promise<ValueCount[]> {
  const rows = await executor.query<ValueCount>(
    `SELECT value, containerCount FROM field_value_counts
     WHERE field = ? AND value <> '' AND containerCount > 0`,
    [field],
  );
  return sortNaturally(rows, (row) => row.value);
}

/** The shelves of a site in natural order. Containers without a shelf count under `''`. */
export async function countShelves(executor: SqlExecutor, site: string): Promise<ValueCount[]> {
  const rows = await executor.query<ValueCount>(
    `SELECT shelf AS value, count(*) AS containerCount FROM containers
     WHERE deleted = 0 AND site = ? GROUP BY shelf`,
    [site],
  );
  return sortNaturally(rows, (row) => row.value);
}
