import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { renderApp } from '@/test/support/renderApp';
import { addContainer, editContainer } from '@/test/support/testRegister';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  return app;
}

async function chooseSetting(app, settingName, choiceName) {
  await app.user.press(await screen.findByRole('button', { name: settingName }));
  await app.user.press(await screen.findByRole('radio', { name: choiceName }));
}

it.each([
  ['standard', 'standard (horizontal)'],
  ['extended', 'extended (vertical supported)'],
])('shows the %s reading method', async (method, expectedText) => {
  const services = createTestServices();
  services.recognizer.method = method;

  await openSettings({ services });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("follows the device's language", async () => {
  const services = createTestServices();
  services.system.languageCodes = ['fr', 'ja', 'en'];

  await renderApp({ services });

  expect(await screen.findByText('箱を登録する')).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const app = await openSettings();

  await chooseSetting(app, /^Language/, '日本語');
  await app.restartApp();

  expect(await screen.findByText('箱を登録する')).toBeOnTheScreen();
});

it('does not claim that there is no backup when that could not be read', async () => {
  const services = createTestServices();
  services.databases.interceptStatement = (sql) => {
    if (sql.includes('FROM backup_state')) throw new Error('injected failure');
  };

  await openSettings({ services });

  expect(await screen.findByText('Backup and restore')).toBeOnTheScreen();
  expect(screen.queryByText('No backup yet')).not.toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  const app = await openSettings();

  await chooseSetting(app, /^Appearance/, 'Dark');

  expect(await screen.findByText('Print labels')).toHaveStyle({ color: '#ecedee' });
});

it('resets the next number after a mistyped one has been corrected', async () => {
  const app = await openSettings({
    seed: async (register) => {
      const container = await addContainer(register, { labelNo: 'D-001230' });
      await editContainer(register, container.id, { labelNo: 'D-000123' });
    },
  });

  await app.user.press(await screen.findByRole('button', { name: /D-001231/ }));
  await app.user.press(await screen.findByRole('button', { name: 'Reset' }));

  expect(await screen.findByRole('button', { name: /D-000124/ })).toBeOnTheScreen();
});
