import { addContainer, createTestRegister } from '@/test/support/testRegister';

import { listReviewContainers } from './reviewQueries';

it('applies the limit across the groups, in their order', async () => {
  const register = await createTestRegister();
  for (const undecidedReason of ['other', 'other', 'sealed_envelope']) {
    await addContainer(register, { status: 'undecided', undecidedReason });
  }

  const containers = await listReviewContainers(register.database, ['sealed_envelope', 'other'], 2);

  expect(containers.map(({ labelNo }) => labelNo)).toEqual(['D-000003', 'D-000001']);
});
