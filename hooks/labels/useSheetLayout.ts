import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { formatErrorMessage } from '@/locales/formatMessages';
import { readSheetLayout, writeSheetLayout } from '@/services/labels/sheetLayoutPreference';
import { showToast } from '@/stores/toasts';

const QUERY_KEY = ['labelSheetLayout'];

export function useSheetLayout(): UseQueryResult<SheetLayout> {
  const { preferences } = useRuntime().services;
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => readSheetLayout(preferences) });
}

/** Returns a function that applies a layout at once and remembers it. */
export function useSheetLayoutUpdate(): (layout: SheetLayout) => void {
  const { t } = useTranslation();
  const { preferences } = useRuntime().services;
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (layout: SheetLayout) => writeSheetLayout(preferences, layout),
    onMutate: (layout) => queryClient.setQueryData(QUERY_KEY, layout),
    onError: (error) => showToast({ message: formatErrorMessage(error, t), tone: 'error' }),
  }).mutate;
}
