import type { backup as english } from '../en/backup';
import type { JapaneseMessages } from '../messageTypes';

export const backup: JapaneseMessages<typeof english> = {};
