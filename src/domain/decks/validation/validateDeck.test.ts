import {buildCard, TEST_CARDS} from '../../../../test/fixtures/cards';
import {buildDeck, buildEntries, buildEntry} from '../../../../test/fixtures/decks';
import {buildCatalog} from '../../cards/catalog';
import type {Deck, DeckEntry} from '../deck';
import {getBannedCardNote, validateDeck} from './validateDeck';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'unl-001', name: 'Ember Crown', copyLimit: 1}),
  buildCard({id: 'unl-002', name: 'Swarm Rat', copyLimit: null}),
  buildCard({id: 'unl-003', name: 'Vexa Blast', isSignature: true, championTag: 'vexa'}),
  buildCard({id: 'unl-004', name: 'Vexa Ward', isSignature: true, championTag: 'vexa'}),
  buildCard({id: 'unl-005', name: 'Orrin Wave', isSignature: true, championTag: 'orrin'}),
  buildCard({id: 'unl-006', name: 'Forbidden Rite', isBanned: true}),
  buildCard({id: 'unl-007', name: 'Steam Burst', colors: ['Fury', 'Calm']}),
  buildCard({id: 'unl-008', name: 'Ashen Bridge', type: 'Battlefield', colors: []}),
  buildCard({id: 'unl-009', name: 'Orrin, Enraged', type: 'Champion', championTag: 'orrin'}),
]);

function getMessages(overrides: Partial<Deck>) {
  return validateDeck(buildDeck(overrides), catalog).map(({message}) => message);
}

/** Replaces `qty` copies of "Fury Unit 13", so that the main deck keeps its size. */
function swapIntoMain(cardId: string, qty = 1): DeckEntry[] {
  return buildEntries(buildEntry('ogn-113', 3 - qty), buildEntry(cardId, qty));
}

function buildSideDeck(cardCount: number): DeckEntry[] {
  return buildEntries(buildEntry('unl-002', cardCount, 'side'));
}

it('accepts a legal deck', () => {
  expect(getMessages({})).toEqual([]);
});

it('lists what an empty deck lacks, each with the step that fixes it', () => {
  const deck = buildDeck({legendId: null, championId: null, entries: []});

  expect(validateDeck(deck, catalog)).toEqual([
    {message: 'Deck has no Legend', step: 'legend'},
    {message: 'Deck has no Champion', step: 'champion'},
    {message: 'Main deck has 0/40 cards', step: 'main'},
    {message: 'Deck has 0/12 runes', step: 'rune'},
    {message: 'Deck has 0/3 battlefields', step: 'battlefield'},
  ]);
});

it('rejects the Champion of another Legend', () => {
  expect(getMessages({championId: 'unl-009'})).toEqual([
    'Orrin, Enraged is not a Champion of Vexa, Ember Queen',
  ]);
});

describe('sizes', () => {
  it('counts the Champion as one of the main deck', () => {
    const entries = buildEntries(buildEntry('ogn-113', 2));

    expect(getMessages({entries})).toEqual(['Main deck has 39/40 cards']);
  });

  it('rejects a 41st card', () => {
    const entries = buildEntries(buildEntry('ogn-114'));

    expect(getMessages({entries})).toEqual(['Main deck has 41/40 cards']);
  });

  it('rejects a 13th rune', () => {
    const entries = buildEntries(buildEntry('ogn-022', 5, 'rune'));

    expect(getMessages({entries})).toEqual(['Deck has 13/12 runes']);
  });

  it('rejects two printings of one battlefield', () => {
    const entries = buildEntries(
      buildEntry('ogn-033', 0, 'battlefield'),
      buildEntry('unl-008', 1, 'battlefield'),
    );

    expect(getMessages({entries})).toEqual([
      'Ashen Bridge is used 2 times; each battlefield must be different',
    ]);
  });

  it.each([
    ['classic', 8, []],
    ['classic', 1, ['Side deck has 1 card; Classic allows 0 or 8']],
    ['classic', 10, ['Side deck has 10 cards; Classic allows 0 or 8']],
    ['tournament', 3, []],
    ['tournament', 10, []],
    ['tournament', 11, ['Side deck has 11 cards; Tournament allows at most 10']],
  ] as const)('checks a %s side deck of %d', (format, cardCount, expectedMessages) => {
    expect(getMessages({format, entries: buildSideDeck(cardCount)})).toEqual(expectedMessages);
  });

  it.each([
    [10, true],
    [11, false],
  ])('reports whether Tournament allows a side deck of %d', (cardCount, expected) => {
    const [violation] = validateDeck(buildDeck({entries: buildSideDeck(cardCount)}), catalog);

    expect(violation.isAllowedInTournament).toBe(expected);
  });
});

describe('copy limits', () => {
  it('counts copies across printings', () => {
    expect(getMessages({entries: swapIntoMain('ogn-101a')})).toEqual([
      'Fury Unit 1 has 4 copies; the limit is 3',
    ]);
  });

  it('counts copies across main and side', () => {
    const entries = buildEntries(buildEntry('ogn-102', 1, 'side'));

    expect(getMessages({format: 'tournament', entries})).toEqual([
      'Fury Unit 2 has 4 copies; the limit is 3',
    ]);
  });

  it('counts the Champion as a copy and leads to the main deck', () => {
    expect(validateDeck(buildDeck({entries: swapIntoMain('ogn-011', 3)}), catalog)).toEqual([
      {message: 'Vexa, Firestarter has 4 copies; the limit is 3', step: 'main'},
    ]);
  });

  it('rejects a second copy of a Unique card', () => {
    expect(getMessages({entries: swapIntoMain('unl-001', 2)})).toEqual([
      'Ember Crown has 2 copies; the limit is 1',
    ]);
  });
});

describe('colors', () => {
  it('rejects a card with one color outside the Legend', () => {
    expect(getMessages({entries: swapIntoMain('unl-007')})).toEqual([
      "Steam Burst is outside your Legend's colors (Fury, Mind)",
    ]);
  });

  it('leads to the rune step for an off-color rune', () => {
    const entries = buildEntries(
      buildEntry('ogn-022', 0, 'rune'),
      buildEntry('ogn-023', 4, 'rune'),
    );

    expect(validateDeck(buildDeck({entries}), catalog)).toEqual([
      {message: "Calm Rune is outside your Legend's colors (Fury, Mind)", step: 'rune'},
    ]);
  });

  it('accepts a colorless card', () => {
    expect(getMessages({entries: swapIntoMain('sfd-003')})).toEqual([]);
  });

  it('reports a card in main and side once', () => {
    const entries = [...swapIntoMain('sfd-002'), buildEntry('sfd-002', 1, 'side')];

    expect(getMessages({format: 'tournament', entries})).toHaveLength(1);
  });
});

describe('Signature cards', () => {
  it("accepts three of the Legend's own", () => {
    expect(getMessages({entries: swapIntoMain('unl-003', 3)})).toEqual([]);
  });

  it('rejects a fourth in the main deck, whatever its name', () => {
    const entries = buildEntries(
      buildEntry('ogn-112', 2),
      buildEntry('ogn-113', 0),
      buildEntry('unl-003', 2),
      buildEntry('unl-004', 2),
    );

    expect(getMessages({entries})).toEqual(['Main deck has 4 Signature cards; the limit is 3']);
  });

  it("rejects another champion's", () => {
    expect(getMessages({entries: swapIntoMain('unl-005')})).toEqual([
      "Orrin Wave is another champion's Signature card",
    ]);
  });
});

describe('banned cards', () => {
  const entries = swapIntoMain('unl-006');

  it('rejects them in Tournament', () => {
    expect(getMessages({format: 'tournament', entries})).toEqual([
      'Forbidden Rite is banned in Tournament',
    ]);
  });

  it('accepts them in Classic', () => {
    expect(getMessages({entries})).toEqual([]);
  });

  it('names them in a note in Classic', () => {
    expect(getBannedCardNote(buildDeck({entries}), catalog)).toBe(
      'Banned in tournaments: Forbidden Rite',
    );
  });

  it('adds no note in Tournament', () => {
    expect(getBannedCardNote(buildDeck({format: 'tournament', entries}), catalog)).toBeNull();
  });
});

it('rejects a card in a section that is not for its type', () => {
  expect(getMessages({entries: swapIntoMain('ogn-034')})).toEqual([
    "Old Arena is a Battlefield card and can't be in the main deck",
  ]);
});

it('reports an unknown card and still counts it', () => {
  expect(getMessages({entries: swapIntoMain('ogn-999')})).toEqual([
    'Unknown card (ogn-999) is not in the card data',
  ]);
});

it('skips the color rules under an unknown Legend', () => {
  expect(getMessages({legendId: 'ogn-999'})).toEqual([
    'Unknown card (ogn-999) is not in the card data',
  ]);
});
