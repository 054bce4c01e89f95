import type {ActiveGame, Game, ScoreEvent} from './game';
import type {Match} from './match';

/** The stored collections that hold games. `games` is in no particular order. */
export interface GameRecords {
  activeGames: ActiveGame[];
  games: Game[];
  events: ScoreEvent[];
  matches: Match[];
}

type ArchiveRecords = Omit<GameRecords, 'matches'>;
type GameLists = Pick<GameRecords, 'activeGames' | 'games'>;

export function hasEnded({game}: ActiveGame): boolean {
  return game.status !== 'inProgress';
}

export function listAllGames({activeGames, games}: GameLists): Game[] {
  return games.concat(activeGames.map(({game}) => game));
}

/** Every ended game, also one that is not yet archived. Usually `games` itself. */
export function listEndedGames({activeGames, games}: GameLists): Game[] {
  const endedGames = activeGames.filter(hasEnded).map(({game}) => game);
  return endedGames.length === 0 ? games : games.concat(endedGames);
}

/** Moves each ended game, with its events, from `activeGames` to `games` and `events`. */
export function archiveEndedGames({activeGames, games, events}: ArchiveRecords): ArchiveRecords {
  const endedGames = activeGames.filter(hasEnded);
  if (endedGames.length === 0) {
    return {activeGames, games, events};
  }
  return {
    activeGames: activeGames.filter(activeGame => !hasEnded(activeGame)),
    games: listEndedGames({activeGames, games}),
    events: events.concat(endedGames.flatMap(activeGame => activeGame.events)),
  };
}

/** Applies `change` to the game with `gameId`, in whichever collection holds it. */
export function updateStoredGame(
  {activeGames, games}: GameLists,
  gameId: string,
  change: (game: Game) => Game,
): GameLists {
  if (activeGames.some(({game}) => game.id === gameId)) {
    const changedGames = activeGames.map(activeGame =>
      activeGame.game.id === gameId ? {...activeGame, game: change(activeGame.game)} : activeGame,
    );
    return {activeGames: changedGames, games};
  }
  return {activeGames, games: games.map(game => (game.id === gameId ? change(game) : game))};
}
