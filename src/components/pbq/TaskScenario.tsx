import { memo } from 'react';
import type { PbqTask } from '../../domain/pbq/task';
import { RichText } from '../../ui/RichText';
import { ExhibitView } from '../ExhibitView';

export const TaskScenario = memo(function TaskScenario({ task }: { task: PbqTask }) {
  return (
    <>
      {task.scenario.split('\n').map((paragraph) => (
        <RichText key={paragraph} text={paragraph} />
      ))}
      {task.exhibit && <ExhibitView exhibit={task.exhibit} />}
    </>
  );
});
