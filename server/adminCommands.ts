import { createAccessKey, listAccessKeys, revokeAccessKey } from './accessKeys';
import type { SqlExecutor } from './database';
import { rotateDatabaseId } from './syncStore';

/** Resolves to the text to print. */
export type AdminCommand = (database: SqlExecutor) => Promise<string>;

const USAGE = `Usage: npm run server:admin -- COMMAND

  create-key DEVICE_NAME   Create an access key and print it once
  list-keys                List the keys' ids and device names
  revoke-key KEY_ID        Refuse a key from its next request on
  rotate-database-id       Run after restoring a dump`;

const DEVICE_NAME_PATTERN = /^\P{Cc}{1,100}$/u;

async function createKey(database: SqlExecutor, deviceName: string): Promise<string> {
  if (!DEVICE_NAME_PATTERN.test(deviceName)) {
    throw new Error('DEVICE_NAME must have 1 to 100 characters and no control character');
  }
  const accessKey = await createAccessKey(database, deviceName);
  return `Access key for ${deviceName}. It is shown only this once:\n${accessKey}`;
}

async function listKeys(database: SqlExecutor): Promise<string> {
  const lines = (await listAccessKeys(database)).map(({ id, createdAt, revokedAt, deviceName }) =>
    [id, createdAt.toISOString(), revokedAt ? 'revoked' : 'active ', deviceName].join('  '),
  );
  return lines.join('\n') || 'There is no access key. Create one with create-key.';
}

async function revokeKey(database: SqlExecutor, keyId: string): Promise<string> {
  if (!(await revokeAccessKey(database, keyId))) {
    throw new Error('No access key has this KEY_ID. list-keys prints the ids.');
  }
  return `Revoked the access key ${keyId}.`;
}

async function rotateId(database: SqlExecutor): Promise<string> {
  const { databaseId } = await rotateDatabaseId(database);
  return `databaseId is now ${databaseId}. Each device will ask to send its records again.
A restored dump also restores its access keys: check them with list-keys.`;
}

/** Throws the usage text for an unknown command or a wrong number of arguments. */
export function parseAdminCommand([name, argument, ...extraArguments]: string[]): AdminCommand {
  if (argument === undefined) {
    if (name === 'list-keys') return listKeys;
    if (name === 'rotate-database-id') return rotateId;
  } else if (extraArguments.length === 0) {
    if (name === 'create-key') return (database) => createKey(database, argument.trim());
    if (name === 'revoke-key') return (database) => revokeKey(database, argument);
  }
  throw new Error(USAGE);
}
