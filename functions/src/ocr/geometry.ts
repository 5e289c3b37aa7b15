export interface Point {
  x: number;
  y: number;
}

/** Corners in pixels, clockwise from the top left of the text. */
export type Quadrilateral = [Point, Point, Point, Point];

/** A segment across a text line, from above the letters to below them. */
export interface CrossSection {
  top: Point;
  bottom: Point;
}

/** The outline of a straight or curved text line: evenly spaced cross sections in reading order. */
export type TextBand = CrossSection[];

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rotates `point` about the origin, clockwise on screen, by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the band that reads the same pixels rotated by 180 degrees. */
export function reverseBand(band: TextBand): TextBand {
  return band.map(({ top, bottom }) => ({ top: bottom, bottom: top })).reverse();
}
