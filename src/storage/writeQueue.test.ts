import { createWriteQueue } from './writeQueue';

function createTestQueue() {
  const log: string[] = [];
  const failingNames = new Set<string>();
  const createOperation = (name: string) => async () => {
    if (failingNames.has(name)) throw new Error(`${name} failed`);
    log.push(name);
  };
  return { queue: createWriteQueue(() => {}), log, failingNames, createOperation };
}

test('nothing runs before start', async () => {
  const { queue, log, createOperation } = createTestQueue();
  queue.enqueue('a', createOperation('a'));

  expect(await queue.flush()).toBe(false);
  expect(log).toEqual([]);
});

test('only the latest operation for a key runs', async () => {
  const { queue, log, createOperation } = createTestQueue();
  queue.start();
  queue.enqueue('a', createOperation('old'));
  queue.enqueue('a', createOperation('new'));
  await queue.flush();

  expect(log).toEqual(['new']);
});

test('an operation queued while its key is being written runs afterwards', async () => {
  const { queue, log, createOperation } = createTestQueue();
  queue.start();
  queue.enqueue('a', async () => queue.enqueue('a', createOperation('new')));
  await queue.flush();
  await queue.flush();

  expect(log).toEqual(['new']);
});

test('a failed operation blocks no other, and runs again on the next flush', async () => {
  const { queue, log, failingNames, createOperation } = createTestQueue();
  queue.start();
  failingNames.add('a');
  queue.enqueue('a', createOperation('a'));
  queue.enqueue('b', createOperation('b'));
  expect(await queue.flush()).toBe(false);

  failingNames.clear();
  expect(await queue.flush()).toBe(true);
  expect(log).toEqual(['b', 'a']);
});

test('replaceAll drops earlier operations, and holds later ones until it succeeds', async () => {
  const { queue, log, failingNames, createOperation } = createTestQueue();
  queue.start();
  failingNames.add('barrier');
  queue.enqueue('a', createOperation('earlier'));
  queue.replaceAll(createOperation('barrier'));
  queue.enqueue('b', createOperation('later'));
  expect(await queue.flush()).toBe(false);

  failingNames.clear();
  await queue.flush();
  expect(log).toEqual(['barrier', 'later']);
});
