import type { Question } from '../domain/content/question';
import { questionFiles } from './questionFiles';

// The content check validates these files, which is too slow to repeat at startup on Hermes.
export const questions = questionFiles.flat() as readonly Question[];

const questionsById = new Map(questions.map((question) => [question.id, question]));

/** Returns undefined for a stored id whose question has been removed from the bank. */
export function findQuestion(questionId: string): Question | undefined {
  return questionsById.get(questionId);
}

export function findQuestions(questionIds: readonly string[]): Question[] {
  return questionIds.flatMap((questionId) => findQuestion(questionId) ?? []);
}
