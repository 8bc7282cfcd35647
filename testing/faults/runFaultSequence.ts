import assert from 'node:assert/strict';
import { findQuestion } from '../../src/catalog/questions';
import type { History } from '../../src/domain/history/history';
import { isExamSession, isUnfinished } from '../../src/domain/history/session';
import {
  createSeededRandom,
  drawElement,
  drawInteger,
  type Random,
} from '../../src/domain/random/random';
import { loadAppStore, type AppStore } from '../../src/state/appStore';
import { selectAccuracy } from '../../src/state/selectors';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSeededUuids } from '../fakes/createSeededUuids';
import { createAnswerModel, listAnswerIds } from './answerModel';
import { COMMANDS } from './commands';
import { createFaultyStorage, type FaultyStorage } from './createFaultyStorage';
import { createAndroidDisk, createIosDisk, type Disk } from './nativeStores';

const STEP_COUNT = 25;

/** The smaller capacity is one that a sequence can fill. */
const ANDROID_CAPACITIES_BYTES = [30_000, 200 * 1024 * 1024];

type Process = { app: AppStore; device: FaultyStorage };

function drawDisk(random: Random): Disk {
  return random() < 0.6
    ? createIosDisk()
    : createAndroidDisk(drawElement(ANDROID_CAPACITIES_BYTES, random));
}

/** Scores the raw responses against the bank, without the app's statistics code. */
function recountAnswers({ sessions }: History) {
  const tally = { attemptCount: 0, correctCount: 0 };
  for (const session of sessions) {
    if (isExamSession(session) && !['submitted', 'expired'].includes(session.status)) continue;
    for (const item of session.items) {
      if (item.kind !== 'question' || !item.response) continue;
      const correctIds = findQuestion(item.questionId)?.correctIds;
      tally.attemptCount += 1;
      tally.correctCount += Number(correctIds?.join() === item.response.selectedIds.join());
    }
  }
  return tally;
}

function checkHistory(history: History): void {
  const { sessions, drillAttempts } = history;
  assert.deepEqual(selectAccuracy(sessions).overall, recountAnswers(history));
  const unfinishedExamCount = sessions.filter(isExamSession).filter(isUnfinished).length;
  assert.ok(unfinishedExamCount <= 1, `${unfinishedExamCount} exams are unfinished`);
  const timestamps = drillAttempts.map(({ attemptedAt }) => attemptedAt);
  assert.ok(timestamps.join() === timestamps.sort().join(), 'drill attempts are out of order');
}

/**
 * Runs random commands and faults against the real store, and rejects when an invariant breaks.
 * `advanceClock` must advance both `Date.now` and the timers.
 */
export async function runFaultSequence(seed: number, advanceClock: (durationMs: number) => void) {
  const random = createSeededRandom(seed);
  const disk = drawDisk(random);
  const model = createAnswerModel();
  const backupTexts: string[] = [];
  const counts = { launchCount: 0, readErrorCount: 0, midWriteDeathCount: 0, loadedAnswerCount: 0 };

  async function launchProcess(readFailureRate: number): Promise<Process> {
    const device = createFaultyStorage(disk, random, model.recordCompletedWrite);
    device.faults.readFailureRate = readFailureRate;
    let app: AppStore | undefined;
    const loading = loadAppStore(
      createFakeServices({
        storage: device.storage,
        random,
        createUuid: createSeededUuids(random),
        shareJsonFile: async (_, text) => void backupTexts.push(text),
      }),
    ).then((loadedApp) => (app = loadedApp));
    // The launch's own writes stay pending, so that the following steps can interrupt them.
    do await device.runCalls(1);
    while (!app && !device.isIdle());

    const { history, notices } = (await loading).store.getState();
    const answerIds = listAnswerIds(history);
    assert.ok(!notices.includes('corruptData'), 'the app stored a value that it cannot decode');
    model.checkLaunch(answerIds, notices.includes('readFailed'));
    model.checkMemory(answerIds);
    checkHistory(history);
    counts.launchCount += 1;
    counts.readErrorCount += Number(notices.includes('readFailed'));
    counts.loadedAnswerCount += answerIds.length;
    return { app: await loading, device };
  }

  function restartProcess({ app, device }: Process, readFailureRate: number): Promise<Process> {
    counts.midWriteDeathCount += Number(device.isProcessDead());
    checkHistory(app.store.getState().history);
    app.actions.stopExamActor();
    advanceClock(drawElement([1000, 3_600_000], random));
    return launchProcess(readFailureRate);
  }

  async function runStep({ app, device }: Process): Promise<void> {
    if (random() < 0.15) device.faults.writeFailureRate = drawElement([0, 0.3, 1], random);
    if (random() < 0.1) device.faults.writeCountUntilDeath = drawInteger(1, 5, random);
    advanceClock(drawElement([0, 1, 700, 3000], random));
    await drawElement(COMMANDS, random)({ ...app, model, random, backupTexts });
    await device.runCalls(drawElement([0, 1, 2, Infinity, Infinity], random));

    const { history, notices } = app.store.getState();
    model.checkMemory(listAnswerIds(history));
    if (notices.includes('readFailed')) {
      assert.equal(device.getWriteCount(), 0, 'the app wrote after a read error');
    } else if (device.isIdle() && !notices.includes('saveFailed')) {
      model.recordSavedState();
    }
  }

  let current = await launchProcess(0);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep(current);
    if (current.device.isProcessDead() || random() < 0.06) {
      current = await restartProcess(current, drawElement([0, 0, 0, 0.2, 0.7], random));
    }
  }
  const { app } = await restartProcess(current, 0);
  app.actions.stopExamActor();
  assert.ok(
    !app.store.getState().notices.includes('readFailed'),
    'a value is permanently unreadable',
  );
  return counts;
}
