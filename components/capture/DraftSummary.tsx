import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { ContainerLocation } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { parseLabelNo } from '@/domain/labels/parseLabelNo';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface DraftSummaryProps {
  labelNoText: string;
  location?: ContainerLocation;
}

/** What the earlier steps hold, so that it is in view when the user saves. */
export function DraftSummary({ labelNoText, location }: DraftSummaryProps): ReactNode {
  const colors = useColors();
  const locationText = formatLocation(location ?? {});
  return (
    <View style={styles.summary}>
      <Icon name="pricetag" size={14} color={colors.primary.accent} />
      <AppText variant="number" style={styles.labelNo}>
        {parseLabelNo(labelNoText) ?? '—'}
      </AppText>
      {locationText !== '' && (
        <>
          <Icon name="location" size={14} color={colors.primary.accent} />
          <AppText variant="secondary" numberOfLines={1} style={styles.location}>
            {locationText}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labelNo: { marginRight: SPACING.sm },
  location: { flex: 1 },
});
