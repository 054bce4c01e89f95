import {addMinutes} from 'date-fns/addMinutes';
import type {Card} from '../../src/domain/cards/card';
import type {ActiveGame} from '../../src/domain/games/game';
import {applyScoreEvent, type ScoreInput} from '../../src/domain/games/scoring';
import {createGame, DEFAULT_GAME_SETUP} from '../../src/domain/games/setup';

const PLAYER_NAMES = ['Sam', 'Mara'];
const SCORE_INPUTS: ScoreInput[] = [
  {seat: 0, kind: 'conquer'},
  {seat: 1, kind: 'conquer'},
  {seat: 0, kind: 'conquer'},
  {seat: 1, kind: 'hold'},
  {seat: 0, kind: 'hold'},
  {seat: 0, kind: 'manualPlus'},
  {seat: 1, kind: 'conquer'},
  {seat: 0, kind: 'hold'},
  {seat: 0, kind: 'conquer'},
];

/** A two-player game that stands at 6–3. */
export function buildActiveGame(legends: Card[], startDate: Date): ActiveGame {
  const players = PLAYER_NAMES.map((name, seat) => ({
    name,
    legendId: legends[seat].id,
    legendName: legends[seat].name,
    deckId: null,
  }));
  const game = createGame(
    {...DEFAULT_GAME_SETUP, players, firstSeat: 0, matchId: null},
    {id: 'demo-game', at: startDate.toISOString()},
  );
  return SCORE_INPUTS.reduce<ActiveGame>(
    (activeGame, input, index) =>
      applyScoreEvent(activeGame, input, {
        id: `demo-event-${index + 1}`,
        at: addMinutes(startDate, 2 * index + 1).toISOString(),
      }),
    {game, events: []},
  );
}
