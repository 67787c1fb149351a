import type { sync as english } from '../en/sync';
import type { JapaneseMessages } from '../messageTypes';

export const sync: JapaneseMessages<typeof english> = {};
