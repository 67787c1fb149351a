import type { Point, RecognizedLine, TextBox } from './recognizedLine';

const QUARTER_TURN = Math.PI / 2;

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function getLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

function getLongEdge({ corners }: RecognizedLine): Point {
  const [topLeft, topRight, , bottomLeft] = corners;
  const topEdge = subtractPoints(topRight, topLeft);
  const leftEdge = subtractPoints(bottomLeft, topLeft);
  return getLength(topEdge) >= getLength(leftEdge) ? topEdge : leftEdge;
}

/** The edge's angle to the nearest axis, so that rows and columns give the same value. */
function getSkewAngle(edge: Point): number {
  const angle = Math.atan2(edge.y, edge.x);
  return angle - Math.round(angle / QUARTER_TURN) * QUARTER_TURN;
}

/** The median angle, weighted by length: a tilted stamp or a short line does not move it. */
function estimateSkewAngle(edges: Point[]): number {
  const sortedEdges = [...edges].sort((a, b) => getSkewAngle(a) - getSkewAngle(b));
  let remainingLength = edges.reduce((sum, edge) => sum + getLength(edge), 0) / 2;
  for (const edge of sortedEdges) {
    remainingLength -= getLength(edge);
    if (remainingLength <= 0) return getSkewAngle(edge);
  }
  return 0;
}

/** Upright text runs right (+x) or down (+y). A phone held flat can invert the photo. */
function isInverted(edges: Point[]): boolean {
  return edges.reduce((sum, edge) => sum + edge.x + edge.y, 0) < 0;
}

function rotateLine({ text, corners }: RecognizedLine, angle: number): TextBox {
  const xValues = corners.map(({ x, y }) => x * Math.cos(angle) - y * Math.sin(angle));
  const yValues = corners.map(({ x, y }) => x * Math.sin(angle) + y * Math.cos(angle));
  return {
    text,
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Rotates the page so that its text runs along the axes, rightward or downward. */
export function deskewLines(lines: readonly RecognizedLine[]): TextBox[] {
  const edges = lines.map(getLongEdge);
  const pageAngle = estimateSkewAngle(edges) + (isInverted(edges) ? Math.PI : 0);
  return lines.map((line) => rotateLine(line, -pageAngle));
}
