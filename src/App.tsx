import { GluestackUIProvider } from '@gluestack-ui/themed';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { FullScreenError } from '@/components/common/FullScreenError';
import { BaseLayer } from '@/components/ui';
import { AppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/platform/dependencies';
import { gluestackConfig } from '@/theme/gluestackConfig';
import { colors } from '@/theme/tokens';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: AppProps): ReactElement | null {
  const { state, retry } = useStartup(dependencies);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  // Dialogs and sheets render at their providers, which therefore sit inside both contexts.
  return (
    <AppContext value={state.status === 'ready' ? state.context : null}>
      <NavigationRoot>
        <GluestackUIProvider config={gluestackConfig} colorMode="dark">
          <ErrorBoundary>
            <BottomSheetModalProvider>
              {state.status === 'ready' ? (
                <BaseLayer>
                  <RootNavigator />
                </BaseLayer>
              ) : (
                <FullScreenError
                  title="Tonus couldn’t open your data"
                  message={state.message}
                  onRetry={retry}
                />
              )}
            </BottomSheetModalProvider>
          </ErrorBoundary>
        </GluestackUIProvider>
      </NavigationRoot>
    </AppContext>
  );
}

export function App({ dependencies }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RootSiblingParent>
            <StatusBar style="light" />
            <AppContent dependencies={dependencies} />
          </RootSiblingParent>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
