import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PHOTO_QUERY_KEY } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { collectSuggestions, type PhotoSuggestions } from '@/domain/capture/photoSuggestions';
import { countFieldValues } from '@/services/containers/fieldValueQueries';
import { listPhotos, type Photo } from '@/services/photos/photoQueries';

import { useRegisterQuery } from '../useRegisterQuery';

export interface ReadPhotoSuggestions extends PhotoSuggestions {
  /** The photos that the suggestions come from. */
  readPhotoIds: string[];
  /** When the last of them was taken; `''` when there is none. */
  lastTakenAt: string;
}

function usePhotoQuery<Data>(
  containerId: string,
  select: (photos: Photo[]) => Data,
): UseQueryResult<Data> {
  const { privateDatabase } = useRuntime();
  return useQuery({
    queryKey: [PHOTO_QUERY_KEY, containerId],
    queryFn: () => listPhotos(privateDatabase, containerId),
    select,
  });
}

function selectReadPhotos(photos: Photo[]): Photo[] {
  return photos.filter(({ readState }) => readState === 'read');
}

export function usePhotos(containerId: string): UseQueryResult<Photo[]> {
  return usePhotoQuery(containerId, (photos) => photos);
}

export function usePhotoSuggestions(containerId: string): ReadPhotoSuggestions {
  const readPhotos = usePhotoQuery(containerId, selectReadPhotos).data;
  const hasPhotos = usePhotoQuery(containerId, (photos) => photos.length > 0).data ?? false;
  // A register can have thousands of names, which a record without photos never needs.
  const { data: knownNames, isPending } = useRegisterQuery(
    ['propertyNames', hasPhotos],
    async (database) =>
      hasPhotos ? (await countFieldValues(database, 'propertyName')).map(({ value }) => value) : [],
  );

  return useMemo(() => {
    // Waiting for the names avoids analysing every page twice.
    const photos = isPending ? [] : (readPhotos ?? []);
    const pageTexts = photos.map(({ ocrText }) => ocrText);
    return {
      ...collectSuggestions(pageTexts, knownNames),
      readPhotoIds: photos.map(({ id }) => id),
      lastTakenAt: photos.at(-1)?.takenAt ?? '',
    };
  }, [readPhotos, knownNames, isPending]);
}
