import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { PageContent } from './fakes/FakeCamera';
import { advanceTime, type RenderedApp } from './renderApp';

/** Taps the control with this accessible name, and lets its work settle. */
export async function tap(name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function openTab(name: 'Search' | 'Capture' | 'Review' | 'Settings') {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+)?$`)));
  await advanceTime();
}

/** Opens the Capture tab and completes step 1. It ends on step 2, with `site` entered. */
export async function startCapture(site = 'Warehouse A') {
  await openTab('Capture');
  await tap('Next');
  await fillField('Site', site);
}

/** Opens the camera from step 2, step 3 or Record detail, takes each page, and closes it. */
export async function photographPages(app: RenderedApp, ...pages: PageContent[]) {
  await tap(/^(Take photos|Add photos?|Photograph a few documents)$/);
  for (const page of pages) {
    app.services.camera.queuePage(page);
    await tap('Take photo');
  }
  await tap('Done');
}
