import {readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, it} from 'vitest';
import {applyBans} from '../../src/cards/bans.js';
import {serializeCatalog} from '../../src/cards/serializedCatalog.js';
import {readCardFile} from '../../src/import/cardFile.js';
import {resolveUserPath} from '../../src/paths.js';

// The date of the ban list that expected.json reflects.
const BAN_LIST_DATE = '2027-01-11';

const {REAL_DATA_DIRECTORY} = process.env;
if (!REAL_DATA_DIRECTORY) {
  throw new Error('REAL_DATA_DIRECTORY must name a directory that contains cards/expected.json');
}
const cardDirectory = path.join(resolveUserPath(REAL_DATA_DIRECTORY), 'cards');

async function readCards(fileName: string) {
  const {cards, bans} = await readCardFile(path.join(cardDirectory, fileName));
  return applyBans(cards, bans, BAN_LIST_DATE);
}

const expectedCards = JSON.parse(readFileSync(path.join(cardDirectory, 'expected.json'), 'utf8'));
const galleryCards = await readCards('riot-gallery.json');
const apiCards = await readCards('riot-api-sample.json');

describe('the gallery file', () => {
  it('matches expected.json in every field of all 1,394 cards', () => {
    expect(galleryCards).toHaveLength(1394);
    expect(galleryCards).toMatchObject(expectedCards);
  });

  it('leaves no HTML or symbol token in any text', () => {
    expect(galleryCards.filter(card => /<\/?\w|&#?\w+;|rb_|NO TEXT/.test(card.text))).toEqual([]);
  });

  it.each(['gzip', 'br'] as const)('takes at most 150 KB in %s', async encoding => {
    const body = await serializeCatalog(galleryCards, new Date()).getBody(encoding);

    expect(body.length).toBeLessThanOrEqual(150_000);
  });
});

describe('the API sample', () => {
  it('gives the same 34 cards as the gallery file', () => {
    const apiIds = new Set(apiCards.map(card => card.id));

    expect(apiCards).toHaveLength(34);
    expect(apiCards).toMatchObject(expectedCards.filter(({id}) => apiIds.has(id)));
  });

  it('leaves no symbol code in any text', () => {
    expect(apiCards.filter(card => /\[([A-Z]|\d+|NO TEXT)\]/.test(card.text))).toEqual([]);
  });
});
