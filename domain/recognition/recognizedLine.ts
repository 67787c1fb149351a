/** Pixels, with the origin at the top left of the image. */
export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** Clockwise from the top left of the text, however the text is rotated in the image. */
  corners: [Point, Point, Point, Point];
}

/** A line's axis-aligned bounds on the upright page. */
export interface TextBox {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}
