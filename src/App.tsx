import { useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from './design-system/components/Dialog';
import { SchemeContext } from './design-system/palette';
import { AppStack } from './navigation/AppStack';
import { useAppSelector } from './shared/redux/hooks';
import { launch } from './shared/redux/session/launch';
import { createAppStore } from './shared/redux/store';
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

function launchedStore() {
  const store = createAppStore();
  store.dispatch(launch());
  return store;
}

export function App() {
  const [store] = useState(launchedStore);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <Provider store={store}>
          <Themed>
            <DialogHost>
              <LaunchGate>
                <AppStack />
              </LaunchGate>
            </DialogHost>
          </Themed>
        </Provider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
