import {lightFormat} from 'date-fns/lightFormat';
import {yieldToEventLoop} from '../common/batches';
import {formatCsvRows} from '../common/csv';
import {createRange, sortBy} from '../common/lists';
import type {Deck} from '../decks/deck';
import {END_REASON_LABELS} from '../games/ending';
import {MAX_PLAYER_COUNT, type Game, type GamePlayer} from '../games/game';
import {getSide, getSideName} from '../games/sides';
import {getStatusLabel} from '../games/standings';

const GAME_COLUMNS = [
  'Started',
  'Ended',
  'Players',
  'Mode',
  'Target score',
  'Result',
  'Winner',
  'Ended by',
  'Went first',
];
const PLAYER_COLUMNS = ['name', 'Legend', 'deck', 'score', 'Conquer', 'Hold', 'other'];
const BATCH_SIZE = 100;
const SEATS = createRange(MAX_PLAYER_COUNT);
const HEADER = [
  ...GAME_COLUMNS,
  ...SEATS.flatMap(seat => PLAYER_COLUMNS.map(column => `P${seat + 1} ${column}`)),
  'Note',
  'Game ID',
  'Match ID',
];

// Without it, Excel reads the accents in names in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** Local time, in the form that spreadsheets read as a date. */
function formatTimestamp(timestamp: string | null): string {
  return timestamp === null ? '' : lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
}

function getModeLabel(game: Game): string {
  if (game.isTeamGame) {
    return '2v2';
  }
  return game.playerCount === 2 ? '1v1' : 'Free-for-all';
}

function formatSideAt(game: Game, seat: number | null): string {
  return seat === null ? '' : getSideName(getSide(game, seat));
}

/** One row per ended game, oldest first. Written in batches that each take less than a frame. */
export async function formatGamesCsv(
  games: readonly Game[],
  decks: readonly Pick<Deck, 'id' | 'name'>[],
): Promise<string> {
  const deckNamesById = new Map<string | null, string>(decks.map(deck => [deck.id, deck.name]));

  function getPlayerCells(player: GamePlayer | undefined): (string | number)[] {
    if (!player) {
      return PLAYER_COLUMNS.map(() => '');
    }
    const {name, legendName, deckId, score, points} = player;
    const deckName = deckNamesById.get(deckId) ?? '';
    return [name, legendName ?? '', deckName, score, points.conquer, points.hold, points.other];
  }

  function getGameCells(game: Game): (string | number)[] {
    return [
      formatTimestamp(game.startedAt),
      formatTimestamp(game.endedAt),
      game.playerCount,
      getModeLabel(game),
      game.targetScore,
      getStatusLabel(game) ?? 'Win',
      formatSideAt(game, game.winnerSeat),
      game.endReason === null ? '' : END_REASON_LABELS[game.endReason],
      formatSideAt(game, game.firstSeat),
      ...SEATS.flatMap(seat => getPlayerCells(game.players[seat])),
      game.note,
      game.id,
      game.matchId ?? '',
    ];
  }

  const sortedGames = sortBy(games, game => game.startedAt);
  let text = BYTE_ORDER_MARK + formatCsvRows([HEADER]);
  for (let index = 0; index < sortedGames.length; index += BATCH_SIZE) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    text += formatCsvRows(sortedGames.slice(index, index + BATCH_SIZE).map(getGameCells));
  }
  return text;
}
