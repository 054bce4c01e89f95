import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../context/AppContext';
import type {CollectionName, StoredData} from '../domain/storedData/collections';

/**
 * Loads a stored collection, and re-renders only when the result of `select` changes by reference.
 * `select` receives `undefined` until the collection has loaded.
 */
export function useStoredSelector<Name extends CollectionName, Value>(
  name: Name,
  select: (records: StoredData[Name] | undefined) => Value,
): Value {
  const {database} = useStores();
  useEffect(() => {
    void database.load([name]);
  }, [database, name]);
  return useStore(database.state, ({collections}) => select(collections[name]));
}

/** The records of a stored collection, or `undefined` until it has loaded. */
export function useStoredRecords<Name extends CollectionName>(
  name: Name,
): StoredData[Name] | undefined {
  return useStoredSelector(name, records => records);
}
