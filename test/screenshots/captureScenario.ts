import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { createI18n } from '@/locales/createI18n';

import { openPreview } from '../browser/support/openPreview';
import { renderContactSheet, type Screenshot } from './contactSheet';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

/** Longer than the app's sheet, dialog and toast transitions. */
const TRANSITION_DURATION_MS = 450;
const HIDE_FAKE_CAMERA_CONTROLS = '.camera button { display: none }';

interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  runScenario: Scenario;
  variant: Variant;
  /** Receives the screenshots. The contact sheet is written to `<outputDirectory>.png`. */
  outputDirectory: string;
}

export async function captureScenario(options: CaptureOptions) {
  const { browser, previewUrl, runScenario, variant, outputDirectory } = options;
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  const { page, controls, consoleErrors, close } = await openPreview(browser, previewUrl, {
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    locale: variant.language,
    deviceScaleFactor: 2,
  });
  const screenshots: Screenshot[] = [];
  const allowedErrorPatterns: RegExp[] = [];

  async function capture(name: string) {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const png = await page.screenshot({
      path: path.join(outputDirectory, `${name}.png`),
      style: HIDE_FAKE_CAMERA_CONTROLS,
    });
    screenshots.push({ name, png });
  }

  const failures: string[] = [];
  try {
    await setSafeAreaInsets(page, variant.safeAreaInsets);
    await runScenario({
      page,
      controls,
      variant,
      t: createI18n(variant.language).t,
      capture,
      allowConsoleError: (pattern) => allowedErrorPatterns.push(pattern),
    });
  } catch (error) {
    failures.push(error instanceof Error ? (error.stack ?? error.message) : String(error));
    await capture('failure');
  } finally {
    await close();
  }

  if (screenshots.length > 0) {
    const contactSheet = await renderContactSheet(browser, screenshots, variant.viewport.width);
    await writeFile(`${outputDirectory}.png`, contactSheet);
  }

  const unexpectedErrors = [...new Set(consoleErrors)]
    .filter((text) => !allowedErrorPatterns.some((pattern) => pattern.test(text)))
    .map((text) => `Console error: ${text}`);
  return { screenshotCount: screenshots.length, failures: [...failures, ...unexpectedErrors] };
}

async function setSafeAreaInsets(page: Page, insets: Variant['safeAreaInsets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
