import {endGame, type GameOutcome} from '../domain/games/ending';
import type {ActiveGame, Game, RecordStamp} from '../domain/games/game';
import {archiveEndedGames, hasEnded} from '../domain/games/history';
import type {Match, RoundClock} from '../domain/games/match';
import {applyScoreEvent, type ScoreInput, undoLastEvent} from '../domain/games/scoring';
import {
  createGame,
  createMatch,
  createNextGame,
  type GameSetup,
  resolveFirstSeat,
} from '../domain/games/setup';
import {selectActiveGame} from './selectors';
import type {StoreContext} from './storeContext';

/** Games in progress. A change to one writes `activeGames` only, however long the history is. */
export interface GameStore {
  /** Archives the games that ended just before the app was last closed. */
  start(): Promise<void>;
  /** The current state, for an event handler that must not subscribe to it. */
  getActiveGame(gameId: string): ActiveGame | undefined;
  startGame(setup: GameSetup): Promise<Game>;
  startNextGame(previousGame: Game, firstSeat: number | null): Promise<Game>;
  recordScoreEvent(gameId: string, input: ScoreInput): void;
  undoScoreEvent(gameId: string): void;
  editGame(gameId: string, change: (game: Game) => Game): void;
  /** Stores the outcome at once. The game moves to history when that has loaded. */
  endGame(gameId: string, outcome: GameOutcome): Promise<void>;
  updateClock(matchId: string, change: (clock: RoundClock, at: string) => RoundClock): void;
  /** Between two games. The game wins so far decide the match. */
  endMatch(matchId: string): void;
}

export function createGameStore({
  database,
  services,
  createId,
  getTimestamp,
}: StoreContext): GameStore {
  function createStamp(): RecordStamp {
    return {id: createId(), at: getTimestamp()};
  }

  function updateActiveGame(
    gameId: string,
    change: (activeGame: ActiveGame) => ActiveGame,
  ): Promise<void> {
    return database.update(['activeGames'], ({activeGames}) => ({
      activeGames: activeGames.map(current =>
        current.game.id === gameId ? change(current) : current,
      ),
    }));
  }

  function editGame(gameId: string, change: (game: Game) => Game): Promise<void> {
    return updateActiveGame(gameId, ({game, events}) => ({game: change(game), events}));
  }

  function updateMatch(matchId: string, change: (match: Match) => Match): Promise<void> {
    return database.update(['matches'], ({matches}) => ({
      matches: matches.map(match => (match.id === matchId ? change(match) : match)),
    }));
  }

  async function addGame(game: Game): Promise<Game> {
    await database.update(['activeGames'], ({activeGames}) => ({
      activeGames: [...activeGames, {game, events: []}],
    }));
    return game;
  }

  async function archiveGames(): Promise<void> {
    const {activeGames} = await database.load(['activeGames']);
    if (activeGames.some(hasEnded)) {
      await database.update(['activeGames', 'games', 'events'], archiveEndedGames);
    }
  }

  return {
    start: archiveGames,
    editGame,
    getActiveGame: gameId =>
      selectActiveGame(database.state.getState().collections.activeGames, gameId),

    async startGame(setup) {
      const match = createMatch(setup, createStamp());
      const firstSeat = resolveFirstSeat(
        setup.firstSeat,
        setup.players.length,
        services.getRandomBytes,
      );
      const game = createGame({...setup, firstSeat, matchId: match?.id ?? null}, createStamp());
      if (!match) {
        return addGame(game);
      }
      await database.update(['activeGames', 'matches'], ({activeGames, matches}) => ({
        activeGames: [...activeGames, {game, events: []}],
        matches: [...matches, match],
      }));
      return game;
    },

    startNextGame: (previousGame, firstSeat) =>
      addGame(createNextGame(previousGame, firstSeat, createStamp())),

    recordScoreEvent: (gameId, input) =>
      updateActiveGame(gameId, activeGame => applyScoreEvent(activeGame, input, createStamp())),

    undoScoreEvent: gameId =>
      updateActiveGame(gameId, activeGame => undoLastEvent(activeGame, createStamp())),

    endGame: (gameId, outcome) =>
      editGame(gameId, game => endGame(game, outcome, getTimestamp())).then(archiveGames),

    updateClock: (matchId, change) =>
      updateMatch(matchId, match => ({
        ...match,
        clock: match.clock && change(match.clock, getTimestamp()),
      })),

    endMatch: matchId => updateMatch(matchId, match => ({...match, isEndedEarly: true})),
  };
}
