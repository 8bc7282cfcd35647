import assert from 'node:assert/strict';
import type { History } from '../../src/domain/history/history';
import type { SessionItem } from '../../src/domain/history/session';

/** `value` is the selected option ids, the card grade, the PBQ kind, or the ids of a lab's edited devices. */
export function createAnswerId(sessionId: string, itemIndex: number, value: string): string {
  return `${sessionId}/${itemIndex}/${value}`;
}

function getAnswerValue(item: SessionItem): string | undefined {
  if (item.kind === 'question') return item.response?.selectedIds.join();
  if (item.kind === 'flashcard') return item.response?.grade;
  if (item.kind === 'lab') return item.response?.editedDevices.map(({ id }) => id).join();
  return item.response?.answer.kind;
}

/** A drill attempt is identified by its `itemKey`, which the commands keep unique. */
export function listAnswerIds({ sessions = [], drillAttempts = [] }: Partial<History>): string[] {
  const sessionAnswerIds = sessions.flatMap(({ id, items }) =>
    items.flatMap((item, itemIndex) => {
      const value = getAnswerValue(item);
      return value === undefined ? [] : createAnswerId(id, itemIndex, value);
    }),
  );
  return [...sessionAnswerIds, ...drillAttempts.map(({ itemKey }) => itemKey)];
}

function subtractIds(ids: Iterable<string>, excludedIds: ReadonlySet<string>): string[] {
  return [...ids].filter((id) => !excludedIds.has(id));
}

function assertEmpty(ids: readonly string[], description: string): void {
  assert.ok(ids.length === 0, `${description}: ${ids.slice(0, 3).join(', ')}`);
}

export type AnswerModel = ReturnType<typeof createAnswerModel>;

/** The oracle: which answers memory must hold, and which a launch must, may and must not load. */
export function createAnswerModel() {
  let expectedIds = new Set<string>();
  let durableIds = new Set<string>();
  let permittedIds = new Set<string>();
  let unreadIds: string[] = [];
  /** The sets from before a deletion whose marker is not known to be stored. */
  let beforeDeletion = { durableIds: new Set<string>(), permittedIds: new Set<string>() };

  function markDurable(ids: Iterable<string>): void {
    for (const id of ids) if (expectedIds.has(id)) durableIds.add(id);
  }

  function commitDeletion(): void {
    beforeDeletion = { durableIds: new Set(), permittedIds: new Set() };
  }

  function removeAnswers(ids: readonly string[]): void {
    for (const id of ids) {
      expectedIds.delete(id);
      durableIds.delete(id);
    }
  }

  return {
    removeAnswers,

    addAnswers(ids: readonly string[]): void {
      for (const id of ids) {
        expectedIds.add(id);
        permittedIds.add(id);
      }
    },

    startDeletion(): void {
      durableIds.forEach((id) => beforeDeletion.durableIds.add(id));
      unreadIds.forEach((id) => beforeDeletion.durableIds.delete(id));
      permittedIds.forEach((id) => beforeDeletion.permittedIds.add(id));
      [expectedIds, durableIds, permittedIds, unreadIds] = [new Set(), new Set(), new Set(), []];
    },

    waiveUnreadAnswers(): void {
      unreadIds.splice(0).forEach((id) => durableIds.delete(id));
    },

    recordCompletedWrite(key: string, text: string): void {
      if (key === 'deletionPending') {
        // A write that was in flight when the deletion started is deleted too.
        durableIds.clear();
        commitDeletion();
      }
      if (key.startsWith('session:'))
        markDurable(listAnswerIds({ sessions: [JSON.parse(text).data] }));
      if (key.startsWith('drillChunk:')) {
        markDurable(listAnswerIds({ drillAttempts: JSON.parse(text).data.attempts }));
      }
    },

    /** With storage idle and no failure on screen, the user is entitled to everything in memory. */
    recordSavedState(): void {
      markDurable(expectedIds);
      commitDeletion();
    },

    checkMemory(actualIds: readonly string[]): void {
      assertEmpty(subtractIds(expectedIds, new Set(actualIds)), 'answers missing from memory');
      assert.equal(actualIds.length, expectedIds.size, 'memory has duplicate or unknown answers');
    },

    checkLaunch(actualIds: readonly string[], hasReadError: boolean): void {
      const loadedIds = new Set(actualIds);
      const undeletedIds = subtractIds(loadedIds, permittedIds);
      assertEmpty(
        subtractIds(undeletedIds, beforeDeletion.permittedIds),
        'deleted answers returned',
      );
      unreadIds = subtractIds(durableIds, loadedIds);
      if (!hasReadError) assertEmpty(unreadIds, 'durable answers were lost');
      if (!hasReadError && undeletedIds.length > 0) {
        assertEmpty(subtractIds(beforeDeletion.durableIds, loadedIds), 'deletion was partial');
      }
      if (hasReadError || undeletedIds.length > 0) {
        beforeDeletion.permittedIds.forEach((id) => permittedIds.add(id));
      }
      commitDeletion();
      expectedIds = loadedIds;
      markDurable(loadedIds);
    },
  };
}
