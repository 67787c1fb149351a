import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import type { Photo } from '@/services/photos/photoQueries';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

export interface PhotoStripProps {
  photos: readonly Photo[];
  /** Shown on the add button while there is no photo. */
  emptyTitle: string;
  emptyMessage: string;
  onAdd?: () => void;
  onSelect: (index: number) => void;
}

export function PhotoStrip(props: PhotoStripProps): ReactNode {
  const { photos, emptyTitle, emptyMessage, onAdd, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isEmpty = photos.length === 0;

  const addButton = onAdd && (
    <Pressable
      role="button"
      aria-label={isEmpty ? emptyTitle : t('capture.photos.add')}
      onPress={() => onAdd()}
      style={({ pressed }) => [
        styles.addButton,
        isEmpty ? styles.wideButton : styles.tileButton,
        pressed && styles.pressed,
      ]}
    >
      <Icon name="camera-outline" size={24} color={colors.primary.text} />
      {isEmpty ? (
        <View style={styles.lines}>
          <AppText variant="label" tone="primary">
            {emptyTitle}
          </AppText>
          <AppText variant="caption" tone="muted">
            {emptyMessage}
          </AppText>
        </View>
      ) : (
        <AppText variant="caption" tone="primary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('capture.photos.add')}
        </AppText>
      )}
    </Pressable>
  );

  if (isEmpty) return addButton;
  return (
    <FlatList
      horizontal
      data={photos}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={addButton}
      renderItem={({ item, index }) => (
        <PhotoThumbnail photo={item} index={index} onPress={() => onSelect(index)} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACING.md },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  addButton: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary.accent,
  },
  wideButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.sm,
  },
  tileButton: {
    height: THUMBNAIL_SIZE.height,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  pressed: { backgroundColor: colors.primary.tint },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
