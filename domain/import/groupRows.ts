import { removePlaceholder } from './cellMarks';
import { normalizeKeyText } from './importKey';
import { LedgerFileError, MAX_CONTAINER_COUNT } from './ledgerFileError';
import type { LedgerRow, RowGroup, SheetLayout } from './ledgerTypes';
import { hasLocation, LOCATION_FIELDS } from './readDataRows';
import { getCell } from './sheetLayout';

/** Only the full form counts: `12` and `D-12` are numbers that the office gave its boxes. */
const FULL_LABEL_NO_PATTERN = /^d-?(\d{6})$/;

export function readLabelNo(cell: string): string | null {
  const match = FULL_LABEL_NO_PATTERN.exec(normalizeKeyText(cell));
  return match && `D-${match[1]}`;
}

/** Either number column can hold either kind of number. */
function readNumbers(
  layout: SheetLayout,
  { cells }: LedgerRow,
): Pick<RowGroup, 'labelNo' | 'oldNumber'> {
  const numbers = [getCell(layout, cells, 'oldNumber'), getCell(layout, cells, 'labelNo')]
    .map(removePlaceholder)
    .filter(Boolean)
    .map((text) => ({ text, labelNo: readLabelNo(text) }));
  return {
    labelNo: numbers.filter(({ labelNo }) => labelNo).at(-1)?.labelNo ?? null,
    oldNumber: numbers.find(({ labelNo }) => !labelNo)?.text ?? '',
  };
}

interface OpenGroup {
  group: RowGroup;
  /** Normalised site, shelf and position. */
  location: string[];
}

function isSameLocation(left: readonly string[], right: readonly string[]): boolean {
  return left.every((part, index) => part === '' || right[index] === '' || part === right[index]);
}

/** An office often writes a box's number and location on its first row only. */
function isContinuation(layout: SheetLayout, row: LedgerRow, previousGroup: RowGroup): boolean {
  return (
    !layout.isOwnExport &&
    (previousGroup.labelNo !== null || previousGroup.oldNumber !== '') &&
    previousGroup.rows.at(-1)?.rowNumber === row.rowNumber - 1 &&
    getCell(layout, row.cells, 'oldNumber') === '' &&
    !hasLocation(layout, row.cells)
  );
}

/**
 * Joins the rows that share a number. An old number at another location is another box, because
 * offices restart their numbering per site or shelf. A `D-` number cannot be at two locations.
 */
export function groupRows(layout: SheetLayout, rows: Iterable<LedgerRow>): RowGroup[] {
  const groups: RowGroup[] = [];
  const latestByNumber = new Map<string, OpenGroup>();
  const groupByNumberAndLocation = new Map<string, OpenGroup>();
  let previousGroup: RowGroup | undefined;

  function findOrOpenGroup(row: LedgerRow, newGroup: RowGroup): RowGroup {
    const number = newGroup.labelNo ?? normalizeKeyText(newGroup.oldNumber);
    const location = LOCATION_FIELDS.map((field) =>
      normalizeKeyText(getCell(layout, row.cells, field)),
    );
    const locationKey = [number, ...location].join('\n');
    const latest = latestByNumber.get(number);
    const known =
      latest && isSameLocation(latest.location, location)
        ? latest
        : groupByNumberAndLocation.get(locationKey);

    if (known && !layout.isOwnExport) {
      known.location = known.location.map((part, index) => part || (location[index] ?? ''));
      latestByNumber.set(number, known);
      return known.group;
    }
    if (latest && newGroup.labelNo) {
      newGroup.errors.push({ rowNumber: row.rowNumber, cause: 'duplicateLabelNo', value: number });
    }
    const openGroup = { group: newGroup, location };
    latestByNumber.set(number, openGroup);
    groupByNumberAndLocation.set(locationKey, openGroup);
    return newGroup;
  }

  for (const row of rows) {
    const newGroup: RowGroup = { ...readNumbers(layout, row), rows: [row], errors: [] };
    let group = newGroup;
    if (newGroup.labelNo || newGroup.oldNumber) group = findOrOpenGroup(row, newGroup);
    else if (previousGroup && isContinuation(layout, row, previousGroup)) group = previousGroup;

    if (group === newGroup) groups.push(group);
    else group.rows.push(row);
    if (groups.length > MAX_CONTAINER_COUNT) throw new LedgerFileError('tooManyContainers');
    previousGroup = group;
  }
  return groups;
}
