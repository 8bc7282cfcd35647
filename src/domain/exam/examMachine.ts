import { assertEvent, assign, setup, type ActorRefFrom } from 'xstate';
import type { ExamSession } from '../history/session';
import { toTimestamp } from '../time/timestamp';
import { editExam, type ItemEdit } from './examEdits';
import {
  applyClockReading,
  attributeElapsedTime,
  createExamState,
  recordStatus,
  type ExamState,
} from './examTiming';
import { getScorePercent, scoreItem, sumPoints, type ExamContent } from './scoring';

const SAVE_INTERVAL_MS = 10_000;
const TICK_INTERVAL_MS = 1000;

type ExamEvent =
  | { type: 'EDIT'; itemIndex: number; edit: ItemEdit }
  | { type: 'PAUSE' }
  | { type: 'RESUME' }
  | { type: 'SUBMIT' }
  | { type: 'DISCARD' };

type Status = ExamSession['status'];

function scoreExam(state: ExamState, content: ExamContent): ExamSession {
  const items = state.session.items.map((item) => scoreItem(item, content));
  return {
    ...state.session,
    items,
    scorePercent: getScorePercent(sumPoints(items)),
    // An exam that expired while the app was closed ended at its deadline.
    submittedAt: toTimestamp(state.deadlineMs - state.remainingMs),
  };
}

/** The state names are the stored statuses, so an actor is rebuilt from a session alone. */
export function createExamMachine(getNowMs: () => number, content: ExamContent) {
  return setup({
    // XState reads only the type of this value.
    types: {} as { context: ExamState; events: ExamEvent; input: ExamSession },
    actions: {
      readClock: assign(({ context }) => applyClockReading(context, getNowMs())),
      attributeElapsedTime: assign(({ context }) => attributeElapsedTime(context)),
      recordStatus: assign(({ context }, status: Status) => recordStatus(context, status)),
      resetDeadline: assign({ deadlineMs: ({ context }) => getNowMs() + context.remainingMs }),
      scoreExam: assign({ session: ({ context }) => scoreExam(context, content) }),
      applyEdit: assign(({ context, event }) => {
        assertEvent(event, 'EDIT');
        return { session: editExam(context.session, event.itemIndex, event.edit, getNowMs()) };
      }),
    },
    guards: {
      hasStatus: ({ context }, status: Status) => context.session.status === status,
      hasTimeLeft: ({ context }) => getNowMs() < context.deadlineMs,
      isTimeUp: ({ context }) => context.remainingMs === 0,
      isSaveDue: ({ context }) =>
        context.session.remainingMs - context.remainingMs >= SAVE_INTERVAL_MS,
    },
    delays: {
      untilNextSecond: ({ context }) => context.remainingMs % TICK_INTERVAL_MS || TICK_INTERVAL_MS,
    },
  }).createMachine({
    context: ({ input }) => createExamState(input, getNowMs()),
    initial: 'restoring',
    on: {
      DISCARD: { target: '.abandoned', actions: { type: 'recordStatus', params: 'abandoned' } },
    },
    states: {
      restoring: {
        always: [
          { guard: { type: 'hasStatus', params: 'active' }, target: 'active' },
          { guard: { type: 'hasStatus', params: 'paused' }, target: 'paused' },
          { guard: { type: 'hasStatus', params: 'submitted' }, target: 'submitted' },
          { guard: { type: 'hasStatus', params: 'expired' }, target: 'expired' },
          { target: 'abandoned' },
        ],
      },
      active: {
        entry: 'readClock',
        after: { untilNextSecond: { target: 'active', reenter: true } },
        always: [
          {
            guard: 'isTimeUp',
            target: 'expired',
            actions: [
              'attributeElapsedTime',
              'scoreExam',
              { type: 'recordStatus', params: 'expired' },
            ],
          },
          { guard: 'isSaveDue', actions: { type: 'recordStatus', params: 'active' } },
        ],
        on: {
          EDIT: {
            guard: 'hasTimeLeft',
            actions: [
              'readClock',
              'attributeElapsedTime',
              'applyEdit',
              { type: 'recordStatus', params: 'active' },
            ],
          },
          PAUSE: {
            guard: 'hasTimeLeft',
            target: 'paused',
            actions: [
              'readClock',
              'attributeElapsedTime',
              { type: 'recordStatus', params: 'paused' },
            ],
          },
          SUBMIT: {
            guard: 'hasTimeLeft',
            target: 'submitted',
            actions: [
              'readClock',
              'attributeElapsedTime',
              'scoreExam',
              { type: 'recordStatus', params: 'submitted' },
            ],
          },
        },
      },
      paused: {
        on: {
          RESUME: {
            target: 'active',
            actions: ['resetDeadline', { type: 'recordStatus', params: 'active' }],
          },
        },
      },
      submitted: {},
      expired: {},
      abandoned: {},
    },
  });
}

export type ExamActor = ActorRefFrom<ReturnType<typeof createExamMachine>>;
