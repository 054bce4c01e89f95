import {toBase32} from '@exodus/bytes/base32.js';
import fc from 'fast-check';
import {buildCard, FURY_UNITS, TEST_CARDS} from '../../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../../test/fixtures/decks';
import {unwrapResult} from '../../../../test/fixtures/result';
import {buildCatalog} from '../../cards/catalog';
import {createRange} from '../../common/lists';
import {type DeckList, type DeckSection, deckSchema} from '../deck';
import {listDeckCards, mergePrintings, resolveDeck} from '../resolveDeck';
import {DECK_STEPS} from '../steps';
import {validateDeck} from '../validation/validateDeck';
import {exportDeckCode, exportDeckText, exportSimulatorLine} from './exportDeck';
import {importDeck} from './importDeck';

const PARAMETERS = {seed: 20_260_301, numRuns: 150};

const catalog = buildCatalog(
  [
    ...TEST_CARDS,
    buildCard({id: 'ven-097', name: 'Xeno Swarm', copyLimit: null}),
    buildCard({id: 'ven-sp1', name: "Dr. Vex'a, Reborn", type: 'Champion', championTag: 'vexa'}),
    buildCard({id: 'unl-299s', collectorNo: '299*', name: 'Mind Spark', colors: ['Mind']}),
    buildCard({id: 'ven-r01', collectorNo: 'R01', name: 'Fury Rune', type: 'Rune'}),
  ].map(card => ({...card, collectorNo: card.collectorNo.replace('sp', 'SP')})),
);

/** One id for each copy that a legal deck can hold beside its Champion. */
const COPY_IDS = [
  ...FURY_UNITS.slice(1).flatMap(({id}) => [id, id, id]),
  ...['ogn-101', 'ogn-101a', 'sfd-001', 'unl-299s', 'ogn-011', 'ogn-011', 'ven-sp1', 'ven-sp1'],
  ...createRange(20).map(() => 'ven-097'),
];

const buildSection = (ids: string[], section: DeckSection) =>
  [...new Set(ids)].map(id =>
    buildEntry(id, ids.filter(otherId => otherId === id).length, section),
  );

const validDecks = fc
  .record({
    legendId: fc.constantFrom('ogn-001', 'sfd-004'),
    championId: fc.constantFrom('ogn-011', 'ven-sp1'),
    copyIds: fc.shuffledSubarray(COPY_IDS, {minLength: 39, maxLength: 49}),
    runeIds: fc.array(fc.constantFrom('ogn-021', 'ogn-022', 'ven-r01'), {
      minLength: 12,
      maxLength: 12,
    }),
    battlefieldIds: fc.shuffledSubarray(['ogn-031', 'ogn-032', 'ogn-033', 'ogn-034'], {
      minLength: 3,
      maxLength: 3,
    }),
  })
  .map(({legendId, championId, copyIds, runeIds, battlefieldIds}) =>
    buildDeck({
      format: 'tournament',
      legendId,
      championId,
      entries: [
        ...buildSection(copyIds.slice(0, 39), 'main'),
        ...buildSection(runeIds, 'rune'),
        ...buildSection(battlefieldIds, 'battlefield'),
        ...buildSection(copyIds.slice(39), 'side'),
      ],
    }),
  );

function listCards(deckList: DeckList) {
  const deck = resolveDeck(deckList, catalog);
  return DECK_STEPS.flatMap(step => mergePrintings(listDeckCards(deck, [step])))
    .map(({step, qty, name}) => `${step} ${qty} ${name}`)
    .sort();
}

function expectSameDeck(text: string, deckList: DeckList) {
  const deckImport = unwrapResult(importDeck(text, catalog));
  expect(listCards(deckImport.deckList)).toEqual(listCards(deckList));
  expect(deckImport.unmatchedLines).toEqual([]);
}

function expectStorableDeckOrMessage(text: string) {
  const result = importDeck(text, catalog);
  expect(
    result.ok
      ? deckSchema.safeParse(buildDeck(result.value.deckList)).success
      : result.message !== '',
  ).toBe(true);
}

const EXPORTERS: [string, (deckList: DeckList) => string][] = [
  ['text', deckList => exportDeckText(deckList, catalog)],
  ['text for deck sites', deckList => exportDeckText(deckList, catalog, {isForDeckSites: true})],
  ['a simulator line', deckList => exportSimulatorLine(deckList, catalog)],
  [
    'a grouped simulator line',
    deckList => exportSimulatorLine(deckList, catalog, {groupsCopies: true}),
  ],
  ['a deck code', deckList => unwrapResult(exportDeckCode(deckList, catalog))],
];

it('generates only valid decks', () => {
  fc.assert(
    fc.property(validDecks, deck => expect(validateDeck(deck, catalog)).toEqual([])),
    PARAMETERS,
  );
});

it.each(EXPORTERS)('imports a valid deck back from %s', (_, exportDeck) => {
  fc.assert(
    fc.property(validDecks, deck => expectSameDeck(exportDeck(deck), deck)),
    PARAMETERS,
  );
});

it('imports the same deck from a retyped list', () => {
  const styles = fc.record({
    cardLine: fc.constantFrom(
      '$1x $2',
      '$2 ×$1',
      '$1\t$2',
      '- $1 $2',
      '• **$1** $2',
      '1. $1 $2',
      '“$1 $2”',
    ),
    heading: fc.constantFrom('$1', '**$1:**', '### $1', '[$1]', '-- $1 --'),
    space: fc.constantFrom(' ', '  ', '\u00a0', ' \u200b'),
    lineBreak: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\n> '),
    fence: fc.constantFrom('', '```'),
  });

  fc.assert(
    fc.property(validDecks, styles, (deck, {cardLine, heading, space, lineBreak, fence}) => {
      const text = exportDeckText(deck, catalog)
        .replace(/^(\d+) (.*)$/gm, cardLine)
        .replace(/^(.*):$/gm, heading);
      expectSameDeck(
        `${fence}\n${text}\n${fence}`.replaceAll(' ', space).replaceAll('\n', lineBreak),
        deck,
      );
    }),
    PARAMETERS,
  );
});

it('refuses every truncation of a deck code', () => {
  fc.assert(
    fc.property(validDecks, fc.nat(), (deck, offset) => {
      const code = unwrapResult(exportDeckCode(deck, catalog));
      expect(importDeck(code.slice(0, offset % code.length), catalog).ok).toBe(false);
    }),
    PARAMETERS,
  );
});

const editedExports = fc
  .tuple(
    validDecks,
    fc.constantFrom(...EXPORTERS),
    fc.nat(600),
    fc.nat(5),
    fc.string({maxLength: 4}),
  )
  .map(([deck, [, exportDeck], offset, removedCount, insertedText]) => {
    const text = exportDeck(deck);
    const index = offset % text.length;
    return text.slice(0, index) + insertedText + text.slice(index + removedCount);
  });
const randomCodes = fc
  .tuple(fc.integer({min: 0x11, max: 0x16}), fc.uint8Array({max: 3, minLength: 10, maxLength: 60}))
  .map(([header, bytes]) => toBase32(Uint8Array.of(header, ...bytes)));
const tokenSequences = fc
  .array(
    fc.constantFrom(
      ...'\n, ,0,3,99,x,(,),#,:,-,Side,Champion,Ember Queen,Xeno Swarm,OGN-021,-1'.split(','),
    ),
    {size: 'large'},
  )
  .map(tokens => tokens.join(''));

it.each([
  ['any text', fc.string({unit: 'binary', size: 'medium'})],
  ['an edited export', editedExports],
  ['a random deck code', randomCodes],
  ['a sequence of list tokens', tokenSequences],
])('returns a storable deck or a message for %s', (_, texts) => {
  fc.assert(
    fc.property(texts, text => expectStorableDeckOrMessage(text)),
    {...PARAMETERS, numRuns: 400},
  );
});

it.each([
  'a',
  'A',
  '1',
  ' ',
  '(',
  '*',
  '#',
  '> ',
  '1 ',
  '1 a',
  'x1 ',
  'CMAA ',
  'OGN-',
  'a,',
  '1:',
  'OGN-021-1 ',
])('terminates on 100 KB of %j', fragment => {
  expectStorableDeckOrMessage(`Mind Spark\n!${fragment.repeat(100_000 / fragment.length)}!z`);
});
