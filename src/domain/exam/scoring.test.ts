import fc from 'fast-check';
import { getPointsToPass, getScorePercent, isLikelyPass, roundPercent, sumPoints } from './scoring';

test.each([
  [72, 90, true],
  [71, 90, false],
  [24, 30, true],
  [23, 30, false],
])('%d of %d is a likely pass: %s', (earned, possible, expected) => {
  expect(isLikelyPass(getScorePercent({ earned, possible }))).toBe(expected);
});

test('79.6% is shown as 79%', () => {
  expect(roundPercent(79.6)).toBe(79);
});

test('the displayed score reaches 80% exactly when the estimate is "likely"', () => {
  fc.assert(
    fc.property(fc.double({ min: 78, max: 82, noNaN: true }), (percent) => {
      expect(roundPercent(percent) >= 80).toBe(isLikelyPass(percent));
    }),
  );
});

test('70 of 90 is 2 points short of passing', () => {
  expect(getPointsToPass({ earned: 70, possible: 90 })).toBe(2);
});

test('a PBQ or a lab ticket earns up to 3 points, and a question 1', () => {
  const items = [
    { kind: 'pbq', score: { correctPartCount: 2, partCount: 5 } },
    { kind: 'lab', grade: { correctCount: 1, parts: [{}, {}] } },
    { kind: 'question', isCorrect: true },
  ];
  expect(sumPoints(items)).toEqual({ earned: 3.7, possible: 7 });
});
