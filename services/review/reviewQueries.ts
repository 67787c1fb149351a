import { queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';

export function countReviewItems(executor: SqlExecutor): Promise<number> {
  return queryCount(
    executor,
    'SELECT count(*) AS count FROM containers WHERE deleted = 0 AND undecidedReason IS NOT NULL',
  );
}
