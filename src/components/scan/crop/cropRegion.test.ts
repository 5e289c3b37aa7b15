import { MIN_REGION_SIZE, moveCorner, moveRegion } from './cropRegion';

const REGION = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

test('a moved region stops at the edges and keeps its size', () => {
  expect(moveRegion(REGION, { x: 2, y: -2 })).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test('a corner stops at the edge and before the opposite corner', () => {
  expect(moveCorner(REGION, { horizontal: 'left', vertical: 'top' }, { x: 2, y: -2 })).toEqual({
    ...REGION,
    left: REGION.right - MIN_REGION_SIZE,
    top: 0,
  });
});
