import once from 'lodash-es/once';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from './design-system/components/Dialog';
import { SchemeContext } from './design-system/palette';
import { TapGuard } from './design-system/touch/TapGuard';
import { AppStack } from './navigation/AppStack';
import { useAppSelector } from './shared/redux/hooks';
import { launch } from './shared/redux/launch/launch';
import { createAppStore, type AppStore } from './shared/redux/store';
import { markInteraction, setInSight } from './shared/services/pace';
import { LaunchGate } from './view/screens/Launch/LaunchGate';

function Themed({ children }: { children: ReactNode }) {
  const choice = useAppSelector(state => state.settings.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}

/**
 * Android can destroy and recreate the activity, as behind the camera, while JavaScript runs on.
 * A second store would miss the shot and write to the first one's journal.
 */
const runtimeStore = once(createAppStore);

export function App({ store = runtimeStore() }: { store?: AppStore }) {
  // Until then the store holds what the last mount left, such as a form that has since changed.
  const [launching, setLaunching] = useState(false);
  useLayoutEffect(() => {
    store.dispatch(launch());
    setLaunching(true);
  }, [store]);
  useEffect(() => {
    const follow = () => setInSight(AppState.currentState !== 'background');
    follow();
    const watch = AppState.addEventListener('change', follow);
    return () => watch.remove();
  }, []);
  if (!launching) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView onTouchStart={markInteraction} onTouchEnd={markInteraction}>
        <Provider store={store}>
          <Themed>
            <TapGuard>
              <DialogHost>
                <LaunchGate>
                  <AppStack />
                </LaunchGate>
              </DialogHost>
            </TapGuard>
          </Themed>
        </Provider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
