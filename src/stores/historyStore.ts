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

const WITHOUT_EVENTS = ['activeGames', 'games', 'matches'] as const;
const WITH_EVENTS = [...WITHOUT_EVENTS, 'events'] as const;

export interface HistoryStore {
  /** Returns the function that reverses the deletion. */
  deleteGames(gameIds: readonly string[]): () => Promise<void>;
  correctGame(gameId: string, correction: GameCorrection): Promise<void>;
  /** For a finished game. */
  setEndReason(gameId: string, endReason: EndReason | null): Promise<void>;
  logPastGame(input: PastGameInput): Promise<void>;
}

export function createHistoryStore({database, createId}: StoreContext): HistoryStore {
  function updateGame(gameId: string, change: (game: Game) => Game): Promise<void> {
    return database.update(['activeGames', 'games'], data =>
      updateStoredGame(data, gameId, change),
    );
  }

  /** `events` can take seconds to load, so the games go first and their events follow. */
  function deleteReversibly(gameIds: readonly string[]): () => Promise<void> {
    let deleted: GameRecords;
    let isRestored = false;

    const gameDeletion = database.update(WITHOUT_EVENTS, data => {
      const deletion = deleteGames({...data, events: []}, gameIds);
      deleted = deletion.deleted;
      return deletion.remaining;
    });

    void gameDeletion.then(yieldToEventLoop).then(() =>
      database.update(WITH_EVENTS, data => {
        if (isRestored) {
          return {};
        }
        const deletion = deleteGames(data, gameIds);
        deleted = {...deleted, events: deletion.deleted.events};
        return deletion.remaining;
      }),
    );

    return async () => {
      isRestored = true;
      await gameDeletion;
      await (deleted.events.length > 0
        ? database.update(WITH_EVENTS, data => restoreGames(data, deleted))
        : database.update(WITHOUT_EVENTS, data => restoreGames({...data, events: []}, deleted)));
    };
  }

  return {
    deleteGames: deleteReversibly,
    correctGame: (gameId, correction) => updateGame(gameId, game => correctGame(game, correction)),
    setEndReason: (gameId, endReason) =>
      updateGame(gameId, game => ({...game, ...createOutcome(game, game.winnerSeat, endReason)})),
    logPastGame: input =>
      database.update(['games'], ({games}) => ({
        games: [...games, createPastGame(input, createId())],
      })),
  };
}
