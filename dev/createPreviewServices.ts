import { createSeededRandom } from '../src/domain/random/random';
import type { Services } from '../src/services/services';
import { createFakeServices } from '../testing/fakes/createFakeServices';
import { createSeededUuids } from '../testing/fakes/createSeededUuids';
import { downloadJsonFile, pickBrowserFile } from './browserFiles';
import { browserDatePicker } from './browserDatePicker';
import { createScenarioServices } from './scenarios';

/** `?scenario=` selects prepared data and faults, and `?seed=` makes the random draws repeatable. */
export async function createPreviewServices(query: URLSearchParams): Promise<Services> {
  const seed = query.get('seed');
  return createFakeServices({
    pickFile: pickBrowserFile,
    shareJsonFile: downloadJsonFile,
    datePicker: browserDatePicker,
    random: seed === null ? Math.random : createSeededRandom(Number(seed)),
    createUuid: createSeededUuids(Math.random),
    ...(await createScenarioServices(query.get('scenario') ?? 'default')),
  });
}
