import type { Point } from '../../domain/topology/geometry';
import type { Bounds } from './measureView';

const EDGE_ZONE_HEIGHT = 48;
/** In points per millisecond. */
const MAX_SPEED = 0.5;

/** The scroll offsets at which the top and the bottom of the drop area enter the viewport. */
export type ScrollRange = { topOffset: number; bottomOffset: number };

export function containsPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): boolean {
  'worklet';
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Negative toward the top. It rises linearly across an edge zone, and is constant past the edge. */
export function getScrollVelocity({ top, bottom }: Bounds, pointerY: number): number {
  'worklet';
  const getSpeed = (edgeDistance: number) =>
    MAX_SPEED * Math.min(Math.max(1 - edgeDistance / EDGE_ZONE_HEIGHT, 0), 1);
  return getSpeed(bottom - pointerY) - getSpeed(pointerY - top);
}

/** Moves `offset` by `distance`, but only as far as that reveals more of the drop area. */
export function advanceOffset(offset: number, distance: number, range: ScrollRange): number {
  'worklet';
  return distance < 0
    ? Math.max(offset + distance, Math.min(offset, range.topOffset))
    : Math.min(offset + distance, Math.max(offset, range.bottomOffset));
}
