import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { type DetailTextField, formatDateSpan } from '@/domain/capture/detailFields';
import type { PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import { isSuggestedAfter } from '@/domain/capture/recordSuggestions';
import type { Container, SuggestedField } from '@/domain/containers/container';
import { useEraDate } from '@/hooks/capture/useEraDate';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import { formatTitle } from '@/locales/formatMessages';

import { CandidateChips } from '../capture/CandidateChips';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { LocationTile } from './LocationTile';
import { ValueTile, type ValueTileProps } from './ValueTile';

export type RecordField = SuggestedField | 'location' | 'status';

const FIELD_ICONS: Record<SuggestedField, IconName> = {
  title: 'text-outline',
  docType: 'document-text-outline',
  propertyName: 'business-outline',
  dateSpan: 'calendar-outline',
};

interface RecordTilesProps {
  container: Container;
  /** Offered as chips under their fields. */
  candidates?: PhotoSuggestions['candidates'];
  /** Fields suggested after this time are highlighted. */
  openedAt: string;
  onEdit: (field: RecordField) => void;
  onSelectCandidate: (field: DetailTextField, value: string) => void;
}

export function RecordTiles(props: RecordTilesProps): ReactNode {
  const { container, candidates, openedAt, onEdit, onSelectCandidate } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useTimestampFormat();
  const formatEraDate = useEraDate();
  const isUndecided = container.status === 'undecided';

  const getEditHandler = (field: RecordField): (() => void) | undefined =>
    container.deleted ? undefined : () => onEdit(field);

  function getTileProps(field: SuggestedField, value: string): ValueTileProps {
    const version = container.fieldVersions[field];
    return {
      icon: FIELD_ICONS[field],
      label: t(`common.fields.${field}`),
      value,
      isManual: version.manual && value !== '',
      isHighlighted: isSuggestedAfter(version, openedAt) && value !== '',
      onPress: getEditHandler(field),
    };
  }

  function renderTextTile(field: DetailTextField): ReactNode {
    const value = container[field];
    const valueText = field === 'title' && value ? formatTitle(value, t) : value;
    return (
      <ValueTile {...getTileProps(field, valueText)}>
        {candidates && !container.deleted && (
          <View style={styles.chips}>
            <CandidateChips
              field={field}
              candidates={candidates[field]}
              currentText={value}
              onSelect={(candidate) => onSelectCandidate(field, candidate)}
            />
          </View>
        )}
      </ValueTile>
    );
  }

  return (
    <View style={styles.tiles}>
      <LocationTile location={container} onPress={getEditHandler('location')} />
      <Card style={styles.grid}>
        {renderTextTile('title')}
        <View style={styles.row}>
          {renderTextTile('docType')}
          {renderTextTile('propertyName')}
        </View>
        <ValueTile
          {...getTileProps('dateSpan', formatDateSpan(container))}
          detail={formatDateSpan(container, formatEraDate)}
        />
        <View style={styles.row}>
          <ValueTile
            icon={isUndecided ? 'flag-outline' : 'checkmark-circle-outline'}
            tone={isUndecided ? 'warning' : 'success'}
            label={t('common.fields.status')}
            value={t(`common.statuses.${container.status}`)}
            onPress={getEditHandler('status')}
          />
          <ValueTile
            icon="eye-outline"
            label={t('record.lastSeen')}
            value={container.lastSeenAt ? formatDate(container.lastSeenAt) : ''}
            placeholder={t('record.neverSeen')}
          />
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: SPACING.sm },
  // The gaps show the grid's colour as lines, wherever a row wraps.
  grid: { overflow: 'hidden', gap: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: StyleSheet.hairlineWidth },
  chips: { paddingHorizontal: SPACING.md },
}));
