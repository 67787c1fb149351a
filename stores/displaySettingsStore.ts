import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { LANGUAGES } from '@/locales/languages';
import type { KeyValueStorage } from '@/services/appServices';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

const languageSchema = z.enum(LANGUAGE_SETTINGS).catch('system');
const appearanceSchema = z.enum(APPEARANCE_SETTINGS).catch('system');

export interface DisplaySettings {
  language: z.infer<typeof languageSchema>;
  appearance: z.infer<typeof appearanceSchema>;
}

export interface DisplaySettingsState extends DisplaySettings {
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  saveSetting<Key extends keyof DisplaySettings>(
    key: Key,
    value: DisplaySettings[Key],
  ): Promise<void>;
}

export type DisplaySettingsStore = StoreApi<DisplaySettingsState>;

export function createDisplaySettingsStore(preferences: KeyValueStorage): DisplaySettingsStore {
  // An unreadable setting must not stop the app from starting; the device's own then applies.
  const readSetting = (key: keyof DisplaySettings): Promise<string | null> =>
    preferences.getItem(key).catch(() => null);

  return createStore((set) => ({
    language: 'system',
    appearance: 'system',
    isLoaded: false,
    loadSettings: async () =>
      set({
        language: languageSchema.parse(await readSetting('language')),
        appearance: appearanceSchema.parse(await readSetting('appearance')),
        isLoaded: true,
      }),
    saveSetting: async (key, value) => {
      await preferences.setItem(key, value);
      set({ [key]: value });
    },
  }));
}
