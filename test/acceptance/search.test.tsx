import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

it.each([
  ['３０２号室', '302号室'],
  ['302号室', '３０２号室'],
])('acceptance check 5: finds the line %s with the query %s', async (lineText, query) => {
  const app = await renderApp({ seed: (register) => addContainer(register, {}, [lineText]) });

  await app.user.type(screen.getByRole('searchbox'), query);

  expect(await screen.findByText(lineText)).toBeOnTheScreen();
});

it('acceptance check 6: returns only the record that holds both terms', async () => {
  const app = await renderApp({
    seed: async (register) => {
      await addContainer(register, {}, ['駐車場使用契約書']);
      await addContainer(register, {}, ['賃貸借契約書']);
    },
  });

  await app.user.type(screen.getByRole('searchbox'), '契約 駐車場');

  await screen.findByText('駐車場使用契約書');
  expect(screen.getAllByRole('button', { name: /^D-\d{6}/ })).toHaveLength(1);
});
