import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { formatDateSpan } from '@/domain/capture/detailFields';
import { formatLocation } from '@/domain/containers/location';
import { formatEntryRows, formatRowError } from '@/locales/formatImportMessages';
import { formatTitle } from '@/locales/formatMessages';
import type { PlannedEntry } from '@/services/import/planImport';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { DifferenceList } from './DifferenceList';

/** The exported file lists them all. */
const MAX_SHOWN_ERROR_COUNT = 20;

interface EntryCardProps {
  planned: PlannedEntry;
  /** For an entry that differs from its record: whether it is added as another container. */
  isSeparate: boolean;
  onToggleSeparate: () => void;
}

export function EntryCard({ planned, isSeparate, onToggleSeparate }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { entry } = planned;
  const { values, errors, lineTexts } = entry;
  const labelNo = planned.outcome === 'rejected' ? entry.labelNo : planned.labelNo;
  const lineCountText =
    lineTexts.length > 0 && t('importing.preview.lineCount', { count: lineTexts.length });
  const oldNumberText = entry.oldNumber && t('importing.oldNumber', { number: entry.oldNumber });
  const details = [values.propertyName, formatDateSpan(values), lineCountText].filter(Boolean);

  const renderIconLine = (
    icon: IconName,
    color: string,
    content: ReactNode,
    key?: number,
  ): ReactNode => (
    <View key={key} style={styles.iconLine}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.fill}>{content}</View>
    </View>
  );

  const heading = (
    <>
      <View style={styles.captionLine}>
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
          {[formatEntryRows(entry, t), oldNumberText].filter(Boolean).join(' · ')}
        </AppText>
        {planned.outcome === 'revived' && (
          <Badge tone="success" label={t('importing.preview.revivedBadge')} />
        )}
        {labelNo ? (
          <AppText variant="number" tone="primary">
            {labelNo}
          </AppText>
        ) : null}
      </View>
      <AppText variant="rowTitle" numberOfLines={2}>
        {formatTitle(values.title, t)}
      </AppText>
    </>
  );

  if (planned.outcome === 'different') {
    return (
      <Card
        role="checkbox"
        aria-checked={isSeparate}
        onPress={onToggleSeparate}
        style={styles.card}
      >
        {heading}
        <DifferenceList differences={planned.differences} />
        <View style={styles.choice}>
          <Icon
            name={isSeparate ? 'checkbox' : 'square-outline'}
            size={24}
            color={colors.primary.accent}
          />
          <AppText variant="label" tone="primary" style={styles.fill}>
            {t('importing.preview.addSeparately')}
          </AppText>
        </View>
      </Card>
    );
  }
  if (planned.outcome === 'rejected') {
    return (
      <Card style={styles.card}>
        {heading}
        {errors.slice(0, MAX_SHOWN_ERROR_COUNT).map((error, index) => {
          const cause = formatRowError(error, t);
          const message = (
            <AppText variant="secondary" tone="error">
              {entry.rows.length > 1
                ? t('importing.rowError', { rowNumber: error.rowNumber, cause })
                : cause}
            </AppText>
          );
          return renderIconLine('alert-circle', colors.error.accent, message, index);
        })}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {heading}
      {renderIconLine(
        'location',
        colors.primary.accent,
        <AppText variant="secondary">{formatLocation(values)}</AppText>,
      )}
      {details.length > 0 && (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.row },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  iconLine: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 2 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  fill: { flex: 1 },
});
