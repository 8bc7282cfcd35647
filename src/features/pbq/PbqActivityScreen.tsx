import { useState } from 'react';
import { filterPbqTasks, findPbqTask } from '../../catalog/pbqTasks';
import { WithheldItem } from '../../components/question/WithheldItem';
import type { PbqAnswer } from '../../domain/pbq/answer';
import { findNextTaskId } from '../../domain/pbq/bestScores';
import { scorePbq } from '../../domain/pbq/scorePbq';
import type { PbqTask } from '../../domain/pbq/task';
import type { RootScreenProps } from '../../routes';
import { useActions, useStoreState } from '../../state/hooks';
import { selectBestPbqScores, selectWithheldTaskIds } from '../../state/pbqSelectors';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { PbqAttempt } from './PbqAttempt';
import { ScoredAttempt, type Submission } from './ScoredAttempt';

function TaskPractice({ task, onNextTask }: { task: PbqTask; onNextTask: () => void }) {
  const { recordDrillAttempt } = useActions();
  const [submission, setSubmission] = useState<Submission | null>(null);

  function submitAnswer(answer: PbqAnswer | null, durationMs: number) {
    const score = scorePbq(task, answer);
    setSubmission({ answer, score, durationMs });
    recordDrillAttempt({
      kind: 'pbq',
      itemKey: task.id,
      correctFieldCount: score.correctPartCount,
      fieldCount: score.partCount,
      isAssisted: false,
      durationMs,
    });
  }

  return submission ? (
    <ScoredAttempt
      task={task}
      submission={submission}
      onRetry={() => setSubmission(null)}
      onNextTask={onNextTask}
    />
  ) : (
    <PbqAttempt task={task} onSubmit={submitAnswer} />
  );
}

export function PbqActivityScreen({ route, navigation }: RootScreenProps<'PbqActivity'>) {
  const { taskId, kindFilter } = route.params;
  const history = useStoreState((state) => state.history);
  const withheldIds = selectWithheldTaskIds(history.sessions);
  const task = findPbqTask(taskId);
  if (!task) throw new Error(`taskId "${taskId}" is not in the catalog`);

  function openNextTask() {
    const taskIds = filterPbqTasks(kindFilter)
      .map(({ id }) => id)
      .filter((id) => !withheldIds.has(id));
    const nextTaskId = findNextTaskId(taskIds, taskId, selectBestPbqScores(history));
    if (nextTaskId) navigation.setParams({ taskId: nextTaskId });
    else navigation.goBack();
  }

  if (withheldIds.has(taskId)) {
    return (
      <Screen header={<BackHeader title={task.title} onBack={navigation.goBack} />}>
        <WithheldItem />
      </Screen>
    );
  }
  return <TaskPractice key={taskId} task={task} onNextTask={openNextTask} />;
}
