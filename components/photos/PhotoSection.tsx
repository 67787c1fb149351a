import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePhotoServices } from '@/contexts/PhotoContext';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useReadFeedback } from '@/hooks/photos/useReadFeedback';
import { useAction } from '@/hooks/useAction';
import type { Photo } from '@/services/photos/photoQueries';

import { Notice } from '../ui/Notice';
import { PhotoCamera } from './PhotoCamera';
import { PhotoStrip, type PhotoStripProps } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';

interface PhotoSectionProps extends Pick<PhotoStripProps, 'emptyTitle' | 'emptyMessage'> {
  containerId: string;
  canAddPhotos: boolean;
  isCameraInitiallyOpen?: boolean;
  /** Reports a read that failed or found nothing only for a photo taken at this time or later. */
  noticeStartTime?: string;
}

/** Says that reading is in progress, or that it gave nothing. A success shows in the fields. */
function ReadNotice({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const retryReading = useAction(usePhotoServices().photoLibrary.retryReading);
  const feedback = useReadFeedback(photo);
  if (!feedback || feedback.tone === 'success') return null;
  const retry = { label: t('capture.photos.retry'), onPress: () => retryReading.run(photo.id) };
  return <Notice {...feedback} action={photo.readState === 'failed' ? retry : undefined} />;
}

/** A container's photos, with the camera and the full-screen view. */
export function PhotoSection(props: PhotoSectionProps): ReactNode {
  const { containerId, canAddPhotos, isCameraInitiallyOpen = false, noticeStartTime = '' } = props;
  const { t } = useTranslation();
  const { data: photos = [], isError, refetch } = usePhotos(containerId);
  const [isCameraOpen, setIsCameraOpen] = useState(isCameraInitiallyOpen);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const latestPhoto = photos.filter(({ takenAt }) => takenAt >= noticeStartTime).at(-1);
  const noticePhoto = photos.find(({ readState }) => readState === 'unread') ?? latestPhoto;

  return (
    <View style={styles.section}>
      <PhotoStrip
        photos={photos}
        emptyTitle={props.emptyTitle}
        emptyMessage={props.emptyMessage}
        onAdd={canAddPhotos ? () => setIsCameraOpen(true) : undefined}
        onSelect={setViewedIndex}
      />
      {isError && (
        <Notice
          tone="error"
          message={t('capture.photos.loadFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {noticePhoto && <ReadNotice photo={noticePhoto} />}
      {isCameraOpen && viewedIndex === null && (
        <PhotoCamera
          containerId={containerId}
          photos={photos}
          onSelect={setViewedIndex}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
