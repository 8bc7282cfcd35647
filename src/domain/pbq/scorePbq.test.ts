import fc from 'fast-check';
import { listPbqTasks, requirePbqTask } from '../../../testing/pbqTasks';
import { pbqTasks } from '../../catalog/pbqTasks';
import { getPbqProgress, getReferenceAnswer, pbqAnswerSchema } from './answer';
import { toggleFieldOption } from './fields';
import { assignChoice } from './matching';
import { arrangeSteps, moveStep, swapSteps } from './ordering';
import { scorePbq } from './scorePbq';

const matchTask = requirePbqTask('match', 'match-pick-right-tool');
const orderTask = requirePbqTask('order', 'order-offline-printer');

describe('scoring', () => {
  test('an untouched task earns nothing', () => {
    expect(pbqTasks.filter((task) => scorePbq(task, null).correctPartCount > 0)).toEqual([]);
  });

  test('an answer scores the same after a JSON round trip', () => {
    for (const task of pbqTasks) {
      const answer = getReferenceAnswer(task);
      expect(scorePbq(task, pbqAnswerSchema.parse(JSON.parse(JSON.stringify(answer))))).toEqual(
        scorePbq(task, answer),
      );
    }
  });

  test('an answer of another kind earns nothing', () => {
    expect(scorePbq(matchTask, getReferenceAnswer(orderTask)).correctPartCount).toBe(0);
  });

  test('an answer with unknown ids earns nothing', () => {
    expect(scorePbq(orderTask, { kind: 'order', stepIds: ['removed'] }).correctPartCount).toBe(0);
  });

  test('an incorrect slot reports both the given and the expected choice', () => {
    const { parts } = scorePbq(matchTask, assignChoice(null, 'find-one-unlabeled', 'nmap'));
    expect(parts[0]).toMatchObject({
      isCorrect: false,
      answerLines: ['Nmap'],
      expectedLines: ['Toner probe'],
    });
  });

  test('two swapped steps cost two parts', () => {
    expect(scorePbq(orderTask, swapSteps(orderTask.steps, 1, 4))).toMatchObject({
      correctPartCount: 4,
      partCount: 6,
    });
  });

  test('one displaced step costs two parts, however far it moves', () => {
    fc.assert(
      fc.property(fc.nat(5), fc.nat(5), (fromIndex, toIndex) => {
        fc.pre(fromIndex !== toIndex);
        const answer = moveStep(orderTask.steps, fromIndex, toIndex);
        expect(scorePbq(orderTask, answer).correctPartCount).toBe(4);
      }),
    );
  });

  test('a shifted step that earns its part says why', () => {
    expect(scorePbq(orderTask, moveStep(orderTask.steps, 5, 0)).parts[1]).toMatchObject({
      isCorrect: true,
      answerLines: ['You put it at 3, straight after step 1'],
    });
  });

  test('the initial order earns nothing, whatever the seed', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listPbqTasks('order')), fc.nat(), (task, seed) => {
        const stepIds = arrangeSteps(task, null, seed).map(({ id }) => id);
        expect(scorePbq(task, { kind: 'order', stepIds }).correctPartCount).toBe(0);
      }),
    );
  });

  test('arbitrary text in any fields of a configuration is scored without throwing', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\d./ ]{0,18}$/),
      fc.ipV4(),
      fc.nat(300).map(String),
    );
    const edits = fc.array(fc.option(text, { freq: 2 }), { minLength: 20, maxLength: 20 });
    fc.assert(
      fc.property(fc.constantFrom(...listPbqTasks('config')), edits, (task, texts) => {
        const entries = Object.entries(task.solution).map(([fieldId, value], index) => [
          fieldId,
          texts[index] ?? value,
        ]);
        expect(
          scorePbq(task, { kind: 'config', values: Object.fromEntries(entries) }).parts,
        ).toHaveLength(task.parts.length);
      }),
      { numRuns: 400 },
    );
  });
});

describe('editing', () => {
  test('no step starts at its correct index, whatever the seed', () => {
    fc.assert(
      fc.property(fc.constantFrom(...listPbqTasks('order')), fc.nat(), (task, seed) => {
        const steps = arrangeSteps(task, null, seed);
        expect(steps).toHaveLength(task.steps.length);
        expect(steps.filter((step, index) => step === task.steps[index])).toEqual([]);
      }),
    );
  });

  test('a moved step lands at its target index, and the others keep their order', () => {
    const { steps } = orderTask;
    fc.assert(
      fc.property(fc.nat(5), fc.nat(5), (fromIndex, toIndex) => {
        const movedSteps = arrangeSteps(orderTask, moveStep(steps, fromIndex, toIndex), 0);
        expect(movedSteps[toIndex]).toBe(steps[fromIndex]);
        expect(movedSteps.filter((_, index) => index !== toIndex)).toEqual(
          steps.filter((_, index) => index !== fromIndex),
        );
      }),
    );
  });

  test.each([
    ['an unassigned choice replaces the previous one', 'a', 'z', { a: 'z', b: 'y' }],
    ['a choice from another slot swaps with the previous one', 'a', 'y', { a: 'y', b: 'x' }],
    ['a choice moved to an empty slot leaves its own', 'c', 'x', { b: 'y', c: 'x' }],
  ])('%s', (_, slotId, choiceId, expected) => {
    expect(
      assignChoice({ kind: 'match', choiceIdsBySlotId: { a: 'x', b: 'y' } }, slotId, choiceId),
    ).toEqual({ kind: 'match', choiceIdsBySlotId: expected });
  });

  test.each([
    ['20', '10', '10, 20'],
    ['10, 20', '10', '20'],
    ['10, 20', 'None', 'None'],
    ['None', '20', '20'],
  ])('in a multiChoice field with "%s", option %s gives "%s"', (text, option, expected) => {
    expect(toggleFieldOption(['None', '10', '20'], text, option)).toBe(expected);
  });

  test('progress counts incorrect input but not malformed input', () => {
    const task = requirePbqTask('config', 'config-address-new-office');
    expect(
      getPbqProgress(task, { kind: 'config', values: { 'PC1:ip': '9.9.9.9', 'PC1:mask': '/33' } }),
    ).toEqual({ filledCount: 1, inputCount: 8 });
  });
});
