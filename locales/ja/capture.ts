import type { capture as english } from '../en/capture';
import type { JapaneseMessages } from '../messageTypes';

export const capture: JapaneseMessages<typeof english> = {};
