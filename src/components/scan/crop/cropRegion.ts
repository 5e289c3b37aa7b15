import clamp from 'lodash/clamp';
import type { CropRegion } from '../../../device/types';

/** Like a region's edges, in fractions of the photo's width and height. */
export interface Offset {
  x: number;
  y: number;
}

export interface Corner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

export const MIN_REGION_SIZE = 0.15;

/** Moves the whole region, as far as the photo's edges allow. */
export function moveRegion({ left, top, right, bottom }: CropRegion, offset: Offset): CropRegion {
  const x = clamp(offset.x, -left, 1 - right);
  const y = clamp(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

export function moveCorner(
  region: CropRegion,
  { horizontal, vertical }: Corner,
  { x, y }: Offset,
): CropRegion {
  const { left, top, right, bottom } = region;
  const movedEdges = {
    left: clamp(left + x, 0, right - MIN_REGION_SIZE),
    top: clamp(top + y, 0, bottom - MIN_REGION_SIZE),
    right: clamp(right + x, left + MIN_REGION_SIZE, 1),
    bottom: clamp(bottom + y, top + MIN_REGION_SIZE, 1),
  };
  return { ...region, [horizontal]: movedEdges[horizontal], [vertical]: movedEdges[vertical] };
}
