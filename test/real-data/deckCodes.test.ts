import {readFileSync} from 'node:fs';
import {summarizeSections} from '../../dev/inspectImport/inspectDeck';
import {decodeDeckCode} from '../../src/domain/decks/formats/deckCode/decodeDeckCode';
import {encodeDeckCode} from '../../src/domain/decks/formats/deckCode/encodeDeckCode';
import {parseCardReference} from '../../src/domain/decks/formats/deckCode/layout';
import {exportDeckCode} from '../../src/domain/decks/formats/exportDeck';
import {importDeck} from '../../src/domain/decks/formats/importDeck';
import {unwrapResult} from '../fixtures/result';
import {getRealDataPath, loadRealCatalog} from './realCatalog';

interface VectorDeck {
  mainDeck: {cardCode: string; count: number}[];
  sideboard: {cardCode: string; count: number}[];
  chosenChampion?: string;
  additionalLegends?: string[];
}

interface Vector {
  name: string;
  code: string;
  input: VectorDeck;
  decoded: VectorDeck;
}

const readJson = (fileName: string) =>
  JSON.parse(readFileSync(getRealDataPath('decks', 'dialects', fileName), 'utf8'));

function buildContent({mainDeck, sideboard, chosenChampion, additionalLegends = []}: VectorDeck) {
  const [main, side] = [mainDeck, sideboard].map(section =>
    section.map(({cardCode, count}) => ({reference: parseCardReference(cardCode)!, qty: count})),
  );
  return {
    main,
    side,
    champion: chosenChampion ? parseCardReference(chosenChampion) : null,
    extraLegends: additionalLegends.map(parseCardReference),
  };
}

const catalog = loadRealCatalog();
const writableVectors: Vector[] = readJson('deck-code-golden.json');
const version6Vectors: Vector[] = readJson('deck-code-golden-v6.json');
const realCodes: {code: string; sections: object}[] = readJson('real-deck-codes.json');

it.each([...writableVectors, ...version6Vectors])('decodes the vector $name', ({code, decoded}) => {
  expect(unwrapResult(decodeDeckCode(code))).toEqual(buildContent(decoded));
});

it.each(writableVectors)('encodes the vector $name', ({code, input}) => {
  expect(encodeDeckCode(buildContent(input))).toBe(code);
});

describe.each(realCodes)('real code %#', ({code, sections}) => {
  it('has the expected sections', () => {
    expect(summarizeSections(unwrapResult(importDeck(code, catalog)).deckList, catalog)).toEqual(
      sections,
    );
  });

  it('exports as the same code', () => {
    const {deckList} = unwrapResult(importDeck(code, catalog));

    expect(unwrapResult(exportDeckCode(deckList, catalog))).toBe(code);
  });
});
