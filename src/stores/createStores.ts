import type {AppServices} from '../services/AppServices';
import type {Database} from '../services/storage/database';
import {type BackupStore, createBackupStore} from './backupStore';
import {type CardSyncStore, createCardSyncStore} from './cardSyncStore';
import {type CollectionStore, createCollectionStore} from './collectionStore';
import {createDeckStore, type DeckStore} from './deckStore';
import {createFeedbackStore, type FeedbackStore} from './feedbackStore';
import {createGameStore, type GameStore} from './gameStore';
import {createHistoryStore, type HistoryStore} from './historyStore';
import {createSettingsStore, type SettingsStore} from './settingsStore';
import {createStoreContext} from './storeContext';
import {createToolsStore, type ToolsStore} from './toolsStore';

/** Stored records live in `database`. Each area's store holds its actions and transient state. */
export interface Stores {
  database: Database;
  backup: BackupStore;
  cardSync: CardSyncStore;
  feedback: FeedbackStore;
  collection: CollectionStore;
  history: HistoryStore;
  game: GameStore;
  decks: DeckStore;
  settings: SettingsStore;
  tools: ToolsStore;
}

export function createStores(services: AppServices): Stores {
  const context = createStoreContext(services);
  return {
    database: context.database,
    backup: createBackupStore(context),
    cardSync: createCardSyncStore(context),
    feedback: createFeedbackStore(context),
    collection: createCollectionStore(context),
    history: createHistoryStore(context),
    game: createGameStore(context),
    decks: createDeckStore(context),
    settings: createSettingsStore(context),
    tools: createToolsStore(context),
  };
}

/** Starts the work that runs in the background. Returns the function that stops it. */
export function startStores(stores: Stores): () => void {
  void stores.game.start();
  const stopFunctions = [
    stores.database.close,
    stores.cardSync.start(),
    stores.decks.start(),
    stores.feedback.start(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
