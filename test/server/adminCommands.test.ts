import { listAccessKeys } from '@/server/accessKeys';
import { parseAdminCommand } from '@/server/adminCommands';
import { ProtocolClient } from '@/test/contract/protocolClient';
import {
  type PostgresSyncServer,
  startPostgresSyncServer,
} from '@/test/support/postgresSyncServer';

import { runToExit } from './serverTestSupport';

let server: PostgresSyncServer;

beforeAll(async () => {
  server = await startPostgresSyncServer();
});
afterAll(() => server?.stop());

function runCommand(...commandArguments: string[]) {
  return parseAdminCommand(commandArguments)(server.database);
}

async function createKey(deviceName: string) {
  const accessKey = (await runCommand('create-key', deviceName)).split('\n')[1];
  const record = (await listAccessKeys(server.database)).find(
    (key) => key.deviceName === deviceName,
  );
  return { accessKey, id: record!.id };
}

async function getPingStatus(accessKey: string) {
  return (await new ProtocolClient({ url: server.url, accessKey }).sendRequest('/ping')).status;
}

it('prints a key that the running server accepts', async () => {
  const { output } = await runToExit(['server/admin.ts', 'create-key', '倉庫 iPhone'], {
    DATABASE_URL: server.databaseUrl,
  });

  expect(await getPingStatus(output.trim().split('\n').at(-1)!)).toBe(200);
});

it('creates keys of 256 bits', async () => {
  const { accessKey } = await createKey('length');

  expect(Buffer.from(accessKey, 'base64url')).toHaveLength(32);
});

it('stores no key in clear text', async () => {
  const { accessKey } = await createKey('hashed');

  const rows = await server.database.query(
    `SELECT access_keys::text, encode(key_hash, 'escape') FROM access_keys`,
  );

  expect(JSON.stringify(rows)).not.toContain(accessKey);
});

it('refuses a revoked key and keeps accepting the others', async () => {
  const { accessKey, id } = await createKey('lost phone');
  await getPingStatus(accessKey);

  await runCommand('revoke-key', id);

  expect(await getPingStatus(accessKey)).toBe(401);
  expect(await getPingStatus(server.accessKey)).toBe(200);
});

it('lists each key with its state and device name', async () => {
  const { id } = await createKey("O'Brien");
  await runCommand('revoke-key', id);

  expect(await runCommand('list-keys')).toMatch(new RegExp(`^${id} .* revoked  O'Brien$`, 'm'));
});

it('rotates the databaseId of the running server', async () => {
  const client = new ProtocolClient(server);
  const previousId = await client.getDatabaseId();

  await runCommand('rotate-database-id');

  expect(await client.getDatabaseId()).not.toBe(previousId);
});

it('exits with status 1 for an unknown KEY_ID', async () => {
  const result = await runToExit(['server/admin.ts', 'revoke-key', '7'], {
    DATABASE_URL: server.databaseUrl,
  });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('No access key has') });
});

it.each([' ', 'two\nlines', 'x'.repeat(101)])('refuses the device name %j', async (deviceName) => {
  await expect(runCommand('create-key', deviceName)).rejects.toThrow('DEVICE_NAME must');
});

it.each(['', 'drop', 'create-key', 'create-key two words', 'list-keys all'])(
  'answers the command line %j with the usage',
  (commandLine) => {
    expect(() => parseAdminCommand(commandLine.split(' '))).toThrow('Usage:');
  },
);
