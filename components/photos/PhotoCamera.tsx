import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CAMERA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useReadFeedback } from '@/hooks/photos/useReadFeedback';
import { useShutter } from '@/hooks/photos/useShutter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CameraHandle } from '@/services/appServices';
import type { Photo } from '@/services/photos/photoQueries';

import type { CameraFeedback } from '../camera/CameraGuide';
import { CameraViewport } from '../camera/CameraViewport';
import { DarkOverlay } from '../camera/DarkOverlay';
import { Button } from '../ui/Button';
import { PhotoThumbnail } from './PhotoThumbnail';

const SHUTTER_SIZE = 76;

interface PhotoCameraProps {
  containerId: string;
  photos: readonly Photo[];
  onSelect: (index: number) => void;
  onClose: () => void;
}

/**
 * A full screen, because iOS crops the picture to the preview and a page needs a tall one. Leaving
 * loses a picture that is being taken, so only Close, the exit from a hung camera, works then.
 */
export function PhotoCamera({
  containerId,
  photos,
  onSelect,
  onClose,
}: PhotoCameraProps): ReactNode {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [earlierPhotoIds] = useState(() => new Set(photos.map(({ id }) => id)));
  const shutter = useShutter(containerId, cameraRef);
  const lastPhoto = photos.at(-1);
  const readFeedback = useReadFeedback(
    lastPhoto && !earlierPhotoIds.has(lastPhoto.id) ? lastPhoto : undefined,
  );
  const feedback: CameraFeedback | null = shutter.isStorageFull
    ? { tone: 'error', message: t('capture.photos.notSavedStorageFull') }
    : readFeedback;
  const isShutterDisabled = !isReady || shutter.isRunning;
  useAnnouncement(feedback?.message);

  return (
    <DarkOverlay
      title={
        lastPhoto
          ? t('capture.photos.cameraTitle', { count: photos.length })
          : t('capture.takePhotos')
      }
      onClose={onClose}
    >
      <CameraViewport
        subject="page"
        hint={t('capture.photos.hint')}
        feedback={feedback}
        cameraRef={cameraRef}
        onReady={() => setIsReady(true)}
        style={styles.viewport}
      />
      <View style={styles.controls}>
        <View style={styles.side}>
          {lastPhoto && (
            <PhotoThumbnail
              photo={lastPhoto}
              index={photos.length - 1}
              onPress={() => {
                if (!shutter.isRunning) onSelect(photos.length - 1);
              }}
            />
          )}
        </View>
        <Pressable
          role="button"
          aria-label={t('capture.photos.shutter')}
          disabled={isShutterDisabled}
          onPress={() => shutter.run()}
          style={({ pressed }) => [styles.ring, (pressed || isShutterDisabled) && styles.dimmed]}
        >
          <View style={styles.disc} />
        </Pressable>
        <View style={styles.side}>
          <Button
            variant={lastPhoto ? 'primary' : 'text'}
            label={t('common.done')}
            isDisabled={shutter.isRunning}
            onPress={onClose}
          />
        </View>
      </View>
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  side: { flex: 1, alignItems: 'center' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: CAMERA_COLORS.text,
  },
  disc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: CAMERA_COLORS.text },
  dimmed: { opacity: 0.4 },
});
