import { meanBy, sum } from 'lodash';

export interface Point {
  x: number;
  y: number;
}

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

export function getBandHeight(band: TextBand): number {
  return meanBy(band, ({ top, bottom }) => getDistance(top, bottom));
}

export function getBandLength(band: TextBand): number {
  return sum(band.slice(1).map(({ top }, index) => getDistance(band[index].top, top)));
}

/** `fraction` runs from 0 at the start of the band to just below 1 at its end. */
export function getCrossSection(band: TextBand, fraction: number): CrossSection {
  const position = fraction * (band.length - 1);
  const index = Math.floor(position);
  return {
    top: interpolatePoints(band[index].top, band[index + 1].top, position - index),
    bottom: interpolatePoints(band[index].bottom, band[index + 1].bottom, position - index),
  };
}
