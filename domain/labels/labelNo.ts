export const LABEL_NO_PATTERN = /^D-\d{6}$/;
export const MAX_LABEL_SERIAL = 999_999;

const LABEL_PREFIX = 'D-';
const DIGIT_COUNT = 6;

/** `123` gives `D-000123`. */
export function formatLabelNo(serial: number): string {
  if (!Number.isInteger(serial) || serial < 0 || serial > MAX_LABEL_SERIAL) {
    throw new RangeError(`serial must be 0..${MAX_LABEL_SERIAL}, received ${serial}`);
  }
  return LABEL_PREFIX + String(serial).padStart(DIGIT_COUNT, '0');
}

/** `D-000123` gives `123`. */
export function getLabelSerial(labelNo: string): number {
  return Number(labelNo.slice(LABEL_PREFIX.length));
}

/** A scanned code counts only in the full form, so that a product barcode is never a label. */
export function parseScannedLabelNo(data: string): string | null {
  return LABEL_NO_PATTERN.test(data) ? data : null;
}
