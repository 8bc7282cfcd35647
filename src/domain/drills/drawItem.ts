import type { DrillResult } from '../history/drillAttempt';
import { drawElement, type Random } from '../random/random';
import { isFullyCorrect } from './drillStats';

/** The number of other answers before a missed item can return. */
const RETRY_GAP = 2;
const RETRY_PROBABILITY = 0.5;
const LOOKBACK_ATTEMPT_COUNT = 500;

/**
 * Draws the next item to recall. An item whose latest attempt was a miss returns within a few
 * draws. Any other item waits for as many answers as half the pool. `attempts` is oldest first.
 */
export function drawItem<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  attempts: readonly DrillResult[],
  random: Random,
): Item {
  const recentAttempts = attempts.slice(-LOOKBACK_ATTEMPT_COUNT);
  const latestByKey = new Map(
    recentAttempts.map((attempt, index) => [
      attempt.itemKey,
      { age: recentAttempts.length - 1 - index, isMissed: !isFullyCorrect(attempt) },
    ]),
  );
  const getAge = (item: Item) => latestByKey.get(getKey(item))?.age ?? Infinity;
  const dueItems = items.filter(
    (item) => latestByKey.get(getKey(item))?.isMissed && getAge(item) >= RETRY_GAP,
  );
  if (dueItems.length > 0 && random() < RETRY_PROBABILITY) return drawElement(dueItems, random);
  const minAge = Math.floor(items.length / 2);
  return drawElement(
    items.filter((item) => getAge(item) >= minAge),
    random,
  );
}
