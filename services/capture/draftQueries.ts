import { type CaptureDraft, captureDraftSchema } from '@/domain/capture/captureDraft';

import type { SqlExecutor } from '../database/sqlTypes';

/** In the order started. */
export async function listDrafts(executor: SqlExecutor): Promise<CaptureDraft[]> {
  const rows = await executor.query<{ draftJson: string }>(
    'SELECT draftJson FROM capture_drafts WHERE json_valid(draftJson) ORDER BY rowid',
  );
  // A damaged draft is skipped, so that it cannot stop Capture from opening.
  return rows.flatMap((row) => captureDraftSchema.safeParse(JSON.parse(row.draftJson)).data ?? []);
}

export function upsertDraft(executor: SqlExecutor, draft: CaptureDraft): Promise<void> {
  return executor.run(
    `INSERT INTO capture_drafts (containerId, draftJson) VALUES (?, ?)
     ON CONFLICT (containerId) DO UPDATE SET draftJson = excluded.draftJson`,
    [draft.containerId, JSON.stringify(draft)],
  );
}

export function deleteDraft(executor: SqlExecutor, containerId: string): Promise<void> {
  return executor.run('DELETE FROM capture_drafts WHERE containerId = ?', [containerId]);
}
