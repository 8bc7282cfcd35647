import { countWhere } from '../../src/domain/collections/arrays';
import type { Question } from '../../src/domain/content/question';

const MIN_COPY_SIMILARITY = 0.4;

function getWordTrigrams({ scenario, prompt }: Question): Set<string> {
  const words = `${scenario} ${prompt}`.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')));
}

/** Finds the pairs whose scenario and prompt are similar by the Jaccard index of word trigrams. */
export function findNearCopies(questions: readonly Question[]): [Question, Question][] {
  const entries = questions.map((question) => ({ question, trigrams: getWordTrigrams(question) }));
  return entries.flatMap((first, index) => {
    const firstTrigrams = [...first.trigrams];
    return entries
      .slice(index + 1)
      .filter(({ trigrams }) => {
        const sharedCount = countWhere(firstTrigrams, (trigram) => trigrams.has(trigram));
        return (
          sharedCount / (firstTrigrams.length + trigrams.size - sharedCount) >= MIN_COPY_SIMILARITY
        );
      })
      .map((second): [Question, Question] => [first.question, second.question]);
  });
}
