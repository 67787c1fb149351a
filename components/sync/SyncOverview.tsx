import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { SyncStatusCard } from './SyncStatusCard';

interface SyncOverviewProps {
  onEnterKey: () => void;
  onOpenFailedChanges: () => void;
}

/** The status, with a link to any failed changes. Renders nothing while no server is set. */
export function SyncOverview({ onEnterKey, onOpenFailedChanges }: SyncOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, failedCount } = useSyncStatus();
  if (serverUrl === null) return null;

  return (
    <>
      <SyncStatusCard serverUrl={serverUrl} onEnterKey={onEnterKey} />
      {failedCount > 0 && (
        <MenuGroup>
          <MenuRow
            icon="warning-outline"
            tone="warning"
            title={t('sync.failed.title')}
            value={failedCount.toLocaleString('en-US')}
            onPress={onOpenFailedChanges}
          />
        </MenuGroup>
      )}
    </>
  );
}
