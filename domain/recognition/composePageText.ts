import { deskewLines } from './deskewLines';
import { groupIntoBands, groupIntoRows } from './groupBoxes';
import type { RecognizedLine, TextBox } from './recognizedLine';

type Direction = 'horizontal' | 'vertical';

interface TextBlock {
  top: number;
  text: string;
}

/** A box closer to square than this does not show which way its text runs. */
const MIN_ASPECT_RATIO = 1.5;

function detectDirection(box: TextBox): Direction | null {
  // A single character's shape is the glyph's own: 1 is tall and 一 is wide.
  if ([...box.text].length === 1) return null;
  const width = box.right - box.left;
  const height = box.bottom - box.top;
  if (height >= MIN_ASPECT_RATIO * width) return 'vertical';
  return width >= MIN_ASPECT_RATIO * height ? 'horizontal' : null;
}

function countCharacters(boxes: TextBox[], direction: Direction): number {
  return boxes
    .filter((box) => detectDirection(box) === direction)
    .reduce((sum, box) => sum + box.text.length, 0);
}

/** A quarter turn anticlockwise maps columns, right to left, onto rows, top to bottom. */
function rotateColumnToRow({ text, left, top, right, bottom }: TextBox): TextBox {
  return { text, left: top, top: -right, right: bottom, bottom: -left };
}

function joinRow(row: TextBox[]): string {
  return row.map((box) => box.text).join(' ');
}

function getTop(boxes: TextBox[]): number {
  return Math.min(...boxes.map((box) => box.top));
}

function createHorizontalBlock(row: TextBox[]): TextBlock {
  return { top: getTop(row), text: joinRow(row) };
}

function createVerticalBlock(boxes: TextBox[]): TextBlock {
  const columns = groupIntoRows(boxes.map(rotateColumnToRow));
  return { top: getTop(boxes), text: columns.map(joinRow).join('\n') };
}

/**
 * Joins a page's lines in reading order: rows from top to bottom, and columns of vertical text
 * from right to left. The cells of one row or column become one line, so that a label stays
 * with its value. Text set in two columns is therefore also read across.
 */
export function composePageText(lines: readonly RecognizedLine[]): string {
  const boxes = deskewLines(
    lines.map((line) => ({ ...line, text: line.text.trim() })).filter((line) => line.text !== ''),
  );
  const isVerticalPage = countCharacters(boxes, 'vertical') > countCharacters(boxes, 'horizontal');
  const pageDirection: Direction = isVerticalPage ? 'vertical' : 'horizontal';
  const selectBoxes = (direction: Direction): TextBox[] =>
    boxes.filter((box) => (detectDirection(box) ?? pageDirection) === direction);

  // On a horizontal page, vertical text is the side headings of a form, each at its own height.
  const verticalGroups = isVerticalPage
    ? [selectBoxes('vertical')]
    : groupIntoBands(selectBoxes('vertical'));

  return [
    ...verticalGroups.map(createVerticalBlock),
    ...groupIntoRows(selectBoxes('horizontal')).map(createHorizontalBlock),
  ]
    .sort((a, b) => a.top - b.top)
    .map((block) => block.text)
    .join('\n');
}
