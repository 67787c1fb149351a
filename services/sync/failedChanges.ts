import type { EntityType } from '@/domain/sync/entities';
import type { RejectionReason } from '@/domain/sync/protocol';
import type { TransportFailure } from '@/domain/sync/syncFailure';

import type { SqlExecutor } from '../database/sqlTypes';

const MAX_LISTED_CHANGE_COUNT = 200;

export interface FailedChange {
  sequence: number;
  entityType: EntityType;
  reason: RejectionReason | TransportFailure;
  createdAt: string;
  /** The container, or that of the line. These three are `null` for printed labels. */
  containerId: string | null;
  labelNo: string | null;
  title: string | null;
  lineText: string | null;
  firstLabelNo: string | null;
  lastLabelNo: string | null;
}

/** The oldest failed ops, each with the record that it belongs to. */
export function listFailedChanges(executor: SqlExecutor): Promise<FailedChange[]> {
  return executor.query<FailedChange>(
    `SELECT sequence, entityType, failureReason AS reason, sync_ops.createdAt,
       containers.id AS containerId, labelNo, title, payload ->> 'text' AS lineText,
       payload ->> 'firstLabelNo' AS firstLabelNo, payload ->> 'lastLabelNo' AS lastLabelNo
     FROM sync_ops
     LEFT JOIN containers ON containers.id = coalesce(payload ->> 'containerId', entityId)
     WHERE sequence IN (SELECT sequence FROM sync_ops WHERE state = 'failed')
     ORDER BY sequence LIMIT ${MAX_LISTED_CHANGE_COUNT}`,
  );
}
