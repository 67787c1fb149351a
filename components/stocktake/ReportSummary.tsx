import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { splitIntoChunks } from '@/domain/collections';
import { ITEM_STATUSES, type ItemCounts, type ItemStatus } from '@/domain/stocktake/stocktake';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SummaryTile, SummaryTileRow } from '../ui/SummaryTile';
import { STATUS_STYLES } from './statusStyles';
import { StocktakeProgress } from './StocktakeProgress';

interface ReportSummaryProps {
  counts: ItemCounts;
  finishedAt: string;
  activeStatus: ItemStatus;
  onSelect: (status: ItemStatus) => void;
}

/** The other statuses get a tile only when they have items. */
const MAIN_STATUSES: readonly ItemStatus[] = ['found', 'missing', 'misplaced', 'unregistered'];
const TILES_PER_ROW = 2;

export function ReportSummary(props: ReportSummaryProps): ReactNode {
  const { counts, finishedAt, activeStatus, onSelect } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const isComplete = counts.missing === 0;
  const statuses = ITEM_STATUSES.filter(
    (status) => MAIN_STATUSES.includes(status) || counts[status] > 0,
  );

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <IconTile {...STATUS_STYLES[isComplete ? 'found' : 'missing']} size={52} isRound />
        <View style={styles.headlineText}>
          <AppText variant="section" role="heading">
            {isComplete
              ? t('stocktake.report.complete')
              : t('stocktake.report.missing', { count: counts.missing })}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {t('stocktake.finishedAt', { time: formatDateTime(finishedAt) })}
          </AppText>
        </View>
      </View>
      <StocktakeProgress counts={counts} />
      <View style={styles.tiles}>
        {splitIntoChunks(statuses, TILES_PER_ROW).map((rowStatuses) => (
          <SummaryTileRow key={rowStatuses[0]}>
            {rowStatuses.map((status) => (
              <SummaryTile
                key={status}
                {...STATUS_STYLES[status]}
                count={counts[status]}
                caption={t(`stocktake.statuses.${status}`)}
                isActive={status === activeStatus}
                onPress={() => onSelect(status)}
              />
            ))}
          </SummaryTileRow>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.row, paddingBottom: SPACING.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
  headlineText: { flex: 1 },
  tiles: { gap: SPACING.sm },
});
