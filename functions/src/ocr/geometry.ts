export interface Point {
  x: number;
  y: number;
}

/** Corners in pixels, clockwise from the top left of the text. */
export type Quadrilateral = [Point, Point, Point, Point];

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the size along the text direction (`width`) and across it (`height`). */
export function getQuadSize([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral) {
  return {
    width: Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight), 1),
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight), 1),
  };
}

export function getQuadCenter([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): Point {
  return {
    x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
    y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
  };
}

export function mapQuad(quad: Quadrilateral, mapPoint: (point: Point) => Point): Quadrilateral {
  return [mapPoint(quad[0]), mapPoint(quad[1]), mapPoint(quad[2]), mapPoint(quad[3])];
}
