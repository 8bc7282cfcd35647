import { buildMultiQuestion, buildQuestion } from '../../../testing/builders/questions';
import { buildActiveExam, TEST_NOW_MS } from '../../../testing/builders/sessions';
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
