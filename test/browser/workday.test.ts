import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import type { SamplePageId } from '@/dev/samplePages/samplePages';

import type { Preview } from './support/openPreview';
import { setUpPreview } from './support/setUpPreview';

const openPreview = setUpPreview();

/** A new user. `tapCount` excludes typing and scanning. */
class Clerk {
  tapCount = 0;

  constructor(readonly preview: Preview) {}

  get page(): Page {
    return this.preview.page;
  }

  async tap(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
    await this.page.getByRole(role, { name, exact: true }).last().click();
    this.tapCount++;
  }

  type(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  waitForText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  /** Takes one photo in the open camera, and closes it once the page has been read. */
  async photographPage(pageId: SamplePageId) {
    await this.preview.controls.simulate({ pageId });
    await this.tap('Take photo');
    await this.page
      .getByRole('dialog')
      .getByText(/\d{4}-\d\d-\d\d/)
      .waitFor();
    await this.tap('Done');
  }

  async downloadFile(buttonName: string) {
    const download = this.page.waitForEvent('download');
    await this.tap(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  async countTaps(doJob: (clerk: Clerk) => Promise<void>) {
    this.tapCount = 0;
    await doJob(this);
    return this.tapCount;
  }
}

async function printLabels(clerk: Clerk) {
  await clerk.tap('Settings', 'tab');
  await clerk.tap(/^Print labels/);
  await clerk.downloadFile('Print D-000001 to D-000065');
  await clerk.tap('Back');
}

async function registerFirstBox(clerk: Clerk) {
  await clerk.tap('Capture', 'tab');
  await clerk.tap('Use printed label D-000001');
  await clerk.tap('Next');
  await clerk.type('Site', '第一倉庫');
  await clerk.type('Shelf', '棚1');
  await clerk.tap('Take photos');
  await clerk.tap('Allow camera');
  await clerk.photographPage('lease302');
  await clerk.tap('Save');
}

async function registerNextBox(clerk: Clerk, pageId: SamplePageId, newShelf?: string) {
  await clerk.tap('Next container');
  await clerk.tap('Next');
  if (newShelf) await clerk.type('Shelf', newShelf);
  await clerk.tap('Take photos');
  await clerk.photographPage(pageId);
  await clerk.tap('Save');
}

async function registerSevenBoxes(clerk: Clerk) {
  for (const pageId of ['lease205', 'invoice', 'invoice', 'verticalDeed'] as const) {
    await registerNextBox(clerk, pageId);
  }
  await registerNextBox(clerk, 'parkingContract', '棚2');
  for (const pageId of ['invoice', 'verticalDeed'] as const) await registerNextBox(clerk, pageId);
}

async function leaveTwoBoxesUndecided(clerk: Clerk) {
  for (const reason of ['Sealed envelope', 'Illegible handwriting']) {
    await clerk.tap('Next container');
    await clerk.tap('Next');
    await clerk.tap('Undecided for now');
    await clerk.tap(reason, 'radio');
    await clerk.tap('Save');
    await clerk.waitForText('Saved for review');
  }
}

async function settleBoxWithPhoto(clerk: Clerk) {
  await clerk.tap(/^Review/, 'tab');
  await clerk.tap(/^D-000009/);
  await clerk.tap('Add photos');
  await clerk.photographPage('invoice');
  await clerk.page.getByRole('button', { name: 'Heading: 請求書' }).waitFor();
  await clerk.tap('Confirm');
  await clerk.waitForText('Confirmed D-000009');
  await clerk.tap('Back');
}

async function settleBoxByTyping(clerk: Clerk) {
  await clerk.tap(/^D-000010/);
  await clerk.tap('Confirm');
  await clerk.type('Heading', '手書きの家賃台帳');
  await clerk.tap('Confirm');
  await clerk.waitForText('Confirmed D-000010');
  await clerk.tap('Back');
  await clerk.waitForText('Nothing to review');
}

async function findContractShelf(clerk: Clerk) {
  await clerk.tap('Search', 'tab');
  await clerk.page.getByRole('searchbox').fill('若葉 契約');
  await clerk.page.getByRole('button', { name: /^D-000006.*第一倉庫 › 棚2/ }).waitFor();
}

async function checkFirstShelf(clerk: Clerk) {
  const { controls } = clerk.preview;
  await clerk.tap('Review', 'tab');
  await clerk.tap('Stocktake');
  await clerk.tap(/^棚1/);
  for (const serial of [1, 2, 3, 4, 5]) await controls.scanCode(`D-00000${serial}`);
  await clerk.waitForText('5 of 5 found');
  await clerk.tap('Finish');
  await clerk.waitForText('Nothing is missing');
}

async function exportRegister(clerk: Clerk) {
  await clerk.tap('Settings', 'tab');
  await clerk.tap(/^Export/);
  const csv = await clerk.downloadFile('Export CSV');

  const [, ...rows] = csv.trimEnd().split('\r\n');
  expect(rows).toEqual(
    Array.from({ length: 10 }, (_, index) =>
      expect.stringMatching(new RegExp(`^D-0+${index + 1},[^,]+,.*,第一倉庫,棚[12],,confirmed,`)),
    ),
  );
}

it("does a day's jobs from an empty install in few taps", async () => {
  const preview = await openPreview();
  const clerk = new Clerk(preview);

  const tapCounts = {
    printLabels: await clerk.countTaps(printLabels),
    registerFirstBox: await clerk.countTaps(registerFirstBox),
    registerSevenBoxes: await clerk.countTaps(registerSevenBoxes),
    leaveTwoBoxesUndecided: await clerk.countTaps(leaveTwoBoxesUndecided),
    settleBoxWithPhoto: await clerk.countTaps(settleBoxWithPhoto),
    settleBoxByTyping: await clerk.countTaps(settleBoxByTyping),
    findContractShelf: await clerk.countTaps(findContractShelf),
    checkFirstShelf: await clerk.countTaps(checkFirstShelf),
    exportRegister: await clerk.countTaps(exportRegister),
  };

  expect(tapCounts).toEqual({
    printLabels: 4,
    registerFirstBox: 8,
    registerSevenBoxes: 7 * 6,
    leaveTwoBoxesUndecided: 2 * 5,
    settleBoxWithPhoto: 7,
    settleBoxByTyping: 4,
    findContractShelf: 1,
    checkFirstShelf: 4,
    exportRegister: 3,
  });
  expect(preview.consoleErrors).toEqual([]);
  expect(preview.getExternalRequestUrls()).toEqual([]);
}, 300_000);
