import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_PAGES } from '@/dev/samplePages/samplePages';
import { selectLiveLines } from '@/domain/capture/draftLines';
import { listInventoryLines } from '@/services/containers/containerQueries';
import { selectEntities } from '@/services/register/entityTables';

import type { PageContent } from './fakes/FakeCamera';
import { advanceTime, createUser, type RenderedApp } from './renderApp';

const user = createUser();

/** A render can start a query whose result starts another, and each needs its own act(). */
async function settleScreen() {
  for (let roundIndex = 0; roundIndex < 3; roundIndex++) await advanceTime(30);
}

/** Taps the control with this accessible name, and lets its work settle. */
export async function tap(name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') {
  await user.press(await screen.findByRole(role, { name }));
  await settleScreen();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleScreen();
}

export async function openTab(name: 'Search' | 'Capture' | 'Review' | 'Settings') {
  // The search field is also labelled "Search", and the tab bar comes after it.
  const matches = await screen.findAllByLabelText(new RegExp(`^${name}(, \\d+)?$`));
  await user.press(matches.at(-1)!);
  await settleScreen();
}

/** Opens the Capture tab and completes step 1. It ends on step 2, with `site` entered. */
export async function startCapture(site = 'Warehouse A') {
  await openTab('Capture');
  await tap('Next');
  await fillField('Site', site);
}

/** Opens the camera from step 2, step 3 or Record detail, takes each page, and closes it. */
export async function photographPages(app: RenderedApp, ...pages: PageContent[]) {
  await tap(/^(Take photos|Add photos?|Photograph a few pages)$/);
  for (const page of pages) {
    app.services.camera.queuePage(page);
    await tap('Take photo');
  }
  await tap('Done');
}

/** Opens Record detail from a row of the screen in view. */
export function openRecord(labelNo = 'D-000001') {
  return tap(new RegExp(`^${labelNo}`));
}

export function getFieldValue(label: string): string {
  return screen.getByLabelText(label).props.value;
}

/** Every stored container in number order, each with the texts of its live lines. */
export async function readRecords(app: RenderedApp) {
  const { database } = await app.openRegister();
  const containers = await selectEntities(database, 'container', 'ORDER BY labelNo');
  return Promise.all(
    containers.map(async (container) => {
      const lines = selectLiveLines(await listInventoryLines(database, container.id));
      return { ...container, lineTexts: lines.map(({ text }) => text) };
    }),
  );
}

export const LEASE_PAGE = SAMPLE_PAGES.lease302.lines.join('\n');
export const LEASE_LINE = '建物賃貸借契約書 青葉ハイツ 302号室';
export const INVOICE_PAGE = SAMPLE_PAGES.invoice.lines.join('\n');
export const INVOICE_LINE = '請求書 グランメゾン桜坂';
