import type { Browser } from 'playwright-core';

const MAX_COLUMN_COUNT = 5;
const GAP = 12;

export interface Screenshot {
  name: string;
  png: Buffer;
}

/** Renders the screenshots side by side, each `imageWidth` pixels wide under its name. */
export async function renderContactSheet(
  browser: Browser,
  screenshots: Screenshot[],
  imageWidth: number,
) {
  const columnCount = Math.min(screenshots.length, MAX_COLUMN_COUNT);
  const figures = screenshots.map(
    ({ name, png }) =>
      `<div>${name}<img width="${imageWidth}" src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({
    viewport: { width: columnCount * (imageWidth + GAP) + GAP, height: 100 },
  });
  await page.setContent(`<!doctype html><style>
    body { display: grid; grid-template-columns: repeat(${columnCount}, ${imageWidth}px); gap: ${GAP}px;
      margin: ${GAP}px; background: #6b7280; color: #fff; font: 600 15px/24px sans-serif }
    img { display: block }
  </style>${figures.join('')}`);
  const png = await page.screenshot({ fullPage: true });
  await page.close();
  return png;
}
