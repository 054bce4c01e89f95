import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {AppServices} from './src/services/AppServices';

interface AppProps {
  services: AppServices;
}

export function App({services}: AppProps): ReactElement {
  return <Text>Runetally {services.appVersion}</Text>;
}
