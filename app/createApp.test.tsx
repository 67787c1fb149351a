import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';

it('starts on retry after the database could not be opened', async () => {
  const services = createTestServices();
  services.databases.openError = new Error('injected failure');
  const app = await renderApp({ services });
  await screen.findByText('The register could not be opened');

  services.databases.openError = null;
  await app.user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No containers yet. Tap Capture.')).toBeOnTheScreen();
});

it('asks for an update when the register is from a newer release', async () => {
  await renderApp({ seed: (register) => register.database.runScript('PRAGMA user_version = 999') });

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('offers a retry after an unexpected error', async () => {
  // React logs an error that a boundary has caught.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp();
  jest.spyOn(app.services.recognizer, 'getMethod').mockImplementation(() => {
    throw new Error('injected failure');
  });

  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  await app.user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No containers yet. Tap Capture.')).toBeOnTheScreen();
});

it('passes the stored appearance to the system', async () => {
  const services = createTestServices();
  await services.preferences.setItem('appearance', 'dark');

  await renderApp({ services });

  expect(services.system.appearance).toBe('dark');
});
