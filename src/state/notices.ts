import { sortBy } from '../domain/collections/arrays';

export type NoticeKind = 'saveFailed' | 'readFailed' | 'corruptData' | 'newerData' | 'noQuestions';

type NoticeState = { notices: readonly NoticeKind[] };

type NoticeStore = { getState: () => NoticeState; setState: (state: NoticeState) => void };

/** The lowest rank is visible, so no notice hides one about unsaved data. */
const NOTICE_RANKS: Record<NoticeKind, number> = {
  readFailed: 0,
  saveFailed: 1,
  noQuestions: 2,
  corruptData: 3,
  newerData: 4,
};

export function selectVisibleNotice({ notices }: NoticeState): NoticeKind | undefined {
  return sortBy(notices, (kind) => NOTICE_RANKS[kind])[0];
}

export function setNotice(store: NoticeStore, kind: NoticeKind, isShown: boolean): void {
  const { notices } = store.getState();
  if (notices.includes(kind) === isShown) return;
  store.setState({
    notices: isShown ? [...notices, kind] : notices.filter((other) => other !== kind),
  });
}
