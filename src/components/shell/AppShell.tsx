import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices, useStores} from '../../context/AppContext';
import {ThemeScope} from '../../context/ThemeContext';
import {useSetting} from '../../hooks/useSetting';
import {useStoredSelector} from '../../hooks/useStoredRecords';
import {EmptyScreenState} from '../common/EmptyState';
import {OverlayHost} from '../common/Overlay';
import {Screen} from '../common/Screen';
import {ErrorBoundary} from './ErrorBoundary';
import {NoticeProvider} from './NoticeProvider';
import {StorageBanner} from './StorageBanner';

interface AppShellProps {
  children: ReactNode;
}

/** The theme, and everything that is drawn above or in place of the screens. */
export function AppShell({children}: AppShellProps): ReactElement {
  const isNewerVersion = useStore(useStores().database.state, state => state.isNewerVersion);
  // Screens wait for the settings, so that they never flash in the wrong theme.
  const hasSettings = useStoredSelector('settings', Boolean);
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;

  const {setSystemTheme} = useServices();
  useEffect(() => setSystemTheme(themeSetting), [setSystemTheme, themeSetting]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background">
        {isNewerVersion && (
          <Screen>
            <EmptyScreenState
              icon="update"
              title="Update the app"
              message="Your data was saved by a newer version of Runetally. It is untouched, and opens again after the update."
            />
          </Screen>
        )}
        <StorageBanner>
          {hasSettings && (
            <ErrorBoundary>
              <NoticeProvider>
                <OverlayHost>{children}</OverlayHost>
              </NoticeProvider>
            </ErrorBoundary>
          )}
        </StorageBanner>
      </View>
    </ThemeScope>
  );
}
