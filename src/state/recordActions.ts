import type { Settings } from '../domain/settings/settings';
import { markUpdated, toTimestamp } from '../domain/time/timestamp';
import type { StoreContext } from './storeContext';

/** Actions that each write one small record. */
export function createRecordActions({ store, services, saveRecords }: StoreContext) {
  const { getNowMs } = services;
  return {
    updateSettings(changes: Partial<Omit<Settings, 'updatedAt'>>): void {
      const settings = markUpdated({ ...store.getState().settings, ...changes }, getNowMs());
      void saveRecords({ settings });
    },

    recordKeyReveal(questionId: string): void {
      const { keyReveals } = store.getState().history;
      if (keyReveals.some((reveal) => reveal.questionId === questionId)) return;
      void saveRecords({ keyReveals: [{ questionId, revealedAt: toTimestamp(getNowMs()) }] });
    },

    toggleBookmark(questionId: string): void {
      const { isBookmarked, updatedAt } = store
        .getState()
        .history.bookmarks.find((bookmark) => bookmark.questionId === questionId) ?? {
        isBookmarked: false,
        updatedAt: toTimestamp(0),
      };
      const bookmark = { questionId, isBookmarked: !isBookmarked, updatedAt };
      void saveRecords({ bookmarks: [markUpdated(bookmark, getNowMs())] });
    },
  };
}
