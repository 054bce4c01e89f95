import type {Game} from './game';
import {getDefaultPlayerName, type PlayerSetup} from './setup';

const RECENT_GAME_COUNT = 50;

/** The `count` games that started last, newest first, without sorting the whole history. */
export function getLatestGames(games: readonly Game[], count: number): Game[] {
  const latestGames: Game[] = [];
  // History is mostly oldest first, so from the end nearly every game fails the first comparison.
  for (let index = games.length - 1; index >= 0; index--) {
    const game = games[index];
    let insertionIndex = latestGames.length;
    while (insertionIndex > 0 && game.startedAt > latestGames[insertionIndex - 1].startedAt) {
      insertionIndex--;
    }
    if (insertionIndex < count) {
      latestGames.splice(insertionIndex, 0, game);
      latestGames.splice(count);
    }
  }
  return latestGames;
}

/** Names that differ only in case or in outer spaces belong to one player. */
export function getPlayerKey(name: string): string {
  return name.trim().toLowerCase();
}

/** Each name of the recent games once, newest first, with the last Legend and deck played under it. */
export function getRecentPlayers(games: readonly Game[]): PlayerSetup[] {
  const playersByKey = new Map<string, PlayerSetup>();
  const namedPlayers = getLatestGames(games, RECENT_GAME_COUNT)
    .flatMap(game => game.players)
    .filter(({name, seat}) => name !== getDefaultPlayerName(seat));
  for (const {name, legendId, legendName, deckId} of namedPlayers) {
    const newerPlayer = playersByKey.get(getPlayerKey(name));
    if (!newerPlayer?.legendName) {
      playersByKey.set(getPlayerKey(name), {
        name: newerPlayer?.name ?? name,
        legendId,
        legendName,
        deckId,
      });
    }
  }
  return [...playersByKey.values()];
}

/** The recent players who start with `typedName` and are not among `usedNames`. */
export function suggestPlayers(
  recentPlayers: readonly PlayerSetup[],
  typedName: string,
  usedNames: readonly string[],
): PlayerSetup[] {
  const usedKeys = usedNames.map(getPlayerKey);
  return recentPlayers.filter(({name}) => {
    const key = getPlayerKey(name);
    return key.startsWith(getPlayerKey(typedName)) && !usedKeys.includes(key);
  });
}
