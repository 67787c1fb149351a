import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOptions } from '@/components/export/ExportOptions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressPanel } from '@/components/ui/ProgressPanel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { type ExportFormat, useExport } from '@/hooks/export/useExport';
import { useRegisterQuery } from '@/hooks/useRegisterQuery';
import { countLiveContainers } from '@/services/containers/containerQueries';

import type { ScreenProps } from '../navigation/routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const countQuery = useRegisterQuery(['exportCount'], countLiveContainers);
  const { run, isRunning, progress, cancel } = useExport();
  const frameProps = { title: t('exporting.title'), onBack: navigation.goBack };

  if (progress !== null) {
    return (
      <Screen {...frameProps}>
        <ProgressPanel
          icon="share-outline"
          title={t('exporting.progress')}
          fraction={progress}
          onCancel={cancel}
        />
      </Screen>
    );
  }
  if (countQuery.data === undefined) {
    return (
      <Screen {...frameProps}>
        <QueryFallback query={countQuery} />
      </Screen>
    );
  }
  if (countQuery.data === 0) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="share-outline"
          title={t('exporting.emptyTitle')}
          message={t('exporting.emptyMessage')}
        >
          <Button
            label={t('exporting.importLedger')}
            onPress={() => navigation.replace('Import')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      {...frameProps}
      footer={
        <Button
          isLarge
          icon="share-outline"
          label={t(`exporting.formats.${format}.action`)}
          isLoading={isRunning}
          onPress={() => void run(format)}
        />
      }
    >
      <ExportOptions containerCount={countQuery.data} format={format} onSelectFormat={setFormat} />
    </Screen>
  );
}
