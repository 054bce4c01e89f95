import {buildCard, TEST_CARDS} from '../../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../../test/fixtures/decks';
import {buildCatalog} from '../../cards/catalog';
import {exportDeckCode, exportDeckText, exportSimulatorLine} from './exportDeck';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'xyz-001', name: 'Hero’s Call'}),
  buildCard({id: 'xyz-002', name: 'Fury Unit 2'}),
]);
const smallDeck = buildDeck({
  legendId: 'sfd-004',
  entries: [
    buildEntry('ogn-101a', 1),
    buildEntry('ogn-101', 1),
    buildEntry('ogn-101', 1, 'side'),
    buildEntry('ogn-021', 2, 'rune'),
    buildEntry('ogn-031', 1, 'battlefield'),
  ],
});
const listHeaders = (text: string) => text.match(/^.*:$/gm);

describe('text', () => {
  it('writes one line per name and section', () => {
    expect(exportDeckText(smallDeck, catalog).split('\n\n').slice(1)).toEqual([
      'Legend:\n1 Vexa, Ember Queen',
      'Champion:\n1 Vexa, Firestarter',
      'Main:\n2 Fury Unit 1',
      'Runes:\n2 Fury Rune',
      'Battlefields:\n1 Ashen Bridge',
      'Side:\n1 Fury Unit 1',
    ]);
  });

  it('keeps the headers of empty sections', () => {
    const emptyDeck = buildDeck({legendId: null, championId: null, entries: []});

    expect(listHeaders(exportDeckText(emptyDeck, catalog))).toHaveLength(6);
  });

  it('writes the headers that deck sites read', () => {
    expect(listHeaders(exportDeckText(smallDeck, catalog, {isForDeckSites: true}))).toEqual([
      'Legend:',
      'Champion:',
      'MainDeck:',
      'Battlefields:',
      'Runes:',
      'Sideboard:',
    ]);
  });

  it('writes an ASCII apostrophe', () => {
    expect(exportDeckText(buildDeck({entries: [buildEntry('xyz-001')]}), catalog)).toContain(
      "1 Hero's Call",
    );
  });

  it('marks an invalid deck', () => {
    expect(exportDeckText(smallDeck, catalog)).toMatch(/^\(invalid\)\n/);
  });

  it('does not mark a valid deck', () => {
    expect(exportDeckText(buildDeck(), catalog)).not.toContain('(invalid)');
  });
});

describe('simulator line', () => {
  it('repeats the base printing for each copy', () => {
    expect(exportSimulatorLine(smallDeck, catalog)).toBe(
      'OGN-001-1 OGN-011-1 OGN-101-1 OGN-101-1 OGN-031-1 OGN-021-1 OGN-021-1 OGN-101-1 (invalid)',
    );
  });

  it('groups copies by name and section', () => {
    expect(exportSimulatorLine(smallDeck, catalog, {groupsCopies: true})).toBe(
      'OGN-001-1 OGN-011-1 OGN-101-2 OGN-031-1 OGN-021-2 OGN-101-1 (invalid)',
    );
  });

  it('keeps a card that the catalog lacks', () => {
    expect(exportSimulatorLine(buildDeck({entries: [buildEntry('unl-900')]}), catalog)).toContain(
      'UNL-900-1',
    );
  });
});

describe('deck code', () => {
  it('names a card whose set has no number in the layout', () => {
    expect(exportDeckCode(buildDeck({entries: [buildEntry('xyz-001')]}), catalog)).toEqual({
      ok: false,
      message:
        "Deck codes don't cover Hero’s Call (XYZ-001) yet. Export this deck as text instead.",
    });
  });

  it('writes the base printing for a reprint in such a set', () => {
    expect(exportDeckCode(buildDeck({entries: [buildEntry('xyz-002')]}), catalog)).toEqual(
      exportDeckCode(buildDeck({entries: [buildEntry('ogn-102')]}), catalog),
    );
  });
});
