import { drawInteger, type Random } from '../../src/domain/random/random';

/** Returns a generator of reproducible version 4 UUIDs. */
export function createSeededUuids(random: Random): () => string {
  return () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      drawInteger(0, 15, random).toString(16),
    );
}
