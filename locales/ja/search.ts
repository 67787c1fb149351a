import type { search as english } from '../en/search';
import type { JapaneseMessages } from '../messageTypes';

export const search: JapaneseMessages<typeof english> = {};
