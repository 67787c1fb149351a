import { storeSampleContainers } from '@/dev/sampleData/generateContainers';
import { openSqliteConnection, recordStatements } from '@/test/support/sqliteConnection';
import { createTestRegister } from '@/test/support/testRegister';
import { setUpStocktake, startTestStocktake } from '@/test/support/testStocktake';

import { countMissingContainers } from './missingContainers';
import { findLatestItem, findStocktake, listStocktakeItems } from './stocktakeQueries';

it('resumes the stocktake in progress for the same shelf', async () => {
  const { register, stocktake } = await setUpStocktake();

  expect((await startTestStocktake(register)).id).toBe(stocktake.id);
});

it('tells the containers without a shelf from the whole site', async () => {
  const { register } = await setUpStocktake({ site: 'Warehouse A', shelf: null });

  const stocktake = await startTestStocktake(register, { site: 'Warehouse A', shelf: '' });

  expect(await stocktake.listItems()).toEqual([]);
});

it('reads no whole table for a scan and the screen after it', async () => {
  const statements: string[] = [];
  const connection = openSqliteConnection();
  const register = await createTestRegister({
    openDatabase: async () => recordStatements(connection, (sql) => statements.push(sql)),
  });
  await storeSampleContainers(register, { containerCount: 20 });
  const { id, scanLabel } = await startTestStocktake(register, { site: '第一倉庫', shelf: null });
  statements.length = 0;

  await scanLabel('D-000001');
  await findStocktake(register.database, id);
  await findLatestItem(register.database, id);
  await listStocktakeItems(register.database, id, ['missing'], 30);
  await countMissingContainers(register.database);

  for (const sql of statements) {
    const parameters = sql.match(/\?/g)?.map(() => null);
    const plan = await connection.query<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /^SCAN (containers|stocktake_items)\b|\((stocktakeId|deleted)=\?\)\n.*TEMP B-TREE/m,
    );
  }
});
