import { domains } from '../../src/catalog/blueprint';
import { findQuestion } from '../../src/catalog/questions';
import { blueprintSchema, getDomainId } from '../../src/domain/content/blueprint';
import { questionSchema, type Question } from '../../src/domain/content/question';
import { BANK_RULES, DOMAIN_RULES } from './bankRules';
import { findNearCopies } from './findNearCopies';
import { getQuestionFile, QUESTION_RULES } from './questionRules';
import {
  applyRules,
  checkUnique,
  findDuplicates,
  readEntryFiles,
  readJsonFile,
  type Rules,
  type Violation,
} from './violation';

const QUESTION_DIRECTORY = 'content/questions';

export function checkBlueprint(): Violation[] {
  const file = 'content/blueprint.json';
  const topicNames = domains.flatMap(({ objectives }) =>
    objectives.flatMap(({ topics }) => topics.map(({ name }) => name)),
  );
  const rules: Rules<unknown> = {
    schema: (blueprint) => blueprintSchema.safeParse(blueprint).error?.message,
    'unique-topic': () => checkUnique('topic', topicNames),
  };
  return applyRules(rules, readJsonFile(file), { file, id: 'blueprint' });
}

export function checkQuestions(): Violation[] {
  const files = readEntryFiles(QUESTION_DIRECTORY, questionSchema);
  const questions = files.flatMap(({ entries }) => entries);
  const repeatedIds = findDuplicates(questions.map(({ id }) => id));
  const nearCopies = findNearCopies(questions);

  const questionViolations = files.flatMap(({ file, entries, violations }) => {
    const rules: Rules<Question> = {
      ...QUESTION_RULES,
      'file-name': (question) =>
        file !== getQuestionFile(question) && `expected in ${getQuestionFile(question)}`,
      bundled: ({ id }) =>
        !findQuestion(id) && 'the file is not listed in src/catalog/questionFiles.ts',
      'unique-id': ({ id }) => repeatedIds.includes(id) && 'another question has this id',
      'no-copy': (question) =>
        nearCopies
          .filter(([first]) => first === question)
          .map(([, second]) => `too similar to ${second.id}`),
    };
    return [
      ...violations,
      ...entries.flatMap((question) => applyRules(rules, question, { file, id: question.id })),
    ];
  });
  const domainViolations = domains.flatMap((domain) => {
    const domainQuestions = questions.filter(
      ({ objectiveId }) => getDomainId(objectiveId) === domain.id,
    );
    const subject = { domain, questions: domainQuestions, bankSize: questions.length };
    return applyRules(DOMAIN_RULES, subject, {
      file: QUESTION_DIRECTORY,
      id: `domain ${domain.id}`,
    });
  });
  const bankViolations = applyRules(BANK_RULES, questions, {
    file: QUESTION_DIRECTORY,
    id: 'bank',
  });
  return [...questionViolations, ...domainViolations, ...bankViolations];
}
