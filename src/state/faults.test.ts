import { TEST_NOW_MS } from '../../testing/builders/sessions';
import { runFaultSequence } from '../../testing/faults/runFaultSequence';
import { sumBy } from '../domain/collections/arrays';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const TIMEOUT_MS = 60_000 + 1000 * SEQUENCE_COUNT;

async function runSeed(seed: number) {
  jest.setSystemTime(TEST_NOW_MS);
  try {
    return await runFaultSequence(seed, jest.advanceTimersByTime);
  } catch (error) {
    throw new Error(`sequence with seed ${seed} failed: ${error}`, { cause: error });
  }
}

test(
  `no saved answer is lost, duplicated or undeleted in ${SEQUENCE_COUNT} random fault sequences`,
  async () => {
    jest.useFakeTimers();
    const results = [];
    for (let index = 0; index < SEQUENCE_COUNT; index += 1) {
      results.push(await runSeed(FIRST_SEED + index));
    }

    const totals = {
      launchCount: sumBy(results, ({ launchCount }) => launchCount),
      readErrorCount: sumBy(results, ({ readErrorCount }) => readErrorCount),
      midWriteDeathCount: sumBy(results, ({ midWriteDeathCount }) => midWriteDeathCount),
      loadedAnswerCount: sumBy(results, ({ loadedAnswerCount }) => loadedAnswerCount),
    };
    if (process.env.FAULT_SEQUENCE_COUNT) console.info(totals);
    else expect(Object.values(totals)).not.toContain(0);
  },
  TIMEOUT_MS,
);
