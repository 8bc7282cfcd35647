import { createStore } from 'zustand';
import { EMPTY_HISTORY } from '../domain/history/history';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { openRepository } from '../storage/repository';
import { createBackupActions } from './backupActions';
import { createDrillActions } from './drillActions';
import { createExamActions } from './examActions';
import { createLabActions } from './labActions';
import { setNotice, type NoticeKind } from './notices';
import { primeSelectors } from './primeSelectors';
import { createRecordActions } from './recordActions';
import { createStoreContext, type StoreState } from './storeContext';
import { createStudyActions } from './studyActions';

export type AppStore = Awaited<ReturnType<typeof loadAppStore>>;

/** No action exists until storage has been read, so nothing can overwrite unread history. */
export async function loadAppStore(services: Services) {
  const store = createStore<StoreState>(() => ({
    history: EMPTY_HISTORY,
    settings: DEFAULT_SETTINGS,
    examActor: null,
    notices: [],
    isHistoryIncomplete: false,
  }));
  const { history, settings, loadReport, repository } = await openRepository(
    services,
    (isSaved) => setNotice(store, 'saveFailed', !isSaved),
    () => setNotice(store, 'newerData', true),
  );
  const { hasReadError, hasCorruptData, hasNewerData } = loadReport;
  const isHistoryIncomplete = hasReadError || hasCorruptData || hasNewerData;
  primeSelectors(history);
  store.setState({ history, settings, isHistoryIncomplete });
  setNotice(store, 'newerData', hasNewerData);
  setNotice(store, 'corruptData', hasCorruptData);
  setNotice(store, 'readFailed', hasReadError);

  const context = createStoreContext(store, repository, services);
  const examActions = createExamActions(context);
  examActions.restoreExamActor();

  const actions = {
    ...createStudyActions(context),
    ...createLabActions(context),
    ...createDrillActions(context),
    ...createRecordActions(context),
    ...examActions,
    ...createBackupActions(context, examActions, repository),

    /**
     * Resolves to false if a key or a shared file remains. A failed deletion of keys is retried
     * before any other write.
     */
    async deleteHistory(): Promise<boolean> {
      examActions.stopExamActor();
      store.setState({ history: EMPTY_HISTORY, isHistoryIncomplete: false });
      setNotice(store, 'readFailed', false);
      const deletion = repository.deleteHistory();
      try {
        services.deleteSharedFiles();
      } catch {
        await deletion;
        return false;
      }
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
