import type { storeroom as english } from '../en/storeroom';
import type { JapaneseMessages } from '../messageTypes';

export const storeroom: JapaneseMessages<typeof english> = {};
