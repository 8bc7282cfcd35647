import { findPbqTask, pbqTasks } from '../../src/catalog/pbqTasks';
import { drawExamTasks } from '../../src/domain/exam/drawExamTasks';
import { createSeededRandom } from '../../src/domain/random/random';
import { stripMarkup } from '../../src/domain/text/format';
import type { AppDriver } from './AppDriver';

/** Finds the launch seed whose simulation starts with the lab ticket and then a matching task. */
function findSimulation() {
  for (let seed = 1; ; seed += 1) {
    const [labItem, pbqItem] = drawExamTasks(pbqTasks, new Set(), createSeededRandom(seed));
    const task = pbqItem.kind === 'pbq' ? findPbqTask(pbqItem.taskId) : undefined;
    if (labItem.kind === 'lab' && task?.kind === 'match') return { seed, labItem, task };
  }
}

const simulation = findSimulation();

export const { labItem: LAB_ITEM, task: MATCH_TASK } = simulation;

export async function startPbqSimulation(app: AppDriver, onPbqsEnabled = async () => {}) {
  await app.launchPreview({ seed: simulation.seed });
  await app.openTab('Exams');
  await app.tapRole('switch', /^Include PBQs/);
  await onPbqsEnabled();
  await app.tapButton('Start simulation');
}

export async function fillSlots(app: AppDriver, slots: typeof MATCH_TASK.slots) {
  for (const { text, choiceId } of slots) {
    const [choice] = MATCH_TASK.choices.filter(({ id }) => id === choiceId);
    await app.page.getByRole('button', { name: stripMarkup(text) }).tap();
    await app.tapRole('radio', stripMarkup(choice.text));
  }
}
