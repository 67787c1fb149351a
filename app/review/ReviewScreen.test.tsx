import { screen } from '@testing-library/react-native';

import { createContainer } from '@/domain/containers/containerChanges';
import { renderApp } from '@/test/support/renderApp';
import { addContainer } from '@/test/support/testRegister';

async function openReview(seed) {
  const app = await renderApp({ seed });
  await app.user.press(screen.getByRole('button', { name: /^Review/ }));
  return app;
}

async function seedUndecidedContainers(register) {
  for (const undecidedReason of ['sealed_envelope', 'sealed_envelope', 'other']) {
    await addContainer(register, { status: 'undecided', undecidedReason });
  }
}

/** Two containers with one number, as sync delivers them. */
function seedDuplicateNumber(register) {
  return register.write((transaction) => {
    const container = ['契約書', '請求書'].map((title) =>
      createContainer(
        { id: transaction.createId(), labelNo: 'D-000007', site: '本社', title },
        transaction.timestamp,
      ),
    );
    return transaction.storeEntities({ container }, 'remote');
  });
}

it('says when there is nothing to review', async () => {
  await openReview(addContainer);

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('groups undecided containers by reason, with counts', async () => {
  await openReview(seedUndecidedContainers);

  expect(
    await screen.findByRole('heading', { name: 'Sealed envelope, 2 containers' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Other, 1 container' })).toBeOnTheScreen();
});

it('shows the count on the tab', async () => {
  await renderApp({ seed: seedUndecidedContainers });

  expect(await screen.findByRole('button', { name: 'Review, 3' })).toBeOnTheScreen();
});

it('opens Record detail from a row', async () => {
  const app = await openReview(seedUndecidedContainers);

  await app.user.press(await screen.findByRole('button', { name: /^D-000003/ }));

  expect(await screen.findByRole('heading', { name: /D-000003/ })).toBeOnTheScreen();
});

it('lists both containers of a number that is used twice', async () => {
  await openReview(seedDuplicateNumber);

  expect(
    await screen.findByRole('heading', { name: 'Number used twice, 2 containers' }),
  ).toBeOnTheScreen();
});

it('resolves a number that is used twice by giving one container the next number', async () => {
  const app = await openReview(seedDuplicateNumber);

  const [renumberButton] = await screen.findAllByRole('button', {
    name: /^Give this one a new number/,
  });
  await app.user.press(renumberButton);
  await app.user.press(await screen.findByRole('button', { name: 'Change number' }));

  expect(await screen.findByText('Changed to D-000008')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
