import { BlurTargetView } from 'expo-blur';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { createRef, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import NoticeBar from './components/NoticeBar.js';
import Veil from './components/Veil.js';
import { AppContext, useAppState, useBackdrop, useTheme } from './contexts/AppContext.js';
import RootStack from './navigation/RootStack.js';
import CrashScreen from './screens/CrashScreen.js';
import StorageErrorScreen from './screens/StorageErrorScreen.js';
import { createAppStore } from './store/createAppStore.js';
import { fonts } from './theme/fonts.js';

preventAutoHideAsync();

function ThemedApp() {
  const theme = useTheme();
  const backdrop = useBackdrop();
  const launch = useAppState((state) => state.launch);
  const isCovered = useAppState((state) => state.overlays > 0);
  const [hasFonts, fontError] = useFonts(fonts);
  const canShow = launch !== 'starting' && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (canShow) hideAsync();
  }, [canShow]);

  return (
    <PaperProvider theme={theme.paper}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {/* Our own host keeps sheets and dialogs inside the error boundary. */}
        <Portal.Host>
          <BlurTargetView
            ref={backdrop}
            style={[styles.fill, { backgroundColor: theme.colors.page }]}
          >
            <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
              {canShow &&
                (launch === 'ready' ? <RootStack /> : <StorageErrorScreen reason={launch} />)}
            </View>
          </BlurTargetView>
          <NoticeBar />
          <Veil />
        </Portal.Host>
      </ErrorBoundary>
    </PaperProvider>
  );
}

/** `services` are everything outside the app: the API, storage, billing, health and the phone. */
export default function App({ services }) {
  const [context] = useState(() => ({ ...createAppStore(services), backdrop: createRef() }));

  useEffect(() => {
    const { start, watchPhone, stopWatchingPhone } = context.actions;
    start();
    watchPhone();
    return () => stopWatchingPhone();
  }, [context]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemedApp />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
