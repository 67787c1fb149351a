import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { SummaryTile, SummaryTileRow } from '../ui/SummaryTile';

interface LocationTotalsProps {
  siteCount?: number;
  shelfCount: number;
  containerCount: number;
}

export function LocationTotals({
  siteCount,
  shelfCount,
  containerCount,
}: LocationTotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.totals}>
      <SummaryTileRow>
        {siteCount !== undefined && (
          <SummaryTile
            icon="business-outline"
            tone="success"
            count={siteCount}
            caption={t('storeroom.locations.sites')}
          />
        )}
        <SummaryTile
          icon="library-outline"
          tone="neutral"
          count={shelfCount}
          caption={t('storeroom.locations.shelves')}
        />
        <SummaryTile
          icon="cube-outline"
          tone="primary"
          count={containerCount}
          caption={t('storeroom.locations.containers')}
        />
      </SummaryTileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingBottom: SPACING.md },
});
