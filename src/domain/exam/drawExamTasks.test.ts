import fc from 'fast-check';
import { createRange } from '../collections/arrays';
import { createSeededRandom } from '../random/random';
import { drawExamTasks } from './drawExamTasks';

const MATCH_TASKS = createRange(20).map((index) => ({ id: `match-${index}`, kind: 'match' }));
const TASKS = [...MATCH_TASKS, { id: 'config', kind: 'config' }, { id: 'order', kind: 'order' }];

function drawTaskIds(seenTaskIds, seed) {
  const items = drawExamTasks(TASKS, new Set(seenTaskIds), createSeededRandom(seed));
  return items.map((item) => item.taskId ?? item.kind).sort();
}

test('every draw has a lab ticket and a configuration task, even one already seen', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(drawTaskIds(['config'], seed)).toEqual(expect.arrayContaining(['lab', 'config']));
    }),
    { numRuns: 20 },
  );
});

test('within a kind, unseen tasks are drawn first', () => {
  const seenTaskIds = MATCH_TASKS.slice(2).map(({ id }) => id);
  expect(drawTaskIds(seenTaskIds, 1)).toEqual(['config', 'lab', 'match-0', 'match-1', 'order']);
});

test('at most 2 tasks have the same kind', () => {
  expect(drawTaskIds(['order'], 1).filter((id) => id.startsWith('match'))).toHaveLength(2);
});
