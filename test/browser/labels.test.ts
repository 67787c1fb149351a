import type { Browser } from 'playwright-core';

import { countLabels } from '@/domain/labels/labelBatch';
import { DEFAULT_SHEET_LAYOUT, MAX_OFFSET, type SheetLayout } from '@/domain/labels/labelGeometry';
import { renderAlignmentSheet, renderDocument } from '@/domain/labels/labelHtml';
import { createLabelRange, listLabelNos } from '@/domain/labels/labelRange';
import { renderLabelHtml } from '@/services/labels/labelPdf';
import { ignoreProgress } from '@/test/support/ignoreProgress';

import { launchBrowser } from './support/launchBrowser';
import { type Box, inspectPdf, type PageRaster } from './support/inspectPdf';

// The papers' published dimensions, in millimetres, independent of the app's constants.
const PAPERS = {
  withGutters: { left: 4.75, top: 10.92, pitchX: 40.6 },
  withoutGutters: { left: 9.75, top: 10.7, pitchX: 38.1 },
};
const LABEL = { width: 38.1, height: 21.2 };
const SAFE_MARGIN = 1.5;
const MODULE_SIZE = 0.45;
const QUIET_ZONE = 4 * MODULE_SIZE;
const QR_SIZE = 21 * MODULE_SIZE;
const POSITION_TOLERANCE = 0.3;
/** One pixel at 300 dpi, rounded up. */
const PIXEL_TOLERANCE = 0.1;
const PAGE_BOX: Box = { left: 0, top: 0, right: 210, bottom: 297 };

let browser: Browser;
beforeAll(async () => void (browser = await launchBrowser()));
afterAll(() => browser.close());

async function printHtml(html: string, fontFamily = '') {
  const page = await browser.newPage();
  await page.setContent(html);
  if (fontFamily) await page.addStyleTag({ content: `text { font-family: ${fontFamily}; }` });
  const pdfBytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return inspectPdf(pdfBytes);
}

async function printLabels({
  sheetCount = 1,
  skippedCount = 0,
  layout = DEFAULT_SHEET_LAYOUT,
  fontFamily = '',
} = {}) {
  const range = createLabelRange('D-000123', countLabels(sheetCount, skippedCount))!;
  const batch = { labelNos: listLabelNos(range), skippedCount };
  return printHtml(await renderLabelHtml(batch, layout, ignoreProgress), fontFamily);
}

function listLabelBoxes({ paperType, offsetX, offsetY }: SheetLayout): Box[] {
  const paper = PAPERS[paperType];
  return Array.from({ length: 65 }, (_, index) => {
    const left = paper.left + offsetX + (index % 5) * paper.pitchX;
    const top = paper.top + offsetY + Math.floor(index / 5) * LABEL.height;
    return { left, top, right: left + LABEL.width, bottom: top + LABEL.height };
  });
}

function listExpectedLabelNos(firstSerial: number, count: number) {
  return Array.from(
    { length: count },
    (_, index) => `D-${String(firstSerial + index).padStart(6, '0')}`,
  );
}

function getExpectedCodeBox(label: Box): Box {
  const left = (label.left + label.right - QR_SIZE) / 2;
  const bottom = label.bottom - SAFE_MARGIN - QUIET_ZONE;
  return { left, top: bottom - QR_SIZE, right: left + QR_SIZE, bottom };
}

/** Splits a label at the top of the QR code's quiet zone. */
function splitLabel(label: Box) {
  const boundary = getExpectedCodeBox(label).top - QUIET_ZONE + PIXEL_TOLERANCE;
  return { numberArea: { ...label, bottom: boundary }, codeArea: { ...label, top: boundary } };
}

/** The furthest that the ink below a number is from the expected QR code, over all labels. */
function measureCodeError(raster: PageRaster, labels: Box[]) {
  const errors = labels.map((label) =>
    measureLargestDifference(
      raster.findInkBox(splitLabel(label).codeArea),
      getExpectedCodeBox(label),
    ),
  );
  return Math.max(...errors);
}

function measureInkMargin(raster: PageRaster, labels: Box[]) {
  return Math.min(...labels.map((label) => measureSmallestMargin(raster.findInkBox(label), label)));
}

function decodeLabels(raster: PageRaster, layout = DEFAULT_SHEET_LAYOUT) {
  return listLabelBoxes(layout).map((label) => raster.decodeQrCode(label));
}

function measureLargestDifference(actual: Box, expected: Box) {
  const sides = ['left', 'top', 'right', 'bottom'] as const;
  return Math.max(...sides.map((side) => Math.abs(actual[side] - expected[side])));
}

function measureSmallestMargin(inner: Box, outer: Box) {
  return Math.min(
    inner.left - outer.left,
    inner.top - outer.top,
    outer.right - inner.right,
    outer.bottom - inner.bottom,
  );
}

describe('acceptance check 8: one sheet starting at 123', () => {
  let pdf: Awaited<ReturnType<typeof printLabels>>;
  beforeAll(async () => void (pdf = await printLabels()));

  it('is one A4 page', () => {
    expect(pdf.pageSizes).toEqual([{ width: 210, height: 297 }]);
  });

  it('shows D-000123 to D-000187 as text', () => {
    expect(pdf.lastPageText.match(/D-\d{6}/g)).toEqual(listExpectedLabelNos(123, 65));
  });

  it('has 65 QR codes that decode to those numbers at 300 dpi', () => {
    expect(decodeLabels(pdf.lastPage)).toEqual(listExpectedLabelNos(123, 65));
  });
});

describe.each<SheetLayout>([
  { paperType: 'withGutters', offsetX: 0, offsetY: 0 },
  { paperType: 'withoutGutters', offsetX: 0, offsetY: 0 },
  { paperType: 'withGutters', offsetX: MAX_OFFSET, offsetY: MAX_OFFSET },
  { paperType: 'withGutters', offsetX: -MAX_OFFSET, offsetY: -0.5 },
])('$paperType, offset by $offsetX and $offsetY mm', (layout) => {
  const labels = listLabelBoxes(layout);
  let pdf: Awaited<ReturnType<typeof printLabels>>;
  beforeAll(async () => void (pdf = await printLabels({ layout })));

  it('stays on one page', () => {
    expect(pdf.pageSizes).toHaveLength(1);
  });

  it('places every QR code within 0.3 mm, with nothing in its quiet zone', () => {
    expect(measureCodeError(pdf.lastPage, labels)).toBeLessThan(POSITION_TOLERANCE);
  });

  it('keeps all ink 1.5 mm inside every label', () => {
    expect(measureInkMargin(pdf.lastPage, labels)).toBeGreaterThan(SAFE_MARGIN - PIXEL_TOLERANCE);
  });

  it('outlines the same labels on the alignment sheet', async () => {
    const { lastPage } = await printHtml(
      renderDocument([renderAlignmentSheet(layout, ['<note>'])]),
    );

    const expectedBox = { ...labels[0]!, right: labels[64]!.right, bottom: labels[64]!.bottom };
    expect(measureLargestDifference(lastPage.findInkBox(PAGE_BOX), expectedBox)).toBeLessThan(
      POSITION_TOLERANCE,
    );
  });
});

// DejaVu Sans is a quarter wider than Helvetica, and wider than Roboto.
describe.each(['Helvetica', '"DejaVu Sans"', 'serif', 'monospace'])(
  'the number in %s',
  (fontFamily) => {
    const labels = listLabelBoxes(DEFAULT_SHEET_LAYOUT);
    let pdf: Awaited<ReturnType<typeof printLabels>>;
    beforeAll(async () => void (pdf = await printLabels({ fontFamily })));

    it('is over 4 mm high', () => {
      const { top, bottom } = pdf.lastPage.findInkBox(splitLabel(labels[0]!).numberArea);

      expect(bottom - top).toBeGreaterThan(4);
    });

    it('stays 1.5 mm inside the label', () => {
      expect(measureInkMargin(pdf.lastPage, labels)).toBeGreaterThan(SAFE_MARGIN - PIXEL_TOLERANCE);
    });

    it('stays out of the quiet zone', () => {
      expect(measureCodeError(pdf.lastPage, labels)).toBeLessThan(POSITION_TOLERANCE);
    });
  },
);

describe('20 sheets', () => {
  let pdf: Awaited<ReturnType<typeof printLabels>>;
  beforeAll(async () => void (pdf = await printLabels({ sheetCount: 20 })));

  it('are 20 A4 pages', () => {
    expect(pdf.pageSizes).toEqual(Array(20).fill({ width: 210, height: 297 }));
  });

  it('end with the last 65 numbers', () => {
    expect(decodeLabels(pdf.lastPage)).toEqual(listExpectedLabelNos(123 + 19 * 65, 65));
  });

  it('do not drift from page to page', async () => {
    const firstSheet = await printLabels();

    const [lastInk, firstInk] = [pdf, firstSheet].map(({ lastPage }) =>
      lastPage.findInkBox(PAGE_BOX),
    );
    expect(measureLargestDifference(lastInk!, firstInk!)).toBeLessThan(POSITION_TOLERANCE);
  });
});

it('leaves peeled labels blank', async () => {
  const { lastPage } = await printLabels({ skippedCount: 7 });

  expect(decodeLabels(lastPage)).toEqual([
    ...Array(7).fill(null),
    ...listExpectedLabelNos(123, 58),
  ]);
});
