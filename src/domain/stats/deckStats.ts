import type {Game} from '../games/game';
import {buildLegendRows, getLegendName, type LegendRow} from './leaderboard';
import {tallyOpponents} from './matchups';
import {createTally, groupGames, type Tally} from './tally';

interface DeckStats {
  tally: Tally;
  /** The deck's tally against each opposing Legend. */
  matchups: LegendRow[];
}

export function buildDeckStats(games: readonly Game[], deckId: string): DeckStats {
  const group = groupGames(games, player => player.deckId ?? undefined).get(deckId);
  return {
    tally: group?.tally ?? createTally(),
    matchups: buildLegendRows(tallyOpponents(group?.games ?? [], {deckId}, getLegendName)),
  };
}
