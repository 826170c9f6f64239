import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen } from '@/components/account/CrashScreen';
import { useAppFonts } from '@/components/theme/fonts';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { clearAddressBar, watchAddressBar } from '@/helpers/device/addressBar';
import { reportCrash } from '@/helpers/device/crashReports';
import { useCrashReports } from '@/hooks/crashReports';
import { createStore } from '@/hooks/store/createStore';
import { Root } from '@/screens/navigation/Root';

/** Starts again at home, since the address that crashed would do so again. */
function GuardedRoot(): ReactNode {
  useCrashReports();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash} onReset={clearAddressBar}>
      <Root />
    </ErrorBoundary>
  );
}

export function App(): ReactNode {
  const [store] = useState(createStore);
  const hasFonts = useAppFonts();
  useEffect(() => watchAddressBar(), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar />
        <ThemeProvider>{hasFonts && <GuardedRoot />}</ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
