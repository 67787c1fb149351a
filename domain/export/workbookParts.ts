// The SpreadsheetML (ECMA-376) parts of a workbook whose cells are all text.

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Excel's limits. It reports a workbook that exceeds one as damaged. */
export const MAX_CELL_LENGTH = 32_767;
export const MAX_SHEET_ROW_COUNT = 1_048_576;

export interface SheetDefinition {
  name: string;
  /** `width` is in half-width characters. */
  columns: readonly { header: string; width: number }[];
}

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs`. Number format 49 is Text, so that a cell stays text when edited. */
const BODY_STYLE = 1;
const HEADER_STYLE = 2;
const MULTILINE_STYLE = 3;
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<fonts count="2">
<font><sz val="11"/><name val="Yu Gothic"/></font>
<font><b/><sz val="11"/><name val="Yu Gothic"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFDBEAFE"/></patternFill></fill>
</fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" fillId="2" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment wrapText="1"/></xf>
</cellXfs>
</styleSheet>`;

const FROZEN_HEADER_VIEW =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

// XML cannot hold most control characters and drops CR, so Excel writes them as `_xHHHH_`.
// An underscore that would start such a sequence is written in that form too.
const ESCAPED_CHARACTER_PATTERN = /[&<>"\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=x[\da-f]{4})/gi;

function escapeCharacter(character: string): string {
  const hexCode = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${hexCode}_`;
}

function escapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter);
}

/** Column index 0 is `A`, and 26 is `AA`. */
export function formatColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : formatColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

function formatCell(text: string, reference: string, style: number): string {
  if (text.length > MAX_CELL_LENGTH) {
    throw new RangeError(
      `cell ${reference} must have at most ${MAX_CELL_LENGTH} characters, received ${text.length}`,
    );
  }
  if (text === '') return '';
  return `<c r="${reference}" s="${style}" t="inlineStr"><is><t>${escapeText(text)}</t></is></c>`;
}

/** A spreadsheet shows a line break only in a cell that wraps. */
function selectStyle(text: string, rowNumber: number): number {
  if (rowNumber === 1) return HEADER_STYLE;
  return text.includes('\n') ? MULTILINE_STYLE : BODY_STYLE;
}

/** `rowNumber` starts at 1, which is the header. */
export function formatSheetRow(cells: readonly string[], rowNumber: number): string {
  if (rowNumber > MAX_SHEET_ROW_COUNT) {
    throw new RangeError(`rowNumber must be at most ${MAX_SHEET_ROW_COUNT}, received ${rowNumber}`);
  }
  const cellElements = cells.map((text, columnIndex) =>
    formatCell(text, formatColumnName(columnIndex) + rowNumber, selectStyle(text, rowNumber)),
  );
  return `<row r="${rowNumber}">${cellElements.join('')}</row>`;
}

/** A worksheet up to and including its header row. */
export function formatSheetStart({ columns }: SheetDefinition): string {
  const columnElements = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${BODY_STYLE}" customWidth="1"/>`,
  );
  const headers = columns.map(({ header }) => header);
  return `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">${FROZEN_HEADER_VIEW}<cols>${columnElements.join('')}</cols><sheetData>${formatSheetRow(headers, 1)}`;
}

export const SHEET_END = '</sheetData></worksheet>';

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

function formatRelationships(relationships: readonly { type: string; target: string }[]): string {
  const elements = relationships.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function formatContentTypes(sheetPaths: readonly string[]): string {
  const formatOverride = (path: string, type: string): string =>
    `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`;
  return [
    `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    formatOverride('xl/workbook.xml', 'sheet.main'),
    formatOverride('xl/styles.xml', 'styles'),
    ...sheetPaths.map((path) => formatOverride(path, 'worksheet')),
    '</Types>',
  ].join('');
}

/** Every part but the worksheets, as pairs of path and XML. */
export function createPackageParts(sheets: readonly SheetDefinition[]): [string, string][] {
  const sheetPaths = sheets.map((_, sheetIndex) => getSheetPath(sheetIndex));
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const xmlByPath = {
    '[Content_Types].xml': formatContentTypes(sheetPaths),
    '_rels/.rels': formatRelationships([{ type: 'officeDocument', target: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships([
      ...sheetPaths.map((path) => ({ type: 'worksheet', target: path.slice('xl/'.length) })),
      { type: 'styles', target: 'styles.xml' },
    ]),
    'xl/styles.xml': STYLES,
  };
  return Object.entries(xmlByPath).map(([path, xml]) => [path, DECLARATION + xml]);
}
