import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBackButton } from '../useAndroidBackButton';

export interface Selection {
  /** `null` outside selection mode. */
  selectedIds: readonly string[] | null;
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. */
  toggleId(id: string): void;
}

/** The Android back button ends selection mode instead of leaving the app. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  useAndroidBackButton(() => setSelectedIds(null), useIsFocused() && selectedIds !== null);

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleId: (id) =>
      setSelectedIds((ids) =>
        ids?.includes(id) ? ids.filter((otherId) => otherId !== id) : [...(ids ?? []), id],
      ),
  };
}
