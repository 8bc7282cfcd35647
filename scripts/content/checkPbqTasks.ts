import { domains, objectives } from '../../src/catalog/blueprint';
import { findPbqTask } from '../../src/catalog/pbqTasks';
import { countWhere } from '../../src/domain/collections/arrays';
import { getDomainId } from '../../src/domain/content/blueprint';
import { getReferenceAnswer, type PbqAnswer } from '../../src/domain/pbq/answer';
import { findFieldErrors, getFieldValues, listCells } from '../../src/domain/pbq/fields';
import { arrangeSteps } from '../../src/domain/pbq/ordering';
import { scorePbq } from '../../src/domain/pbq/scorePbq';
import {
  configCategorySchema,
  pbqTaskSchema,
  type ConfigTask,
  type MatchTask,
  type PbqKind,
  type PbqTask,
} from '../../src/domain/pbq/task';
import { checkExhibit, checkTopology } from './exhibitRules';
import {
  applyRules,
  checkRange,
  checkUnique,
  readEntryFiles,
  type Rules,
  type Violation,
} from './violation';

const PBQ_DIRECTORY = 'content/pbq';
const MIN_TASK_COUNTS: Record<PbqKind, number> = { match: 26, order: 10, config: 26 };
/** In percentage points. */
const MAX_WEIGHT_DEVIATION = 3;

/** The starting state as an answer. Unlike null, it is graded on its content. */
function getInitialAnswer(task: PbqTask): PbqAnswer {
  switch (task.kind) {
    case 'match':
      return { kind: 'match', choiceIdsBySlotId: {} };
    case 'order':
      return { kind: 'order', stepIds: arrangeSteps(task, null, 0).map(({ id }) => id) };
    case 'config':
      return { kind: 'config', values: getFieldValues(task, null) };
  }
}

const TASK_RULES: Rules<PbqTask> = {
  bundled: ({ id }) => !findPbqTask(id) && 'the file is not listed in src/catalog/pbqTasks.ts',
  objective: ({ objectiveId }) =>
    !objectives.some(({ id }) => id === objectiveId) &&
    `objectiveId "${objectiveId}" is not in the blueprint`,
  exhibit: ({ exhibit }) => exhibit && checkExhibit(exhibit),
  'unique-part': (task) =>
    checkUnique(
      'part id',
      scorePbq(task, null).parts.map(({ id }) => id),
    ),
  'reference-solution': (task) =>
    scorePbq(task, getReferenceAnswer(task))
      .parts.filter(({ isCorrect }) => !isCorrect)
      .map(({ id, failureReason = '' }) => `part "${id}" fails. ${failureReason}`),
  'starting-state': (task) =>
    scorePbq(task, getInitialAnswer(task))
      .parts.filter(({ isCorrect }) => isCorrect)
      .map(({ id }) => `part "${id}" is correct before any input`),
};

const MATCH_RULES: Rules<MatchTask> = {
  distractor: ({ choices, slots }) =>
    choices.length <= slots.length && 'expected more choices than slots',
  'unique-choice': ({ choices }) =>
    checkUnique(
      'choice id',
      choices.map(({ id }) => id),
    ),
  'unique-key': ({ slots }) =>
    checkUnique(
      'choiceId',
      slots.map(({ choiceId }) => choiceId),
    ),
};

const CONFIG_RULES: Rules<ConfigTask> = {
  topology: ({ topology }) => checkTopology(topology),
  'column-node': ({ columns, topology }) =>
    columns
      .filter(({ nodeId }) => !topology.nodes.some(({ id }) => id === nodeId))
      .map(({ nodeId }) => `nodeId "${nodeId}" is not in the topology`),
  'unique-cell': (task) =>
    checkUnique(
      'field id',
      listCells(task).map(({ id }) => id),
    ),
  'known-field': (task) =>
    Object.keys({ ...task.solution, ...task.fixedValues, ...task.initialValues })
      .filter((fieldId) => !listCells(task).some(({ id }) => id === fieldId))
      .map((fieldId) => `field id "${fieldId}" is not a cell`),
  'well-formed': (task) =>
    [task.solution, task.initialValues ?? {}]
      .flatMap((values) => Object.keys(findFieldErrors(task, values)))
      .map((fieldId) => `the value of "${fieldId}" is malformed`),
  'graded-field': (task) =>
    Object.keys(task.solution)
      .filter((fieldId) =>
        scorePbq(task, {
          kind: 'config',
          values: { ...task.solution, [fieldId]: 'malformed' },
        }).parts.every(({ isCorrect }) => isCorrect),
      )
      .map((fieldId) => `no check depends on "${fieldId}"`),
};

const COLLECTION_RULES: Rules<PbqTask[]> = {
  'unique-id': (tasks) =>
    checkUnique(
      'task id',
      tasks.map(({ id }) => id),
    ),
  'unique-title': (tasks) =>
    checkUnique(
      'title',
      tasks.map(({ title }) => title),
    ),
  'kind-count': (tasks) =>
    Object.entries(MIN_TASK_COUNTS).flatMap(
      ([kind, minCount]) =>
        checkRange(
          `${kind} task count`,
          countWhere(tasks, (task) => task.kind === kind),
          minCount,
          Infinity,
        ) || [],
    ),
  'category-coverage': (tasks) =>
    configCategorySchema.options
      .filter(
        (category) => !tasks.some((task) => task.kind === 'config' && task.category === category),
      )
      .map((category) => `no task has category "${category}"`),
  'domain-share': (tasks) =>
    domains.flatMap(({ id, weightPercent }) => {
      const percent =
        (100 * countWhere(tasks, ({ objectiveId }) => getDomainId(objectiveId) === id)) /
        tasks.length;
      return (
        checkRange(
          `the percentage in domain ${id}`,
          percent,
          weightPercent - MAX_WEIGHT_DEVIATION,
          weightPercent + MAX_WEIGHT_DEVIATION,
        ) || []
      );
    }),
};

function checkTask(task: PbqTask, file: string): Violation[] {
  const location = { file, id: task.id };
  try {
    return [
      ...applyRules(TASK_RULES, task, location),
      ...(task.kind === 'match' ? applyRules(MATCH_RULES, task, location) : []),
      ...(task.kind === 'config' ? applyRules(CONFIG_RULES, task, location) : []),
    ];
  } catch (error) {
    // Scoring throws when a check names a field, device or port that the task lacks.
    return [{ ...location, rule: 'known-reference', message: String(error) }];
  }
}

export function checkPbqTasks(): Violation[] {
  const files = readEntryFiles(PBQ_DIRECTORY, pbqTaskSchema);
  return [
    ...files.flatMap(({ file, entries, violations }) => [
      ...violations,
      ...entries.flatMap((task) => checkTask(task, file)),
    ]),
    ...applyRules(
      COLLECTION_RULES,
      files.flatMap(({ entries }) => entries),
      { file: PBQ_DIRECTORY, id: 'all tasks' },
    ),
  ];
}
