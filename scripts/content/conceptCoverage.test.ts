import { isConceptCovered } from './conceptCoverage';

test('inflected words cover a concept', () => {
  expect(isConceptCovered('Port mirroring', 'A switch mirrors ports.')).toBe(true);
});

test('a listed paraphrase covers a concept', () => {
  expect(isConceptCovered('Problem identification', 'Identify the problem.')).toBe(true);
});

test('a concept with a missing word is not covered', () => {
  expect(isConceptCovered('Port mirroring', 'A switch has ports.')).toBe(false);
});
