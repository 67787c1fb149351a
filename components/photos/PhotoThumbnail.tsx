import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { CAMERA_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Photo } from '@/services/photos/photoQueries';

import { Icon } from '../ui/Icon';
import { PhotoImage } from './PhotoImage';

export const THUMBNAIL_SIZE = { width: 54, height: 72 } as const;

interface PhotoThumbnailProps {
  photo: Photo;
  index: number;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, index, onPress }: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('capture.photos.photo', { number: index + 1 })}
      aria-busy={photo.readState === 'unread'}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
    >
      <PhotoImage photo={photo} contentFit="cover" style={StyleSheet.absoluteFill} />
      {photo.readState !== 'read' && (
        <View style={styles.state}>
          {photo.readState === 'unread' ? (
            <ActivityIndicator color={CAMERA_COLORS.text} />
          ) : (
            <Icon name="alert-circle" size={24} color={CAMERA_COLORS.text} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.6 },
  state: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CAMERA_COLORS.surround,
  },
}));
