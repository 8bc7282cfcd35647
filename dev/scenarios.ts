import { createStore, delMany, getMany, keys, set, setMany, type UseStore } from 'idb-keyval';
import { questions } from '../src/catalog/questions';
import { getElement } from '../src/domain/collections/arrays';
import type { KeyValueStorage, Services } from '../src/services/services';
import { createKey, SETTINGS_KEY } from '../src/storage/keys';
import type { RecordChanges } from '../src/storage/repository';
import { buildHistory, HISTORY_SIZES, type HistorySize } from '../testing/builders/history';
import { findLongestQuestions } from '../testing/builders/longestQuestions';
import { buildActiveExam, buildOpenGuidedSession } from '../testing/builders/sessions';
import { writeRecords } from '../testing/builders/writeRecords';
import { createFakeServices } from '../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../testing/fakes/createMemoryStorage';
import { rejectCall } from '../testing/fakes/rejectCall';

type Entries = [string, string][];

type Scenario = {
  /** Fills the scenario's database whenever it is empty. */
  createEntries?: () => Promise<Entries>;
  storageOverrides?: Partial<KeyValueStorage>;
  serviceOverrides?: Partial<Services>;
};

async function encodeRecords(records: RecordChanges): Promise<Entries> {
  const storage = createMemoryStorage();
  await writeRecords(createFakeServices({ storage }), records);
  return [...storage.values];
}

const encodeHistory = (size: HistorySize) => encodeRecords(buildHistory(size, Date.now()));

const SCENARIOS: Record<string, Scenario> = {
  default: {},
  'sample-history': { createEntries: () => encodeHistory(HISTORY_SIZES.sample) },
  'usual-history': { createEntries: () => encodeHistory(HISTORY_SIZES.usual) },
  'large-history': { createEntries: () => encodeHistory(HISTORY_SIZES.tenfold) },
  'longest-content': {
    createEntries: () =>
      encodeRecords({ sessions: [buildOpenGuidedSession(Object.values(findLongestQuestions()))] }),
  },
  'exam-ending': {
    createEntries: () =>
      encodeRecords({
        sessions: [
          {
            ...buildActiveExam(questions.slice(0, 30), Date.now()),
            remainingMs: 15_000,
            shortfallCount: 2,
          },
        ],
      }),
  },
  'hidden-questions': {
    createEntries: () => {
      const withheldQuestion = getElement(questions, 0);
      const removedQuestion = { ...withheldQuestion, id: 'removed-question' };
      return encodeRecords({
        sessions: [
          buildOpenGuidedSession([removedQuestion, withheldQuestion]),
          buildActiveExam(questions.slice(0, 30), Date.now()),
        ],
      });
    },
  },
  'render-failure': {
    // A drill calls `random` during its first render.
    serviceOverrides: {
      random: () => {
        throw new Error('simulated render failure');
      },
    },
  },
  'slow-file': {
    serviceOverrides: {
      pickFile: async () => ({ sizeBytes: 1, readText: () => new Promise(() => {}) }),
    },
  },
  'slow-storage': { storageOverrides: { getAllKeys: () => new Promise(() => {}) } },
  'slow-writes': { storageOverrides: { setItem: () => new Promise(() => {}) } },
  'share-failure': { serviceOverrides: { shareJsonFile: rejectCall } },
  'newer-storage': { createEntries: async () => [[SETTINGS_KEY, '{"version":99}']] },
  'write-failure': { storageOverrides: { setItem: rejectCall } },
  'read-failure': {
    createEntries: () => encodeHistory(HISTORY_SIZES.sample),
    storageOverrides: { multiGet: rejectCall },
  },
  'corrupt-storage': {
    createEntries: async () => [
      ...(await encodeHistory(HISTORY_SIZES.sample)),
      [createKey('session', 'truncated'), '{"version":1,"da'],
    ],
  },
};

function createIndexedDbStorage(store: UseStore): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}

/** Each scenario has its own IndexedDB database. localStorage fills at about 10,000 responses. */
export async function createScenarioServices(name: string): Promise<Partial<Services>> {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  const store = createStore(`network-trainer-${name}`, 'values');
  if (scenario.createEntries && (await keys(store)).length === 0) {
    await setMany(await scenario.createEntries(), store);
  }
  const storage = { ...createIndexedDbStorage(store), ...scenario.storageOverrides };
  return { storage, ...scenario.serviceOverrides };
}
