import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { ContainerSummary } from '@/domain/containers/container';
import { formatLocation } from '@/domain/containers/location';
import { formatTitle } from '@/locales/formatMessages';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { HighlightedText } from './HighlightedText';

interface ContainerRowProps extends Partial<ListRowProps> {
  container: ContainerSummary;
  /** Line 3. */
  detail?: string | null;
  /** Normalised search terms to highlight. */
  terms?: readonly string[];
  /** Turns the row into a checkbox. */
  isSelected?: boolean;
}

/** Line 1 is the number and heading, and line 2 is always the location. */
export function ContainerRow({
  container,
  detail,
  terms = [],
  isSelected,
  children,
  ...rowProps
}: ContainerRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const title = formatTitle(container.title, t);
  const location = formatLocation(container);
  const isUndecided = container.status === 'undecided';
  const statusText = isUndecided ? t('common.statuses.undecided') : null;
  const checkboxProps: Partial<ListRowProps> = {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: isSelected ? (
      <Icon name="checkmark-circle" size={24} color={colors.primary.accent} />
    ) : (
      <Icon name="ellipse-outline" size={24} />
    ),
  };

  return (
    <ListRow
      icon={isUndecided ? 'help-circle-outline' : 'cube-outline'}
      tone={isUndecided ? 'warning' : 'primary'}
      aria-label={[container.labelNo, title, location, detail, statusText]
        .filter(Boolean)
        .join(', ')}
      {...(isSelected === undefined ? null : checkboxProps)}
      {...rowProps}
    >
      <AppText variant="rowTitle" numberOfLines={2}>
        <AppText variant="number" tone="primary" style={styles.labelNo}>
          <HighlightedText text={container.labelNo} terms={terms} />
        </AppText>{' '}
        <HighlightedText text={title} terms={terms} />
      </AppText>
      <View style={styles.locationLine}>
        <Icon name="location" size={15} color={colors.primary.accent} />
        <AppText variant="secondary" style={styles.location}>
          <HighlightedText text={location} terms={terms} />
        </AppText>
      </View>
      {detail ? (
        <AppText variant="secondary" tone="muted" numberOfLines={4}>
          <HighlightedText text={detail} terms={terms} />
        </AppText>
      ) : null}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Android falls back to the system font when a custom family inherits a weight that it lacks.
  labelNo: { fontWeight: 'normal' },
  locationLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  location: { flex: 1, fontWeight: '500' },
});
