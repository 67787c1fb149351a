import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface PostgresDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `The tests need PostgreSQL at ${client.host}:${client.port}. Start it, or set ` +
        `TEST_DATABASE_URL to a role that may create databases. ${String(error)}`,
    );
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** An empty database with a random name, on the server at `TEST_DATABASE_URL`. */
export async function createPostgresDatabase(encoding = 'UTF8'): Promise<PostgresDatabase> {
  const name = `tanafuda_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`,
  );
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runAdminStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
