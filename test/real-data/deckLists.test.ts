import {readFileSync} from 'node:fs';
import {summarizeSections} from '../../dev/inspectImport/inspectDeck';
import {
  exportDeckCode,
  exportDeckText,
  exportSimulatorLine,
} from '../../src/domain/decks/formats/exportDeck';
import {importDeck} from '../../src/domain/decks/formats/importDeck';
import {validateDeck} from '../../src/domain/decks/validation/validateDeck';
import {unwrapResult} from '../fixtures/result';
import {getRealDataPath, loadRealCatalog} from './realCatalog';

const catalog = loadRealCatalog();

const readDeckFile = (filePath: string) => readFileSync(getRealDataPath('decks', filePath), 'utf8');
const importFile = (filePath: string) => unwrapResult(importDeck(readDeckFile(filePath), catalog));
const importSections = (text: string) =>
  summarizeSections(unwrapResult(importDeck(text, catalog)).deckList, catalog);
const getErrors = (filePath: string) =>
  validateDeck({...importFile(filePath).deckList, format: 'tournament'}, catalog).map(
    ({message}) => message,
  );

interface ExpectedDeck {
  sections: object;
  unmatchedLines: string[];
  violatedRules: string[];
}

const RULE_PATTERNS = {
  banned: /is banned/,
  battlefields: /battlefields$/,
  mainCount: /^Main deck has/,
};
const getRuleName = (message: string) =>
  Object.entries(RULE_PATTERNS).find(([, pattern]) => pattern.test(message))?.[0] ?? message;

const expectedDecks: Record<string, ExpectedDeck> = JSON.parse(
  readDeckFile('tournament/expected.json'),
);

it('checks all 83 tournament lists', () => {
  expect(Object.keys(expectedDecks)).toHaveLength(83);
});

describe.each(Object.entries(expectedDecks))('%s', (fileName, expected) => {
  const filePath = `tournament/${fileName}`;

  it('has the expected sections', () => {
    expect(importSections(readDeckFile(filePath))).toEqual(expected.sections);
  });

  it('has the expected unmatched lines', () => {
    expect(importFile(filePath).unmatchedLines.map(({text}) => text)).toEqual(
      expected.unmatchedLines,
    );
  });

  it('violates the expected rules', () => {
    expect(new Set(getErrors(filePath).map(getRuleName))).toEqual(new Set(expected.violatedRules));
  });

  it('imports back from its text exports and its deck code', () => {
    const {deckList} = importFile(filePath);

    const exports = [
      exportDeckText(deckList, catalog),
      exportDeckText(deckList, catalog, {isForDeckSites: true}),
      unwrapResult(exportDeckCode(deckList, catalog)),
    ];

    expect(exports.map(importSections)).toEqual(Array(3).fill(expected.sections));
  });

  it('exports only plain codes to the simulator', () => {
    expect(exportSimulatorLine(importFile(filePath).deckList, catalog)).toMatch(
      /^([A-Z]{3}-\d{3}-1 ?)+(\(invalid\))?$/,
    );
  });
});

it('suggests the card that a published list misspells', () => {
  const [line] = importFile('tournament/2026-09-26-los-angeles-rq-23.txt').unmatchedLines;

  expect(line.suggestion?.card.name).toBe('Trapping Grounds');
});

it('reads the name of every real card as that card', () => {
  const misreadCards = catalog.cards.filter(({name}) =>
    [name, `1 ${name}`, `1x${name}`, `${name} x1`].some(line => {
      const cards = Object.values(importSections(line)).flatMap(section => Object.entries(section));
      return cards.join() !== `${name},1`;
    }),
  );

  expect(misreadCards).toEqual([]);
});

describe('dialects', () => {
  it.each([
    ['bracket-headers.txt', 'Ahri, Nine-Tailed Fox', 'Ahri, Inquisitive', [39, 12, 3, 8]],
    [
      'inline-headers-3x-1.txt',
      'Ambessa, Matriarch of War',
      'Ambessa, Respected and Feared',
      [39, 12, 3, 0],
    ],
    [
      'piltover-2025-headerless.txt',
      'Viktor, Herald of the Arcane',
      'Viktor, Leader',
      [39, 12, 3, 0],
    ],
    ['piltover-style-1.txt', 'Irelia, Blade Dancer', 'Irelia, Fervent', [39, 12, 3, 10]],
    ['riftbound-gg-placeholder.txt', 'Ornn, Fire Below the Mountain', undefined, [10, 0, 0, 0]],
    [
      'riot-article-text.txt',
      'Kennen, Heart of the Tempest',
      'Kennen, Storm of Shuriken',
      [39, 12, 3, 10],
    ],
    [
      'title-only-legend-kennen-heart-of-the-tempest.txt',
      'Kennen, Heart of the Tempest',
      'Kennen, Storm of Shuriken',
      [39, 12, 3, 10],
    ],
    [
      'topdeck-excerpt.txt',
      'Kennen, Heart of the Tempest',
      'Kennen, Storm of Shuriken',
      [4, 12, 1, 2],
    ],
    ['tts.txt', 'Viktor, Herald of the Arcane', 'Viktor, Leader', [39, 12, 3, 0]],
  ])('reads all of %s', (fileName, legendName, championName, copyCounts) => {
    const {deckList, unmatchedLines} = importFile(`dialects/${fileName}`);
    const {legend, champion, ...sections} = summarizeSections(deckList, catalog);

    expect({
      names: [Object.keys(legend)[0], Object.keys(champion)[0]],
      copyCounts: Object.values(sections).map(section =>
        Object.values(section).reduce((total, qty) => total + qty, 0),
      ),
      unmatchedLines,
    }).toEqual({names: [legendName, championName], copyCounts, unmatchedLines: []});
  });

  it("exports a real simulator line's deck as that same line", () => {
    const line = exportSimulatorLine(importFile('dialects/tts.txt').deckList, catalog);

    expect(line.replace(' (invalid)', '')).toBe(readDeckFile('dialects/tts.txt').trim());
  });
});

describe('faults', () => {
  it('counts copies across printings', () => {
    expect(getErrors('faults/copies-across-printings.txt')).toContain(
      "Kai'Sa, Survivor has 4 copies; the limit is 3",
    );
  });

  it('finds a Legend by its title', () => {
    expect(importSections(readDeckFile('faults/copies-across-printings.txt')).legend).toEqual({
      "Kai'Sa, Daughter of the Void": 1,
    });
  });

  it('exports typographic punctuation as ASCII', () => {
    const {deckList} = importFile('faults/typographic-punctuation.txt');

    expect(exportDeckText(deckList, catalog)).toContain(
      "Legend:\n1 Kai'Sa, Daughter of the Void\n\nChampion:\n1 Kai'Sa, Survivor\n",
    );
  });

  it('reads runes after battlefields', () => {
    expect(importSections(readDeckFile('faults/runes-after-battlefields.txt'))).toMatchObject({
      battlefield: {'Void Gate': 1},
      rune: {'Fury Rune': 7, 'Mind Rune': 5},
    });
  });

  it('keeps main and side copies of one card apart in every export', () => {
    const {deckList} = importFile('faults/same-card-in-main-and-side.txt');
    const expectedSections = {main: {Cleave: 3}, side: {Cleave: 1}};

    expect(importSections(exportDeckText(deckList, catalog))).toMatchObject(expectedSections);
    expect(importSections(unwrapResult(exportDeckCode(deckList, catalog)))).toMatchObject(
      expectedSections,
    );
    expect(exportSimulatorLine(deckList, catalog, {groupsCopies: true})).toBe(
      'OGN-004-3 OGN-004-1 (invalid)',
    );
  });

  it('counts main and side copies toward one limit', () => {
    expect(getErrors('faults/same-card-in-main-and-side.txt')).toContain(
      'Cleave has 4 copies; the limit is 3',
    );
  });

  it('reports no limit for a card without one', () => {
    expect(getErrors('faults/unlimited-copies.txt').join()).not.toContain('Spiderling');
  });

  it('round-trips quantities above 12 through a deck code', () => {
    const code = unwrapResult(
      exportDeckCode(importFile('faults/unlimited-copies.txt').deckList, catalog),
    );

    expect(importSections(code)).toMatchObject({main: {Spiderling: 20}, side: {Spiderling: 4}});
  });
});
