import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { ErrorBoundary } from './features/notices/ErrorBoundary';
import { LoadingScreen } from './features/notices/LoadingScreen';
import { NoticeFrame } from './features/notices/NoticeFrame';
import { RootNavigator } from './navigation/RootNavigator';
import type { HapticKind, Services } from './services/services';
import { loadAppStore, type AppStore } from './state/appStore';
import { AppStoreContext, useActions, useServices, useStoreState } from './state/hooks';
import { applyAppearance } from './ui/theme/applyAppearance';
import { FONT_SOURCES } from './ui/theme/fonts';
import { UiProvider } from './ui/UiProvider';

function LoadedApp() {
  const services = useServices();
  const { handleBackground, pauseExam } = useActions();
  const appearance = useStoreState(({ settings }) => settings.appearance);
  const textScale = useStoreState(({ settings }) => settings.textScale);
  const isHapticsEnabled = useStoreState(({ settings }) => settings.isHapticsEnabled);
  const isDarkTheme = useUnistyles().rt.themeName === 'dark';

  useLayoutEffect(() => {
    services.setSystemAppearance(appearance);
    return applyAppearance(appearance);
  }, [appearance, services]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, [handleBackground]);

  const playHaptic = useCallback(
    (kind: HapticKind) => {
      if (isHapticsEnabled) services.playHaptic(kind);
    },
    [isHapticsEnabled, services],
  );

  return (
    <UiProvider textScale={textScale} playHaptic={playHaptic}>
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <NoticeFrame>
        <ErrorBoundary onError={pauseExam}>
          <RootNavigator />
        </ErrorBoundary>
      </NoticeFrame>
    </UiProvider>
  );
}

function AppLoader({ services }: { services: Services }) {
  // If the fonts fail to load, the app runs on the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [appStore, setAppStore] = useState<AppStore | null>(null);
  useEffect(() => {
    const loading = loadAppStore(services);
    void loading.then(setAppStore);
    return () => void loading.then(({ actions }) => actions.stopExamActor());
  }, [services]);

  if (!appStore || !(areFontsLoaded || fontError)) return <LoadingScreen />;
  return (
    <AppStoreContext value={appStore}>
      <LoadedApp />
    </AppStoreContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppLoader services={services} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
