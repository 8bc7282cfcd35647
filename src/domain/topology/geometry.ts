export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = { left: number; top: number } & Size;
export type Segment = { start: Point; end: Point };

const STROKE_WIDTH = 2;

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

/** True if `segment`, drawn `STROKE_WIDTH` wide, passes through `box`. */
export function isCrossing({ start, end }: Segment, box: Box): boolean {
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const halfWidth = (box.width + STROKE_WIDTH) / 2;
  const halfHeight = (box.height + STROKE_WIDTH) / 2;
  const offsetX = (start.x + end.x) / 2 - (box.left + box.width / 2);
  const offsetY = (start.y + end.y) / 2 - (box.top + box.height / 2);
  // The separating axis test: along x, along y, and along the normal of the segment.
  return (
    Math.abs(offsetX) < halfWidth + Math.abs(spanX) / 2 &&
    Math.abs(offsetY) < halfHeight + Math.abs(spanY) / 2 &&
    Math.abs(offsetX * spanY - offsetY * spanX) <=
      halfWidth * Math.abs(spanY) + halfHeight * Math.abs(spanX)
  );
}
