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
  /** When the stocktake that missed the container finished. */
  missingSince?: string;
}

export interface ReviewGroup {
  cause: ReviewCause;
  containers: ReviewContainer[];
}

// Without the hint, the planner prefers the index that starts with `deleted` and reads every row.
const UNDECIDED_SOURCE = `
  containers INDEXED BY containers_by_reason WHERE deleted = 0 AND undecidedReason IS NOT NULL`;

const DUPLICATE_SOURCE = `
  containers WHERE deleted = 0 AND labelNo IN (
    SELECT labelNo FROM duplicate_label_candidates AS candidate
    WHERE (SELECT count(*) FROM containers WHERE deleted = 0 AND labelNo = candidate.labelNo) > 1)`;

/** The groups that have containers, the most urgent first. */
export async function listReviewGroups(executor: SqlExecutor): Promise<ReviewGroup[]> {
  const duplicates = await executor.query<ContainerSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DUPLICATE_SOURCE} ORDER BY labelNo, createdAt`,
  );
  const undecidedContainers = await executor.query<
    ContainerSummary & { undecidedReason: UndecidedReason }
  >(
    `SELECT ${SUMMARY_COLUMNS}, undecidedReason FROM ${UNDECIDED_SOURCE} ORDER BY undecidedReason, labelNo`,
  );
  const groups: ReviewGroup[] = [
    { cause: 'duplicate', containers: duplicates },
    { cause: 'missing', containers: await listMissingContainers(executor) },
    ...UNDECIDED_REASONS.map((cause) => ({
      cause,
      containers: undecidedContainers.filter(({ undecidedReason }) => undecidedReason === cause),
    })),
  ];
  return groups.filter(({ containers }) => containers.length > 0);
}

/** The number of rows in `listReviewGroups`. */
export async function countReviewItems(executor: SqlExecutor): Promise<number> {
  const count = await queryCount(
    executor,
    `SELECT (SELECT count(*) FROM ${UNDECIDED_SOURCE}) + (SELECT count(*) FROM ${DUPLICATE_SOURCE}) AS count`,
  );
  return count + (await countMissingContainers(executor));
}
