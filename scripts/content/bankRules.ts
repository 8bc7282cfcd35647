import { objectives } from '../../src/catalog/blueprint';
import { countWhere } from '../../src/domain/collections/arrays';
import type { Domain } from '../../src/domain/content/blueprint';
import { isHardQuestion, type Question } from '../../src/domain/content/question';
import { checkRange, type Rules } from './violation';

/** Troubleshooting is examined on evidence, so its domain has a quota of its own. */
const MIN_EXHIBIT_PERCENTS_BY_DOMAIN_ID: Record<string, number> = { '5': 30 };

function getPercent(
  questions: readonly Question[],
  predicate: (question: Question) => boolean,
): number {
  return (100 * countWhere(questions, predicate)) / questions.length;
}

function getExhibitPercent(questions: readonly Question[]): number {
  return getPercent(questions, ({ exhibit }) => exhibit !== undefined);
}

/** The share of single-answer questions whose key alone has the length that `pickExtreme` picks. */
function getExtremeKeyPercent(
  questions: readonly Question[],
  pickExtreme: typeof Math.max,
): number {
  const singleQuestions = questions.filter(({ type }) => type === 'single');
  return getPercent(singleQuestions, ({ options, correctIds }) => {
    const extremeLength = pickExtreme(...options.map(({ text }) => text.length));
    return options.every(
      ({ id, text }) => (text.length === extremeLength) === correctIds.includes(id),
    );
  });
}

export const BANK_RULES: Rules<readonly Question[]> = {
  'bank-size': (questions) => checkRange('question count', questions.length, 1400, Infinity),
  'topic-size': (questions) =>
    objectives
      .flatMap(({ topics }) => topics)
      .flatMap(
        ({ name }) =>
          checkRange(
            `question count of "${name}"`,
            countWhere(questions, ({ topic }) => topic === name),
            6,
            Infinity,
          ) || [],
      ),
  'concept-coverage': (questions) =>
    objectives.flatMap(({ id, topics }) => {
      const coveredConcepts = questions
        .filter(({ objectiveId }) => objectiveId === id)
        .flatMap(({ concepts }) => concepts);
      return topics
        .flatMap(({ concepts }) => concepts)
        .filter((concept) => !coveredConcepts.includes(concept))
        .map((concept) => `no question of objective ${id} covers "${concept}"`);
    }),
  'exhibit-share': (questions) => checkRange('percentage', getExhibitPercent(questions), 15, 100),
  'topology-count': (questions) =>
    checkRange(
      'count',
      countWhere(questions, ({ exhibit }) => exhibit?.kind === 'topology'),
      30,
      Infinity,
    ),
};

export const DOMAIN_RULES: Rules<{
  domain: Domain;
  questions: readonly Question[];
  bankSize: number;
}> = {
  'domain-share': ({ domain: { weightPercent }, questions, bankSize }) =>
    checkRange(
      'percentage',
      (100 * questions.length) / bankSize,
      weightPercent - 2,
      weightPercent + 2,
    ),
  'multi-share': ({ questions }) =>
    checkRange(
      'percentage',
      getPercent(questions, ({ type }) => type === 'multi'),
      10,
      18,
    ),
  'hard-share': ({ questions }) =>
    checkRange('percentage', getPercent(questions, isHardQuestion), 18, 30),
  'easy-share': ({ questions }) =>
    checkRange(
      'percentage',
      getPercent(questions, ({ difficulty }) => difficulty === 1),
      0,
      30,
    ),
  'exhibit-share': ({ domain, questions }) =>
    checkRange(
      'percentage',
      getExhibitPercent(questions),
      MIN_EXHIBIT_PERCENTS_BY_DOMAIN_ID[domain.id] ?? 0,
      100,
    ),
  'longest-key-share': ({ questions }) =>
    checkRange('percentage', getExtremeKeyPercent(questions, Math.max), 0, 30),
  'shortest-key-share': ({ questions }) =>
    checkRange('percentage', getExtremeKeyPercent(questions, Math.min), 0, 30),
};
