import { questions } from '../../src/catalog/questions';
import { getElement, sortBy } from '../../src/domain/collections/arrays';
import type { Exhibit } from '../../src/domain/content/exhibit';
import type { Question } from '../../src/domain/content/question';

function findLongest(getLength: (question: Question) => number): Question {
  return getElement(sortBy(questions, getLength), questions.length - 1);
}

function findLongestExhibit(kind: Exhibit['kind']): Question {
  return findLongest(({ exhibit }) =>
    exhibit?.kind === kind ? JSON.stringify(exhibit).length : 0,
  );
}

/** The questions that are hardest to lay out, by the part that is longest. */
export function findLongestQuestions(): Record<string, Question> {
  return {
    scenario: findLongest(({ scenario, prompt }) => scenario.length + prompt.length),
    option: findLongest(({ options }) => Math.max(...options.map(({ text }) => text.length))),
    terminal: findLongestExhibit('terminal'),
    table: findLongestExhibit('table'),
    topology: findLongestExhibit('topology'),
  };
}
