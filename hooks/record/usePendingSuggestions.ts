import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PHOTO_QUERY_KEY } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { DetailValues } from '@/domain/capture/detailFields';
import { type PhotoSuggestions, selectNewLineTexts } from '@/domain/capture/photoSuggestions';
import { getSuggestedChanges } from '@/domain/capture/recordSuggestions';
import { listDismissedLines } from '@/services/photos/photoQueries';

import type { ContainerWithLines } from './useContainer';

export interface PendingSuggestions {
  changes: Partial<DetailValues>;
  /** The suggested lines that the record neither has nor has had. */
  lineTexts: string[];
}

/** What confirming an undecided record takes from its photos. */
export function usePendingSuggestions(
  { container, lines }: ContainerWithLines,
  suggestions: PhotoSuggestions,
): PendingSuggestions {
  const { privateDatabase } = useRuntime();
  const isUndecided = container.status === 'undecided';
  const { data: dismissedTexts } = useQuery({
    queryKey: [PHOTO_QUERY_KEY, container.id, 'dismissedLines', container.updatedAt],
    queryFn: () => listDismissedLines(privateDatabase, container.id),
    enabled: isUndecided,
    gcTime: 0,
  });

  const lineTexts = useMemo(() => {
    if (!isUndecided) return [];
    const knownTexts = [...lines.map(({ text }) => text), ...(dismissedTexts ?? [])];
    return selectNewLineTexts(suggestions.lineTexts, knownTexts);
  }, [isUndecided, suggestions.lineTexts, lines, dismissedTexts]);

  return { changes: getSuggestedChanges(container, suggestions.values), lineTexts };
}
