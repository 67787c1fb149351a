import type { review as english } from '../en/review';
import type { JapaneseMessages } from '../messageTypes';

export const review: JapaneseMessages<typeof english> = {};
