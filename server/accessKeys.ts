import { createHash, randomBytes } from 'node:crypto';

import type { SqlExecutor } from './database';

const KEY_BYTE_COUNT = 32;

export interface AccessKeyRecord {
  id: string;
  deviceName: string;
  createdAt: Date;
  revokedAt: Date | null;
}

/** A key is 256 random bits, so it needs neither a salt nor a slow hash. */
function hashAccessKey(accessKey: string): Buffer {
  return createHash('sha256').update(accessKey).digest();
}

/** Returns the only copy of the key. */
export async function createAccessKey(database: SqlExecutor, deviceName: string): Promise<string> {
  const accessKey = randomBytes(KEY_BYTE_COUNT).toString('base64url');
  await database.query('INSERT INTO access_keys (device_name, key_hash) VALUES ($1, $2)', [
    deviceName,
    hashAccessKey(accessKey),
  ]);
  return accessKey;
}

export function listAccessKeys(database: SqlExecutor): Promise<AccessKeyRecord[]> {
  return database.query<AccessKeyRecord>(
    `SELECT id, device_name AS "deviceName", created_at AS "createdAt", revoked_at AS "revokedAt"
     FROM access_keys ORDER BY created_at`,
  );
}

/** Returns false when no key has `keyId`. */
export async function revokeAccessKey(database: SqlExecutor, keyId: string): Promise<boolean> {
  const rows = await database.query(
    `UPDATE access_keys SET revoked_at = coalesce(revoked_at, now())
     WHERE id::text = $1 RETURNING id`,
    [keyId],
  );
  return rows.length > 0;
}

export async function verifyAccessKey(database: SqlExecutor, accessKey: string): Promise<boolean> {
  const rows = await database.query(
    'SELECT id FROM access_keys WHERE key_hash = $1 AND revoked_at IS NULL',
    [hashAccessKey(accessKey)],
  );
  return rows.length > 0;
}
