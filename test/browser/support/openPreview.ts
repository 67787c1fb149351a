import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { Simulation } from '@/dev/preview/simulationStore';

const ACTION_TIMEOUT_MS = 30_000;
const LAUNCH_TIMEOUT_MS = 300_000;

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** Opens the app at phone size in a new browser profile, as after a fresh install. */
export async function openPreview(browser: Browser, url: string, options?: BrowserContextOptions) {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
  // Leaves Metro's sockets unconnected, so that saving a file does not reload the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});

  const page = await context.newPage();
  const consoleErrors: string[] = [];
  const requestUrls: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  context.on('request', (request) => requestUrls.push(request.url()));

  const controls = createControls(page, consoleErrors);
  await controls.restartApp();

  return {
    page,
    controls,
    consoleErrors,
    getExternalRequestUrls: () =>
      requestUrls.filter((requestUrl) => new URL(requestUrl).origin !== new URL(url).origin),
    close: () => context.close(),
  };
}

/** What the preview's toolbar and fake camera offer. */
function createControls(page: Page, consoleErrors: string[]) {
  async function launchApp(query: string) {
    await page.goto(`/${query}`);
    // The entry module sets `data-launch-state`, so it is absent when the bundle did not run.
    const body = page.locator('body:not([data-launch-state="pending"])');
    const launchState = await body.getAttribute('data-launch-state', {
      timeout: LAUNCH_TIMEOUT_MS,
    });
    if (launchState !== 'launched') {
      throw new Error(`The preview did not start:\n${consoleErrors.join('\n')}`);
    }
  }

  return {
    restartApp: () => launchApp(''),
    /** Adds `sampleCount` generated records and restarts the app. */
    loadSampleRecords: (sampleCount = 60) => launchApp(`?sampleCount=${sampleCount}`),
    simulate: (changes: Partial<Simulation>) =>
      page.evaluate((simulation) => window.setSimulation(simulation), changes),
    /** Requires the app's scanner to be open. */
    scanCode: async (code: string) => {
      const input = page.getByLabel('Sample label code').filter({ visible: true });
      await input.fill(code);
      await input.press('Enter');
    },
  };
}
