import { buildSmallHistory } from '../../testing/builders/backup';
import { buildHistory, HISTORY_SIZES } from '../../testing/builders/history';
import {
  buildActiveExam,
  buildOpenGuidedSession,
  TEST_NOW_MS,
} from '../../testing/builders/sessions';
import { writeRecords } from '../../testing/builders/writeRecords';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { questions } from '../catalog/questions';
import { EMPTY_HISTORY, type History } from '../domain/history/history';
import { DRILL_CHUNK_SIZE } from '../storage/repository';
import { loadAppStore } from './appStore';

const [QUESTION] = questions;
const [DRILL_RESULT] = buildSmallHistory().drillAttempts;

async function measureBytesPerAnswer(history: History) {
  const session = buildOpenGuidedSession(questions.slice(0, 20));
  const exam = buildActiveExam(questions.slice(0, 90));
  const services = createFakeServices({ getNowMs: () => TEST_NOW_MS });
  await writeRecords(services, { ...history, sessions: [...history.sessions, session, exam] });
  const { actions, store } = await loadAppStore(services);

  async function measureBytes(runAction: () => void): Promise<number> {
    await actions.retryWrites();
    let byteCount = 0;
    services.storage.setItem = async (key, text) =>
      void (byteCount += Buffer.byteLength(key + text));
    runAction();
    await actions.retryWrites();
    return byteCount;
  }

  const answer = { selectedIds: QUESTION.correctIds, confidence: 'high', durationMs: 1 } as const;
  const guidedBytes = await measureBytes(() =>
    actions.answerQuestion({ sessionId: session.id, itemIndex: 0 }, QUESTION, answer),
  );

  const { examActor } = store.getState();
  const edit = {
    type: 'toggleOption',
    question: QUESTION,
    optionId: QUESTION.correctIds[0],
  } as const;
  examActor.send({ type: 'RESUME' });
  const examBytes = await measureBytes(() => examActor.send({ type: 'EDIT', itemIndex: 0, edit }));
  actions.stopExamActor();

  // The first cycle fills whatever chunk `history` left open.
  const drillBytes = [];
  for (let index = 0; index < 2 * DRILL_CHUNK_SIZE; index += 1) {
    drillBytes.push(await measureBytes(() => actions.recordDrillAttempt(DRILL_RESULT)));
  }
  return { guidedBytes, examBytes, maxDrillBytes: Math.max(...drillBytes.slice(DRILL_CHUNK_SIZE)) };
}

test('an answer writes as many bytes with a tenfold history as with none', async () => {
  const expected = await measureBytesPerAnswer(EMPTY_HISTORY);

  expect(Object.values(expected)).not.toContain(0);
  expect(await measureBytesPerAnswer(buildHistory(HISTORY_SIZES.tenfold, TEST_NOW_MS))).toEqual(
    expected,
  );
});
