import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { SAMPLE_PAGES } from '@/dev/samplePages/samplePages';
import { buildDraftRecord, createCaptureDraft } from '@/domain/capture/captureDraft';
import { type DetailEdits, parseDetailEdits } from '@/domain/capture/detailFields';
import { createDraftLine, selectLiveLines } from '@/domain/capture/draftLines';
import { collectSuggestions } from '@/domain/capture/photoSuggestions';
import { isManualLine } from '@/domain/containers/inventoryLine';
import { startPhotoRuntime } from '@/test/support/photoRuntime';
import { addContainer, editContainer } from '@/test/support/testRegister';

import { insertContainer } from '../containers/containerCommands';
import { findContainerById, listInventoryLines } from '../containers/containerQueries';
import { updateInventoryLine } from '../containers/inventoryCommands';
import type { Register } from '../register/registerTypes';

const LEASE_PAGE = SAMPLE_PAGES.lease302.lines.join('\n');
const LEASE_LINE = '建物賃貸借契約書 青葉ハイツ 302号室';

async function listLineTexts(register: Register, containerId: string) {
  const lines = await listInventoryLines(register.database, containerId);
  return selectLiveLines(lines).map(({ text }) => text);
}

async function startWithContainer() {
  const runtime = await startPhotoRuntime();
  return { ...runtime, containerId: (await addContainer(runtime.register)).id };
}

it('gives one line for two photos of one document, the fuller one', async () => {
  const { register, containerId, addAndReadPage } = await startWithContainer();

  await addAndReadPage(containerId, '建物賃貸借契約書');
  await addAndReadPage(containerId, LEASE_PAGE);

  expect(await listLineTexts(register, containerId)).toEqual([LEASE_LINE]);
});

it.each([
  ['deleted', { deleted: true }, []],
  ['rewritten', { text: '302 の契約' }, ['302 の契約']],
])('does not add a %s line again', async (_, changes, expectedTexts) => {
  const { register, containerId, addAndReadPage } = await startWithContainer();
  await addAndReadPage(containerId, LEASE_PAGE);
  const [line] = await listInventoryLines(register.database, containerId);
  await register.write((transaction) => updateInventoryLine(transaction, line.id, changes));

  await addAndReadPage(containerId, LEASE_PAGE);

  expect(await listLineTexts(register, containerId)).toEqual(expectedTexts);
});

it('does not touch a record when a photo adds nothing to it', async () => {
  const { register, containerId, addAndReadPage } = await startWithContainer();

  await addAndReadPage(containerId, '');

  expect(await findContainerById(register.database, containerId)).toMatchObject({ rev: 1 });
});

it('leaves a deleted record unchanged', async () => {
  const { register, containerId, addAndReadPage } = await startWithContainer();
  await editContainer(register, containerId, { deleted: true });

  await addAndReadPage(containerId, LEASE_PAGE);

  expect(await findContainerById(register.database, containerId)).toMatchObject({ title: '' });
});

it('changes no manual field or line, whatever is photographed before and after Save', async () => {
  const sampleLines = Object.values(SAMPLE_PAGES).flatMap(({ lines }) => [...lines]);
  const page = fc.oneof(
    fc.constantFrom(...Object.values(SAMPLE_PAGES).map(({ lines }) => lines.join('\n'))),
    fc.shuffledSubarray(sampleLines, { maxLength: 6 }).map((lines) => lines.join('\n')),
  );
  const pages = fc.array(page, { maxLength: 4 });
  const text = fc.constantFrom('', '青葉 契約一式', '請求書', '青葉ハイツ');
  const dateSpan = fc.record({
    yearFrom: fc.constantFrom('', '2020-01-01'),
    yearTo: fc.constantFrom('', '2020-12-31'),
  });
  const editsArbitrary: fc.Arbitrary<DetailEdits> = fc.record(
    { title: text, docType: text, propertyName: text, dateSpan },
    { requiredKeys: [] },
  );
  const lineTexts = fc.shuffledSubarray(['建物賃貸借契約書', LEASE_LINE, '請求書', '鍵預り証']);

  const property = fc.asyncProperty(
    fc.record({
      edits: editsArbitrary,
      typedTexts: lineTexts,
      earlyPages: pages,
      latePages: pages,
    }),
    async ({ edits, typedTexts, earlyPages, latePages }) => {
      const { register, addAndReadPage } = await startPhotoRuntime();
      const containerId = randomUUID();
      const draft = {
        ...createCaptureDraft(containerId, { site: 'Warehouse A', shelf: '' }),
        edits,
        lines: typedTexts.map((typedText) => createDraftLine(randomUUID(), typedText)),
      };
      const outcome = { labelNo: 'D-000001', undecidedReason: null };
      const record = buildDraftRecord(draft, collectSuggestions(earlyPages), outcome);
      await register.write((transaction) =>
        insertContainer(transaction, record.container, record.lines),
      );

      for (const latePage of latePages) await addAndReadPage(containerId, latePage);

      const container = await findContainerById(register.database, containerId);
      const lines = selectLiveLines(await listInventoryLines(register.database, containerId));
      expect(container).toMatchObject(parseDetailEdits(edits).values);
      expect(lines.filter(isManualLine).map((line) => line.text)).toEqual(typedTexts);
    },
  );
  await fc.assert(property, { seed: 20260520, numRuns: 100 });
});
