import {createContext, type ReactElement, type ReactNode, use, useEffect, useState} from 'react';
import type {AppServices} from '../services/AppServices';
import {createStores, startStores, type Stores} from '../stores/createStores';

interface AppContextValue {
  services: AppServices;
  stores: Stores;
}

const AppContext = createContext<AppContextValue | null>(null);

interface AppProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProvider({services, children}: AppProviderProps): ReactElement {
  const [value] = useState(() => ({services, stores: createStores(services)}));
  useEffect(() => startStores(value.stores), [value]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error('useServices and useStores require an AppProvider ancestor');
  }
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
