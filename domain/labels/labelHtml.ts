import escapeHtml from 'escape-html';

import { createQrCodePath } from './createQrCodePath';
import type { SheetContent } from './labelBatch';
import {
  LABEL_CONTENT,
  LABEL_SIZE,
  listLabelOrigins,
  PAGE_SIZE,
  type Point,
  type SheetLayout,
} from './labelGeometry';

export const RULER_LENGTH_MM = 100;

/** 1 mm shorter than the page, so that rounding never overflows onto a blank page. */
const VIEW_BOX = `0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height - 1}`;

// WebKit scales CSS millimetres when it prints, so each sheet is an SVG as wide as the page.
const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  html, body { margin: 0; }
  svg { display: block; width: 100%; font-family: Helvetica, Arial, sans-serif; text-anchor: middle; }
  svg + svg { page-break-before: always; }`;

function formatTranslation({ x, y }: Point): string {
  return `translate(${x.toFixed(3)} ${y.toFixed(3)})`;
}

function renderSheet(elements: readonly string[]): string {
  return `<svg viewBox="${VIEW_BOX}">${elements.join('\n')}</svg>`;
}

function renderLabel(labelNo: string, origin: Point): string {
  const { qrCode, number } = LABEL_CONTENT;
  return `<g transform="${formatTranslation(origin)}">
<path transform="${formatTranslation(qrCode)} scale(${qrCode.moduleSize})" d="${createQrCodePath(labelNo)}"/>
<text x="${number.centerX}" y="${number.baselineY}" font-size="${number.fontSize}" font-weight="bold">${escapeHtml(labelNo)}</text></g>`;
}

export function renderLabelSheet(content: SheetContent, layout: SheetLayout): string {
  return renderSheet(
    listLabelOrigins(layout).flatMap((origin, labelIndex) => {
      const labelNo = content[labelIndex];
      return labelNo ? [renderLabel(labelNo, origin)] : [];
    }),
  );
}

/** A ruler that reveals scaling, between lines of `instructions`, over the middle of the page. */
function renderAlignmentLegend(instructions: readonly string[]): string {
  const halfLength = RULER_LENGTH_MM / 2;
  const ticks = Array.from(
    { length: RULER_LENGTH_MM / 10 + 1 },
    (_, tickIndex) => `M${tickIndex * 10 - halfLength} 0v-3`,
  );
  const lines = instructions.map(
    (text, lineIndex) => `<text y="${6 + lineIndex * 5}">${escapeHtml(text)}</text>`,
  );
  const center = { x: PAGE_SIZE.width / 2, y: PAGE_SIZE.height / 2 - 6 };
  return `<g transform="${formatTranslation(center)}" font-size="3.4">
<rect x="-70" y="-8" width="140" height="${12 + instructions.length * 5}" fill="white" stroke="black" stroke-width="0.2"/>
<path d="M${-halfLength} 0H${halfLength}${ticks.join('')}" stroke="black" stroke-width="0.2"/>
${lines.join('')}</g>`;
}

/** The outline of every label, for plain paper that is then held against a sheet of labels. */
export function renderAlignmentSheet(layout: SheetLayout, instructions: readonly string[]): string {
  const { width, height } = LABEL_SIZE;
  const outlines = listLabelOrigins(layout).map(
    (origin) =>
      `<rect transform="${formatTranslation(origin)}" width="${width}" height="${height}" fill="none" stroke="black" stroke-width="0.2"/>`,
  );
  return renderSheet([...outlines, renderAlignmentLegend(instructions)]);
}

/** `language` selects the Japanese forms of kanji. */
export function renderDocument(sheets: readonly string[], language = 'en'): string {
  return `<!DOCTYPE html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
<style>${STYLE_SHEET}</style></head><body>${sheets.join('')}</body></html>`;
}
