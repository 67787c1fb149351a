import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import type { SqlExecutor } from '@/server/database';
import { spawnProgram } from '@/test/support/postgresServerProcess';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 60_000;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting until ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function runToExit(commandArguments: string[], environment: Record<string, string>) {
  const program = spawnProgram(commandArguments, environment);
  return { exitCode: await program.exitCode, output: program.getOutput() };
}

/** Keeps the locks of `sql` until the returned function rolls it back. */
export async function holdTransaction(databaseUrl: string, sql: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; ${sql}`);
  return () => client.end();
}

/** Holds the next push at its INSERT, inside its transaction. Pulls go on. */
export function blockEntityWrites(databaseUrl: string) {
  return holdTransaction(databaseUrl, 'LOCK TABLE entities IN SHARE MODE');
}

export async function waitForBlockedPush(database: SqlExecutor) {
  let backends: { pid: number; applicationName: string }[] = [];
  await waitUntil(async () => {
    backends = await database.query(
      `SELECT pid, application_name AS "applicationName" FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event = 'relation'
         AND query LIKE 'INSERT INTO entities%'`,
    );
    return backends.length > 0;
  });
  return backends[0];
}
