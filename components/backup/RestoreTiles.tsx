import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SummaryTile, SummaryTileRow } from '@/components/ui/SummaryTile';
import type { RestoreSummary } from '@/domain/backup/restoreTally';

interface RestoreTilesProps {
  summary: RestoreSummary;
  revivedCount?: number;
}

/** The container counts, and a warning when numbers end up shared. */
export function RestoreTiles({ summary, revivedCount = 0 }: RestoreTilesProps): ReactNode {
  const { t } = useTranslation();
  const { addedCount, updatedCount, unchangedCount, duplicateCount } = summary;
  return (
    <>
      <SummaryTileRow>
        <SummaryTile
          icon="add-circle"
          tone="success"
          count={addedCount + revivedCount}
          caption={t('backup.restore.added')}
        />
        <SummaryTile
          icon="create"
          tone="primary"
          count={updatedCount}
          caption={t('backup.restore.updated')}
        />
        <SummaryTile
          icon="checkmark-circle"
          tone="neutral"
          count={unchangedCount}
          caption={t('backup.restore.unchanged')}
        />
      </SummaryTileRow>
      {duplicateCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.restore.duplicates', { count: duplicateCount })}
        />
      )}
    </>
  );
}
