import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Dimensions} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../App';
import {AppShell} from '../src/components/shell/AppShell';
import {AppProvider} from '../src/context/AppContext';
import type {StoredData} from '../src/domain/storedData/collections';
import type {AppServices} from '../src/services/AppServices';
import {FakeDevice} from './fakes/FakeDevice';
import {writeStoredData} from './storedData';

export const PORTRAIT = {width: 390, height: 844, insets: {top: 47, bottom: 34, left: 0, right: 0}};
export const LANDSCAPE = {
  width: 844,
  height: 390,
  insets: {top: 0, bottom: 21, left: 47, right: 47},
};

interface RenderOptions {
  device?: FakeDevice;
  /** Stored on the device before the launch. Cards come from `device.server`. */
  data?: Partial<StoredData>;
  window?: typeof PORTRAIT;
}

/** Lets pending loads, writes and requests finish, and renders their results. */
export async function flushPendingWork() {
  await act(() => new Promise<void>(resolve => setImmediate(resolve)));
  await act(() => new Promise<void>(resolve => setImmediate(resolve)));
}

/** Turns or resizes the device. */
export function setWindow({width, height, insets}: typeof PORTRAIT) {
  const size = {width, height, scale: 3, fontScale: 1};
  act(() => Dimensions.set({window: size, screen: size}));
  const [provider] = screen.UNSAFE_root.findAll(node => node.type === 'RNCSafeAreaProvider');
  fireEvent(provider, 'insetsChange', {nativeEvent: {insets, frame: {x: 0, y: 0, width, height}}});
}

async function renderRoot(
  createRoot: (services: AppServices) => ReactElement,
  {device = new FakeDevice(), data = {}, window = PORTRAIT}: RenderOptions,
) {
  await writeStoredData(device.storage, data);
  render(createRoot(device.createServices()));
  setWindow(window);
  await flushPendingWork();
  return device;
}

/** Launches the whole app on a fake device, and returns the device. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoot(services => <App services={services} />, options);
}

/** Kills the app, and launches it again on what had been stored. */
export async function restartApp(device: FakeDevice, window = PORTRAIT) {
  device.storage = device.storage.clone();
  screen.unmount();
  await renderApp({device, window});
}

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of the app. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderRoot(
    services => (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppProvider services={services}>
            <AppShell>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen name="Subject">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </AppShell>
          </AppProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    ),
    options,
  );
}
