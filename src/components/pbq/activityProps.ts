import type { ReactNode } from 'react';
import type { PbqAnswer } from '../../domain/pbq/answer';
import type { PbqTask } from '../../domain/pbq/task';

export type ActivityProps<Task extends PbqTask> = {
  task: Task;
  /** Determines the order of the choices, and the initial order of the steps. */
  seed: number;
  /** Null while the task is untouched. Passing null again resets it. */
  value: PbqAnswer | null;
  onChange: (answer: PbqAnswer) => void;
  header: ReactNode;
  /** Shown above the scenario. */
  intro?: ReactNode;
  /** The footer's buttons. The editor of a configuration field replaces them while it is open. */
  actions: ReactNode;
  /** Adds "Next empty field" beside `actions` while a configuration has one. */
  hasNextFieldButton?: boolean;
};
