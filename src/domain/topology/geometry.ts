import { createRange } from '../collections/arrays';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = { left: number; top: number } & Size;
export type Segment = { start: Point; end: Point };

const SEGMENT_SAMPLE_COUNT = 24;
const SAMPLE_FRACTIONS = createRange(SEGMENT_SAMPLE_COUNT).map(
  (index) => index / SEGMENT_SAMPLE_COUNT,
);

export function centerBox({ x, y }: Point, { width, height }: Size): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

export function getBoundingBox(boxes: readonly Box[], padding: number): Box {
  const left = Math.min(...boxes.map((box) => box.left)) - padding;
  const top = Math.min(...boxes.map((box) => box.top)) - padding;
  const right = Math.max(...boxes.map((box) => box.left + box.width)) + padding;
  const bottom = Math.max(...boxes.map((box) => box.top + box.height)) + padding;
  return { left, top, width: right - left, height: bottom - top };
}

/** Shifts `box` horizontally until it lies between `minX` and `maxX`. */
export function clampBox(box: Box, minX: number, maxX: number): Box {
  return { ...box, left: Math.max(minX, Math.min(box.left, maxX - box.width)) };
}

export function isOverlapping(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

export function getPointAt({ start, end }: Segment, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function isCrossing(segment: Segment, box: Box): boolean {
  return SAMPLE_FRACTIONS.some((fraction) => {
    const point = getPointAt(segment, fraction);
    return isOverlapping(box, centerBox(point, { width: 2, height: 2 }));
  });
}
