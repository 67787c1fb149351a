import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { useHasServer } from '@/hooks/sync/useHasServer';

import { SyncOverview } from './SyncOverview';

interface ServerSectionProps {
  onOpenServer: () => void;
  onOpenFailedChanges: () => void;
}

export function ServerSection({
  onOpenServer,
  onOpenFailedChanges,
}: ServerSectionProps): ReactNode {
  const { t } = useTranslation();
  const hasServer = useHasServer();

  return (
    <Section title={t('sync.title')}>
      <SyncOverview onEnterKey={onOpenServer} onOpenFailedChanges={onOpenFailedChanges} />
      <MenuGroup>
        <MenuRow
          icon="server-outline"
          title={t(hasServer ? 'sync.serverSettings' : 'sync.notConnected')}
          subtitle={hasServer ? undefined : t('sync.notConnectedHint')}
          onPress={onOpenServer}
        />
      </MenuGroup>
    </Section>
  );
}
