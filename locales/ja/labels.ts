import type { labels as english } from '../en/labels';
import type { JapaneseMessages } from '../messageTypes';

export const labels: JapaneseMessages<typeof english> = {};
