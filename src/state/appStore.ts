import { createStore } from 'zustand';
import { EMPTY_HISTORY } from '../domain/history/history';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { openRepository } from '../storage/repository';
import { createExamActions } from './examActions';
import { createRecordActions } from './recordActions';
import { createStoreContext, setNotice, type NoticeKind, type StoreState } from './storeContext';
import { createStudyActions } from './studyActions';

export type AppStore = Awaited<ReturnType<typeof loadAppStore>>;

/** No action exists until storage has been read, so nothing can overwrite unread history. */
export async function loadAppStore(services: Services) {
  const store = createStore<StoreState>(() => ({
    history: EMPTY_HISTORY,
    settings: DEFAULT_SETTINGS,
    examActor: null,
    notices: [],
  }));
  const { history, settings, loadReport, repository } = await openRepository(services, (isSaved) =>
    setNotice(store, 'saveFailed', !isSaved),
  );
  store.setState({ history, settings });
  setNotice(store, 'readFailed', loadReport.hasReadError);
  setNotice(store, 'corruptData', loadReport.hasCorruptData);
  setNotice(store, 'newerData', loadReport.hasNewerData);

  const context = createStoreContext(store, repository, services);
  const examActions = createExamActions(context);
  examActions.restoreExamActor();

  const actions = {
    ...createStudyActions(context),
    ...createRecordActions(context),
    ...examActions,

    /** Resolves to false if storage failed. The deletion is then retried before any other write. */
    deleteHistory(): Promise<boolean> {
      examActions.stopExamActor();
      store.setState({ history: EMPTY_HISTORY });
      const deletion = repository.deleteHistory();
      setNotice(store, 'readFailed', false);
      return deletion;
    },

    handleBackground(): void {
      if (store.getState().settings.isAutoPauseEnabled) examActions.pauseExam();
      void repository.retryWrites();
    },

    retryWrites: repository.retryWrites,

    continueWithoutUnreadData(): void {
      setNotice(store, 'readFailed', false);
      repository.enableWrites();
    },

    dismissNotice(kind: NoticeKind): void {
      setNotice(store, kind, false);
    },
  };
  return { store, actions, services };
}
