import fc from 'fast-check';
import { sumBy } from '../collections/arrays';
import { allocateByWeight } from './allocation';

const EXAM_WEIGHTS = [23, 20, 19, 14, 24];
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 });

test('a tie on remainder goes to the heavier domain', () => {
  expect(allocateByWeight(EXAM_WEIGHTS, 90)).toEqual([21, 18, 17, 12, 22]);
});

test('a checkpoint splits 7/6/6/4/7', () => {
  expect(allocateByWeight(EXAM_WEIGHTS, 30)).toEqual([7, 6, 6, 4, 7]);
});

test('the counts sum to the total', () => {
  fc.assert(
    fc.property(weightsArbitrary, fc.nat(500), (weights, totalCount) => {
      expect(sumBy(allocateByWeight(weights, totalCount), Number)).toBe(totalCount);
    }),
  );
});

test('each count is within one of its exact share', () => {
  fc.assert(
    fc.property(weightsArbitrary, fc.nat(500), (weights, totalCount) => {
      allocateByWeight(weights, totalCount).forEach((count, index) => {
        const exactShare = (weights[index] * totalCount) / sumBy(weights, Number);
        expect(Math.abs(count - exactShare)).toBeLessThan(1);
      });
    }),
  );
});
