import { sortBy, sumBy, times } from 'lodash';
import { rotatePoint, type Point, type TextBand } from './geometry';
import type { TextMap } from './textMap';

export interface TraceSettings {
  /** Map pixels above this probability belong to a line. */
  pixelThreshold: number;
  /** Components with fewer map pixels are dropped. */
  minPixelCount: number;
  /** How far the detector's shrunken core is expanded, as in DBNet. */
  unclipRatio: number;
  /** Extends each end of a band by this share of its height, to take in ornate initials. */
  endPadding?: number;
  /** Joins the parts of a line across gaps of up to this share of its height, such as glare leaves. */
  maxGap?: number;
}

/** Lengths and points are in the pixels of the image, not of the map. */
export interface TracedLine {
  center: Point;
  /** The direction of `centerLine` in radians, within a right angle of the dominant direction. */
  angle: number;
  /** Evenly spaced points along the core. */
  centerLine: Point[];
  coreLength: number;
  coreThickness: number;
  /** The core expanded to cover the letters. */
  band: TextBand;
  /** The height of `band`. */
  height: number;
  /** The mean probability of the core's pixels. */
  score: number;
}

interface MapPixel extends Point {
  probability: number;
}

const SEGMENT_COUNT = 8;
/** A core that is less elongated has no reliable direction and takes the dominant one. */
const MIN_DIRECTED_ELONGATION = 2;
/** A core that is less elongated is too short to fit a curve to. */
const MIN_CURVED_ELONGATION = 5;
/** Two parts of one line differ by at most this offset, in line heights, and this angle. */
const MAX_JOINED_OFFSET = 0.3;
const MAX_JOINED_ANGLE = Math.PI / 9;
const MIN_JOINED_HEIGHT_RATIO = 0.7;

/** Removes the component that contains `seedIndex` from `map`, and returns its pixels. */
function extractComponent(
  { data, width }: TextMap,
  seedIndex: number,
  pixelSize: Point,
  pixelThreshold: number,
): MapPixel[] {
  const pixels: MapPixel[] = [];
  const stack = [seedIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const probability = data[index];
    if (probability > pixelThreshold) {
      data[index] = 0;
      const column = index % width;
      const row = (index - column) / width;
      pixels.push({ x: (column + 0.5) * pixelSize.x, y: (row + 0.5) * pixelSize.y, probability });
      stack.push(
        row > 0 ? index - width : index,
        index + width < data.length ? index + width : index,
        column > 0 ? index - 1 : index,
        column < width - 1 ? index + 1 : index,
      );
    }
  }
  return pixels;
}

function findComponents(map: TextMap, pixelSize: Point, pixelThreshold: number): MapPixel[][] {
  const unvisited = map.data.slice();
  const components: MapPixel[][] = [];
  for (let index = 0; index < unvisited.length; index++) {
    if (unvisited[index] > pixelThreshold) {
      components.push(
        extractComponent({ ...map, data: unvisited }, index, pixelSize, pixelThreshold),
      );
    }
  }
  return components;
}

function findPrincipalAxis(pixels: MapPixel[]) {
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0, probability: 0 };
  for (const { x, y, probability } of pixels) {
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.yy += y * y;
    sums.xy += x * y;
    sums.probability += probability;
  }
  const center = { x: sums.x / pixels.length, y: sums.y / pixels.length };
  const varianceX = sums.xx / pixels.length - center.x ** 2;
  const varianceY = sums.yy / pixels.length - center.y ** 2;
  const covariance = sums.xy / pixels.length - center.x * center.y;
  const totalVariance = varianceX + varianceY + 1;
  const varianceGap = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    pixels,
    center,
    score: sums.probability / pixels.length,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((totalVariance + varianceGap) / (totalVariance - varianceGap)),
  };
}

type Component = ReturnType<typeof findPrincipalAxis>;

/** The area-weighted mean direction of the elongated components, between -π/2 and π/2. */
function findDominantAngle(components: Component[]): number {
  const directed = components.filter(({ elongation }) => elongation >= MIN_DIRECTED_ELONGATION);
  const sineSum = sumBy(directed, ({ pixels, angle }) => pixels.length * Math.sin(2 * angle));
  const cosineSum = sumBy(directed, ({ pixels, angle }) => pixels.length * Math.cos(2 * angle));
  return Math.atan2(sineSum, cosineSum) / 2;
}

/** Fits y = curvature × (x² − mean x²) to points that are centered on their principal axis. */
function fitParabola(points: Point[], isCurved: boolean) {
  const sums = { x2: 0, x4: 0, x2y: 0, y2: 0 };
  for (const { x, y } of points) {
    const xSquared = x * x;
    sums.x2 += xSquared;
    sums.x4 += xSquared * xSquared;
    sums.x2y += xSquared * y;
    sums.y2 += y * y;
  }
  const meanSquare = sums.x2 / points.length;
  const curvature = isCurved ? sums.x2y / (sums.x4 - meanSquare * sums.x2) : 0;
  return {
    residualVariance: (sums.y2 - curvature * sums.x2y) / points.length,
    getY: (x: number) => curvature * (x * x - meanSquare),
    getSlopeAngle: (x: number) => Math.atan(2 * curvature * x),
  };
}

function traceComponent(
  { pixels, center, elongation, score }: Component,
  angle: number,
  pixelLength: number,
  { unclipRatio, endPadding = 0 }: TraceSettings,
): TracedLine {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const points = pixels.map(({ x, y }) => ({
    x: (x - center.x) * cosine + (y - center.y) * sine,
    y: (y - center.y) * cosine - (x - center.x) * sine,
  }));
  const isCurved = elongation >= MIN_CURVED_ELONGATION;
  const { getY, getSlopeAngle, residualVariance } = fitParabola(points, isCurved);
  const startX = points.reduce((minimum, { x }) => Math.min(minimum, x), 0) - pixelLength / 2;
  const endX = points.reduce((maximum, { x }) => Math.max(maximum, x), 0) + pixelLength / 2;
  const coreLength = endX - startX;
  // A uniform strip of thickness t has a variance of t² / 12 across it.
  const coreThickness = Math.sqrt(12 * residualVariance + pixelLength ** 2);
  const margin = (unclipRatio * coreLength * coreThickness) / (2 * (coreLength + coreThickness));
  const height = coreThickness + 2 * margin;
  const endMargin = margin + endPadding * height;

  const getImagePoint = (x: number, normalOffset: number): Point => {
    const normal = rotatePoint({ x: 0, y: normalOffset }, getSlopeAngle(x));
    const offset = rotatePoint({ x: x + normal.x, y: getY(x) + normal.y }, angle);
    return { x: center.x + offset.x, y: center.y + offset.y };
  };
  const centerLine = times(SEGMENT_COUNT + 1, index =>
    getImagePoint(startX + (coreLength * index) / SEGMENT_COUNT, 0),
  );
  const band = times(SEGMENT_COUNT + 1, index => {
    const x = startX - endMargin + ((coreLength + 2 * endMargin) * index) / SEGMENT_COUNT;
    return { top: getImagePoint(x, -height / 2), bottom: getImagePoint(x, height / 2) };
  });
  return { center, angle, centerLine, coreLength, coreThickness, band, height, score };
}

/** True if `next` starts where `line` ends, in the same direction and type size. */
function continuesLine(line: TracedLine, next: TracedLine, maxGap: number): boolean {
  const [end, start] = [line.centerLine[SEGMENT_COUNT], next.centerLine[0]];
  const gap = rotatePoint({ x: start.x - end.x, y: start.y - end.y }, -line.angle);
  const height = Math.min(line.height, next.height);
  return (
    Math.abs(gap.x) < maxGap * height &&
    Math.abs(gap.y) < MAX_JOINED_OFFSET * height &&
    Math.abs(line.angle - next.angle) < MAX_JOINED_ANGLE &&
    height >= MIN_JOINED_HEIGHT_RATIO * Math.max(line.height, next.height)
  );
}

/** Finds the straight and curved text lines of `map`, at any angle. */
export function traceLines(
  map: TextMap,
  imageSize: { width: number; height: number },
  settings: TraceSettings,
): TracedLine[] {
  const pixelSize = { x: imageSize.width / map.width, y: imageSize.height / map.height };
  const components = findComponents(map, pixelSize, settings.pixelThreshold)
    .filter(pixels => pixels.length >= settings.minPixelCount)
    .map(findPrincipalAxis);
  const dominantAngle = findDominantAngle(components);
  const trace = (component: Component) => {
    const axisAngle =
      component.elongation >= MIN_DIRECTED_ELONGATION ? component.angle : dominantAngle;
    const angle = axisAngle + Math.PI * Math.round((dominantAngle - axisAngle) / Math.PI);
    return {
      pixels: component.pixels,
      line: traceComponent(component, angle, pixelSize.y, settings),
    };
  };
  const { maxGap } = settings;
  if (!maxGap) {
    return components.map(component => trace(component).line);
  }

  const joinedParts: ReturnType<typeof trace>[] = [];
  for (const part of sortBy(components, ({ center }) => rotatePoint(center, -dominantAngle).x).map(
    trace,
  )) {
    const index = joinedParts.findIndex(({ line }) => continuesLine(line, part.line, maxGap));
    if (index < 0) {
      joinedParts.push(part);
    } else {
      joinedParts[index] = trace(findPrincipalAxis(joinedParts[index].pixels.concat(part.pixels)));
    }
  }
  return joinedParts.map(({ line }) => line);
}
