import Papa from 'papaparse';
import {generateGameHistory} from '../../../test/fixtures/gameHistory';
import {buildFinishedGame, type GameOverrides} from '../../../test/fixtures/games';
import {formatGamesCsv} from './gamesCsv';

async function exportRow(overrides: GameOverrides) {
  const csv = await formatGamesCsv([buildFinishedGame(overrides)], [{id: 'deck-1', name: 'Burn'}]);
  return Papa.parse<Record<string, string>>(csv, {header: true}).data[0];
}

it('writes a game with its players in local time', async () => {
  const row = await exportRow({
    startedAt: new Date(2026, 2, 1, 23, 50).toISOString(),
    names: ['Sam', 'Mara'],
    scores: [8, 6],
    legendNames: ['Jinx, Loose Cannon'],
    players: [{deckId: 'deck-1'}],
  });

  expect(row).toMatchObject({
    Started: '2026-03-01 23:50',
    Ended: '2026-03-02 00:10',
    Winner: 'Sam',
    'P1 Legend': 'Jinx, Loose Cannon',
    'P1 deck': 'Burn',
    'P2 score': '6',
    'P3 name': '',
    'Game ID': 'game-1',
  });
});

it('names both winners of a team game', async () => {
  expect(
    (await exportRow({names: ['A', 'B', 'C', 'D'], isTeamGame: true, winnerSeat: 2})).Winner,
  ).toBe('C & D');
});

it.each([
  ['finished', 'Draw'],
  ['abandoned', 'Abandoned'],
] as const)('labels a game with status %s and no winner as %s', async (status, expectedLabel) => {
  expect((await exportRow({status, winnerSeat: null})).Result).toBe(expectedLabel);
});

it('writes a name that starts a formula as text', async () => {
  expect(await exportRow({names: ['=1+1']})).toMatchObject({Winner: "'=1+1", 'P1 name': "'=1+1"});
});

it('keeps a game whose deck was deleted', async () => {
  expect(await exportRow({players: [{deckId: 'deleted'}]})).toMatchObject({
    'P1 name': 'Player 1',
    'P1 deck': '',
  });
});

it('writes every game of a history that spans several batches', async () => {
  const csv = await formatGamesCsv(generateGameHistory({gameCount: 250}).games, []);

  expect(Papa.parse(csv, {header: true, skipEmptyLines: true}).data).toHaveLength(250);
});
