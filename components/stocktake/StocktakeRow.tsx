import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { countUnresolvedItems } from '@/domain/stocktake/stocktake';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import type { StocktakeSummary } from '@/services/stocktake/stocktakeQueries';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { StocktakeProgress } from './StocktakeProgress';
import { formatScope } from './stocktakeText';

interface StocktakeRowProps {
  stocktake: StocktakeSummary;
  onPress: () => void;
}

export function StocktakeRow({ stocktake, onPress }: StocktakeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useTimestampFormat();
  const { counts, startedAt, finishedAt } = stocktake;
  const unresolvedCount = countUnresolvedItems(counts);
  const resultBadge =
    counts.missing > 0 ? (
      <Badge tone="error" label={t('stocktake.missingCount', { count: counts.missing })} />
    ) : (
      <Badge tone="success" label={t('stocktake.noneMissing')} />
    );

  return (
    <ListRow
      icon={finishedAt ? 'clipboard-outline' : 'scan-outline'}
      tone={finishedAt ? 'neutral' : 'primary'}
      onPress={onPress}
    >
      <AppText variant="rowTitle" numberOfLines={2}>
        {formatScope(stocktake, t)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {finishedAt
          ? t('stocktake.finishedAt', { time: formatDateTime(finishedAt) })
          : t('stocktake.startedAt', { time: formatDateTime(startedAt) })}
      </AppText>
      <View style={styles.results}>
        {finishedAt ? resultBadge : <Badge tone="primary" label={t('stocktake.inProgress')} />}
        {unresolvedCount > 0 && (
          <Badge
            tone="warning"
            label={t('stocktake.unresolvedCount', { count: unresolvedCount })}
          />
        )}
      </View>
      <StocktakeProgress counts={counts} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  results: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginVertical: SPACING.xs,
  },
});
