import {Buffer} from 'node:buffer';
import {buildBackupData, EXPORTED_AT} from '../../../test/fixtures/backupData';
import {decodeText} from '../common/decodeText';
import {parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';

const DATA = buildBackupData();
const EXPECTED_RESULT = {ok: true, value: {exportedAt: EXPORTED_AT, data: DATA}};

const serializeData = (data = DATA) => serializeBackup({exportedAt: EXPORTED_AT, data});

async function parseEditedBackup(edit) {
  const json = JSON.parse(await serializeData());
  edit(json.collections, json);
  return parseBackup(JSON.stringify(json));
}

it('reads back what serializeBackup wrote', async () => {
  expect(await parseBackup(await serializeData())).toEqual(EXPECTED_RESULT);
});

it.each(['utf8', 'utf16le'])(
  'reads a file that an editor saved as %s with a BOM, CRLF and tabs',
  async encoding => {
    const text = JSON.stringify(JSON.parse(await serializeData()), null, '\t');
    const bytes = Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, encoding);

    expect(await parseBackup(decodeText(Uint8Array.from(bytes)))).toEqual(EXPECTED_RESULT);
  },
);

it.each([
  ['', 'It is cut short, or is not JSON.'],
  ['{"app": "runetally", "sche', 'It is cut short, or is not JSON.'],
  ['null', 'It is not a Runetally backup.'],
  ['{"app": "other", "schemaVersion": 9}', 'It is not a Runetally backup.'],
])('refuses the text %j', async (text, cause) => {
  expect(await parseBackup(text)).toEqual({ok: false, message: 'Backup file is not valid', cause});
});

it.each([
  ['a missing collection', data => delete data.decks, /collections\.decks/],
  ['an unknown collection', data => (data.prices = []), /prices/],
  ['a count of 100', data => (data.owned[0].count = 100), /owned\.0\.count/],
  ['an event without its game', data => (data.events[0].gameId = 'gone'), /missing game/],
  ['a game without its match', data => (data.games[0].matchId = 'gone'), /missing match/],
  ['a missing player', data => data.games[0].players.pop(), /seat/],
  ['a duplicate deck id', data => (data.decks[1].id = 'deck-1'), /"deck-1" occurs twice/],
  ['a duplicate owned card', data => data.owned.push(data.owned[0]), /occurs twice/],
  ['a second settings record', data => data.settings.push(data.settings[0]), /at most 1/],
  [
    'an unfinished game in history',
    data => data.games.push(data.activeGames.pop().game),
    /inProgress/,
  ],
  ['a record too long to store', data => (data.rolls[0].result = 'x'.repeat(3e5)), /longer than/],
  [
    'a winner outside the game',
    data => (data.games.find(game => game.playerCount === 2).winnerSeat = 2),
    /seat/,
  ],
  [
    'an event for a seat outside the game',
    ({games, events}) => {
      const {id} = games.find(game => game.playerCount === 2);
      events.find(event => event.gameId === id).seat = 3;
    },
    /seat/,
  ],
])('refuses %s', async (_description, edit, cause) => {
  expect(await parseEditedBackup(edit)).toEqual({
    ok: false,
    message: 'Backup file is not valid',
    cause: expect.stringMatching(cause),
  });
});

it('accepts the ids of removed cards and deleted decks', async () => {
  const result = await parseEditedBackup(data => {
    data.owned[0].cardId = 'removed-card';
    data.games[0].players[0].deckId = 'deleted-deck';
  });

  expect(result.ok).toBe(true);
});

it('asks for an update when the backup is from a newer version', async () => {
  const result = await parseEditedBackup((_data, file) => (file.schemaVersion += 1));

  expect(result.message).toMatch('Update the app');
});

it.each(['games', 'matches'])('accepts a backup of data that lost its %s', async name => {
  const result = await parseBackup(await serializeData({...DATA, [name]: []}));

  expect(result.ok).toBe(true);
});
