import { strToU8, Zip, ZipDeflate } from 'fflate';

import {
  createPackageParts,
  formatSheetRow,
  formatSheetStart,
  getSheetPath,
  SHEET_END,
  type SheetDefinition,
} from '@/domain/export/workbookParts';

import type { AppendChunk } from '../files/sharedFiles';

/** The fastest level. The XML is so repetitive that higher levels gain little. */
const COMPRESSION_LEVEL = 1;

interface WorkbookWriter {
  appendRows(sheet: SheetDefinition, rows: readonly (readonly string[])[]): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Streams an .xlsx file to `append`, so that memory and pauses depend on the page size and not on
 * the row count. fflate holds a later sheet's compressed bytes until the earlier ones end.
 * Its synchronous classes are used because the asynchronous ones need Web Workers.
 */
export function createWorkbookWriter(
  sheets: readonly SheetDefinition[],
  append: AppendChunk,
): WorkbookWriter {
  const pendingChunks: Uint8Array[] = [];
  const archive = new Zip();
  // fflate emits the chunks that it held back after `end` has returned.
  const completion = new Promise<void>((resolve, reject) => {
    archive.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error);
      pendingChunks.push(chunk);
      if (isFinal) resolve();
    };
  });

  function openPart(path: string): ZipDeflate {
    const part = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    archive.add(part);
    return part;
  }

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
  }

  for (const [path, xml] of createPackageParts(sheets)) openPart(path).push(strToU8(xml), true);
  const streamBySheet = new Map(
    sheets.map((sheet, sheetIndex) => {
      const part = openPart(getSheetPath(sheetIndex));
      part.push(strToU8(formatSheetStart(sheet)));
      return [sheet, { part, rowCount: 1 }];
    }),
  );

  return {
    async appendRows(sheet, rows) {
      const stream = streamBySheet.get(sheet);
      if (!stream) throw new RangeError(`sheet ${sheet.name} is not part of the workbook`);
      const xml = rows.map((row, index) => formatSheetRow(row, stream.rowCount + index + 1));
      stream.rowCount += rows.length;
      stream.part.push(strToU8(xml.join('')));
      await flushChunks();
    },

    async finish() {
      for (const { part } of streamBySheet.values()) part.push(strToU8(SHEET_END), true);
      archive.end();
      await completion;
      await flushChunks();
    },
  };
}
