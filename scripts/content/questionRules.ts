import { objectives } from '../../src/catalog/blueprint';
import type { Question } from '../../src/domain/content/question';
import { countWords } from '../../src/domain/reference/blockText';
import { checkExhibit } from './exhibitRules';
import { checkRange, checkUnique, type Rules } from './violation';

const OPTION_COUNTS_BY_KEY_COUNT: Record<number, number> = { 1: 4, 2: 5, 3: 6 };
const COUNT_PATTERNS: Record<number, RegExp> = { 2: /\btwo\b/i, 3: /\bthree\b/i };

function toKebabCase(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

export function getQuestionFile({ objectiveId, topic }: Question): string {
  return `content/questions/${objectiveId}/${toKebabCase(topic)}.json`;
}

function getTopics({ objectiveId }: Question) {
  return objectives.find(({ id }) => id === objectiveId)?.topics ?? [];
}

function listQuestionTexts({ scenario, prompt, explanation, options }: Question): string[] {
  return [
    scenario,
    prompt,
    explanation,
    ...options.flatMap(({ text, rationale }) => [text, rationale]),
  ];
}

export const QUESTION_RULES: Rules<Question> = {
  'id-format': ({ id, objectiveId, topic }) => {
    const prefix = `${objectiveId}-${toKebabCase(topic)}-`;
    return id.replace(/\d{2}$/, '') !== prefix && `id must be "${prefix}" and two digits`;
  },
  'known-topic': (question) =>
    !getTopics(question).some(({ name }) => name === question.topic) &&
    `topic "${question.topic}" is not in objective ${question.objectiveId}`,
  'known-concepts': (question) => {
    const knownConcepts = getTopics(question).flatMap(({ concepts }) => concepts);
    return question.concepts
      .filter((concept) => !knownConcepts.includes(concept))
      .map((concept) => `concept "${concept}" is not in objective ${question.objectiveId}`);
  },
  'valid-key': ({ options, correctIds, selectCount }) => {
    const keyCount = options.filter(({ id }) => correctIds.includes(id)).length;
    return (
      (keyCount !== selectCount || correctIds.length !== selectCount) &&
      `correctIds must name exactly selectCount (${selectCount}) options`
    );
  },
  'option-count': ({ type, options, selectCount }) =>
    (options.length !== OPTION_COUNTS_BY_KEY_COUNT[selectCount] ||
      (type === 'single') !== (selectCount === 1)) &&
    `type "${type}" cannot have ${options.length} options with selectCount ${selectCount}`,
  'distinct-options': ({ options }) => [
    ...checkUnique(
      'option',
      options.map(({ id }) => id),
    ),
    ...checkUnique(
      'option',
      options.map(({ text }) => text),
    ),
  ],
  'standalone-prompt': ({ prompt }) =>
    /of the following|\bNOT\b|\bEXCEPT\b/.test(prompt) &&
    'prompt cannot be answered with the options hidden',
  'prompt-names-count': ({ prompt, selectCount }) =>
    COUNT_PATTERNS[selectCount]?.test(prompt) === false &&
    `prompt does not name selectCount ${selectCount}`,
  'no-position-reference': (question) =>
    listQuestionTexts(question)
      .filter((text) => /of the above|\b([Oo]ption|[Cc]hoice|[Aa]nswer) [A-F]\b/.test(text))
      .map((text) => `options are shuffled, but "${text}" refers to a position`),
  'balanced-backticks': (question) =>
    listQuestionTexts(question)
      .filter((text) => text.split('`').length % 2 === 0)
      .map((text) => `"${text}" has an unclosed backtick`),
  'scenario-length': ({ scenario }) => checkRange('word count', countWords(scenario), 8, 70),
  'explanation-length': ({ explanation }) =>
    checkRange('word count', countWords(explanation), 30, 70),
  'exhibit-fits': ({ exhibit }) => exhibit && checkExhibit(exhibit),
};
