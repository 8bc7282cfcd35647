import { countWhere, getElement, groupBy, replaceElement, sortBy } from '../collections/arrays';
import { getDomainId, type Domain } from '../content/blueprint';
import { isHardQuestion, type Question } from '../content/question';
import type { ExamMode } from '../history/session';
import { takeReserve } from '../plan/reserve';
import { drawSample, type Random } from '../random/random';
import { getQuestionStatus, isUnseen, type Exposure } from '../stats/exposure';
import { drawAcrossDomains } from '../study/selectQuestions';
import { allocateByWeight } from './allocation';

const MIN_MULTI_OR_HARD_PERCENT = 10;

/** A simulation measures readiness, so it repeats a miss only when unseen questions run out. */
const DRAW_RANKS = {
  checkpoint: { unseen: 0, missed: 0, seen: 1 },
  simulation: { unseen: 0, missed: 1, seen: 2 },
};
const RESERVE_RANK = 3;

type DrawInput = {
  mode: ExamMode;
  domains: readonly Pick<Domain, 'id' | 'weightPercent'>[];
  questions: readonly Question[];
  questionCount: number;
  exposure: Exposure;
  random: Random;
};

function isMultiOrHard(question: Question): boolean {
  return question.type === 'multi' || isHardQuestion(question);
}

/** Swaps in multiple-response or hard questions, each within its domain, up to the quota. */
function enforceMultiOrHardQuota(drawn: Question[], undrawn: readonly Question[]): Question[] {
  const quota = Math.ceil((drawn.length * MIN_MULTI_OR_HARD_PERCENT) / 100);
  let result = drawn;
  for (const candidate of undrawn.filter(isMultiOrHard)) {
    if (countWhere(result, isMultiOrHard) >= quota) break;
    const domainId = getDomainId(candidate.objectiveId);
    const leastPreferredIndex = result
      .map((question) => getDomainId(question.objectiveId) === domainId && !isMultiOrHard(question))
      .lastIndexOf(true);
    if (leastPreferredIndex >= 0) result = replaceElement(result, leastPreferredIndex, candidate);
  }
  return result;
}

/** Most preferred first. A checkpoint takes the reserve of the last simulations last. */
function rankCandidates({ mode, domains, questions, exposure, random }: DrawInput): Question[] {
  const shuffled = drawSample(questions, questions.length, random);
  const unseenQuestions = shuffled.filter(({ id }) => isUnseen(exposure, id));
  const reserve = new Set(mode === 'checkpoint' ? takeReserve(unseenQuestions, domains) : []);
  const groupsByRank = groupBy(shuffled, (question) =>
    reserve.has(question)
      ? RESERVE_RANK
      : DRAW_RANKS[mode][getQuestionStatus(exposure, question.id)],
  );
  return sortBy([...groupsByRank], ([rank]) => rank).flatMap(([, group]) => group);
}

/** Draws by domain weight, from unseen and missed questions first. */
export function drawExamQuestions(input: DrawInput): {
  questions: Question[];
  shortfallCount: number;
} {
  const { domains, questionCount, random } = input;
  const candidates = rankCandidates(input);
  const weights = domains.map((domain) => domain.weightPercent);
  const counts = allocateByWeight(weights, questionCount);
  const candidatesByDomainId = groupBy(candidates, ({ objectiveId }) => getDomainId(objectiveId));
  const allocated = new Set(
    domains.flatMap(
      ({ id }, index) => candidatesByDomainId.get(id)?.slice(0, getElement(counts, index)) ?? [],
    ),
  );
  const unallocated = candidates.filter((question) => !allocated.has(question));
  const shortfallCount = questionCount - allocated.size;
  const drawn = enforceMultiOrHardQuota(
    [...allocated, ...unallocated.slice(0, shortfallCount)],
    unallocated.slice(shortfallCount),
  );
  return { questions: drawAcrossDomains(drawn, drawn.length, random), shortfallCount };
}
