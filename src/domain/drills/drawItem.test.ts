import { buildDrillResult } from '../../../testing/drillProblems';
import { countWhere, createRange } from '../collections/arrays';
import type { DrillResult } from '../history/drillAttempt';
import { createSeededRandom } from '../random/random';
import { drawItem } from './drawItem';

const ITEMS = [...'abcdefghijklmnopqrst'];
const DRAW_COUNT = 2000;

const buildMiss = (itemKey: string) => buildDrillResult({ itemKey, correctFieldCount: 0 });
const buildCorrectResults = (itemKeys: string) =>
  [...itemKeys].map((itemKey) => buildDrillResult({ itemKey }));

function measureDrawRate(item: string, attempts: DrillResult[]): number {
  const random = createSeededRandom(1);
  return (
    countWhere(createRange(DRAW_COUNT), () => drawItem(ITEMS, String, attempts, random) === item) /
    DRAW_COUNT
  );
}

test('a missed item is drawn half of the time after two other answers', () => {
  expect(measureDrawRate('a', [buildMiss('a'), ...buildCorrectResults('bc')])).toBeCloseTo(0.5, 1);
});

test('a missed item is not drawn before two other answers', () => {
  expect(measureDrawRate('a', [buildMiss('a'), ...buildCorrectResults('b')])).toBe(0);
});

test('a correct answer clears an earlier miss', () => {
  expect(measureDrawRate('a', [buildMiss('a'), ...buildCorrectResults('bcade')])).toBe(0);
});

test('a correctly answered item can return after half the pool', () => {
  expect(measureDrawRate('a', buildCorrectResults('abcdefghijk'))).toBeCloseTo(0.1, 1);
});
