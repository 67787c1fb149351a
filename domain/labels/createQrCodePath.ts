import { encode } from 'uqr';

/**
 * SVG path data of a label's QR code, in modules and without the quiet zone. A label number fits
 * version 1 (21 modules) in alphanumeric mode at the highest error correction level.
 */
export function createQrCodePath(labelNo: string): string {
  const { data: rows } = encode(labelNo, { ecc: 'H', maxVersion: 1, border: 0 });
  let path = '';
  for (const [y, row] of rows.entries()) {
    // One rectangle per horizontal run of dark modules.
    for (const run of row.map(Number).join('').matchAll(/1+/g)) {
      path += `M${run.index} ${y}h${run[0].length}v1H${run.index}z`;
    }
  }
  return path;
}
