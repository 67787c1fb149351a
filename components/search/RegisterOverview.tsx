import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { useFieldValues } from '@/hooks/useFieldValues';
import { useReviewCount } from '@/hooks/useReviewCount';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { SummaryTile, SummaryTileRow } from '../ui/SummaryTile';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  const colors = useColors();
  return (
    <Card aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} color={colors.primary.text} />
      <AppText variant="label" tone="primary" style={styles.shortcutLabel}>
        {label}
      </AppText>
    </Card>
  );
}

interface RegisterOverviewProps {
  onOpenLocations: () => void;
  onOpenStocktakes: () => void;
  onOpenReview: () => void;
  /** Notices, shown above the totals. */
  children?: ReactNode;
}

/** The totals and shortcuts above the recent records. */
export function RegisterOverview(props: RegisterOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { data: sites = [] } = useFieldValues('site');
  const containerCount = sites.reduce((sum, site) => sum + site.containerCount, 0);
  const reviewCount = useReviewCount();

  return (
    <View style={styles.overview}>
      {props.children}
      <SummaryTileRow>
        <SummaryTile
          icon="cube"
          tone="primary"
          count={containerCount}
          caption={t('search.totals.containers')}
          onPress={props.onOpenLocations}
        />
        <SummaryTile
          icon="business"
          tone="success"
          count={sites.length}
          caption={t('search.totals.sites')}
          onPress={props.onOpenLocations}
        />
        <SummaryTile
          icon="flag"
          tone="warning"
          count={reviewCount}
          caption={t('search.totals.review')}
          onPress={props.onOpenReview}
        />
      </SummaryTileRow>
      <View style={styles.shortcuts}>
        <Shortcut
          icon="albums-outline"
          label={t('search.locations')}
          onPress={props.onOpenLocations}
        />
        <Shortcut
          icon="clipboard-outline"
          label={t('search.stocktake')}
          onPress={props.onOpenStocktakes}
        />
      </View>
      <AppText variant="section" role="heading" style={styles.heading}>
        {t('search.recent')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm },
  shortcuts: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  shortcutLabel: { flexShrink: 1 },
  heading: { marginVertical: SPACING.sm },
});
