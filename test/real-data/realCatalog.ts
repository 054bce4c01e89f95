import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Card} from '../../src/domain/cards/card';
import {buildCatalog, type Catalog} from '../../src/domain/cards/catalog';

export function getRealDataPath(...segments: string[]): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REAL_DATA_DIRECTORY must name the directory of the real data');
  }
  return path.resolve(directory, ...segments);
}

function readJson(fileName: string) {
  return JSON.parse(readFileSync(getRealDataPath('cards', fileName), 'utf8'));
}

export function loadRealCatalog(): Catalog {
  const records: {set: {value: {id: string; label: string}}}[] = readJson('riot-gallery.json').data;
  const setNames = new Map(records.map(({set}) => [set.value.id, set.value.label]));
  const cards: Card[] = readJson('expected.json');
  return buildCatalog(
    cards.map(card => ({...card, text: '', imageUrl: '', setName: setNames.get(card.setCode)})),
  );
}
