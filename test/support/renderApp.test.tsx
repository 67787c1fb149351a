import { screen } from '@testing-library/react-native';

import { findContainersByLabelNos } from '@/services/containers/containerQueries';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { addContainer } from './testRegister';

it('keeps seeded records after restartApp', async () => {
  const app = await renderApp({ seed: (register) => addContainer(register) });

  await app.restartApp();

  const { database } = await app.openRegister();
  expect(await findContainersByLabelNos(database, ['D-000001'])).toHaveLength(1);
});

it('resolves on the failure screen when a database cannot open', async () => {
  const services = createTestServices();
  services.databases.openError = new Error('disk I/O error');

  await renderApp({ services });

  expect(screen.getByText('The register could not be opened')).toBeOnTheScreen();
});
