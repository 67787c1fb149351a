import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';
import { FIRST_SHELF, seedShelves } from '@/test/support/testStocktake';

import { findContainerById } from '../containers/containerQueries';
import { moveContainers, renameLocation } from './locationCommands';
import { listContainersInScope, listSites } from './locationQueries';

it('does not move a container that was deleted after its selection', async () => {
  const register = await createTestRegister();
  const { lease } = await seedShelves(register);
  await editContainer(register, lease.id, { deleted: true });

  const revisions = await register.write((transaction) =>
    moveContainers(transaction, [lease.id], { site: 'Annex' }),
  );

  expect(revisions).toEqual([]);
});

it('renames a shelf in its own site only', async () => {
  const register = await createTestRegister();
  const { lease } = await seedShelves(register);
  const other = await addContainer(register, { ...FIRST_SHELF, site: 'Warehouse B' });

  await register.write((transaction) => renameLocation(transaction, FIRST_SHELF, 'Rack 1'));

  expect(await findContainerById(register.database, lease.id)).toMatchObject({ shelf: 'Rack 1' });
  expect(await findContainerById(register.database, other.id)).toEqual(other);
});

it('keeps shelves and positions when a site is merged', async () => {
  const register = await createTestRegister();
  const { lease } = await seedShelves(register);

  await register.write((transaction) =>
    renameLocation(transaction, { site: 'Warehouse A', shelf: null }, 'Warehouse B'),
  );

  expect(await listSites(register.database)).toEqual([
    { site: 'Warehouse B', shelfCount: 2, containerCount: 4 },
  ]);
  expect(await findContainerById(register.database, lease.id)).toMatchObject({ position: 'Top' });
});

it('lists a site by shelf and position in natural order', async () => {
  const register = await createTestRegister();
  await addContainer(register, { shelf: '棚10', position: '1段目' });
  await addContainer(register, { shelf: '棚2', position: '10段目' });
  await addContainer(register, { shelf: '棚2', position: '9段目' });

  const rows = await listContainersInScope(register.database, { site: 'Warehouse A', shelf: null });

  expect(rows.map(({ labelNo }) => labelNo)).toEqual(['D-000003', 'D-000002', 'D-000001']);
});
