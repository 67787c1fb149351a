import type { DatabaseName } from '../appServices';
import type { SqlConnection } from '../database/sqlTypes';
import { openExpoSqliteConnection } from './expoSqliteConnection';
import { runFileOperation } from './fileOperations';
import { ensurePrivateDirectory } from './privateDirectory';

export async function openDatabase(name: DatabaseName): Promise<SqlConnection> {
  if (name === 'register') {
    // plugins/withAndroidBackupRules.ts names this file in expo-sqlite's default directory.
    return openExpoSqliteConnection('register.db');
  }
  const directory = await runFileOperation(ensurePrivateDirectory);
  return openExpoSqliteConnection('private.db', directory.uri);
}
