import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { LedgerFileError } from './ledgerFileError';

/** The parser inflates the whole archive, so its expanded size is what memory must hold. */
const MAX_EXPANDED_BYTES = 150_000_000;

const STYLES_PATH = 'xl/styles.xml';

// A workbook refers to a built-in format by its id alone (ECMA-376 part 1, 18.8.30). SheetJS reads
// every Japanese one as a full date, so these become the standard format with the same parts.
/** `yyyy年m月` */
const JAPANESE_MONTH_FORMAT_PATTERN = /numFmtId="(?:34|52|55)"/g;
/** `mmm-yy` */
const STANDARD_MONTH_FORMAT = 'numFmtId="17"';
/** `m月d日` */
const JAPANESE_DAY_FORMAT_PATTERN = /numFmtId="(?:35|53|56)"/g;
/** `d-mmm` */
const STANDARD_DAY_FORMAT = 'numFmtId="16"';

/** Returns the .xlsx archive to parse. Refuses an oversized one without inflating its sheets. */
export function prepareArchive(archive: Uint8Array): Uint8Array {
  let expandedBytes = 0;
  const { [STYLES_PATH]: stylesBytes = new Uint8Array() } = unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      expandedBytes += originalSize;
      if (expandedBytes > MAX_EXPANDED_BYTES) throw new LedgerFileError('tableTooLarge');
      return name === STYLES_PATH;
    },
  });

  const styles = strFromU8(stylesBytes);
  const standardStyles = styles
    .replace(JAPANESE_MONTH_FORMAT_PATTERN, STANDARD_MONTH_FORMAT)
    .replace(JAPANESE_DAY_FORMAT_PATTERN, STANDARD_DAY_FORMAT);
  if (standardStyles === styles) return archive;
  return zipSync({ ...unzipSync(archive), [STYLES_PATH]: strToU8(standardStyles) }, { level: 0 });
}
