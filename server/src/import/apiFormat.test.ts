import {expect, it} from 'vitest';
import {buildApiRecord} from '../../test/builders.js';
import {parseCards} from './cardFile.js';

const LEGEND = {cardTypeIds: ['legend'], name: 'Elder', tagIds: ['dr.vesh']};

function parseRecords(...overrides: object[]) {
  const sets = [{id: 'TST', longName: 'Test Set', cards: overrides.map(buildApiRecord)}];
  return parseCards({data: {version: '1.2.3', sets}}, {});
}

it('maps a unit', () => {
  expect(
    parseRecords({effect: '+1 [S]', stats: {energy: 5, might: 4, power: 'CC '}}),
  ).toMatchObject([
    {
      id: 'tst-001',
      type: 'Unit',
      colors: ['Fury'],
      rarity: 'Common',
      cost: 5,
      might: 4,
      power: 2,
      text: 'Draw 1.\n+1 {might}',
      setName: 'Test Set',
      imageUrl: 'https://map.rgpub.io/public/riftbound/1.2.3/media/en/card.png',
    },
  ]);
});

it('spells a Legend as the Champion with its tag is spelled', () => {
  const champion = {publicCode: 'TST-099/100', superTypeIds: ['champion'], name: 'Dr. Vesh'};

  expect(parseRecords(LEGEND, champion)[0]).toMatchObject({
    name: 'Dr. Vesh, Elder',
    championTag: 'drvesh',
  });
});

it('capitalizes the tag of a Legend without a Champion', () => {
  expect(parseRecords({...LEGEND, tagIds: ['orsa']})).toMatchObject([{name: 'Orsa, Elder'}]);
});

it('refuses a card without a card image', () => {
  expect(() => parseRecords({media: []})).toThrow('Card tst-001: field imageUrl: missing');
});
