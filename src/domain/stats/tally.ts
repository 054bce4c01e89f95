import {formatPercent} from '../common/text';
import type {Game, GamePlayer} from '../games/game';
import {getGameOutcomes, type Outcome} from './outcomes';

/** The number of games, or of matches, per outcome. */
export type Tally = Record<Outcome, number>;

/** The group that `player` counts for. `undefined` leaves the player out. */
export type GetGroupKey<Key> = (player: GamePlayer, game: Game) => Key | undefined;

interface GameGroup {
  tally: Tally;
  /** In the order given. */
  games: Game[];
}

export const MIN_SAMPLE_SIZE = 5;

export function createTally(outcomes: readonly Outcome[] = []): Tally {
  const tally = {win: 0, loss: 0, draw: 0};
  outcomes.forEach(outcome => tally[outcome]++);
  return tally;
}

export function getTotalCount(tally: Tally): number {
  return tally.win + tally.loss + tally.draw;
}

/** From 0 to 1. A draw counts as a game. */
export function getWinRate(tally: Tally): number {
  return tally.win === 0 ? 0 : tally.win / getTotalCount(tally);
}

export function isSmallSample(tally: Tally): boolean {
  return getTotalCount(tally) < MIN_SAMPLE_SIZE;
}

export function formatWinRate(tally: Tally): string {
  return formatPercent(tally.win, getTotalCount(tally));
}

/** "16–8", or "16–8–1" with a draw. */
export function formatTally({win, loss, draw}: Tally): string {
  return draw === 0 ? `${win}–${loss}` : `${win}–${loss}–${draw}`;
}

/** A finished game counts once per group in it, and as a win if any member of the group won. */
export function groupGames<Key>(
  games: readonly Game[],
  getKey: GetGroupKey<Key>,
): Map<Key, GameGroup> {
  const groups = new Map<Key, GameGroup>();
  games.forEach(game => {
    getGameOutcomes(game).seats.forEach(({seat, outcome}) => {
      const key = getKey(game.players[seat], game);
      if (key === undefined) {
        return;
      }
      const group = groups.get(key);
      if (!group) {
        groups.set(key, {tally: createTally([outcome]), games: [game]});
      } else if (group.games[group.games.length - 1] !== game) {
        group.tally[outcome]++;
        group.games.push(game);
      }
    });
  });
  return groups;
}

export function tallyGames<Key>(games: readonly Game[], getKey: GetGroupKey<Key>): Map<Key, Tally> {
  return new Map([...groupGames(games, getKey)].map(([key, {tally}]) => [key, tally]));
}
