import { REVIEW_QUEUE_APPEARANCES } from '../../../components/reviewQueueAppearance';
import type { QuestionItem } from '../../../domain/history/items';
import { getQueueNames, type ReviewQueueName } from '../../../domain/review/reviewQueues';
import { formatList } from '../../../domain/text/format';

function formatQueues(names: readonly ReviewQueueName[]): string {
  return formatList(names.map((name) => REVIEW_QUEUE_APPEARANCES[name].title));
}

/** `previousItem` is the question's latest result before `item`. */
export function describeQueueChange(
  item: QuestionItem,
  previousItem: QuestionItem | undefined,
): string {
  const names = getQueueNames(item);
  const previousNames = previousItem ? getQueueNames(previousItem) : [];
  const addedNames = names.filter((name) => !previousNames.includes(name));
  const removedNames = previousNames.filter((name) => !names.includes(name));
  if (item.isCorrect && removedNames.length > 0) {
    return addedNames.length > 0
      ? `Moved to ${formatQueues(addedNames)}`
      : `Removed from ${formatQueues(removedNames)}`;
  }
  if (addedNames.length > 0) return `Added to ${formatQueues(addedNames)}`;
  if (names.length > 0) return `Still in ${formatQueues(names)}`;
  return previousItem ? 'You got it last time too' : 'You got it on your first try';
}
