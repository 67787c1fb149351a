import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import {
  type ImportFlow,
  type ImportPreview,
  type OpenLedger,
  selectSheet,
} from '@/hooks/import/useImportFlow';
import type { ImportHistory } from '@/hooks/import/useImportHistory';
import { useRejectedRowsExport } from '@/hooks/import/useRejectedRowsExport';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen, ScreenScroll } from '../ui/Screen';

interface ResultStepProps {
  flow: ImportFlow;
  history: ImportHistory;
  ledger: OpenLedger;
  preview: ImportPreview;
  /** `null` when sync delivered every row between the preview and the import. */
  importId: string | null;
  onDone: () => void;
}

export function ResultStep(props: ResultStepProps): ReactNode {
  const { flow, history, ledger, preview, importId, onDone } = props;
  const { t } = useTranslation();
  const rejectedExport = useRejectedRowsExport(ledger.layout, preview.entries);
  const summary = history.query.data?.find(({ id }) => id === importId);
  const frameProps = { title: t('importing.title'), onBack: onDone };
  if (importId !== null && !summary) {
    return (
      <Screen {...frameProps}>
        <QueryFallback query={history.query} />
      </Screen>
    );
  }

  const rejectedCount = preview.entries.filter(({ errors }) => errors.length > 0).length;
  const { sheets, sheet } = ledger;
  const nextSheet = sheets[(sheets.indexOf(sheet) + 1) % sheets.length] ?? sheet;
  const hasLabels = summary !== undefined && summary.labelCount > 0;

  return (
    <Screen
      {...frameProps}
      footer={
        <>
          {hasLabels && (
            <Button
              isLarge
              icon="print-outline"
              label={t('importing.result.printLabels', { count: summary.labelCount })}
              onPress={() => history.printLabels(summary)}
            />
          )}
          <Button
            isLarge={!hasLabels}
            variant={hasLabels ? 'text' : 'primary'}
            label={t('common.done')}
            onPress={onDone}
          />
        </>
      }
    >
      <ScreenScroll>
        <View style={styles.outcome}>
          <IconTile icon="checkmark" tone="success" size={72} isRound />
          <AppText variant="section" role="heading" style={styles.centered}>
            {summary
              ? t('importing.result.title', { count: summary.containerCount })
              : t('importing.result.nothingTitle')}
          </AppText>
          <AppText variant="secondary" tone="muted" style={styles.centered}>
            {t(summary ? 'importing.result.message' : 'importing.result.nothingMessage')}
          </AppText>
        </View>
        <MenuGroup>
          {rejectedCount > 0 && (
            <MenuRow
              icon="share-outline"
              tone="warning"
              title={t('importing.exportRejected')}
              subtitle={t('importing.result.rejected', { count: rejectedCount })}
              onPress={rejectedExport.run}
            />
          )}
          {nextSheet !== sheet && (
            <MenuRow
              icon="albums-outline"
              title={t('importing.result.anotherSheet')}
              subtitle={nextSheet.name}
              onPress={() => flow.editLedger(selectSheet(ledger, nextSheet))}
            />
          )}
          {summary && (
            <MenuRow
              icon="arrow-undo-outline"
              tone="error"
              title={t('importing.undo.action')}
              onPress={() => history.undo(summary)}
            />
          )}
        </MenuGroup>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  centered: { textAlign: 'center' },
});
