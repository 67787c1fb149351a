import fc from 'fast-check';

import { generateContainers, storeSampleContainers } from '@/dev/sampleData/generateContainers';
import { formatLabelNo } from '@/domain/labels/labelNo';
import { addContainer, createTestRegister, editContainer } from '@/test/support/testRegister';

import { updateContainers } from '../containers/containerCommands';
import { searchContainers } from './searchContainers';

async function findAllLabelNos(register, request) {
  const labelNos = [];
  let cursor = null;
  do {
    const page = await searchContainers(register.database, request, cursor);
    labelNos.push(...page.results.map((result) => result.labelNo));
    cursor = page.nextCursor;
  } while (cursor);
  return labelNos;
}

let register;
beforeEach(async () => {
  register = await createTestRegister();
});

it.each(['title', 'propertyName', 'site', 'shelf', 'position'])('searches %s', async (field) => {
  await addContainer(register, { [field]: '青葉' });
  await addContainer(register);

  expect(await findAllLabelNos(register, { query: '青葉' })).toEqual(['D-000001']);
});

it.each([
  ['３０２号室', '302号室'],
  ['302号室', '３０２号室'],
  ['ｻﾝﾊｲﾂ', 'さんはいつ'],
  ['髙橋商事', '高橋'],
  ['Lease', 'LEASE'],
])('finds the line %s with the query %s', async (lineText, query) => {
  await addContainer(register, {}, [lineText]);

  expect(await findAllLabelNos(register, { query })).toEqual(['D-000001']);
});

it.each(['契約 駐車場', '契約　駐車場'])('requires every term of "%s"', async (query) => {
  await addContainer(register, { title: '契約' }, ['駐車場']);
  await addContainer(register, { title: '契約' });

  expect(await findAllLabelNos(register, { query })).toEqual(['D-000001']);
});

it.each(['%', '_', "'", '"', '\\'])('treats %s as a literal character', async (query) => {
  await addContainer(register, { title: `a${query}b` });
  await addContainer(register, { title: 'axb' });

  expect(await findAllLabelNos(register, { query })).toEqual(['D-000001']);
});

it('does not match a term across two fields', async () => {
  await addContainer(register, { site: '倉庫', shelf: '棚1' });

  expect(await findAllLabelNos(register, { query: '倉庫棚' })).toEqual([]);
});

it('lists the latest change first', async () => {
  const firstContainer = await addContainer(register);
  await addContainer(register);

  await editContainer(register, firstContainer.id, { title: '請求書' });

  expect(await findAllLabelNos(register, { query: '' })).toEqual(['D-000001', 'D-000002']);
});

it.each(['D-000123', '123'])('lists the exact number first and once for %s', async (query) => {
  await addContainer(register, { labelNo: 'D-000123' });
  await addContainer(register, { title: 'D-000123 の続き' });

  expect(await findAllLabelNos(register, { query })).toEqual(['D-000123', 'D-000124']);
});

it('omits deleted containers', async () => {
  const container = await addContainer(register);

  await editContainer(register, container.id, { deleted: true });

  expect(await findAllLabelNos(register, { query: 'D-000001' })).toEqual([]);
});

it('combines the site and document type filters', async () => {
  await addContainer(register, { site: '本社', docType: '請求書' });
  await addContainer(register, { site: '本社', docType: '契約書' });
  await addContainer(register, { site: '倉庫', docType: '請求書' });

  const labelNos = await findAllLabelNos(register, { query: '', site: '本社', docType: '請求書' });

  expect(labelNos).toEqual(['D-000001']);
});

it('pages through every container once', async () => {
  await storeSampleContainers(register, { containerCount: 65 });

  const labelNos = await findAllLabelNos(register, { query: '' });

  const expectedLabelNos = generateContainers({ containerCount: 65 }).map(
    ({ values }) => values.labelNo,
  );
  expect(labelNos).toEqual(expectedLabelNos.reverse());
});

it('pages through containers that share one updatedAt', async () => {
  const containerIds = [];
  for (let index = 0; index < 45; index++) containerIds.push((await addContainer(register)).id);
  await register.write((transaction) =>
    updateContainers(transaction, containerIds, { shelf: '棚2' }),
  );

  const labelNos = await findAllLabelNos(register, { query: '棚2' });

  expect(labelNos).toEqual(containerIds.map((_, index) => formatLabelNo(45 - index)));
});

it('finds a container by any substring of one of its lines', async () => {
  await storeSampleContainers(register, { containerCount: 30 });
  const samples = generateContainers({ containerCount: 30 });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.nat(12),
      fc.integer({ min: 1, max: 8 }),
      async (sample, start, length) => {
        const query = sample.lineTexts[0].slice(start, start + length);

        expect(await findAllLabelNos(register, { query })).toContain(sample.values.labelNo);
      },
    ),
    { seed: 1 },
  );
});

it('refuses a query over 200 characters', async () => {
  const search = searchContainers(register.database, { query: 'あ'.repeat(201) });

  await expect(search).rejects.toThrow('query must be at most 200 characters');
});
