import type { Browser, BrowserContextOptions } from 'playwright-core';

import { launchBrowser } from './launchBrowser';
import { openPreview } from './openPreview';

/** Registers the hooks of a browser test file. Returns the function that opens a fresh install. */
export function setUpPreview() {
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return (options?: BrowserContextOptions) => {
    const url = process.env.TEST_PREVIEW_URL;
    if (!url) throw new Error('TEST_PREVIEW_URL is unset; the test must be in test/browser/');
    return openPreview(browser, url, options);
  };
}
