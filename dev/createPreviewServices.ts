import { createSeededRandom } from '../src/domain/random/random';
import type { Services } from '../src/services/services';
import { createFakeServices } from '../testing/fakes/createFakeServices';
import { createSeededUuids } from '../testing/fakes/createSeededUuids';
import { downloadJsonFile, pickBrowserFile } from './browserFiles';
import { browserDatePicker } from './browserDatePicker';
import { openScenarioStorage } from './scenarios';

/** `?scenario=` selects a prepared database, and `?seed=` makes the random draws repeatable. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const seed = query.get('seed');
  return createFakeServices({
    storage: await openScenarioStorage(query.get('scenario') ?? 'default'),
    pickFile: pickBrowserFile,
    shareJsonFile: downloadJsonFile,
    datePicker: browserDatePicker,
    random: seed === null ? Math.random : createSeededRandom(Number(seed)),
    createUuid: createSeededUuids(Math.random),
  });
}
