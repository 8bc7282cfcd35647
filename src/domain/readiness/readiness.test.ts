import fc from 'fast-check';
import { domains } from '../../catalog/blueprint';
import { createRange } from '../collections/arrays';
import { getPredictiveInterval } from './betaBinomial';
import { forecastScore } from './forecast';
import type { FreshAnswer } from './freshAnswers';
import { assessReadiness, getOutlook } from './readiness';

const ANSWERED_AT = '2027-01-08T12:00:00.000Z';
const DOMAIN_IDS = domains.map(({ id }) => id);
const FRESH_QUESTIONS = createRange(20).flatMap(() =>
  DOMAIN_IDS.map((id) => ({ objectiveId: `${id}.1` })),
);

/** Each round has one answer in each of `domainIds`. */
function buildAnswers(
  roundCount: number,
  isCorrect: (roundIndex: number, domainId: string) => boolean,
  domainIds = DOMAIN_IDS,
): FreshAnswer[] {
  return createRange(roundCount).flatMap((roundIndex) =>
    domainIds.map((domainId) => ({
      domainId,
      isCorrect: isCorrect(roundIndex, domainId),
      answeredAt: ANSWERED_AT,
    })),
  );
}

function assessAnswers(freshAnswers: FreshAnswer[], freshQuestions = FRESH_QUESTIONS) {
  return assessReadiness({ freshAnswers, freshQuestions, domains });
}

describe('getPredictiveInterval', () => {
  test('a uniform rate gives the central 80 of 100 equally likely counts', () => {
    expect(getPredictiveInterval({ mean: 0.5, variance: 1 / 12 }, 99, 0.8)).toEqual({
      lowCount: 10,
      highCount: 89,
    });
  });

  test('a known rate gives the binomial interval', () => {
    expect(getPredictiveInterval({ mean: 0.5, variance: 1e-9 }, 100, 0.8)).toEqual({
      lowCount: 44,
      highCount: 56,
    });
  });
});

describe('forecastScore', () => {
  test('recent answers weigh more than older ones', () => {
    expect(
      forecastScore(
        buildAnswers(40, (round) => round < 20),
        domains,
      ).percent,
    ).toBeCloseTo(66.6, 0);
  });

  test('drilling one strong domain does not hide four weak ones', () => {
    const answers = [
      ...buildAnswers(20, (round) => round % 2 === 0, DOMAIN_IDS.slice(1)),
      ...buildAnswers(320, () => true, ['1']),
    ];
    // Accuracy is 90%, and the blueprint-weighted rate 61.5%.
    expect(forecastScore(answers, domains).percent).toBeLessThan(75);
  });

  test('a domain with one answer is pooled toward the overall rate', () => {
    const answers = [
      ...buildAnswers(1, () => false, ['1']),
      ...buildAnswers(25, () => true, DOMAIN_IDS.slice(1)),
    ];
    expect(forecastScore(answers, domains).percent).toBeGreaterThan(93);
  });

  test('more answers narrow the range', () => {
    function getRangeWidth(roundCount: number) {
      const forecast = forecastScore(
        buildAnswers(roundCount, (round) => round % 4 > 0),
        domains,
      );
      return forecast.highPercent - forecast.lowPercent;
    }
    expect(getRangeWidth(100)).toBeLessThan(getRangeWidth(12));
  });

  test('the range lies within 0-100% and contains the forecast', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 300 }), fc.nat(10), (roundCount, correctTenths) => {
        const answers = buildAnswers(roundCount, (round) => round % 10 < correctTenths);
        const { lowPercent, percent, highPercent } = forecastScore(answers, domains);
        const values = [0, lowPercent, percent, highPercent, 100];
        expect(values).toEqual([...values].sort((a, b) => a - b));
      }),
      {
        examples: [
          [300, 0],
          [300, 10],
        ],
      },
    );
  });
});

describe('assessReadiness', () => {
  const fiftyAnswers = buildAnswers(10, () => true);

  test('50 answers across all domains give a forecast', () => {
    expect(assessAnswers(fiftyAnswers)).toMatchObject({ status: 'predicted', answerCount: 50 });
  });

  test('49 answers are one too few', () => {
    expect(assessAnswers(fiftyAnswers.slice(1))).toEqual({
      status: 'insufficient',
      missingCount: 1,
      domainGaps: [],
    });
  });

  test('an unsampled domain is reported as missing', () => {
    expect(assessAnswers(buildAnswers(30, () => true, DOMAIN_IDS.slice(1)))).toMatchObject({
      status: 'insufficient',
      missingCount: 3,
      domainGaps: [{ domain: { id: '1' }, missingCount: 3 }],
    });
  });

  test('answers are not requested when no fresh question could supply them', () => {
    expect(assessAnswers([], [])).toEqual({ status: 'exhausted' });
  });
});

test.each([
  [60, 70, 79, 'below'],
  [66, 73, 80, 'near'],
  [73, 80, 87, 'marginal'],
  [80, 86, 92, 'above'],
])('the outlook of %d-%d-%d is %s', (lowPercent, percent, highPercent, expected) => {
  expect(getOutlook({ lowPercent, percent, highPercent })).toBe(expected);
});
