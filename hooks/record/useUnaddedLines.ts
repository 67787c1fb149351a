import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { PHOTO_QUERY_KEY } from '@/contexts/PhotoContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { selectNewLineTexts } from '@/domain/capture/photoSuggestions';
import { listDismissedLines } from '@/services/photos/photoQueries';

import type { ContainerWithLines } from './useContainer';

/** The `suggestedTexts` that the record neither has nor has had. */
export function useUnaddedLines(
  { container, lines }: ContainerWithLines,
  suggestedTexts: readonly string[],
): string[] {
  const { privateDatabase } = useRuntime();
  const { data: dismissedTexts } = useQuery({
    queryKey: [PHOTO_QUERY_KEY, container.id, 'dismissedLines'],
    queryFn: () => listDismissedLines(privateDatabase, container.id),
    gcTime: 0,
  });

  return useMemo(() => {
    if (!dismissedTexts) return [];
    return selectNewLineTexts(suggestedTexts, [
      ...lines.map(({ text }) => text),
      ...dismissedTexts,
    ]);
  }, [suggestedTexts, lines, dismissedTexts]);
}
