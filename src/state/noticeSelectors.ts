import { sortBy } from '../domain/collections/arrays';
import type { NoticeKind, StoreState } from './storeContext';

/** The lowest rank is visible, so no notice hides one about unsaved data. */
const NOTICE_RANKS: Record<NoticeKind, number> = {
  readFailed: 0,
  saveFailed: 1,
  noQuestions: 2,
  corruptData: 3,
  newerData: 4,
};

export function selectVisibleNotice({ notices }: StoreState): NoticeKind | undefined {
  return sortBy(notices, (kind) => NOTICE_RANKS[kind])[0];
}
