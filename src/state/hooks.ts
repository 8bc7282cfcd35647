import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { createContext, use, useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { History } from '../domain/history/history';
import type { Session } from '../domain/history/session';
import type { AppStore } from './appStore';
import type { StoreState } from './storeContext';

export const AppStoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('AppStoreContext has no provider');
  return appStore;
}

export function useActions(): AppStore['actions'] {
  return useAppStore().actions;
}

export function useServices(): AppStore['services'] {
  return useAppStore().services;
}

/** `selector` must return a primitive or a stable reference. */
export function useStoreState<T>(selector: (state: StoreState) => T): T {
  return useStore(useAppStore().store, selector);
}

export function useSession<T extends Session>(
  sessionId: string,
  hasExpectedType: (session: Session) => session is T,
): T | undefined {
  const session = useStoreState(({ history }) =>
    history.sessions.find(({ id }) => id === sessionId),
  );
  return session && hasExpectedType(session) ? session : undefined;
}

/**
 * The history and the time, updated only while the calling screen has focus. Screens stay mounted
 * under a session, and must not recompute their statistics on each of its answers.
 */
export function useFocusedHistory(): History & { nowMs: number } {
  const { store, services } = useAppStore();
  const navigation = useNavigation();
  const [history, setHistory] = useState(store.getState().history);
  const [nowMs, setNowMs] = useState(services.getNowMs);
  useFocusEffect(
    useCallback(() => {
      function refresh() {
        if (!navigation.isFocused()) return;
        setHistory(store.getState().history);
        setNowMs((previousMs) => getDayStableTime(previousMs, services.getNowMs()));
      }
      refresh();
      const unsubscribe = store.subscribe((state, previousState) => {
        // Waits for the end of the event handler, which may navigate away after its store update.
        if (state.history !== previousState.history) void Promise.resolve().then(refresh);
      });
      const appStateSubscription = AppState.addEventListener('change', refresh);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    }, [store, services, navigation]),
  );
  return { ...history, nowMs };
}

/** Screens show nothing finer than a day, so a later time on the same day causes no render. */
function getDayStableTime(previousMs: number, nowMs: number): number {
  return isSameDay(previousMs, nowMs) ? previousMs : nowMs;
}
