import {readFileSync} from 'node:fs';
import {formatCollectionCsv} from '../../src/domain/collection/csvExport';
import {parseCollectionCsv} from '../../src/domain/collection/csvImport';
import {decodeText} from '../../src/domain/common/decodeText';
import {sumBy} from '../../src/domain/common/lists';
import {unwrapResult} from '../fixtures/result';
import {getRealDataPath, loadRealCatalog} from './realCatalog';

const catalog = loadRealCatalog();

async function importText(text: string) {
  return unwrapResult(await parseCollectionCsv(text, catalog));
}

function importFile(fileName: string) {
  return importText(decodeText(readFileSync(getRealDataPath('collections', fileName))));
}

describe.each([
  ['piltover-archive.csv', 952, 0],
  ['riftbound-gg-1.csv', 1307, 0],
  ['tcgplayer-app-1.csv', 631, 2],
  ['cardnexus-2026-09.csv', 614, 15],
  ['synthetic-openrift.csv', 4, 0],
  ['synthetic-riftcore.csv', 5, 0],
  ['synthetic-riftmana.csv', 7, 0],
])('%s', (fileName, expectedCopyCount, expectedTokenCount) => {
  it('counts every copy of a card', async () => {
    const {counts} = await importFile(fileName);

    expect(sumBy([...counts.values()], count => count)).toBe(expectedCopyCount);
  });

  it('skips only tokens', async () => {
    const {unmatchedRows} = await importFile(fileName);

    expect(unmatchedRows.filter(row => row.reason !== 'token')).toEqual([]);
    expect(sumBy(unmatchedRows, row => row.qty)).toBe(expectedTokenCount);
  });
});

it('imports its own export of every printing unchanged', async () => {
  const counts = new Map(catalog.cards.map((card, index) => [card.id, 1 + (index % 99)]));

  const collectionImport = await importText(formatCollectionCsv(catalog, counts));

  expect(collectionImport).toEqual({counts, substitutedRows: [], unmatchedRows: []});
});
