import { PDFiumLibrary, type PDFiumPageRender } from '@hyzyla/pdfium';
import jsQR from 'jsqr';

const RASTER_DPI = 300;
const POINTS_PER_INCH = 72;
const MM_PER_INCH = 25.4;
const BYTES_PER_PIXEL = 4;
const INK_THRESHOLD = 160;

/** In millimetres from the page's top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type PageRaster = ReturnType<typeof createPageRaster>;

const convertToPixels = (millimetres: number) =>
  Math.round((millimetres / MM_PER_INCH) * RASTER_DPI);
const convertToMillimetres = (pixels: number) => (pixels / RASTER_DPI) * MM_PER_INCH;

function createPageRaster({ data, width, height }: PDFiumPageRender) {
  function cropBox(box: Box) {
    const left = convertToPixels(box.left);
    const top = convertToPixels(box.top);
    const cropWidth = Math.min(convertToPixels(box.right), width) - left;
    const cropHeight = Math.min(convertToPixels(box.bottom), height) - top;
    const rowSize = cropWidth * BYTES_PER_PIXEL;
    const pixels = new Uint8ClampedArray(rowSize * cropHeight);
    for (let y = 0; y < cropHeight; y++) {
      const start = ((top + y) * width + left) * BYTES_PER_PIXEL;
      pixels.set(data.subarray(start, start + rowSize), y * rowSize);
    }
    return { pixels, left, top, cropWidth, cropHeight };
  }

  return {
    decodeQrCode(box: Box) {
      const { pixels, cropWidth, cropHeight } = cropBox(box);
      return jsQR(pixels, cropWidth, cropHeight, { inversionAttempts: 'dontInvert' })?.data ?? null;
    },

    /** The bounding box of the dark pixels within `box`. */
    findInkBox(box: Box): Box {
      const { pixels, left, top, cropWidth, cropHeight } = cropBox(box);
      const inkColumns = new Set<number>();
      const inkRows = new Set<number>();
      for (let y = 0; y < cropHeight; y++) {
        for (let x = 0; x < cropWidth; x++) {
          if (pixels[(y * cropWidth + x) * BYTES_PER_PIXEL]! >= INK_THRESHOLD) continue;
          inkColumns.add(left + x);
          inkRows.add(top + y);
        }
      }
      if (inkRows.size === 0) throw new Error(`box ${JSON.stringify(box)} contains no ink`);
      return {
        left: convertToMillimetres(Math.min(...inkColumns)),
        top: convertToMillimetres(Math.min(...inkRows)),
        right: convertToMillimetres(Math.max(...inkColumns) + 1),
        bottom: convertToMillimetres(Math.max(...inkRows) + 1),
      };
    },
  };
}

/** Reads the page sizes, in whole millimetres, and rasterises the last page at 300 dpi. */
export async function inspectPdf(pdfBytes: Uint8Array) {
  const library = await PDFiumLibrary.init();
  const pdfDocument = await library.loadDocument(pdfBytes);
  try {
    const pages = [...pdfDocument.pages()];
    const pageSizes = pages.map((page) => {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      return {
        width: Math.round((originalWidth / POINTS_PER_INCH) * MM_PER_INCH),
        height: Math.round((originalHeight / POINTS_PER_INCH) * MM_PER_INCH),
      };
    });
    const lastPage = pages.at(-1)!;
    const lastPageText = lastPage.getText();
    const bitmap = await lastPage.render({ scale: RASTER_DPI / POINTS_PER_INCH, render: 'bitmap' });
    return { pageSizes, lastPageText, lastPage: createPageRaster(bitmap) };
  } finally {
    pdfDocument.destroy();
    library.destroy();
  }
}
