import fc from 'fast-check';
import { createRange } from '../collections/arrays';
import { createSeededRandom } from '../random/random';
import { drawExamTasks } from './drawExamTasks';

const MATCH_TASKS = createRange(20).map((index) => ({ id: `match-${index}`, kind: 'match' }));
const TASKS = [...MATCH_TASKS, { id: 'config', kind: 'config' }];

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

test('the other three tasks are unseen ones', () => {
  const seenTaskIds = MATCH_TASKS.slice(3).map(({ id }) => id);
  expect(drawTaskIds(seenTaskIds, 1)).toEqual(['config', 'lab', 'match-0', 'match-1', 'match-2']);
});
