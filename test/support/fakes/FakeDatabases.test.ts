import { FakeDatabases } from './FakeDatabases';

it('keeps committed rows and loses uncommitted ones when connections are terminated', async () => {
  const databases = new FakeDatabases();
  const connection = await databases.open('register');
  await connection.runScript(`
    CREATE TABLE items (name TEXT);
    INSERT INTO items VALUES ('committed');
    BEGIN IMMEDIATE;
    INSERT INTO items VALUES ('uncommitted');
  `);

  await databases.terminateConnections();

  const nextConnection = await databases.open('register');
  expect(await nextConnection.query('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});
