import { readFile } from 'node:fs/promises';

import { launchBrowser } from '../../test/browser/support/launchBrowser';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The tag's size, relative to its size in the source. */
  scale: number;
  /** CSS for the square behind the tag. */
  backdrop: string;
}

const BLUE = 'background: #2563eb';

// Android masks an adaptive icon and a splash image to a circle, so the tag is smaller there.
const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 1, backdrop: BLUE },
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.66, backdrop: '' },
  { fileName: 'splash.png', sizePx: 1024, scale: 1, backdrop: '' },
  {
    fileName: 'splash-dark.png',
    sizePx: 1024,
    scale: 0.9,
    backdrop: `${BLUE}; border-radius: 50%`,
  },
  { fileName: 'favicon.png', sizePx: 64, scale: 1.1, backdrop: `${BLUE}; border-radius: 22%` },
];

async function renderIcons(): Promise<void> {
  const svg = await readFile('assets/source/tag.svg', 'utf8');
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, scale, backdrop } of ICON_SPECS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<style>svg { scale: ${scale} }</style>
        <div style="position: fixed; inset: 0; ${backdrop}">${svg}</div>`,
      );
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
