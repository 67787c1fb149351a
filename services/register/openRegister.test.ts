import { createContainer } from '@/domain/containers/containerChanges';
import { FakeDatabases } from '@/test/support/fakes/FakeDatabases';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { countLiveContainers } from '../containers/containerQueries';
import { getNextLabelNo } from '../labels/nextLabelNo';
import { replaceConnection } from '../sync/syncConnection';

const WRITTEN_TABLES = ['containers', 'inventory_lines', 'container_search', 'sync_ops'];

let databases;
let register;
beforeEach(async () => {
  databases = new FakeDatabases();
  register = await createTestRegister({ openDatabase: (name) => databases.open(name) });
  await register.database.transaction((executor) =>
    replaceConnection(executor, { serverUrl: 'https://sync.example', databaseId: 'database-1' }),
  );
});

const readWrittenTables = () =>
  Promise.all(WRITTEN_TABLES.map((table) => register.database.query(`SELECT * FROM ${table}`)));

const listOps = () =>
  register.database.query('SELECT entityType, payload FROM sync_ops ORDER BY sequence');

function failStatement(prefix) {
  databases.interceptStatement = (sql) => {
    if (sql.startsWith(prefix)) throw new Error('injected failure');
  };
}

describe.each(['INSERT INTO container_search', 'INSERT INTO sync_ops', 'COMMIT'])(
  'a failure of %s',
  (statementPrefix) => {
    it('stores nothing of a new container', async () => {
      failStatement(statementPrefix);

      await expect(addContainer(register, {}, ['請求書'])).rejects.toThrow('injected failure');

      expect((await readWrittenTables()).flat()).toEqual([]);
    });

    it('stores nothing of an edit', async () => {
      const container = await addContainer(register);
      const expectedRows = await readWrittenTables();
      failStatement(statementPrefix);

      await Promise.allSettled([editContainer(register, container.id, { shelf: '棚2' })]);

      expect(await readWrittenTables()).toEqual(expectedRows);
    });
  },
);

it('leaves the next number unchanged after a rollback', async () => {
  failStatement('COMMIT');

  await Promise.allSettled([addContainer(register, { labelNo: 'D-000123' })]);

  expect(await getNextLabelNo(register)).toBe('D-000001');
});

it('resolves a committed write when nextLabelNo cannot be stored', async () => {
  jest.spyOn(register.preferences, 'setItem').mockRejectedValue(new Error('injected failure'));

  await addContainer(register);

  expect(await getNextLabelNo(register)).toBe('D-000002');
});

describe('sync ops', () => {
  it('are written for each entity of a local change', async () => {
    await addContainer(register, {}, ['請求書']);

    expect(await listOps()).toMatchObject([
      { entityType: 'container' },
      { entityType: 'inventoryLine' },
    ]);
  });

  it('carry a delete as a tombstone', async () => {
    const container = await addContainer(register);

    await editContainer(register, container.id, { deleted: true });

    const [, deleteOp] = await listOps();
    expect(JSON.parse(deleteOp.payload)).toMatchObject({ id: container.id, deleted: true });
  });

  it('are not written for an edit that changes no value', async () => {
    const container = await addContainer(register, { shelf: '棚1' });

    await editContainer(register, container.id, { shelf: '棚1' });

    expect(await listOps()).toHaveLength(1);
  });

  it('are not written for a remote change', async () => {
    await register.write((transaction) => {
      const input = { id: transaction.createId(), labelNo: 'D-000001', site: '本社' };
      const container = createContainer(input, transaction.timestamp);
      return transaction.storeEntities({ container: [container] }, 'remote');
    });

    expect(await listOps()).toEqual([]);
  });
});

describe('a listener', () => {
  function throwError() {
    throw new Error('injected failure');
  }

  it('is not called after a rollback', async () => {
    const listener = jest.fn();
    register.subscribe(listener);
    failStatement('COMMIT');

    await Promise.allSettled([addContainer(register)]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('that throws does not reject the committed write', async () => {
    register.subscribe(throwError);

    await addContainer(register);

    expect(await countLiveContainers(register.database)).toBe(1);
  });

  it('that throws does not prevent the next listener from being called', async () => {
    const listener = jest.fn();
    register.subscribe(throwError);
    register.subscribe(listener);

    await Promise.allSettled([addContainer(register)]);

    expect(listener).toHaveBeenCalledWith({ hasLocalChanges: true });
  });
});
