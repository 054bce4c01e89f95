import {screen} from '@testing-library/react-native';
import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {readStoredData} from '../../../test/storedData';
import {buildCatalog} from '../../domain/cards/catalog';
import {exportDeckText} from '../../domain/decks/formats/exportDeck';

const TEXT_BOX = 'Deck list or code';
const VALID_LIST = exportDeckText(buildDeck(), buildCatalog(TEST_CARDS));

async function openImport(options?: Parameters<typeof renderApp>[0]) {
  const device = await renderApp(options);
  await openTab('Decks');
  await pressControl(/^Import/);
  return device;
}

async function pasteText(text: string, options?: Parameters<typeof renderApp>[0]) {
  const device = await openImport(options);
  device.clipboardText = text;
  await pressControl('Paste');
  return device;
}

it('saves a pasted deck on the third tap', async () => {
  const device = await pasteText(VALID_LIST);

  await pressControl('Save deck');

  expect((await readStoredData(device.storage)).decks).toMatchObject([
    {name: 'Vexa, Ember Queen', isValid: true, entries: buildDeck().entries},
  ]);
});

it('opens the saved deck without a question about typed text', async () => {
  await openImport();
  await enterText(TEXT_BOX, VALID_LIST);
  await pressControl('Preview');

  await pressControl('Save deck');

  expect(await screen.findByRole('button', {name: 'Export Text'})).toBeOnTheScreen();
});

it('stores nothing during the preview', async () => {
  const device = await pasteText(VALID_LIST);

  expect((await readStoredData(device.storage)).decks).toEqual([]);
});

it('previews the rules that the deck breaks', async () => {
  await pasteText(VALID_LIST.replace('3 Fury Unit 1\n', '2 Fury Unit 1\n'));

  expect(screen.getByText('Main deck has 39/40 cards')).toBeOnTheScreen();
});

it('previews the copies that the collection lacks', async () => {
  const owned = [{cardId: 'ogn-101a', count: 2, updatedAt: '2026-03-01T10:00:00.000Z'}];

  await pasteText(VALID_LIST, {data: {owned}});

  expect(screen.getByText('54 copies missing')).toBeOnTheScreen();
});

it('fixes a misspelled name in one tap', async () => {
  await pasteText(VALID_LIST.replace('Windy Pass', 'Wnidy Pass'));

  await pressControl('Use Windy Pass');

  expect(screen.getByText('Valid · Classic')).toBeOnTheScreen();
});

it('names the lines that a save leaves out', async () => {
  await pasteText(`${VALID_LIST}\ngood luck!`);

  expect(screen.getByText('good luck!')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save without 1 line'})).toBeOnTheScreen();
});

it('saves the name and the format that the player chooses', async () => {
  const device = await pasteText(VALID_LIST);
  await pressControl(/^Name and format/);
  await enterText('Deck name', 'Friday list');
  await pressControl('Tournament', 'radio');
  await pressControl('Save');

  await pressControl('Save deck');

  expect((await readStoredData(device.storage)).decks).toMatchObject([
    {name: 'Friday list', format: 'tournament'},
  ]);
});

it('imports a UTF-16 file', async () => {
  const device = await openImport();
  device.setPickedFile('deck.txt', Buffer.from('\ufeff# Sparks\r\n3 Mind Spark', 'utf16le'));
  await pressControl('Open file');

  await pressControl('Save deck');

  expect((await readStoredData(device.storage)).decks).toMatchObject([
    {name: 'Sparks', entries: [buildEntry('sfd-001', 3)]},
  ]);
});

it('returns from the preview to the pasted text', async () => {
  await pasteText('3 Mind Spark');

  await pressControl('Edit text');

  expect(screen.getByLabelText(TEXT_BOX)).toHaveDisplayValue('3 Mind Spark');
});

it.each([
  ['an empty clipboard', '', /Nothing to paste/],
  ['text that is no deck', 'See you on Friday', /No cards were found/],
  ['a truncated code', 'CMAAAAAAAAAAAAAAAAAA', /This deck code is cut off/],
  ['an oversized paste', 'a'.repeat(200_000), /up to 100 KB/],
])('names the cause for %s', async (_, text, expectedMessage) => {
  await pasteText(text);

  expect(screen.getByRole('alert', {name: expectedMessage})).toBeOnTheScreen();
});

it('keeps typed text that is refused', async () => {
  await openImport();
  await enterText(TEXT_BOX, 'my new deck');

  await pressControl('Preview');

  expect(screen.getByLabelText(TEXT_BOX)).toHaveDisplayValue('my new deck');
});

it('asks before it discards typed text', async () => {
  await openImport();
  await enterText(TEXT_BOX, 'my new deck');

  await pressControl('Close');

  expect(screen.getByText('Discard this deck?')).toBeOnTheScreen();
});
