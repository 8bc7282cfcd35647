// Runs outside Jest, whose module sandbox slows every sequence.
import { mock } from 'node:test';
import { TEST_NOW_MS } from '../testing/builders/sessions';
import { runFaultSequence } from '../testing/faults/runFaultSequence';

function readCount(variableName: string, defaultValue: number): number {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (Number.isInteger(value) && value > 0) return value;
  throw new RangeError(`${variableName}="${process.env[variableName]}" is not a positive integer`);
}

async function checkFaults(firstSeed: number, sequenceCount: number): Promise<void> {
  const totals: Record<string, number> = { sequenceCount };
  for (let seed = firstSeed; seed < firstSeed + sequenceCount; seed += 1) {
    mock.timers.enable({ apis: ['Date', 'setTimeout'], now: TEST_NOW_MS });
    const counts = await runFaultSequence(seed, (durationMs) => mock.timers.tick(durationMs)).catch(
      (cause: unknown) => {
        throw new Error(`fault sequence failed: repeat it with FAULT_FIRST_SEED=${seed}`, {
          cause,
        });
      },
    );
    mock.timers.reset();
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  }
  console.log('Every fault sequence passed.', totals);
}

void checkFaults(readCount('FAULT_FIRST_SEED', 1), readCount('FAULT_SEQUENCE_COUNT', 300));
