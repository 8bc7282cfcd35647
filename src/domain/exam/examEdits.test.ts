import { buildMultiQuestion, buildQuestion } from '../../../testing/builders/questions';
import { buildActiveExam, TEST_NOW_MS } from '../../../testing/builders/sessions';
import { listPbqTasks } from '../../../testing/pbqTasks';
import { createPbqItem } from '../history/items';
import { listFields } from '../pbq/fields';
import { editExam } from './examEdits';

const question = buildMultiQuestion();
const SELECT_A = { type: 'toggleOption', question, optionId: 'a' };
const STRIKE_A = { type: 'toggleStrike', optionId: 'a' };

function applyEdits(...indexedEdits) {
  return indexedEdits.reduce(
    (session, [itemIndex, edit]) => editExam(session, itemIndex, edit, TEST_NOW_MS),
    buildActiveExam([question, buildQuestion()]),
  );
}

test('a late press for question 1 leaves question 2 unanswered', () => {
  const { items } = applyEdits([1, { type: 'open' }], [0, SELECT_A]);
  expect(items.map(({ response }) => response)).toEqual([null, null]);
});

test('opening an index out of range changes nothing', () => {
  expect(applyEdits([2, { type: 'open' }]).currentIndex).toBe(0);
});

test('clearing the last selected option leaves the item unanswered', () => {
  expect(applyEdits([0, SELECT_A], [0, SELECT_A]).items[0].response).toBeNull();
});

test('striking out a selected option deselects it', () => {
  expect(applyEdits([0, SELECT_A], [0, STRIKE_A]).items[0]).toMatchObject({
    response: null,
    struckIds: ['a'],
  });
});

test('selecting a struck option restores it', () => {
  expect(applyEdits([0, STRIKE_A], [0, SELECT_A]).items[0].struckIds).toEqual([]);
});

describe('setPbqAnswer', () => {
  const [matchTask] = listPbqTasks('match');
  const configTask = { ...listPbqTasks('config')[0], initialValues: {} };
  const fieldId = listFields(configTask)[0].id;
  const prefilledTask = { ...configTask, initialValues: { [fieldId]: '10' } };
  const buildConfigAnswer = (text: string) => ({ kind: 'config', values: { [fieldId]: text } });

  test.each([
    ['no placed choice', false, matchTask, { kind: 'match', choiceIdsBySlotId: {} }],
    ['one placed choice', true, matchTask, { kind: 'match', choiceIdsBySlotId: { a: 'b' } }],
    ['only empty fields', false, configTask, buildConfigAnswer('')],
    ['one typed digit', true, configTask, buildConfigAnswer('1')],
    ['a retyped initial value', false, prefilledTask, buildConfigAnswer('10')],
    ['a cleared initial value', true, prefilledTask, buildConfigAnswer('')],
  ])('with %s, stores a response: %s', (_, hasResponse, task, answer) => {
    const exam = { ...buildActiveExam([question]), items: [createPbqItem(task)] };
    const { items } = editExam(exam, 0, { type: 'setPbqAnswer', task, answer }, TEST_NOW_MS);
    expect(items[0].response !== null).toBe(hasResponse);
  });
});
