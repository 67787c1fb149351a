import { CREATE_RECORD_TABLES } from './001-records';
import { CREATE_SYNC_TABLES } from './002-sync';
import { CREATE_STOCKTAKE_TABLES } from './003-stocktakes';
import { CREATE_IMPORT_TABLES } from './004-imports';
import { CREATE_BACKUP_TABLE } from './005-backup';

/** Append only: a released migration never changes. */
export const REGISTER_MIGRATIONS: readonly string[] = [
  CREATE_RECORD_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_STOCKTAKE_TABLES,
  CREATE_IMPORT_TABLES,
  CREATE_BACKUP_TABLE,
];
