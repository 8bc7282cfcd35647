import { findPbqTask } from '../../../catalog/pbqTasks';
import type { ExamItem } from '../../../domain/history/session';
import { getPbqProgress } from '../../../domain/pbq/answer';

/** `incomplete`: a PBQ with a response that leaves an input empty or malformed. */
export type AnswerState = 'answered' | 'incomplete' | 'unanswered';

export function getAnswerState(item: ExamItem): AnswerState {
  if (!item.response) return 'unanswered';
  const task = item.kind === 'pbq' && findPbqTask(item.taskId);
  if (!task) return 'answered';
  const { filledCount, inputCount } = getPbqProgress(task, item.response.answer);
  return filledCount < inputCount ? 'incomplete' : 'answered';
}
