import { getDropIndex, getRowShift } from './dragGeometry';

const ROW_HEIGHTS = [52, 92, 52, 52];

test.each([
  [0, 50, 0],
  [0, 51, 1],
  [0, 131, 2],
  [0, 9999, 3],
  [2, -51, 1],
  [2, -9999, 0],
])('row %i dragged by %i drops at index %i', (fromIndex, offset, expected) => {
  expect(getDropIndex(ROW_HEIGHTS, fromIndex, offset)).toBe(expected);
});

test("only the rows passed shift, by the dragged row's height and the gap", () => {
  expect([0, 2, 3].map((index) => getRowShift(ROW_HEIGHTS, index, 1, 2))).toEqual([0, -100, 0]);
  expect([0, 1, 3].map((index) => getRowShift(ROW_HEIGHTS, index, 2, 0))).toEqual([60, 60, 0]);
});
