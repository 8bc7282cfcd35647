import fc from 'fast-check';
import { createRange } from '../collections/arrays';
import {
  centerBox,
  getPointAt,
  isCrossing,
  isOverlapping,
  type Box,
  type Segment,
} from './geometry';

const BOX = { left: 10, top: 10, width: 20, height: 20 };
const SAMPLE_COUNT = 400;

const createSegment = (x1: number, y1: number, x2: number, y2: number) => ({
  start: { x: x1, y: y1 },
  end: { x: x2, y: y2 },
});

/** Moves a square of side `strokeWidth` along `segment`. */
function isCrossingBySampling(segment: Segment, box: Box, strokeWidth: number) {
  const size = { width: strokeWidth, height: strokeWidth };
  return createRange(SAMPLE_COUNT + 1).some((index) =>
    isOverlapping(box, centerBox(getPointAt(segment, index / SAMPLE_COUNT), size)),
  );
}

test.each([
  ['passes through the box', createSegment(0, 20, 40, 20), true],
  ['lies inside the box', createSegment(15, 15, 25, 25), true],
  ['clips a corner', createSegment(0, 22, 22, 0), true],
  ['touches the box with its stroke', createSegment(0, 9.5, 40, 9.5), true],
  ['ends before the box', createSegment(0, 20, 8, 20), false],
  ['passes a corner', createSegment(0, 16, 16, 0), false],
])('a segment that %s', (_, segment, expected) => {
  expect(isCrossing(segment, BOX)).toBe(expected);
});

describe('for any segment', () => {
  const coordinate = fc.integer({ min: -40, max: 80 });
  const segments = fc
    .tuple(coordinate, coordinate, coordinate, coordinate)
    .map((coordinates) => createSegment(...coordinates));

  test('a crossing that sampling finds with a thinner stroke is detected', () => {
    fc.assert(
      fc.property(
        segments,
        (segment) => !isCrossingBySampling(segment, BOX, 1.5) || isCrossing(segment, BOX),
      ),
    );
  });

  test('a detected crossing is found by sampling with a thicker stroke', () => {
    fc.assert(
      fc.property(
        segments,
        (segment) => !isCrossing(segment, BOX) || isCrossingBySampling(segment, BOX, 2.5),
      ),
    );
  });
});
