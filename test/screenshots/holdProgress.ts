import type { Page } from 'playwright-core';

/** Longer than a step of long work, so that the pause is set in the page's future. */
const PAUSE_DELAY_MS = 5000;
const MIN_PERCENTAGE_PATTERN = /^[3-9]\d%$/;

/**
 * Runs `startWork`, and `inspect` once the work has passed 30%. Long work yields through timers, so
 * it stands still while the page's clock is paused.
 */
export async function holdProgress(
  page: Page,
  startWork: () => Promise<unknown>,
  inspect: () => Promise<void>,
) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  await startWork();
  await page.getByRole('progressbar').waitFor();
  while (!(await page.getByText(MIN_PERCENTAGE_PATTERN).isVisible())) {
    await page.getByRole('progressbar').waitFor();
    await page.clock.fastForward(1);
  }
  await inspect();
  await page.clock.resume();
}
