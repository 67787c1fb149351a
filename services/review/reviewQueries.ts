import {
  type ContainerSummary,
  UNDECIDED_REASONS,
  type UndecidedReason,
} from '@/domain/containers/container';

import { SUMMARY_COLUMNS } from '../containers/containerQueries';
import { queryCount } from '../database/bulkStatements';
import type { SqlExecutor } from '../database/sqlTypes';
import { countMissingContainers, listMissingContainers } from '../stocktake/missingContainers';

export type ReviewCause = 'duplicate' | 'missing' | UndecidedReason;

export interface ReviewContainer extends ContainerSummary {
  cause: ReviewCause;
  /** When the stocktake that missed the container finished. */
  missingSince?: string;
}

export interface ReviewGroup {
  cause: ReviewCause;
  containerCount: number;
}

const DUPLICATE_SOURCE = `
  containers WHERE deleted = 0 AND labelNo IN (
    SELECT labelNo FROM duplicate_label_candidates AS candidate
    WHERE (SELECT count(*) FROM containers WHERE deleted = 0 AND labelNo = candidate.labelNo) > 1)`;

/** The groups that have containers, the most urgent first. */
export async function listReviewGroups(executor: SqlExecutor): Promise<ReviewGroup[]> {
  const duplicateCount = await queryCount(
    executor,
    `SELECT count(*) AS count FROM ${DUPLICATE_SOURCE}`,
  );
  const undecidedGroups = await executor.query<ReviewGroup>(
    `SELECT undecidedReason AS cause, count(*) AS containerCount FROM containers
     WHERE deleted = 0 AND undecidedReason IS NOT NULL GROUP BY undecidedReason`,
  );
  const groups: ReviewGroup[] = [
    { cause: 'duplicate', containerCount: duplicateCount },
    { cause: 'missing', containerCount: await countMissingContainers(executor) },
    ...UNDECIDED_REASONS.flatMap((reason) =>
      undecidedGroups.filter(({ cause }) => cause === reason),
    ),
  ];
  return groups.filter(({ containerCount }) => containerCount > 0);
}

export async function countReviewItems(executor: SqlExecutor): Promise<number> {
  const groups = await listReviewGroups(executor);
  return groups.reduce((sum, group) => sum + group.containerCount, 0);
}

function selectGroupContainers(
  executor: SqlExecutor,
  cause: ReviewCause,
  limit: number,
): Promise<ContainerSummary[]> {
  if (cause === 'missing') return listMissingContainers(executor, limit);
  if (cause === 'duplicate') {
    return executor.query(
      `SELECT ${SUMMARY_COLUMNS} FROM ${DUPLICATE_SOURCE} ORDER BY labelNo, createdAt LIMIT ?`,
      [limit],
    );
  }
  return executor.query(
    `SELECT ${SUMMARY_COLUMNS} FROM containers
     WHERE deleted = 0 AND undecidedReason = ? ORDER BY labelNo LIMIT ?`,
    [cause, limit],
  );
}

/** The first `limit` containers of the groups of `causes`, in that order. */
export async function listReviewContainers(
  executor: SqlExecutor,
  causes: readonly ReviewCause[],
  limit: number,
): Promise<ReviewContainer[]> {
  let containers: ReviewContainer[] = [];
  for (const cause of causes) {
    const rows = await selectGroupContainers(executor, cause, limit - containers.length);
    containers = containers.concat(rows.map((row) => ({ ...row, cause })));
  }
  return containers;
}
