import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Navigation} from './components/navigation/Navigation';
import {Overlays} from './components/ui';
import {PlatformContext} from './lib/platform/context';
import type {Runtime} from './lib/services/runtime';
import {RuntimeContext} from './lib/services/useRuntime';
import {i18n} from './locales';
import {colors} from './styles/theme';

interface AppProps {
  runtime: Runtime;
}

export function App({runtime}: AppProps): ReactElement {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void runtime.ready.finally(() => setReady(true));
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <I18nextProvider i18n={i18n}>
        <Provider store={runtime.store}>
          <RuntimeContext value={runtime}>
            <PlatformContext value={runtime.platform}>
              <SafeAreaProvider>
                <Overlays>{isReady && <Navigation />}</Overlays>
              </SafeAreaProvider>
            </PlatformContext>
          </RuntimeContext>
        </Provider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.page},
});
