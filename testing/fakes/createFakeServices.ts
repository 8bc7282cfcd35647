import { createSeededRandom } from '../../src/domain/random/random';
import type { Services } from '../../src/services/services';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createMemoryStorage } from './createMemoryStorage';
import { createSeededUuids } from './createSeededUuids';

// One generator for all instances, so that a relaunch in a test does not repeat ids.
const createUuid = createSeededUuids(createSeededRandom(2));

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: createMemoryStorage(),
    datePicker: createFakeDatePicker(),
    getNowMs: () => Date.now(),
    random: createSeededRandom(1),
    createUuid,
    pickFile: async () => null,
    shareJsonFile: async () => {},
    playHaptic: () => {},
    setKeepAwake: () => {},
    setSystemAppearance: () => {},
    deleteSharedFiles: () => {},
    ...overrides,
  };
}
