import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

import type { IdGenerator } from '../appServices';

const RANDOM_BYTE_COUNT = 16;

/** Version 7 ids are ordered by time, so a bulk write appends to the indexes instead of scattering. */
export const idGenerator: IdGenerator = {
  createUuid: () => createUuidV7({ random: getRandomValues(new Uint8Array(RANDOM_BYTE_COUNT)) }),
};
