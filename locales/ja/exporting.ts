import type { exporting as english } from '../en/exporting';
import type { JapaneseMessages } from '../messageTypes';

export const exporting: JapaneseMessages<typeof english> = {};
