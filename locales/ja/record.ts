import type { record as english } from '../en/record';
import type { JapaneseMessages } from '../messageTypes';

export const record: JapaneseMessages<typeof english> = {};
