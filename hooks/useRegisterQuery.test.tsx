import { screen } from '@testing-library/react-native';

import { fillField, openRecord, openTab, tap } from '@/test/support/captureSteps';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

/** Longer than the query client's `gcTime`. */
const LONG_ABSENCE_MS = 10 * 60_000;

describe('a screen without focus', () => {
  it('keeps its typed text during a long absence', async () => {
    await renderApp();
    await openTab('Settings');
    await tap(/^Print labels/);
    await fillField('Start number', '123');

    await openTab('Search');
    await advanceTime(LONG_ABSENCE_MS);
    await openTab('Settings');

    expect(await screen.findByLabelText('Start number')).toHaveDisplayValue('123');
  });

  it('shows a change made elsewhere when it regains focus', async () => {
    await renderApp({ seed: addContainer });
    await openRecord();
    await tap(/^Location:/);
    await fillField('Shelf', '棚3');
    await tap('Save');

    await tap('Back');

    expect(await screen.findByRole('button', { name: /^D-000001.*棚3/ })).toBeOnTheScreen();
  });

  it('makes no read after a write', async () => {
    const app = await renderApp({ seed: addContainer });
    await openRecord();
    const statements = [];
    app.services.databases.interceptStatement = (sql) => void statements.push(sql);

    await tap('Stocktake: seen');

    expect(statements).toContain('COMMIT');
    expect(statements.filter((sql) => sql.includes('container_search AS search'))).toEqual([]);
  });
});
