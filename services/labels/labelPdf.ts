import { type LabelBatch, splitIntoSheets } from '@/domain/labels/labelBatch';
import type { SheetLayout } from '@/domain/labels/labelGeometry';
import { renderDocument, renderLabelSheet } from '@/domain/labels/labelHtml';

import type { Printer } from '../appServices';
import type { ReportProgress } from '../reportProgress';

export const PDF_MIME_TYPE = 'application/pdf';

export async function renderLabelHtml(
  batch: LabelBatch,
  layout: SheetLayout,
  reportProgress: ReportProgress,
): Promise<string> {
  const contents = splitIntoSheets(batch);
  const sheets: string[] = [];
  for (const content of contents) {
    sheets.push(renderLabelSheet(content, layout));
    // The last step of the progress is the conversion to PDF.
    await reportProgress(sheets.length / (contents.length + 1));
  }
  return renderDocument(sheets);
}

/** Resolves to the URI of the PDF. It records nothing. */
export async function createLabelPdf(
  printer: Printer,
  batch: LabelBatch,
  layout: SheetLayout,
  reportProgress: ReportProgress,
): Promise<string> {
  const html = await renderLabelHtml(batch, layout, reportProgress);
  const boundaryLabelNos = new Set([batch.labelNos[0], batch.labelNos.at(-1)]);
  const uri = await printer.createPdf(html, `labels_${[...boundaryLabelNos].join('_')}.pdf`);
  // The conversion cannot be interrupted, so a cancellation during it takes effect here.
  await reportProgress(1);
  return uri;
}
