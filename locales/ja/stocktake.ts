import type { stocktake as english } from '../en/stocktake';
import type { JapaneseMessages } from '../messageTypes';

export const stocktake: JapaneseMessages<typeof english> = {};
