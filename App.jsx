import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PlatformContext } from './src/context/PlatformContext';
import { AppShell } from './src/navigation/AppShell';
import { loadStore } from './src/redux/store';
import { THEMES } from './src/theme/themes';

/** `platform` holds the native modules on a phone, and their stand-ins in the preview and in tests. */
export default function App({ platform }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadStore(platform.storage).then(setStore);
  }, [platform.storage]);

  // Until storage has been read, only the launch screen's background colour shows.
  return (
    <GestureHandlerRootView style={THEMES.dark.styles.screen}>
      <SafeAreaProvider initialMetrics={platform.initialWindowMetrics}>
        <PlatformContext value={platform}>
          {store && (
            <StoreProvider store={store}>
              <AppShell />
            </StoreProvider>
          )}
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
