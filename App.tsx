import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useAppFonts } from '@/components/theme/fonts';
import { createStore } from '@/hooks/store/createStore';
import { Root } from '@/screens/navigation/Root';

export function App(): ReactNode {
  const [store] = useState(createStore);
  const hasFonts = useAppFonts();
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {hasFonts && <Root />}
      </SafeAreaProvider>
    </Provider>
  );
}
