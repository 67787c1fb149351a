import type { importing as english } from '../en/importing';
import type { JapaneseMessages } from '../messageTypes';

export const importing: JapaneseMessages<typeof english> = {};
