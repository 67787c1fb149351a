import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ImportFlow, ImportPreview, OpenLedger } from '@/hooks/import/useImportFlow';
import { usePreviewSelection } from '@/hooks/import/usePreviewSelection';
import { useRejectedRowsExport } from '@/hooks/import/useRejectedRowsExport';
import { requestConfirmation } from '@/stores/dialogStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { EntryCard } from './EntryCard';
import { PreviewSummary } from './PreviewSummary';
import { StepScreen } from './StepScreen';

interface PreviewStepProps {
  flow: ImportFlow;
  ledger: OpenLedger;
  preview: ImportPreview;
}

export function PreviewStep({ flow, ledger, preview }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const selection = usePreviewSelection(preview.plan);
  const rejectedExport = useRejectedRowsExport(ledger.layout, preview.entries);
  const { tab, entriesByTab, separateKeys } = selection;
  const additionCount = entriesByTab.new.length + separateKeys.size;

  async function startImport(): Promise<void> {
    const isConfirmed =
      preview.isRegisterCurrent ||
      (await requestConfirmation({
        title: t('importing.preview.notCurrentTitle'),
        message: t('importing.preview.notCurrent'),
        confirmLabel: t('importing.preview.importAnyway'),
      }));
    if (isConfirmed) flow.importLedger(separateKeys);
  }

  return (
    <StepScreen
      step="preview"
      refusal={flow.refusal}
      onBack={flow.goBack}
      primaryAction={{
        label:
          additionCount > 0
            ? t('importing.preview.import', { count: additionCount })
            : t('importing.preview.nothingToImport'),
        isDisabled: additionCount === 0,
        onPress: () => void startImport(),
      }}
    >
      <CardList
        data={entriesByTab[tab]}
        extraData={separateKeys}
        keyExtractor={({ entry }) => entry.importKey}
        getItemType={({ outcome }) => outcome}
        renderItem={({ item }) => (
          <EntryCard
            planned={item}
            isSeparate={separateKeys.has(item.entry.importKey)}
            onToggleSeparate={() => selection.toggleSeparate(item.entry.importKey)}
          />
        )}
        ListHeaderComponent={
          <>
            <PreviewSummary
              ledger={ledger}
              preview={preview}
              selection={selection}
              onCheck={flow.checkLedger}
            />
            {tab === 'rejected' && entriesByTab.rejected.length > 0 && (
              <Button
                variant="outline"
                icon="share-outline"
                label={t('importing.exportRejected')}
                isLoading={rejectedExport.isRunning}
                onPress={rejectedExport.run}
                style={styles.exportButton}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <AppText variant="secondary" tone="muted" style={styles.emptyText}>
            {t(`importing.preview.none.${tab}`)}
          </AppText>
        }
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  exportButton: { marginBottom: SPACING.row },
  emptyText: { textAlign: 'center', paddingVertical: SPACING.xl },
});
