import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePhotoServices } from '@/contexts/PhotoContext';
import { useAction } from '@/hooks/useAction';
import type { Photo } from '@/services/photos/photoQueries';
import { requestConfirmation } from '@/stores/dialogStore';

import { DarkOverlay } from '../camera/DarkOverlay';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { photoLibrary } = usePhotoServices();
  const pagerRef = useRef<FlatList<Photo>>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [showsText, setShowsText] = useState(false);
  const retryReading = useAction(photoLibrary.retryReading);
  const removePhoto = useAction(async (photoId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('capture.photos.removeTitle'),
      message: t('capture.photos.removeMessage'),
      confirmLabel: t('capture.photos.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await photoLibrary.removePhoto(photoId);
    if (photos.length === 1) onClose();
  });

  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const isTextVisible = showsText && photo.readState === 'read';

  function showPhoto(targetIndex: number): void {
    setSelectedIndex(targetIndex);
    pagerRef.current?.scrollToIndex({ index: targetIndex, animated: false });
  }

  return (
    <DarkOverlay
      title={t('capture.photos.viewerTitle', { number: index + 1, total: photos.length })}
      onClose={onClose}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t('capture.photos.remove')}
          onPress={() => removePhoto.run(photo.id)}
        />
      }
    >
      {isTextVisible ? (
        <ScrollView contentContainerStyle={styles.text}>
          <AppText selectable tone={photo.ocrText ? 'default' : 'muted'}>
            {photo.ocrText || t('capture.photos.noText')}
          </AppText>
        </ScrollView>
      ) : (
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          initialIndex={index}
          onIndexChange={setSelectedIndex}
        />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('capture.photos.previous')}
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <View style={styles.mainControl}>
          {photo.readState === 'unread' && (
            <Notice tone="primary" message={t('capture.photos.reading')} />
          )}
          {photo.readState === 'failed' && (
            <Button
              variant="outline"
              icon="refresh"
              label={t('capture.photos.retry')}
              onPress={() => retryReading.run(photo.id)}
            />
          )}
          {photo.readState === 'read' && (
            <Button
              variant="outline"
              icon={showsText ? 'image-outline' : 'document-text-outline'}
              label={t(showsText ? 'capture.photos.showPhoto' : 'capture.photos.showText')}
              onPress={() => setShowsText(!showsText)}
            />
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('capture.photos.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.row },
  mainControl: { flex: 1 },
});
