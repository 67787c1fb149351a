import { screen } from '@testing-library/react-native';

import { listContainersInScope } from '@/services/locations/locationQueries';
import type { Register } from '@/services/register/registerTypes';
import { openTab, tap } from '@/test/support/captureSteps';
import { advanceTime, renderApp, type RenderedApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';
import { seedShelves, startTestStocktake } from '@/test/support/testStocktake';

async function openLocations(seed: (register: Register) => Promise<unknown> = seedShelves) {
  const app = await renderApp({ seed });
  await tap('Locations');
  return app;
}

async function listSiteContainers(app: RenderedApp, site: string) {
  return listContainersInScope((await app.openRegister()).database, { site, shelf: null });
}

it('lists the shelves of a site in natural order, with counts', async () => {
  await openLocations(async (register) => {
    for (const shelf of ['棚10', '棚2', '棚2']) await addContainer(register, { shelf });
  });

  await tap('Warehouse A, 2 shelves · 3 containers');

  const rows = screen.getAllByRole('button', { name: /^棚/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName('棚2, 2 containers');
});

it('offers Capture after the last container is deleted', async () => {
  await openLocations((register) => addContainer(register, { shelf: 'Shelf 1' }));
  for (const name of [/^Warehouse A,/, /^Shelf 1,/, /^D-000001/]) await tap(name);
  for (const name of ['More actions', 'Delete record', 'Delete']) await tap(name);

  await tap('Back to the list');
  await tap('Back to the list');

  expect(screen.getByText('No locations yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Capture a container' })).toBeOnTheScreen();
});

describe('renaming', () => {
  async function requestMerge() {
    await tap(/^Warehouse A,/);
    await tap('Rename site');
    await tap('Warehouse B');
    await tap('Merge');
  }

  async function confirmDialog(app: RenderedApp, name: string) {
    await app.user.press(screen.getAllByRole('button', { name }).at(-1)!);
    await advanceTime();
  }

  it('states the count before it merges two sites', async () => {
    const app = await openLocations();

    await requestMerge();

    expect(screen.getByText('3 containers join the 1 already in “Warehouse B”.')).toBeOnTheScreen();
    expect(await listSiteContainers(app, 'Warehouse A')).toHaveLength(3);
  });

  it('merges two sites', async () => {
    const app = await openLocations();
    await requestMerge();

    await confirmDialog(app, 'Merge');

    expect(await screen.findByLabelText('Warehouse B, 2 shelves · 4 containers')).toBeOnTheScreen();
  });

  it('separates merged sites with Undo', async () => {
    const app = await openLocations();
    await requestMerge();
    await confirmDialog(app, 'Merge');

    await tap('Undo');

    expect(await screen.findByLabelText('Warehouse B, 1 container')).toBeOnTheScreen();
  });

  it('stops Capture from prefilling the old name', async () => {
    const app = await openLocations();
    await app.services.preferences.setItem('lastSite', 'Warehouse A');
    await requestMerge();
    await confirmDialog(app, 'Merge');

    await openTab('Capture');
    await tap('Next');

    expect(await screen.findByLabelText('Site')).toHaveDisplayValue('');
  });

  it('renames a shelf', async () => {
    const app = await openLocations();
    for (const name of [/^Warehouse A,/, /^Shelf 1,/, 'Rename shelf']) await tap(name);
    await app.user.type(screen.getByLabelText('New name'), 'a');

    await tap('Rename');
    await confirmDialog(app, 'Rename');

    expect(await screen.findByLabelText('Shelf 1a, 2 containers')).toBeOnTheScreen();
  });

  it('is refused during a stocktake of the location', async () => {
    await openLocations(async (register) => {
      await seedShelves(register);
      await startTestStocktake(register);
    });

    await requestMerge();

    expect(screen.getByRole('alert')).toHaveTextContent(/Finish or delete the stocktake/);
  });
});

describe('moving a whole shelf', () => {
  async function chooseDestination() {
    const app = await openLocations();
    for (const name of [/^Warehouse A,/, /^Shelf 1,/, 'Move all']) await tap(name);
    await app.user.type(screen.getByLabelText('Site'), 'Annex');
    return app;
  }

  async function listMovedPositions(app: RenderedApp) {
    return (await listSiteContainers(app, 'Annex')).map(({ position }) => position);
  }

  it('keeps the positions by default', async () => {
    const app = await chooseDestination();

    await tap('Move 2 containers');

    expect(await listMovedPositions(app)).toEqual(['', 'Top']);
  });

  it('clears the positions on request', async () => {
    const app = await chooseDestination();
    await app.user.press(screen.getByRole('radio', { name: 'Clear their positions' }));

    await tap('Move 2 containers');

    expect(await listMovedPositions(app)).toEqual(['', '']);
  });

  it('returns the containers with Undo', async () => {
    await chooseDestination();
    await tap('Move 2 containers');
    await screen.findByText('Nothing is kept here now');

    await tap('Undo');

    expect(await screen.findByLabelText(/Lease, Warehouse A › Shelf 1 › Top/)).toBeOnTheScreen();
  });

  it('moves nothing when the write fails', async () => {
    const app = await chooseDestination();
    app.services.databases.interceptStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('disk I/O error');
    };

    await tap('Move 2 containers');

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Annex');
    expect(await listMovedPositions(app)).toEqual([]);
  });
});

describe('moving scanned containers', () => {
  async function scanLabels(labelNos: string[]) {
    const app = await openLocations();
    await tap('Move containers');
    for (const labelNo of labelNos) await app.scanCode(labelNo);
    return app;
  }

  it('moves the containers that remain in the list', async () => {
    const app = await scanLabels(['D-000001', 'D-000002', 'D-000003']);
    await tap('Remove D-000002');

    for (const name of ['Next', 'Warehouse B', 'Move 2 containers']) await tap(name);

    expect(await listSiteContainers(app, 'Warehouse A')).toMatchObject([{ labelNo: 'D-000002' }]);
  });

  it('does not list an unregistered label', async () => {
    await scanLabels(['D-000900']);

    expect(screen.getByText('D-000900 is not registered')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('requires a site', async () => {
    await scanLabels(['D-000001']);

    for (const name of ['Next', 'Move 1 container']) await tap(name);

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  it('asks before the scans are discarded', async () => {
    await scanLabels(['D-000001']);

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
