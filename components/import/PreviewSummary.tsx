import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ImportPreview, OpenLedger } from '@/hooks/import/useImportFlow';
import { PREVIEW_TABS, type PreviewSelection } from '@/hooks/import/usePreviewSelection';

import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { SummaryTile, SummaryTileRow } from '../ui/SummaryTile';
import { DefaultSiteSheet } from './DefaultSiteSheet';

const MAX_LISTED_ROW_COUNT = 8;

const TILE_STYLES = {
  new: { icon: 'add-circle', tone: 'success' },
  present: { icon: 'checkmark-circle', tone: 'primary' },
  rejected: { icon: 'alert-circle', tone: 'error' },
} as const;

interface PreviewSummaryProps {
  ledger: OpenLedger;
  preview: ImportPreview;
  selection: PreviewSelection;
  onCheck: (ledger: OpenLedger) => void;
}

/** The counts, which also switch the list, and what the user should know before importing. */
export function PreviewSummary({
  ledger,
  preview,
  selection,
  onCheck,
}: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const [isSiteSheetOpen, setIsSiteSheetOpen] = useState(false);
  const { tab, entriesByTab, differentCount, missingSiteCount, revivedCount } = selection;
  const { skippedRowNumbers } = preview;
  const openSiteSheet = (): void => setIsSiteSheetOpen(true);
  const listedRowNumbers =
    skippedRowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(t('importing.listSeparator')) +
    (skippedRowNumbers.length > MAX_LISTED_ROW_COUNT ? '…' : '');
  const isAllSeparate = selection.separateKeys.size === differentCount;

  return (
    <View style={styles.summary}>
      <SummaryTileRow>
        {PREVIEW_TABS.map((name) => (
          <SummaryTile
            key={name}
            {...TILE_STYLES[name]}
            count={entriesByTab[name].length}
            caption={t(`importing.preview.tabs.${name}`)}
            isActive={name === tab}
            onPress={() => selection.selectTab(name)}
          />
        ))}
      </SummaryTileRow>
      {!preview.isRegisterCurrent && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('importing.preview.notCurrent')}
          action={{ label: t('common.retry'), onPress: () => onCheck(ledger) }}
        />
      )}
      {missingSiteCount > 0 && (
        <Notice
          tone="warning"
          icon="location-outline"
          message={t('importing.preview.missingSite', { count: missingSiteCount })}
          action={{ label: t('importing.preview.setSite'), onPress: openSiteSheet }}
        />
      )}
      {ledger.defaultSite !== '' && (
        <Notice
          icon="location-outline"
          message={t('importing.preview.defaultSite', { site: ledger.defaultSite })}
          action={{ label: t('importing.preview.changeSite'), onPress: openSiteSheet }}
        />
      )}
      {differentCount > 0 && tab !== 'present' && (
        <Notice
          tone="warning"
          message={t('importing.preview.different', { count: differentCount })}
          action={{
            label: t('importing.preview.review'),
            onPress: () => selection.selectTab('present'),
          }}
        />
      )}
      {differentCount > 0 && tab === 'present' && (
        <Notice
          tone="warning"
          message={t('importing.preview.differentHint')}
          action={{
            label: t(
              isAllSeparate ? 'importing.preview.selectNone' : 'importing.preview.selectAll',
            ),
            onPress: selection.toggleAllSeparate,
          }}
        />
      )}
      {revivedCount > 0 && (
        <Notice message={t('importing.preview.revived', { count: revivedCount })} />
      )}
      {skippedRowNumbers.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('importing.preview.skipped', {
            count: skippedRowNumbers.length,
            rowNumbers: listedRowNumbers,
          })}
        </AppText>
      )}
      {isSiteSheetOpen && (
        <DefaultSiteSheet
          initialSite={ledger.defaultSite}
          entries={preview.entries}
          onSubmit={(defaultSite) => onCheck({ ...ledger, defaultSite })}
          onClose={() => setIsSiteSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingBottom: SPACING.row },
});
