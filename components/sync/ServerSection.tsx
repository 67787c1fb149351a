import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { SyncStatusCard } from './SyncStatusCard';

interface ServerSectionProps {
  onOpenServer: () => void;
  onOpenFailedChanges: () => void;
}

export function ServerSection({
  onOpenServer,
  onOpenFailedChanges,
}: ServerSectionProps): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, failedCount } = useSyncStatus();

  return (
    <Section title={t('sync.title')}>
      {serverUrl && <SyncStatusCard serverUrl={serverUrl} onEnterKey={onOpenServer} />}
      <MenuGroup>
        {failedCount > 0 && (
          <MenuRow
            icon="warning-outline"
            tone="warning"
            title={t('sync.failed.title')}
            value={failedCount.toLocaleString('en-US')}
            onPress={onOpenFailedChanges}
          />
        )}
        <MenuRow
          icon="server-outline"
          title={t(serverUrl ? 'sync.serverSettings' : 'sync.notConnected')}
          subtitle={serverUrl ? undefined : t('sync.notConnectedHint')}
          onPress={onOpenServer}
        />
      </MenuGroup>
    </Section>
  );
}
