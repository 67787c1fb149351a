import type { TextBox } from './recognizedLine';

/** Boxes overlap on an axis when they share more than this fraction of the smaller one. */
const MIN_OVERLAP_RATIO = 0.5;

/** Keeps a large heading apart from the small print beside it. */
const MAX_HEIGHT_RATIO = 2;

function overlapsVertically(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return overlap > MIN_OVERLAP_RATIO * Math.min(a.bottom - a.top, b.bottom - b.top);
}

function overlapsHorizontally(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return overlap > MIN_OVERLAP_RATIO * Math.min(a.right - a.left, b.right - b.left);
}

function hasSimilarHeight(a: TextBox, b: TextBox): boolean {
  const heights = [a.bottom - a.top, b.bottom - b.top];
  return Math.max(...heights) <= MAX_HEIGHT_RATIO * Math.min(...heights);
}

function sharesRow(a: TextBox, b: TextBox): boolean {
  return overlapsVertically(a, b) && !overlapsHorizontally(a, b) && hasSimilarHeight(a, b);
}

function groupBoxes(
  boxes: readonly TextBox[],
  acceptsBox: (group: TextBox[], box: TextBox) => boolean,
): TextBox[][] {
  const groups: TextBox[][] = [];
  for (const box of [...boxes].sort((a, b) => a.top - b.top || a.left - b.left)) {
    const group = groups.find((candidate) => acceptsBox(candidate, box));
    if (group) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

/** Rows from top to bottom, each from left to right. */
export function groupIntoRows(boxes: readonly TextBox[]): TextBox[][] {
  const rows = groupBoxes(boxes, (row, box) => row.every((member) => sharesRow(member, box)));
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** Groups of boxes that stand side by side, whatever their heights, from top to bottom. */
export function groupIntoBands(boxes: readonly TextBox[]): TextBox[][] {
  return groupBoxes(boxes, (band, box) => band.some((member) => overlapsVertically(member, box)));
}
