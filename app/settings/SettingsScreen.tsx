import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSection } from '@/components/settings/DeviceSection';
import { NextNumberRow } from '@/components/settings/NextNumberRow';
import { ServerSection } from '@/components/sync/ServerSection';
import { MenuGroup } from '@/components/ui/MenuGroup';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLastBackupAt } from '@/hooks/backup/useLastBackupAt';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';

import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimestampFormat();
  const lastBackupAt = useLastBackupAt();

  function formatLastBackup(): string | undefined {
    if (lastBackupAt === null) return t('settings.noBackup');
    return lastBackupAt && t('settings.lastBackup', { date: formatDate(lastBackupAt) });
  }

  return (
    <Screen title={t('common.tabs.settings')}>
      <ScreenScroll>
        <Section title={t('settings.sections.labels')}>
          <MenuGroup>
            <MenuRow
              icon="print-outline"
              title={t('settings.printLabels')}
              subtitle={t('settings.printLabelsDetail')}
              onPress={() => navigation.navigate('PrintLabels')}
            />
            <NextNumberRow />
          </MenuGroup>
        </Section>
        <Section title={t('settings.sections.register')}>
          <MenuGroup>
            <MenuRow
              icon="share-outline"
              title={t('settings.export')}
              subtitle={t('settings.exportDetail')}
              onPress={() => navigation.navigate('Export')}
            />
            <MenuRow
              icon="download-outline"
              title={t('settings.import')}
              subtitle={t('settings.importDetail')}
              onPress={() => navigation.navigate('Import')}
            />
            <MenuRow
              icon="shield-checkmark-outline"
              title={t('settings.backup')}
              subtitle={formatLastBackup()}
              onPress={() => navigation.navigate('Backup')}
            />
            <MenuRow
              icon="trash-outline"
              title={t('settings.recentlyDeleted')}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </MenuGroup>
        </Section>
        <ServerSection
          onOpenServer={() => navigation.navigate('Server')}
          onOpenFailedChanges={() => navigation.navigate('FailedChanges')}
        />
        <DeviceSection />
      </ScreenScroll>
    </Screen>
  );
}
