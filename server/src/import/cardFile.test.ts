import {describe, expect, it} from 'vitest';
import {buildCard, buildCards, buildGalleryRecord} from '../../test/builders.js';
import {writeTemporaryFile} from '../../test/processes.js';
import {parseCards, readCardFile} from './cardFile.js';

describe('a card list', () => {
  it('needs only the required fields', () => {
    const record = {...buildCard(), cost: undefined, championTag: undefined};

    expect(parseCards([record], {})).toEqual([
      buildCard({cost: null, isBanned: false, copyLimit: 3}),
    ]);
  });

  it('keeps an unlimited copyLimit', () => {
    expect(parseCards([buildCard({copyLimit: null})], {})).toMatchObject([{copyLimit: null}]);
  });

  it('gets plain spaces and apostrophes in names', () => {
    expect(parseCards([buildCard({name: 'Reaver’s\u00a0Row'})], {})).toMatchObject([
      {name: "Reaver's Row"},
    ]);
  });

  it('is sorted by id', () => {
    const cards = parseCards([buildCard({id: 'tst-002'}), buildCard({id: 'tst-001'})], {});

    expect(cards.map(card => card.id)).toEqual(['tst-001', 'tst-002']);
  });

  it.each([
    ['type', 'Creature'],
    ['cost', '2'],
    ['name', ' '],
    ['colors', 'Fury'],
    ['setCode', 'tst'],
    ['imageUrl', '/images/tst-001.webp'],
  ])('is refused with %s %j', (field, value) => {
    expect(() => parseCards([buildCard({[field]: value})], {})).toThrow(
      `Card tst-001: field ${field}: `,
    );
  });

  it('is refused with a repeated id', () => {
    expect(() => parseCards([buildCard(), buildCard()], {})).toThrow(
      'Card tst-001: field id: occurs more than once',
    );
  });

  it('names a record without an id by its position', () => {
    expect(() => parseCards([buildCard(), null], {})).toThrow(/^Record 2: /);
  });

  it('reports 20 problems and counts the rest', () => {
    const records = buildCards(25).map(card => ({...card, rarity: 'Mythic'}));

    expect(() => parseCards(records, {})).toThrow(/Card tst-119: .*\nand 5 more problems$/);
  });
});

describe('a correction', () => {
  const fileWithoutType = {data: [buildGalleryRecord({types: []})]};

  it('is required for a record without a type', () => {
    expect(() => parseCards(fileWithoutType, {})).toThrow('Card tst-001: field type: missing');
  });

  it('supplies a missing field', () => {
    expect(parseCards(fileWithoutType, {'tst-001': {type: 'Gear'}})).toMatchObject([
      {type: 'Gear'},
    ]);
  });

  it('replaces only its own fields', () => {
    expect(parseCards([buildCard()], {'tst-001': {cost: 4}})).toMatchObject([buildCard({cost: 4})]);
  });
});

describe('a file', () => {
  const json = JSON.stringify([buildCard({name: 'Fée'})]);

  it.each(['utf8', 'utf16le'] as const)('is read in %s with a byte order mark', async encoding => {
    const filePath = writeTemporaryFile('cards.json', Buffer.from(`\ufeff${json}`, encoding));

    expect((await readCardFile(filePath)).cards).toMatchObject([{name: 'Fée'}]);
  });

  it.each([
    ['in Latin-1', Buffer.from(json, 'latin1')],
    ['truncated', json.slice(0, 50)],
    ['empty', ''],
  ])('is refused when %s', async (_name, content) => {
    await expect(readCardFile(writeTemporaryFile('cards.json', content))).rejects.toThrow(
      /^Cannot read .*cards\.json as UTF-8 JSON/,
    );
  });

  it.each([null, {status: {message: 'Forbidden'}}])('is refused with the content %j', content => {
    expect(() => parseCards(content, {})).toThrow('Unknown card file format');
  });
});
