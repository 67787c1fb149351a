import { createContext } from 'react';
import { useStore } from 'zustand';

import type { DisplaySettingsState, DisplaySettingsStore } from '@/stores/displaySettingsStore';

import { useRequiredContext } from './useRequiredContext';

export const DisplaySettingsContext = createContext<DisplaySettingsStore | null>(null);

export function useDisplaySettings(): DisplaySettingsState {
  return useStore(useRequiredContext(DisplaySettingsContext, 'DisplaySettingsContext'));
}
