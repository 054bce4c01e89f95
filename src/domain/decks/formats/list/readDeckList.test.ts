import {buildCard, TEST_CARDS} from '../../../../../test/fixtures/cards';
import {buildEntry} from '../../../../../test/fixtures/decks';
import {unwrapResult} from '../../../../../test/fixtures/result';
import {buildCatalog} from '../../../cards/catalog';
import {importDeck} from '../importDeck';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'sfd-010', name: 'Xeno Swarm', copyLimit: null}),
  buildCard({id: 'sfd-011', name: 'Vexa, Reborn', type: 'Champion', championTag: 'vexa'}),
  buildCard({id: 'sfd-012', name: 'The Long Road'}),
  buildCard({id: 'ven-r01', name: 'Fury Rune', type: 'Rune'}),
]);
const importText = (text: string) => unwrapResult(importDeck(text, catalog));
const importEntries = (text: string) => importText(text).deckList.entries;

describe('card lines', () => {
  it.each([
    '3 Mind Spark',
    '3x Mind Spark',
    '3 x Mind Spark',
    'x3 Mind Spark',
    '3xMind Spark',
    '3× Mind Spark',
    '3 - Mind Spark',
    '3. Mind Spark',
    '3,Mind Spark',
    '3 copies of Mind Spark',
    '３ Mind Spark',
    'Mind Spark x3',
    'Mind Spark ×3',
    'Mind Spark (3)',
    'Mind Spark: 3',
    'Mind Spark\t3',
    '3\tMind Spark',
    '3_SFD_001',
    '3 SFD-001',
    'SFD-001 x3',
    '3 Mind Spark (SFD-001)',
    '3 Mind Spark [sfd-001/221]',
    '3 Mind Spark (SFD) 1',
    '3 Mind Spark (Showcase)',
    '3 Mind Spark # 2 are foil',
    '3 Gedankenfunke (SFD-001)',
    '- 3 Mind Spark',
    '• 3 Mind Spark',
    '* **3x** _Mind Spark_',
    '> 3 Mind Spark',
    '"3 Mind Spark"',
    '| 3 | Mind Spark |',
    '7. 3 Mind Spark',
    'three Mind Spark',
    'Main,3,Mind Spark',
    '3 [Mind Spark](https://cards.test/sfd-003)',
    '3 Mind Spark\0\0',
    '7) Mind Spark x3',
    '🔥 3 MIND SPARK',
    '3\u00a0Mind\u00a0Spark',
    '\ufeff3 Mi\u200bnd Spark\u200e',
    '[1/11/27, 10:32] Sam: 3 Mind Spark',
    '1/11/27, 10:32 PM - Sam: 3 Mind Spark',
    '2 Mind Spark\rMind Spark',
    '```text\n3 Mind Spark\n```',
    'Qty\tName\n3\tMind Spark',
    'Qty,Name,Section\n3,"Mind Spark",Main',
    '3\tMind Spark\tSpell',
    '3 Mind Spark $1.25',
    'Mind Spark - 3 pcs',
    ':mind: 3 Mind Spark',
    '<:mind:1234> 3 Mind Spark',
    '3x: Mind Spark',
    '3 copies:\nMind Spark',
    '-3 Mind Spark',
  ])('reads %j as three copies', text => {
    expect(importText(text)).toMatchObject({
      deckList: {entries: [buildEntry('sfd-001', 3)]},
      unmatchedLines: [],
    });
  });

  it('reads the numbers of a numbered list as no quantities', () => {
    expect(importEntries('1. Mind Spark\n2. Iron Compass')).toEqual([
      buildEntry('sfd-001'),
      buildEntry('sfd-003'),
    ]);
  });

  it('finds a name without its leading article', () => {
    expect(importEntries('2 Long Road')).toEqual([buildEntry('sfd-012', 2)]);
  });

  it('keeps the X of a name that follows a quantity', () => {
    expect(importEntries('2 Xeno Swarm')).toEqual([buildEntry('sfd-010', 2)]);
  });

  it('takes the printing from the code', () => {
    expect(importEntries('2 Fury Unit 1 [OGN-101A]')).toEqual([buildEntry('ogn-101a', 2)]);
  });

  it('takes the card from the name when the code disagrees', () => {
    expect(importEntries('2 Mind Spark (SFD-003)')).toEqual([buildEntry('sfd-001', 2)]);
  });

  it.each(['OGN-021b', 'SFD-R01a'])('takes the base printing for the absent printing %s', code => {
    expect(importEntries(`2 ${code}`)).toEqual([buildEntry('ogn-021', 2, 'rune')]);
  });

  it.each(['Ember Queen', 'vexa – ember queen', 'Vexa, Ember Queen - Starter'])(
    'finds the Legend %j',
    text => {
      expect(importText(text).deckList.legendId).toBe('ogn-001');
    },
  );

  it.each([
    'Runes: 7 Fury, 5 Mind',
    '7 Fury Runes / 5 Mind Runes',
    '7 fury and 5 mind',
    '7 Fury/5 Mind',
    '7 Fury Rune\t5 Mind Rune',
  ])('reads both runes of %j', text => {
    expect(importEntries(text)).toEqual([
      buildEntry('ogn-021', 7, 'rune'),
      buildEntry('ogn-022', 5, 'rune'),
    ]);
  });

  it('keeps the comma of a name in a series', () => {
    expect(importEntries('2 Orrin, Unmoved, 1 Mind Spark')).toEqual([
      buildEntry('ogn-012', 2),
      buildEntry('sfd-001'),
    ]);
  });
});

describe('quantities apart from their names', () => {
  it.each([
    ['above', '3\nMind Spark\n2\nIron Compass'],
    ['below', 'Mind Spark\nx3\nIron Compass\nx2'],
    ['below, after a greeting', 'Hi\nMind Spark\n3\nIron Compass\n2'],
  ])('reads a quantity on the line %s', (_, text) => {
    expect(importEntries(text)).toEqual([buildEntry('sfd-001', 3), buildEntry('sfd-003', 2)]);
  });

  it('reports the numbers when each name has one on both sides', () => {
    const {unmatchedLines} = importText('3\nMind Spark\n1\n2\nIron Compass\n4');

    expect(unmatchedLines.map(({text}) => text)).toEqual(['3', '1', '2', '4']);
  });

  it('gives a misspelled name its quantity', () => {
    const {unmatchedLines} = importText('3\nMind Spark\n2\nLong Raod\n2\nIron Compass');

    expect(unmatchedLines).toMatchObject([{lineNumber: 4, text: '2 Long Raod'}]);
  });

  it("gives each name of a group the label's quantity", () => {
    expect(importEntries('3x: Mind Spark, Iron Compass')).toEqual([
      buildEntry('sfd-001', 3),
      buildEntry('sfd-003', 3),
    ]);
  });

  it('ends a group at a heading', () => {
    expect(importEntries('3 copies:\nBattlefields\nOld Arena')).toEqual([
      buildEntry('ogn-034', 1, 'battlefield'),
    ]);
  });
});

describe('lines that name a card and are not in the deck', () => {
  it.each([
    ["the deck's colors", 'Fury / Mind\n3 Mind Spark'],
    ['a title', 'Iron Compass\nLegend:\nEmber Queen\nMain:\n3 Mind Spark'],
    ['a struck line', '3 Mind Spark\n~~2 Iron Compass~~'],
    ['a sideboard guide', '3 Mind Spark\n-1 Mind Spark\n+1 Iron Compass'],
    ['a maybeboard by type', '3 Mind Spark\nMaybeboard\nGear\n2 Iron Compass'],
    ['a list of cuts', '3 Mind Spark\nCards I cut:\n2 Iron Compass'],
    ['a quantity in words', '3 Mind Spark\nIron Compass (playset)'],
  ])('leaves out %s', (_, text) => {
    expect(importEntries(text)).toEqual([buildEntry('sfd-001', 3)]);
  });
});

describe('sections', () => {
  it('limits a repeated SB: to its own line', () => {
    expect(importEntries('SB: 2 Mind Spark\nSB: Long Road\n3 Iron Compass')).toContainEqual(
      buildEntry('sfd-003', 3),
    );
  });

  it('reads a section from the last column', () => {
    expect(importEntries('2,Mind Spark,Sideboard')).toEqual([buildEntry('sfd-001', 2, 'side')]);
  });

  it('keeps a card in the side deck when a remark gives its type', () => {
    expect(importEntries('Side:\n2 Orrin, Unmoved (Champion)')).toEqual([
      buildEntry('ogn-012', 2, 'side'),
    ]);
  });

  it("takes the Legend's Champion among several that are labeled so", () => {
    const text = 'Ember Queen\nOrrin, Unmoved (Champion)\nVexa, Reborn (Champion)';

    expect(importText(text).deckList.championId).toBe('sfd-011');
  });

  it('starts the side deck at a blank line after 40 cards', () => {
    expect(importEntries('37 Xeno Swarm\n3 Iron Compass\n\n2 Mind Spark')).toContainEqual(
      buildEntry('sfd-001', 2, 'side'),
    );
  });

  it.each([
    'Side\n',
    'SIDEBOARD:\n',
    '[sideboard]\n',
    '~~Sideboard~~\n',
    'Side Deck (8)\n',
    'Sideboard - 8 cards\n',
    '## Sideboard\n',
    '// Sideboard\n',
    '**Sideboard:**\n',
    'Sideboard:\nSpells (2)\n',
    'Side: ',
    'SB: ',
    '## Side: ',
    'Sideboard (optional)\n',
    'and my sideboard is:\n',
    'Side cards\n',
  ])('starts the side deck at %j', heading => {
    expect(importEntries(`${heading}2 Mind Spark`)).toEqual([buildEntry('sfd-001', 2, 'side')]);
  });

  it('reads a section from a remark', () => {
    expect(importEntries('2 Mind Spark (side)')).toEqual([buildEntry('sfd-001', 2, 'side')]);
  });

  it('puts a rune among the runes under any heading', () => {
    expect(importEntries('Battlefields:\n2 Fury Rune')).toEqual([buildEntry('ogn-021', 2, 'rune')]);
  });

  it('takes one copy of the first matching Champion without a heading', () => {
    expect(
      importText('Orrin, Unmoved\n3 Vexa, Reborn\nVexa, Firestarter\nEmber Queen').deckList,
    ).toMatchObject({
      championId: 'sfd-011',
      entries: [buildEntry('ogn-012'), buildEntry('sfd-011', 2), buildEntry('ogn-011')],
    });
  });

  it('takes no Champion when its heading is empty', () => {
    expect(
      importText('Ember Queen\nChampion:\nMain:\n3 Vexa, Reborn').deckList.championId,
    ).toBeNull();
  });

  it.each([
    [0, 'classic'],
    [8, 'classic'],
    [10, 'tournament'],
  ])('gives %i side cards the format %s', (qty, format) => {
    expect(importText(`Mind Spark\nSide:\n${qty} Xeno Swarm`).deckList.format).toBe(format);
  });

  it.each([
    ['# Ember Rush', 'Ember Rush'],
    ['Deck name: Ember Rush', 'Ember Rush'],
    ['# event: Regional', null],
  ])('reads the title of %j as %j', (line, expectedTitle) => {
    expect(importText(`${line}\n3 Mind Spark`).title).toBe(expectedTitle);
  });
});
