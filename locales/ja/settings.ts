import type { settings as english } from '../en/settings';
import type { JapaneseMessages } from '../messageTypes';

export const settings: JapaneseMessages<typeof english> = {};
