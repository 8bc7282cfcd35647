import { domains } from '../../src/catalog/blueprint';
import { getElement } from '../../src/domain/collections/arrays';
import {
  buildMultiQuestion,
  buildQuestion,
  buildQuestions,
} from '../../testing/builders/questions';
import { BANK_RULES, DOMAIN_RULES } from './bankRules';
import { findNearCopies } from './findNearCopies';
import { QUESTION_RULES } from './questionRules';
import { applyRules, type Rules } from './violation';

const LOCATION = { file: 'questions.json', id: 'question-1' };

function getFailedRuleNames<Subject>(rules: Rules<Subject>, subject: Subject): string[] {
  return [...new Set(applyRules(rules, subject, LOCATION).map(({ rule }) => rule))];
}

test('a valid question breaks no rule', () => {
  expect(getFailedRuleNames(QUESTION_RULES, buildQuestion())).toEqual([]);
});

test('a violation names the file, the id and the rule', () => {
  expect(
    applyRules(QUESTION_RULES, buildQuestion({ explanation: 'Too short.' }), LOCATION),
  ).toEqual([
    { ...LOCATION, rule: 'explanation-length', message: 'word count is 2, expected 30 to 70' },
  ]);
});

test.each([
  ['valid-key', buildQuestion({ correctIds: ['z'] })],
  ['known-concepts', buildQuestion({ concepts: ['BGP'] })],
  ['option-count', buildMultiQuestion({ type: 'single' })],
  ['standalone-prompt', buildQuestion({ prompt: 'Which of the following applies?' })],
  ['prompt-names-count', buildMultiQuestion({ prompt: 'Which causes are likely?' })],
  [
    'exhibit-fits',
    buildQuestion({
      exhibit: { kind: 'table', columns: ['A', 'B'], rows: [['x'.repeat(30), 'x'.repeat(30)]] },
    }),
  ],
])('the %s rule catches its fault', (ruleName, question) => {
  expect(getFailedRuleNames(QUESTION_RULES, question)).toEqual([ruleName]);
});

test('a bank of one question breaks every bank rule', () => {
  expect(getFailedRuleNames(BANK_RULES, [buildQuestion()])).toEqual(Object.keys(BANK_RULES));
});

test('a domain whose keys are always the longest option breaks longest-key-share', () => {
  const options = buildQuestion().options.map((option) =>
    option.id === 'a' ? { ...option, text: 'The longest option' } : option,
  );
  const subject = {
    domain: { ...getElement(domains, 0), weightPercent: 100 },
    questions: buildQuestions(10, 'question', { options }),
    bankSize: 10,
  };
  expect(getFailedRuleNames(DOMAIN_RULES, subject)).toContain('longest-key-share');
});

test('a question with one word changed is a near copy', () => {
  const original = buildQuestion();
  const copy = buildQuestion({ scenario: original.scenario.replace('morning', 'evening') });
  const unrelated = buildQuestion({
    scenario: 'Guests in the lobby lose their wireless connection every few minutes.',
  });
  expect(findNearCopies([original, copy, unrelated])).toEqual([[original, copy]]);
});
