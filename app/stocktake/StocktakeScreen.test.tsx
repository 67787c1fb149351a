import { act, screen } from '@testing-library/react-native';

import { findContainersByLabelNos } from '@/services/containers/containerQueries';
import type { Register } from '@/services/register/registerTypes';
import { tap } from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { advanceTime, renderApp, type RenderedApp } from '@/test/support/renderApp';
import { editContainer } from '@/test/support/testRegister';
import { addRemoteContainer, seedShelves } from '@/test/support/testStocktake';

const OUT_OF_VIEW_MS = 2000;

async function openStocktake({
  scopeName = /Shelf 1/,
  seed = seedShelves as (register: Register) => Promise<unknown>,
  services = createTestServices(),
} = {}) {
  const app = await renderApp({ services, seed });
  await tap('Stocktake');
  await tap(scopeName);
  await screen.findByRole('button', { name: 'Finish' });
  return app;
}

async function finishStocktake() {
  await tap('Finish');
  await tap('Finish');
  await screen.findByRole('button', { name: 'Share report (CSV)' });
}

async function findRecord(app: RenderedApp, labelNo: string) {
  const { database } = await app.openRegister();
  return (await findContainersByLabelNos(database, [labelNo]))[0];
}

describe('scan outcomes', () => {
  it('confirms a match with a word and a haptic', async () => {
    const app = await openStocktake();

    await app.scanCode('D-000001');

    expect(screen.getByText('D-000001 found')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 2 found')).toBeOnTheScreen();
    expect(app.services.system.haptics).toEqual(['success']);
  });

  it('counts a label that is scanned again once', async () => {
    const app = await openStocktake();
    await app.scanCode('D-000001');
    await advanceTime(OUT_OF_VIEW_MS);

    await app.scanCode('D-000001');

    expect(screen.getByText('D-000001 already scanned')).toBeOnTheScreen();
    expect(screen.getByLabelText('Found 1')).toBeOnTheScreen();
  });

  it('moves a container that belongs elsewhere to this shelf with one tap', async () => {
    const app = await openStocktake();
    await app.scanCode('D-000003');

    await tap('Move here, D-000003');

    expect(screen.getByLabelText('Found 1')).toBeOnTheScreen();
    expect(await findRecord(app, 'D-000003')).toMatchObject({ shelf: 'Shelf 1' });
  });

  it('clears the position that a moved container had on its previous shelf', async () => {
    const app = await openStocktake({ scopeName: /Shelf 2/ });
    await app.scanCode('D-000001');

    await tap('Move here, D-000001');

    expect(await findRecord(app, 'D-000001')).toMatchObject({ shelf: 'Shelf 2', position: '' });
  });

  it('returns a moved container to its shelf and position with Undo', async () => {
    const app = await openStocktake({ scopeName: /Shelf 2/ });
    await app.scanCode('D-000001');
    await tap('Move here, D-000001');

    await tap('Undo');

    expect(await findRecord(app, 'D-000001')).toMatchObject({ shelf: 'Shelf 1', position: 'Top' });
  });

  it('proposes the shelf of the previous match for a move within a whole site', async () => {
    const app = await openStocktake({ scopeName: /Whole site/ });
    for (const labelNo of ['D-000003', 'D-000004']) await app.scanCode(labelNo);

    await tap('Move here, D-000004');
    await tap('Move here');

    expect(await findRecord(app, 'D-000004')).toMatchObject({
      site: 'Warehouse A',
      shelf: 'Shelf 2',
    });
  });

  it('counts an unregistered label as found after it is captured', async () => {
    const app = await openStocktake();
    await app.scanCode('D-000009');

    await tap('Register, D-000009');
    await tap('Save');

    expect(await screen.findByText('Newly registered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Found 1')).toBeOnTheScreen();
  });

  it('counts a deleted record as found after it is restored', async () => {
    const app = await openStocktake({
      seed: async (register) => {
        const { lease } = await seedShelves(register);
        await editContainer(register, lease.id, { deleted: true });
      },
    });
    await app.scanCode('D-000001');

    await tap('Restore, D-000001');

    expect(screen.getByLabelText('Found 1')).toBeOnTheScreen();
  });

  it('asks which record a shared number belongs to', async () => {
    const app = await openStocktake({
      seed: async (register) => {
        await seedShelves(register);
        await addRemoteContainer(register, { labelNo: 'D-000001', site: 'Warehouse B' });
      },
    });
    await app.scanCode('D-000001');

    await tap('Choose record, D-000001');
    await tap(/D-000001, Lease/);

    expect(screen.getByLabelText('Found 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('To check 0')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it('stores every scan of a burst, also after one that needs an answer', async () => {
    const app = await openStocktake();

    await act(async () => {
      for (const labelNo of ['D-000900', 'D-000001', 'D-000003', 'D-000002']) {
        app.services.camera.emitBarcode(labelNo);
      }
    });

    expect(await screen.findByLabelText('Found 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('To check 2')).toBeOnTheScreen();
  });

  it('says when a scan could not be stored', async () => {
    const app = await openStocktake();
    app.services.databases.interceptStatement = (sql) => {
      if (sql.startsWith('INSERT INTO stocktake_items')) throw new Error('disk I/O error');
    };

    await app.scanCode('D-000001');

    expect(screen.getAllByText('D-000001 was not saved. Scan it again.')).not.toHaveLength(0);
    expect(screen.getByLabelText('Found 0')).toBeOnTheScreen();
  });

  it('accepts a typed number while the camera is denied', async () => {
    const services = createTestServices();
    services.camera.permission.status = 'denied';
    const app = await openStocktake({ services });
    await tap('Type a number');

    await app.user.type(screen.getByLabelText('Number'), '２', { submitEditing: true });

    expect(await screen.findByText('D-000002 found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('');
  });

  it('takes back a tick with Undo', async () => {
    const app = await openStocktake();
    await app.user.press(screen.getByRole('checkbox', { name: /D-000001/ }));
    await screen.findByLabelText('Found 1');

    await tap('Undo');

    expect(screen.getByLabelText('Remaining 2')).toBeOnTheScreen();
  });

  it("does not show the previous filter's rows while the next one loads", async () => {
    const app = await openStocktake();
    app.services.databases.interceptStatement = (sql) =>
      sql.includes('stocktake_items_by_status') ? new Promise(() => {}) : undefined;

    await tap('Found 0');

    expect(screen.queryByText('D-000001')).not.toBeOnTheScreen();
  });

  it('keeps the screen awake until the stocktake is left', async () => {
    const app = await openStocktake();
    expect(app.services.system.isWakeLockHeld).toBe(true);

    await tap('Back');

    expect(app.services.system.isWakeLockHeld).toBe(false);
  });

  it('resumes after the app is killed', async () => {
    const app = await openStocktake();
    await app.scanCode('D-000001');

    await app.restartApp();
    await tap('Stocktake');
    await tap(/In progress/);

    expect(await screen.findByLabelText('Remaining 1')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('asks first while containers are missing', async () => {
    await openStocktake();

    await tap('Finish');

    expect(screen.getByText(/2 containers will be reported missing/)).toBeOnTheScreen();
  });

  it('ignores scans while the question is open', async () => {
    const app = await openStocktake();
    await tap('Finish');

    await app.scanCode('D-000001');

    await tap('Keep scanning');
    expect(screen.getByLabelText('Found 0')).toBeOnTheScreen();
  });

  it('does not ask when everything is found', async () => {
    const app = await openStocktake({ scopeName: /Shelf 2/ });
    await app.scanCode('D-000003');

    await tap('Finish');

    expect(await screen.findByText('Nothing is missing')).toBeOnTheScreen();
  });

  it('lets the next stocktake start from the list', async () => {
    await openStocktake();
    await finishStocktake();

    for (const name of ['Back', 'Start a stocktake', /^Shelf 2/]) await tap(name);

    expect(await screen.findByLabelText('Remaining 1')).toBeOnTheScreen();
  });
});

describe('the report', () => {
  it('is shared as CSV', async () => {
    const app = await openStocktake();
    for (const labelNo of ['D-000900', 'D-000001', 'D-000003']) await app.scanCode(labelNo);
    await finishStocktake();

    await tap('Share report (CSV)');

    const text = Buffer.from(app.services.sharedFiles[0]!.bytes).toString('utf8');
    expect(text.split('\r\n')).toEqual([
      '\uFEFFStocktake of,Result,Number,Heading,Site,Shelf,Position,Checked at,Note',
      'Warehouse A › Shelf 1,Found,D-000001,Lease,Warehouse A,Shelf 1,Top,2026-06-01 09:00,',
      'Warehouse A › Shelf 1,Missing,D-000002,Invoices,Warehouse A,Shelf 1,,,',
      'Warehouse A › Shelf 1,Misplaced,D-000003,Minutes,Warehouse A,Shelf 2,,2026-06-01 09:00,',
      'Warehouse A › Shelf 1,Unregistered,D-000900,,,,,2026-06-01 09:00,',
      '',
    ]);
  });

  it('can be reopened from the list', async () => {
    await openStocktake();
    await finishStocktake();
    await tap('Back');

    await tap(/2 missing/);

    expect(await screen.findByText('2 containers are missing')).toBeOnTheScreen();
  });

  it('adds its missing containers to Review', async () => {
    const app = await openStocktake();
    await app.scanCode('D-000001');

    await finishStocktake();

    expect(await screen.findByLabelText('Review, 1')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openStocktake();
    await finishStocktake();

    await tap('Delete stocktake');
    await tap('Delete');

    expect(await screen.findByText('Where will you check?')).toBeOnTheScreen();
  });
});
