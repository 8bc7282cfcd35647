import { millisecondsInDay } from 'date-fns/constants';
import { domains } from '../../src/catalog/blueprint';
import { countWhere, createRange, getElement, sumBy } from '../../src/domain/collections/arrays';
import { allocateByWeight } from '../../src/domain/exam/allocation';
import { EXAM_FORMATS } from '../../src/domain/exam/examFormats';
import type { QuestionItem } from '../../src/domain/history/items';
import { createSessionFields, EMPTY_SCOPE, type Session } from '../../src/domain/history/session';
import { drawElement, drawInteger, type Random } from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import {
  getRecallProbability,
  getSolveProbability,
  getTrueAbilityPercent,
  type Bank,
  type BankItem,
  type Candidate,
} from './candidateModel';

/** The share of repeats that go to a question that was once missed. */
const MISSED_REPEAT_SHARE = 0.75;

type Answer = { item: BankItem; isCorrect: boolean; day: number };
type Exposure = { item: BankItem; count: number; lastDay: number };

function removeRandomItem(items: BankItem[], random: Random): BankItem {
  return getElement(items.splice(drawInteger(0, items.length - 1, random), 1), 0);
}

/** Draws a domain in proportion to the candidate's focus, among those with unseen items. */
function removeFocusedItem(candidate: Candidate, unseenBank: Bank, random: Random): BankItem {
  const weights = candidate.domainStates.map(({ focus }, index) =>
    getElement(unseenBank, index).length > 0 ? focus : 0,
  );
  let remainingWeight = random() * sumBy(weights, (weight) => weight);
  const domainIndex = weights.findIndex((weight) => {
    remainingWeight -= weight;
    return remainingWeight < 0;
  });
  return removeRandomItem(getElement(unseenBank, domainIndex), random);
}

/** Mutates `candidate`, who learns from each answer. */
function simulateStudy(
  candidate: Candidate,
  bank: Bank,
  answerCount: number,
  random: Random,
): Answer[] {
  const unseenBank = bank.map((items) => [...items]);
  const exposures: Exposure[] = [];
  const missedExposures: Exposure[] = [];

  function drawExposure(): Exposure {
    if (exposures.length === 0 || random() >= candidate.repeatShare) {
      return { item: removeFocusedItem(candidate, unseenBank, random), count: 0, lastDay: 0 };
    }
    const isMissRepeat = missedExposures.length > 0 && random() < MISSED_REPEAT_SHARE;
    return drawElement(isMissRepeat ? missedExposures : exposures, random);
  }

  return createRange(answerCount).map((index) => {
    const day = index / candidate.dailyAnswerCount;
    const exposure = drawExposure();
    const { item, count, lastDay } = exposure;
    const isRecalled =
      count > 0 && random() < getRecallProbability(candidate, day - lastDay, count);
    const isCorrect = isRecalled || random() < getSolveProbability(candidate, item);
    if (count === 0) exposures.push(exposure);
    if (!isCorrect) missedExposures.push(exposure);
    exposure.count += 1;
    exposure.lastDay = day;
    getElement(candidate.domainStates, item.domainIndex).answerCount += 1;
    return { item, isCorrect, day };
  });
}

/** Recall plays no part, so each item stands for an unseen one of the same distribution. */
function simulateExamPercent(candidate: Candidate, bank: Bank, random: Random): number {
  const weights = domains.map(({ weightPercent }) => weightPercent);
  const items = allocateByWeight(weights, EXAM_FORMATS.simulation.questionCount).flatMap(
    (count, domainIndex) => {
      const domainItems = [...getElement(bank, domainIndex)];
      return createRange(count).map(() => removeRandomItem(domainItems, random));
    },
  );
  const correctCount = countWhere(items, (item) => random() < getSolveProbability(candidate, item));
  return (100 * correctCount) / items.length;
}

function toQuestionItem({ item, isCorrect, day }: Answer): QuestionItem {
  return {
    kind: 'question',
    questionId: item.id,
    objectiveId: item.objectiveId,
    wasShown: true,
    durationMs: 0,
    response: { selectedIds: ['a'], answeredAt: toTimestamp(day * millisecondsInDay) },
    confidence: null,
    isFlagged: false,
    struckIds: [],
    isCorrect,
  };
}

/** Returns the app's own records of the study, beside the truth that the forecaster cannot see. */
export function simulateCandidate(
  candidate: Candidate,
  bank: Bank,
  answerCount: number,
  random: Random,
) {
  const answers = simulateStudy(candidate, bank, answerCount, random);
  const session: Session = {
    ...createSessionFields(answers.map(toQuestionItem), { id: 'study', nowMs: 0, shuffleSeed: 0 }),
    mode: 'guided',
    scope: EMPTY_SCOPE,
  };
  return {
    sessions: [session],
    nowMs: (answerCount / candidate.dailyAnswerCount) * millisecondsInDay,
    rawAccuracyPercent: (100 * countWhere(answers, ({ isCorrect }) => isCorrect)) / answerCount,
    trueAbilityPercent: getTrueAbilityPercent(candidate, bank),
    examPercent: simulateExamPercent(candidate, bank, random),
  };
}
