import { useStoreState } from './hooks';
import { selectWithheldTaskIds } from './pbqSelectors';
import { selectWithheldQuestionIds } from './selectors';

/** True while the unfinished exam holds the question, whose key must then stay hidden. */
export function useIsQuestionWithheld(questionId: string): boolean {
  return useStoreState(({ history }) =>
    selectWithheldQuestionIds(history.sessions).has(questionId),
  );
}

export function useIsTaskWithheld(taskId: string): boolean {
  return useStoreState(({ history }) => selectWithheldTaskIds(history.sessions).has(taskId));
}
