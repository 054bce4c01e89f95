import {buildCard, TEST_CARDS} from '../../../../test/fixtures/cards';
import {buildDeck, buildEntries, buildEntry} from '../../../../test/fixtures/decks';
import {unwrapResult} from '../../../../test/fixtures/result';
import {buildCatalog} from '../../cards/catalog';
import {exportDeckCode, exportDeckText, exportSimulatorLine} from './exportDeck';
import {importDeck} from './importDeck';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'sfd-010', name: 'Xeno Swarm', copyLimit: null}),
]);
const importText = (text: string) => unwrapResult(importDeck(text, catalog));
const importEntries = (text: string) => importText(text).deckList.entries;

const fullDeck = buildDeck({entries: buildEntries(buildEntry('sfd-001', 2, 'side'))});
const expectedFullList = {
  format: 'tournament',
  legendId: 'ogn-001',
  championId: 'ogn-011',
  entries: expect.arrayContaining(fullDeck.entries),
};
const tournamentDeck = {...fullDeck, format: 'tournament' as const};
const listText = exportDeckText(tournamentDeck, catalog, {isForDeckSites: true});
const simulatorLine = exportSimulatorLine(tournamentDeck, catalog);
const deckCode = unwrapResult(exportDeckCode(fullDeck, catalog));
const wrapText = (text: string, width: number) =>
  text.replace(new RegExp(`.{${width}}`, 'g'), '$&\n');

describe('whole decks', () => {
  it.each([
    ['a list without headings', listText.replace(/^.*:$/gm, '')],
    ['a list without line breaks', listText.replace(/\s+/g, ' ')],
    ['a quoted list', listText.replace(/^/gm, '> ')],
    ['a list above its deck code', `${listText}\n${deckCode}`],
    ['a simulator line', simulatorLine],
    ['a simulator line with art variants', simulatorLine.replace(/-1\b/g, '-2')],
    ['a grouped simulator line', exportSimulatorLine(fullDeck, catalog, {groupsCopies: true})],
    ['a simulator line wrapped between codes', wrapText(simulatorLine, 40)],
    ['a simulator line wrapped within codes', wrapText(simulatorLine, 37)],
    ['a simulator line in a sentence', `Try this: \`${simulatorLine}\` have fun`],
    ['a labelled simulator line', `Deck: ${simulatorLine}`],
    ['a list with a misspelled side heading', listText.replace('Sideboard', 'Sidebord')],
    ['a deck code', deckCode],
    ['a lower-case deck code', deckCode.toLowerCase()],
    ['a padded deck code', `${deckCode}===`],
    ['a deck code in a sentence', `Mind Spark\nOK I WON with ${deckCode}. GG`],
    ['a deck code in a link', `https://decks.test/builder?code=${deckCode}&ref=chat`],
    ['a deck code in an escaped link', `https://out.test/?to=builder%3Fcode%3D${deckCode}`],
    ['a wrapped deck code', wrapText(`Here is my new deck for you: ${deckCode}`, 33)],
  ])('reads %s', (_, text) => {
    const {deckList} = importText(text);

    expect(deckList).toEqual(expectedFullList);
    expect(deckList.entries).toHaveLength(fullDeck.entries.length);
  });

  it('reports that it ignores the text around a deck code', () => {
    expect(importText(`My deck: ${deckCode}`).ignoresSurroundingText).toBe(true);
  });

  it('keeps the side deck of a simulator line with an unknown main-deck card', () => {
    expect(importEntries(simulatorLine.replace(/OGN-105/g, 'UNL-900'))).toContainEqual(
      buildEntry('sfd-001', 2, 'side'),
    );
  });

  it('ignores the note on an invalid export', () => {
    expect(importText(exportDeckText(buildDeck({entries: []}), catalog)).unmatchedLines).toEqual(
      [],
    );
  });
});

describe('unmatched lines', () => {
  it.each([
    ['good luck', 'No card has this name.'],
    ['火花', 'Not a quantity and a card name.'],
    ['1.5 Mind Spark', 'Not a quantity and a card name.'],
    ['2-3 Mind Spark', 'Not a quantity and a card name.'],
    ['SFD-001,3,0,Mind Spark', 'Not a quantity and a card name.'],
    ['2 UNL-900', 'Not in your card data. Update it in Settings.'],
    ['0 Mind Spark', 'The quantity is 0.'],
    ['13 Mind Spark', 'More than 12 copies of Mind Spark.'],
    ['100 Xeno Swarm', 'More than 99 copies of Xeno Swarm.'],
    ['1 Orrin, Tide Warden', 'A deck has one Legend. Extra Legends are not imported.'],
    ['Maybeboard: 2 Mind Spark', 'Listed outside the deck.'],
  ])('reports %j: %s', (text, reason) => {
    expect(importText(`Ember Queen\n\n${text}`).unmatchedLines).toMatchObject([
      {lineNumber: 3, text, reason},
    ]);
  });

  it('reports a card of a deck code that the catalog lacks', () => {
    const code = unwrapResult(
      exportDeckCode(buildDeck({entries: [buildEntry('unl-900', 2)]}), catalog),
    );

    expect(importText(code).unmatchedLines).toMatchObject([{lineNumber: null, text: '2 UNL-900'}]);
  });

  it.each([
    ['2 Mnid Spark', 'Mind Spark'],
    ['Iron Compas x2', 'Iron Compass'],
    ['Legend: Orrin', 'Orrin, Tide Warden'],
    ['Champion: Orrin', 'Orrin, Unmoved'],
    ['see you on Friday', undefined],
  ])('suggests for %j the card %j', (text, expectedName) => {
    expect(importText(`Fury Rune\n${text}`).unmatchedLines[0].suggestion?.card.name).toBe(
      expectedName,
    );
  });

  it('applies a suggestion with the quantity and section of its line', () => {
    const text = 'Ember Queen\nSide: 2x Mnid Spark (foil)';
    const {nameKey, card} = importText(text).unmatchedLines[0].suggestion!;

    const corrected = unwrapResult(importDeck(text, catalog, new Map([[nameKey, card]])));

    expect(corrected).toMatchObject({
      deckList: {entries: [buildEntry('sfd-001', 2, 'side')]},
      unmatchedLines: [],
    });
  });
});

describe('refused input', () => {
  it.each([
    ['prose', 'See you at the shop on Friday', 'No cards were found in this text'],
    ['an empty file', '', 'the text is empty'],
    ['headings alone', 'Legend:\nMain:', 'No cards were found in this text'],
    [
      'a link without a code',
      'https://decks.test/view/874079c7',
      "This link doesn't contain the deck",
    ],
    ['unknown codes', 'UNL-900-1 UNL-901-1', 'None of these cards is in your card data'],
    ['a truncated code', deckCode.slice(0, -5), 'This deck code is cut off'],
    ['binary data', 'PK\u0003\u0004\0\0', "This isn't plain text"],
    [
      'an oversized paste',
      'a'.repeat(102_401),
      'This text is too large. A deck list can be up to 100 KB.',
    ],
    ['too many lines', 'Mind Spark\n'.repeat(501), 'A deck list can have up to 500 lines.'],
    ['too many codes', 'OGN-021-1 '.repeat(501), 'A simulator line can have up to 500 codes.'],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(importDeck(text, catalog)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });
});
