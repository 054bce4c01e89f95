import './global.css';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './src/components/shell/AppShell';
import {AppProvider} from './src/context/AppContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {AppServices} from './src/services/AppServices';

interface AppProps {
  services: AppServices;
}

export function App({services}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppProvider services={services}>
          <AppShell>
            <RootNavigator />
          </AppShell>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
