import { advanceOffset, getScrollVelocity } from './autoScrollGeometry';

const VIEWPORT = { left: 0, top: 100, right: 320, bottom: 400 };
const RANGE = { topOffset: 200, bottomOffset: 500 };

test.each([
  ['above the viewport', 0, -0.5],
  ['halfway into the top zone', 124, -0.25],
  ['between the zones', 250, 0],
  ['halfway into the bottom zone', 376, 0.25],
  ['below the viewport', 500, 0.5],
])('a pointer %s, at y = %d, gives the velocity %d', (_, pointerY, expected) => {
  expect(getScrollVelocity(VIEWPORT, pointerY)).toBe(expected);
});

test.each([
  ['moves by the distance inside the range', 300, 10, 310],
  ['stops at the top of the drop area', 205, -10, 200],
  ['stops at the bottom of the drop area', 495, 10, 500],
  ['moves toward the range without a jump', 0, 10, 10],
  ['does not move away from the range', 100, -10, 100],
])('the offset %s', (_, offset, distance, expected) => {
  expect(advanceOffset(offset, distance, RANGE)).toBe(expected);
});
