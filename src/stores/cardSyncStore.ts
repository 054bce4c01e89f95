import {AxiosError, isAxiosError} from 'axios';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {DAY_MS, HOUR_MS} from '../domain/common/dates';
import {getSettings, mergeSettings} from '../domain/settings/settings';
import type {StoredData} from '../domain/storedData/collections';
import {subscribeToReconnect} from '../services/subscribeToReconnect';
import type {StoreContext} from './storeContext';

const CHECK_INTERVAL_MS = DAY_MS;

export type CardSyncFailure = 'unreachable' | 'timeout' | 'serverError' | 'invalidResponse';

export type CardSyncState =
  | {status: 'idle' | 'checking' | 'updated' | 'upToDate'}
  | {status: 'downloading'; progress: number}
  | {status: 'failed'; failure: CardSyncFailure};

export interface CardSyncStore {
  state: StoreApi<CardSyncState>;
  /** Replaces the card data if the server has another version. Any failure keeps the old data. */
  syncCards(): Promise<void>;
  start(): () => void;
}

function classifyFailure(error: unknown): CardSyncFailure {
  if (!isAxiosError(error)) {
    return 'invalidResponse';
  }
  if (error.response) {
    return 'serverError';
  }
  return error.code === AxiosError.ERR_CANCELED ? 'timeout' : 'unreachable';
}

/** `null` when the stored list is missing or lost a corrupt page. */
function getStoredVersion({
  cards,
  cardMeta,
}: Pick<StoredData, 'cards' | 'cardMeta'>): string | null {
  return cards.length > 0 && cardMeta[0]?.cardCount === cards.length ? cardMeta[0].version : null;
}

export function createCardSyncStore(context: StoreContext): CardSyncStore {
  const {api, database, services, getTimestamp} = context;
  const state = createStore<CardSyncState>(() => ({status: 'idle'}));
  let runningSync: Promise<void> | undefined;

  async function downloadChangedCards(): Promise<Partial<Pick<StoredData, 'cards' | 'cardMeta'>>> {
    const storedVersion = getStoredVersion(await database.load(['cards', 'cardMeta']));
    const meta = await api.fetchCardMeta();
    if (meta.version === storedVersion) {
      return {};
    }
    const setProgress = (progress: number): void =>
      state.setState({status: 'downloading', progress}, true);
    setProgress(0);
    const {cards, version} = await api.fetchCards(setProgress);
    // A CDN may serve an older list than the meta announces; its ETag says which one it is.
    const cardMeta = {...meta, version: version ?? meta.version, cardCount: cards.length};
    return cardMeta.version === storedVersion ? {} : {cards, cardMeta: [cardMeta]};
  }

  async function runSync(): Promise<void> {
    state.setState({status: 'checking'}, true);
    try {
      const changes = await downloadChangedCards();
      await database.update(['cards', 'cardMeta', 'settings'], ({settings}) => ({
        ...changes,
        settings: mergeSettings(settings, {lastCardUpdate: getTimestamp()}),
      }));
      state.setState({status: changes.cards ? 'updated' : 'upToDate'}, true);
    } catch (error) {
      state.setState({status: 'failed', failure: classifyFailure(error)}, true);
    }
  }

  function syncCards(): Promise<void> {
    runningSync ??= runSync().finally(() => (runningSync = undefined));
    return runningSync;
  }

  async function syncCardsIfDue(): Promise<void> {
    const data = await database.load(['cards', 'cardMeta', 'settings']);
    const {lastCardUpdate} = getSettings(data.settings);
    const ageMs = lastCardUpdate
      ? Math.abs(services.getCurrentTime().getTime() - Date.parse(lastCardUpdate))
      : Infinity;
    if (getStoredVersion(data) === null || ageMs >= CHECK_INTERVAL_MS) {
      await syncCards();
    }
  }

  return {
    state,
    syncCards,
    start() {
      void syncCardsIfDue();
      const timer = setInterval(syncCardsIfDue, HOUR_MS);
      const unsubscribe = subscribeToReconnect(services.connectivity, syncCards);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
