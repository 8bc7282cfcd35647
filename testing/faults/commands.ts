import assert from 'node:assert/strict';
import { findPbqTask } from '../../src/catalog/pbqTasks';
import { findQuestions, questions } from '../../src/catalog/questions';
import { createRange, getElement } from '../../src/domain/collections/arrays';
import type { ItemEdit } from '../../src/domain/exam/examEdits';
import { CARD_GRADES } from '../../src/domain/history/items';
import {
  EMPTY_SCOPE,
  isExamSession,
  isLabSession,
  isStudySession,
  isUnfinished,
  type ExamItem,
  type Session,
} from '../../src/domain/history/session';
import { getLabItem } from '../../src/domain/lab/labItem';
import { getReferenceAnswer } from '../../src/domain/pbq/answer';
import { drawElement, drawInteger, type Random } from '../../src/domain/random/random';
import { getCurrentQuestionId } from '../../src/domain/study/studySession';
import type { AppStore } from '../../src/state/appStore';
import { selectOpenStudySession, selectUnfinishedExam } from '../../src/state/selectors';
import { decodeBackup } from '../../src/storage/backupFile';
import { createAnswerId, listAnswerIds, type AnswerModel } from './answerModel';

type CommandContext = AppStore & {
  model: AnswerModel;
  random: Random;
  /** Every backup that the sequence has shared, also before a restart or a deletion. */
  backupTexts: readonly string[];
};

type Command = (context: CommandContext) => unknown;

const getSessions = ({ store }: AppStore) => store.getState().history.sessions;

function startStudySession({ actions, random }: CommandContext) {
  return actions.startStudySession({
    mode: drawElement(['guided', 'flashcards'] as const, random),
    questionCount: drawInteger(1, 8, random),
    scope: { ...EMPTY_SCOPE, objectiveIds: [drawElement(questions, random).objectiveId] },
    isHardOnly: false,
  });
}

function answerStudyItem(context: CommandContext): void {
  const { actions, model, random } = context;
  const session = selectOpenStudySession(getSessions(context)) ?? startStudySession(context);
  if (!session) return;
  const target = { sessionId: session.id, itemIndex: session.currentIndex };
  if (session.mode === 'flashcards') {
    const grade = drawElement(CARD_GRADES, random);
    actions.revealCard(target);
    actions.gradeCard(target, grade, 1000);
    model.addAnswers([createAnswerId(session.id, target.itemIndex, grade)]);
  } else if (getElement(session.items, target.itemIndex).response) {
    actions.advancePastItem(target);
  } else {
    const question = getElement(findQuestions([getCurrentQuestionId(session)]), 0);
    const { id } = drawElement(question.options, random);
    actions.answerQuestion(target, question, {
      selectedIds: [id],
      confidence: 'high',
      durationMs: 1000,
    });
    model.addAnswers([createAnswerId(session.id, target.itemIndex, id)]);
  }
}

function drawExamAnswer(item: ExamItem, random: Random): { edit: ItemEdit; value: string } {
  if (item.kind === 'pbq') {
    const task = findPbqTask(item.taskId);
    assert.ok(task, `task ${item.taskId} is not in the catalog`);
    return {
      edit: { type: 'setPbqAnswer', task, answer: getReferenceAnswer(task) },
      value: task.kind,
    };
  }
  if (item.kind === 'lab') {
    const device = drawElement(item.ticket.network.devices, random);
    return { edit: { type: 'setLabDevices', editedDevices: [device] }, value: device.id };
  }
  const question = getElement(findQuestions([item.questionId]), 0);
  const optionId = drawElement(question.options, random).id;
  return { edit: { type: 'toggleOption', question, optionId }, value: optionId };
}

function answerExamItem(context: CommandContext): void {
  const { actions, store, model, random } = context;
  actions.startExam(random() < 0.1 ? 'simulation' : 'checkpoint');
  const { examActor } = store.getState();
  const exam = selectUnfinishedExam(getSessions(context));
  assert.ok(exam && examActor, 'startExam left no unfinished exam');
  // PBQs and labs are the first items of an exam.
  const itemIndex = drawInteger(0, 9, random);
  const item = getElement(exam.items, itemIndex);
  examActor.send({ type: 'RESUME' });
  examActor.send({ type: 'EDIT', itemIndex, edit: { type: 'open' } });
  if (item.response) return;
  const { edit, value } = drawExamAnswer(item, random);
  examActor.send({ type: 'EDIT', itemIndex, edit });
  model.addAnswers([createAnswerId(exam.id, itemIndex, value)]);
}

function changeExamStatus({ store, random }: CommandContext): void {
  const type = drawElement(['SUBMIT', 'SUBMIT', 'PAUSE', 'DISCARD'] as const, random);
  store.getState().examActor?.send({ type });
}

/** A long run of attempts crosses a chunk boundary. */
function answerDrills({ actions, services, model, random }: CommandContext): void {
  const runId = services.createUuid();
  const itemKeys = createRange(random() < 0.1 ? 60 : 1).map((index) => `${runId}/${index}`);
  const score = { correctFieldCount: 1, fieldCount: 1, isAssisted: false, durationMs: 900 };
  for (const itemKey of itemKeys) actions.recordDrillAttempt({ kind: 'port', itemKey, ...score });
  model.addAnswers(itemKeys);
}

/** Starts a ticket, edits one of its devices, or submits it. */
function advanceLab(context: CommandContext): void {
  const { actions, model, random } = context;
  const session = getSessions(context).filter(isLabSession).find(isUnfinished);
  if (!session) {
    actions.startLab({ level: 1 });
  } else if (getLabItem(session).response) {
    actions.submitLab(session.id);
  } else {
    const device = drawElement(getLabItem(session).ticket.network.devices, random);
    actions.revealLabHint(session.id, 0);
    actions.setLabDevices(session.id, [device]);
    model.addAnswers([createAnswerId(session.id, 0, device.id)]);
  }
}

/** The merge rule, stated independently of `planRestore`: the greater string wins. */
function getPrecedence(session: Session): string {
  const isDiscardedExam = isExamSession(session) && session.status === 'abandoned';
  const rank = session.submittedAt ? 2 : Number(isDiscardedExam);
  const answerCount = isStudySession(session) ? listAnswerIds({ sessions: [session] }).length : 0;
  return `${rank} ${String(answerCount).padStart(3, '0')} ${session.updatedAt}`;
}

async function restoreBackup(context: CommandContext): Promise<void> {
  const { actions, model, random, backupTexts } = context;
  if (backupTexts.length === 0) return;
  const result = await decodeBackup(drawElement(backupTexts, random));
  assert.ok(result.status === 'valid', `a shared backup was rejected as ${result.status}`);
  const { sessions, drillAttempts } = result.backup.history;
  for (const session of sessions) {
    const localCopies = getSessions(context).filter(({ id }) => id === session.id);
    if (localCopies.some((local) => getPrecedence(local) >= getPrecedence(session))) continue;
    const answerIds = listAnswerIds({ sessions: [session] });
    const localAnswerIds = listAnswerIds({ sessions: localCopies });
    model.removeAnswers(localAnswerIds.filter((id) => !answerIds.includes(id)));
    model.addAnswers(answerIds);
  }
  model.addAnswers(listAnswerIds({ drillAttempts }));
  void actions.restoreBackup(result.backup);
}

function deleteHistory({ actions, model }: CommandContext): void {
  model.startDeletion();
  void actions.deleteHistory();
}

function continueWithoutUnreadData({ actions, store, model }: CommandContext): void {
  if (!store.getState().notices.includes('readFailed')) return;
  model.waiveUnreadAnswers();
  actions.continueWithoutUnreadData();
}

function changeSmallRecords({ actions, random }: CommandContext): void {
  const { id } = drawElement(questions.slice(0, 3), random);
  actions.toggleBookmark(id);
  actions.recordKeyReveal(id);
  actions.updateSettings({ isAutoPauseEnabled: random() < 0.5, includesPbqs: true });
}

const COMMAND_WEIGHTS: [Command, number][] = [
  [startStudySession, 1],
  [answerStudyItem, 8],
  [answerExamItem, 4],
  [changeExamStatus, 1],
  [answerDrills, 3],
  [advanceLab, 2],
  [changeSmallRecords, 1],
  [({ actions }) => actions.shareBackup(), 2],
  [restoreBackup, 2],
  [deleteHistory, 1],
  [continueWithoutUnreadData, 2],
  [({ actions }) => actions.handleBackground(), 1],
];

/** Each command appears in proportion to its weight. No command waits for storage. */
export const COMMANDS = COMMAND_WEIGHTS.flatMap(([command, weight]) =>
  createRange(weight).map(() => command),
);
