import { backup } from './backup';
import { capture } from './capture';
import { common } from './common';
import { exporting } from './exporting';
import { importing } from './importing';
import { labels } from './labels';
import { record } from './record';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { stocktake } from './stocktake';
import { storeroom } from './storeroom';
import { sync } from './sync';

export const ja = {
  backup,
  capture,
  common,
  exporting,
  importing,
  labels,
  record,
  review,
  search,
  settings,
  stocktake,
  storeroom,
  sync,
};
