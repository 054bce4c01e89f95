import {createStore, type StoreApi} from 'zustand/vanilla';
import {yieldToEventLoop} from '../domain/common/batches';
import {createOutcome} from '../domain/games/ending';
import type {EndReason, Game} from '../domain/games/game';
import {updateStoredGame, type GameRecords} from '../domain/games/history';
import {deleteGames, restoreGames} from '../domain/games/historyDeletion';
import {
  correctGame,
  createPastGame,
  type GameCorrection,
  type PastGameInput,
} from '../domain/games/historyEdits';
import type {StoreContext} from './storeContext';

const GAME_COLLECTION_NAMES = ['activeGames', 'games', 'events', 'matches'] as const;

interface HistoryState {
  /** Games that lists hide while their deletion waits for `events`, which can take seconds to load. */
  deletingIds: readonly string[];
}

export interface HistoryStore {
  state: StoreApi<HistoryState>;
  /** Deletes the games and their events in one write. Returns the function that reverses it. */
  deleteGames(gameIds: readonly string[]): () => Promise<void>;
  correctGame(gameId: string, correction: GameCorrection): Promise<void>;
  /** For a finished game. */
  setEndReason(gameId: string, endReason: EndReason | null): Promise<void>;
  logPastGame(input: PastGameInput): Promise<void>;
}

export function createHistoryStore({database, createId}: StoreContext): HistoryStore {
  const state = createStore<HistoryState>(() => ({deletingIds: []}));

  function updateGame(gameId: string, change: (game: Game) => Game): Promise<void> {
    return database.update(['activeGames', 'games'], data =>
      updateStoredGame(data, gameId, change),
    );
  }

  async function runDeletion(gameIds: readonly string[]): Promise<GameRecords> {
    state.setState(({deletingIds}) => ({deletingIds: [...deletingIds, ...gameIds]}));
    // The frame that hides the games is drawn before the events are searched.
    await yieldToEventLoop();
    let deleted: GameRecords = {activeGames: [], games: [], events: [], matches: []};
    await database.update(GAME_COLLECTION_NAMES, records => {
      const deletion = deleteGames(records, gameIds);
      deleted = deletion.deleted;
      return deletion.remaining;
    });
    state.setState(({deletingIds}) => ({
      deletingIds: deletingIds.filter(id => !gameIds.includes(id)),
    }));
    return deleted;
  }

  return {
    state,
    deleteGames(gameIds) {
      const deletion = runDeletion(gameIds);
      return async () => {
        const deleted = await deletion;
        await database.update(GAME_COLLECTION_NAMES, records => restoreGames(records, deleted));
      };
    },
    correctGame: (gameId, correction) => updateGame(gameId, game => correctGame(game, correction)),
    setEndReason: (gameId, endReason) =>
      updateGame(gameId, game => ({...game, ...createOutcome(game, game.winnerSeat, endReason)})),
    logPastGame: input =>
      database.update(['games'], ({games}) => ({
        games: [...games, createPastGame(input, createId())],
      })),
  };
}
