import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Photo } from '@/services/photos/photoQueries';

interface PhotoImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photo: Photo;
}

export function PhotoImage({ photo, ...imageProps }: PhotoImageProps): ReactNode {
  const { photoStorage } = useRuntime().services;
  // The default policy copies the image to a disk cache, where it would outlive its removal.
  return (
    <Image
      {...imageProps}
      source={{ uri: photoStorage.getUri(photo.fileName) }}
      cachePolicy="memory"
      recyclingKey={photo.id}
    />
  );
}
