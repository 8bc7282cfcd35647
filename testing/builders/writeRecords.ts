import type { Services } from '../../src/services/services';
import { openRepository, type RecordChanges } from '../../src/storage/repository';

/** Stores `records` in the app's own format. */
export async function writeRecords(
  services: Pick<Services, 'storage' | 'createUuid'>,
  records: RecordChanges,
): Promise<void> {
  const { repository } = await openRepository(services, () => {});
  await repository.saveRecords(records);
}
