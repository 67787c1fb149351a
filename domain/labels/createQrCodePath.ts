import { encode } from 'uqr';

/**
 * Every mask decodes. Scoring all eight takes over 90% of the encoding time, so this is fixed at
 * the one that scores best most often for label numbers.
 */
const MASK_PATTERN = 3;

/**
 * SVG path data of a label's QR code, in modules and without the quiet zone. A label number fits
 * version 1 (21 modules) in alphanumeric mode at the highest error correction level.
 */
export function createQrCodePath(labelNo: string): string {
  const { data: rows } = encode(labelNo, {
    ecc: 'H',
    maxVersion: 1,
    maskPattern: MASK_PATTERN,
    border: 0,
  });
  let path = '';
  for (const [y, row] of rows.entries()) {
    // One rectangle per horizontal run of dark modules.
    for (let x = 0; x < row.length; x++) {
      if (row[x] && !row[x - 1]) path += `M${x} ${y}v1`;
      if (row[x] && !row[x + 1]) path += `H${x + 1}v-1z`;
    }
  }
  return path;
}
