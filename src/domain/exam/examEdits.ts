import { replaceElement, toggleElement } from '../collections/arrays';
import type { Question } from '../content/question';
import type { Confidence, QuestionItem } from '../history/items';
import { markItemShown, type ExamItem, type ExamSession } from '../history/session';
import { answerLabItem } from '../lab/labItem';
import type { Device } from '../network/network';
import { isInitialAnswer, type PbqAnswer } from '../pbq/answer';
import type { PbqTask } from '../pbq/task';
import { toggleOption } from '../study/answers';
import { toTimestamp } from '../time/timestamp';

export type ItemEdit =
  | { type: 'open' }
  | { type: 'toggleFlag' }
  | { type: 'toggleOption'; question: Question; optionId: string }
  | { type: 'toggleStrike'; optionId: string }
  | { type: 'setConfidence'; confidence: Confidence }
  | { type: 'setPbqAnswer'; task: PbqTask; answer: PbqAnswer }
  | { type: 'setLabDevices'; editedDevices: Device[] }
  | { type: 'reset' };

function setSelection(item: QuestionItem, selectedIds: string[], nowMs: number): QuestionItem {
  return {
    ...item,
    response: selectedIds.length > 0 ? { selectedIds, answeredAt: toTimestamp(nowMs) } : null,
    struckIds: item.struckIds.filter((id) => !selectedIds.includes(id)),
  };
}

/** An option is never both selected and struck out: the later action wins. */
function editQuestionItem(item: QuestionItem, edit: ItemEdit, nowMs: number): QuestionItem {
  const selectedIds = item.response?.selectedIds ?? [];
  switch (edit.type) {
    case 'toggleOption':
      return setSelection(item, toggleOption(edit.question, selectedIds, edit.optionId), nowMs);
    case 'toggleStrike':
      return setSelection(
        { ...item, struckIds: toggleElement(item.struckIds, edit.optionId) },
        selectedIds.filter((id) => id !== edit.optionId),
        nowMs,
      );
    case 'setConfidence':
      return { ...item, confidence: edit.confidence };
    default:
      return item;
  }
}

function editItem(item: ExamItem, edit: ItemEdit, nowMs: number): ExamItem {
  if (edit.type === 'toggleFlag') return { ...item, isFlagged: !item.isFlagged };
  if (edit.type === 'reset') return { ...item, response: null };
  if (item.kind === 'question') return editQuestionItem(item, edit, nowMs);
  if (item.kind === 'pbq' && edit.type === 'setPbqAnswer') {
    if (isInitialAnswer(edit.task, edit.answer)) return { ...item, response: null };
    return { ...item, response: { answer: edit.answer, answeredAt: toTimestamp(nowMs) } };
  }
  if (item.kind === 'lab' && edit.type === 'setLabDevices') {
    return answerLabItem(item, edit.editedDevices, nowMs);
  }
  return item;
}

export function editExam(
  session: ExamSession,
  itemIndex: number,
  edit: ItemEdit,
  nowMs: number,
): ExamSession {
  const item = session.items[itemIndex];
  if (!item) return session;
  if (edit.type === 'open') {
    return { ...session, currentIndex: itemIndex, items: markItemShown(session.items, itemIndex) };
  }
  // A press that arrives after its item has left the screen changes nothing.
  if (itemIndex !== session.currentIndex) return session;
  const editedItem = editItem(item, edit, nowMs);
  return { ...session, items: replaceElement(session.items, itemIndex, editedItem) };
}
