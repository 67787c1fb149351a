import {
  DEFAULT_SHEET_LAYOUT,
  type SheetLayout,
  sheetLayoutSchema,
} from '@/domain/labels/labelGeometry';

import type { KeyValueStorage } from '../appServices';

const PREFERENCE_KEY = 'labelSheetLayout';

export async function readSheetLayout(preferences: KeyValueStorage): Promise<SheetLayout> {
  const json = await preferences.getItem(PREFERENCE_KEY);
  return sheetLayoutSchema.catch(DEFAULT_SHEET_LAYOUT).parse(JSON.parse(json ?? 'null'));
}

export function writeSheetLayout(preferences: KeyValueStorage, layout: SheetLayout): Promise<void> {
  return preferences.setItem(PREFERENCE_KEY, JSON.stringify(layout));
}
