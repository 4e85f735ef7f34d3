import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { Provider } from 'react-redux';
import { CrashView, StorageTrouble } from '@/components/common/Trouble';
import { FONT_FILES } from '@/components/common/type';
import { Announcer } from '@/components/today/Announcer';
import { ServicesContext } from '@/contexts/ServicesContext';
import { themedStyles, ThemeProvider } from '@/contexts/ThemeContext';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { useAppSelector } from '@/hooks/useStore';
import type { Services } from '@/services/interfaces';
import { startApp } from '@/store/start';
import { Launch } from './Launch';
import { Navigation, showToday } from './Navigation';

/** Starts the app on the services that an entry point hands in, and gives its root component. */
export function createApp(services: Services) {
  const { store, ticker, onTodayRequested } = startApp(services);
  const context = { ...services, ticker };
  // Passing `showToday` itself would load navigation before the first draw.
  onTodayRequested((closePages) => showToday(closePages));
  void preventAutoHideAsync();

  return function App() {
    return (
      <Provider store={store}>
        <ServicesContext value={context}>
          <ThemeProvider>
            <Shell />
          </ThemeProvider>
        </ServicesContext>
      </Provider>
    );
  };
}

function Shell() {
  const phase = useAppSelector((state) => state.status.storage.phase);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps the font in when it arrives; a phone lays text out once.
  const hasFonts = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  const ready = hasFonts && phase !== 'opening';
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return (
    <View style={useStyles().shell}>
      <StatusBar />
      {ready && (
        <ErrorBoundary FallbackComponent={CrashView}>
          {phase === 'ready' ? <Screens /> : <StorageTrouble phase={phase} />}
          <Announcer />
        </ErrorBoundary>
      )}
    </View>
  );
}

// A phone has its splash screen for this moment.
const Screens = () =>
  useAfterFirstDraw() || Platform.OS !== 'web' ? <Navigation /> : <Launch />;

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.page },
}));
