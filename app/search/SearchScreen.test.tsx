import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SEARCH_PAGE_SIZE } from '@/services/search/searchContainers';
import { fillField, tap } from '@/test/support/captureSteps';
import { createTestServices } from '@/test/support/createTestServices';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

async function seedTwoContainers(register) {
  await addContainer(
    register,
    { title: '契約一式', site: '本社', shelf: '棚1', docType: '契約書' },
    ['駐車場 12番'],
  );
  await addContainer(register, { title: '請求書綴', site: '倉庫', docType: '請求書' });
}

const listShownLabelNos = () =>
  screen
    .queryAllByRole('button', { name: /^D-\d{6}/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
const isSearchStatement = (sql) => sql.includes('FROM container_search AS search');

async function scanLabel(app, data) {
  await app.user.press(screen.getByRole('button', { name: 'Scan a label' }));
  await screen.findByText('Hold the label inside the frame');
  await app.scanCode(data);
}

it('shows the first-run message in an empty app', async () => {
  await renderApp();

  expect(await screen.findByText('No containers yet. Tap Capture.')).toBeOnTheScreen();
});

it('shows the number and heading, the location, then the matching line', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await app.user.type(screen.getByRole('searchbox'), '駐車場');

  expect(
    await screen.findByRole('button', { name: 'D-000001, 契約一式, 本社 › 棚1, 駐車場 12番' }),
  ).toBeOnTheScreen();
});

it('says "No match" when nothing matches', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await app.user.type(screen.getByRole('searchbox'), '測量');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it.each(['本社', '契約書'])('filters by the chip %s', async (name) => {
  const app = await renderApp({ seed: seedTwoContainers });

  await app.user.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(listShownLabelNos()).toEqual(['D-000001']));
});

it("shows the later query's results when the earlier query is slow", async () => {
  const app = await renderApp({ seed: seedTwoContainers });
  await screen.findByText('Recent');
  let releaseStatement;
  app.services.databases.interceptStatement = (sql) =>
    isSearchStatement(sql) && !releaseStatement
      ? new Promise((resolve) => (releaseStatement = resolve))
      : undefined;

  await app.user.paste(screen.getByRole('searchbox'), '契約');
  await app.user.paste(screen.getByRole('searchbox'), '請求');
  await act(async () => releaseStatement());
  await advanceTime(100);

  expect(listShownLabelNos()).toEqual(['D-000002']);
});

it('refuses a query over 200 characters with a message', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await app.user.paste(screen.getByRole('searchbox'), 'あ'.repeat(201));

  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

it('loads the results on retry after a read has failed', async () => {
  const services = createTestServices();
  services.databases.interceptStatement = (sql) => {
    if (isSearchStatement(sql)) throw new Error('injected failure');
  };
  const app = await renderApp({ services, seed: seedTwoContainers });
  await screen.findByText('Could not load');

  services.databases.interceptStatement = () => undefined;
  await app.user.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(listShownLabelNos()).toEqual(['D-000002', 'D-000001']));
});

it('opens the record of a scanned label', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await scanLabel(app, 'D-000001');

  expect(await screen.findByRole('heading', { name: /D-000001/ })).toBeOnTheScreen();
});

it('offers to register a scanned number that has no record', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await scanLabel(app, 'D-000900');

  expect(await screen.findByRole('button', { name: 'Register D-000900' })).toBeOnTheScreen();
});

it('ignores another barcode with a hint', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await scanLabel(app, '4901234567894');

  expect(await screen.findByText('That is not a Tanafuda label')).toBeOnTheScreen();
});

it('starts a selection with a long press', async () => {
  const app = await renderApp({ seed: seedTwoContainers });

  await app.user.longPress(await screen.findByRole('button', { name: /^D-000001/ }));

  expect(screen.getByRole('button', { name: 'Move 1 container' })).toBeEnabled();
});

it('moves the selected results', async () => {
  const app = await renderApp({ seed: seedTwoContainers });
  await tap('Select');
  await app.user.press(screen.getByRole('checkbox', { name: /^D-000002/ }));
  await tap('Move 1 container');
  await fillField('Site', '別館');

  await tap('Move 1 container');

  expect(await screen.findByRole('button', { name: 'D-000002, 請求書綴, 別館' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'D-000001, 契約一式, 本社 › 棚1' })).toBeOnTheScreen();
});

it('registers a typed number that has no record', async () => {
  const app = await renderApp({ seed: seedTwoContainers });
  await app.user.paste(screen.getByRole('searchbox'), '123');

  await tap('Register D-000123');
  await fillField('Site', '本社');
  await tap('Save');

  await waitFor(() => expect(listShownLabelNos()).toEqual(['D-000123']));
});

describe('with more results than one page', () => {
  const ROW_HEIGHT = 100;
  const VIEWPORT_HEIGHT = 900;
  const isNextPageStatement = (sql) => isSearchStatement(sql) && sql.includes('< (?, ?, ?)');

  /** D-000001 is the only result of the second page. */
  async function seedTwoPages(register) {
    for (let index = 0; index <= SEARCH_PAGE_SIZE; index++) await addContainer(register);
  }

  async function scrollToEnd() {
    const [row] = await screen.findAllByRole('button', { name: /^D-\d{6}/ });
    const contentHeight = ROW_HEIGHT * (SEARCH_PAGE_SIZE + 1);
    fireEvent.scroll(row, {
      nativeEvent: {
        contentOffset: { x: 0, y: contentHeight - VIEWPORT_HEIGHT },
        contentSize: { height: contentHeight },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
      },
    });
    await advanceTime(200);
  }

  async function failNextPage() {
    const app = await renderApp({ seed: seedTwoPages });
    app.services.databases.interceptStatement = (sql) => {
      if (isNextPageStatement(sql)) throw new Error('injected failure');
    };
    await scrollToEnd();
    await screen.findByText('Could not load more results.');
    return app;
  }

  it('loads the next page at the end of the list', async () => {
    await renderApp({ seed: seedTwoPages });

    await scrollToEnd();

    await waitFor(() => expect(listShownLabelNos()).toContain('D-000001'));
  });

  it('keeps the rows when the next page fails', async () => {
    await failNextPage();

    expect(listShownLabelNos()).toContain('D-000002');
  });

  it('loads the failed page on retry', async () => {
    const app = await failNextPage();
    app.services.databases.interceptStatement = () => undefined;

    await tap('Try again');

    await waitFor(() => expect(listShownLabelNos()).toContain('D-000001'));
  });
});
