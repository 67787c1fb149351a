import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { searchContainers } from '@/services/search/searchContainers';
import { readEntities } from '@/test/support/readEntities';
import { openSqliteConnection } from '@/test/support/sqliteConnection';
import { createTestRegister } from '@/test/support/testRegister';

// Written by release 1.0.0. Never regenerate it.
const FIXTURE_PATH = 'test/fixtures/register/version-5.db.gz';
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

let directory;
let register;
beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'tanafuda-register-'));
  const path = join(directory, 'register.db');
  writeFileSync(path, gunzipSync(readFileSync(FIXTURE_PATH)));
  register = await createTestRegister({ openDatabase: async () => openSqliteConnection(path) });
});
afterEach(async () => {
  await register.database.close();
  rmSync(directory, { recursive: true });
});

it('migrates a released register to the schema of a new one', async () => {
  const newRegister = await createTestRegister();

  expect(await register.database.query(SCHEMA_QUERY)).toEqual(
    await newRegister.database.query(SCHEMA_QUERY),
  );
});

it('keeps the containers of a released register', async () => {
  expect((await readEntities(register.database)).container).toMatchObject([
    { labelNo: 'D-000001', title: '建物賃貸借契約書', shelf: '007', yearTo: '2023-03-31' },
    { labelNo: 'D-000002', undecidedReason: 'sealed_envelope' },
    { labelNo: 'D-000003', deleted: true },
  ]);
});

it('finds a record by the search text that the release stored', async () => {
  const { results } = await searchContainers(register.database, { query: '302号室 高橋' });

  expect(results).toMatchObject([{ labelNo: 'D-000001' }]);
});
