import {expect, it} from 'vitest';
import {buildGalleryRecord} from '../../test/builders.js';
import {parseCards} from './cardFile.js';

const CHAMPION = {publicCode: 'TST-099/100', superTypes: ['champion'], name: "Or'Sa "};

function parseRecords(...overrides: Parameters<typeof buildGalleryRecord>[0][]) {
  return parseCards({data: overrides.map(record => buildGalleryRecord(record))}, {});
}

it('maps every field of a unit', () => {
  const effect = {richText: {body: '<p>[Tank]</p>'}};

  expect(
    parseRecords({effect, might: {value: {id: 4}}, power: {value: {id: 1}}, tags: ['Dragon']}),
  ).toEqual([
    {
      id: 'tst-001',
      name: 'Cinder Whelp',
      type: 'Unit',
      colors: ['Fury'],
      rarity: 'Common',
      cost: 2,
      text: 'Draw 1.\n[Tank]',
      setCode: 'TST',
      collectorNo: '001',
      imageUrl: 'https://images.example.com/1.png?accountingTag=RB&fm=webp&q=85',
      thumbnailUrl: 'https://images.example.com/1.png?accountingTag=RB&w=372&fm=webp&q=75',
      championTag: null,
      isSignature: false,
      setName: 'Test Set',
      might: 4,
      power: 1,
      tags: ['Dragon'],
      artist: 'Example Studio',
      isBanned: false,
      copyLimit: 3,
    },
  ]);
});

it.each([
  ['TST-007a/100', 'tst-007a', '007a'],
  ['TST-299*/100', 'tst-299s', '299*'],
  ['TST-R01', 'tst-r01', 'R01'],
  ['TST-SP3/006', 'tst-sp3', 'SP3'],
])('reads the code %s', (publicCode, id, collectorNo) => {
  expect(parseRecords({publicCode})).toMatchObject([{id, collectorNo}]);
});

it('takes the tag of a Champion from its name, not its tags', () => {
  expect(parseRecords({...CHAMPION, subtitle: 'Last Wyrm', tags: ['Vesh']})).toMatchObject([
    {type: 'Champion', name: "Or'Sa, Last Wyrm", championTag: 'orsa'},
  ]);
});

it('names a Legend after the tag that is a Champion', () => {
  const [legend] = parseRecords(
    {types: ['legend'], name: 'Elder', tags: ['Dragon', "Or'Sa"]},
    CHAMPION,
  );

  expect(legend).toMatchObject({name: "Or'Sa, Elder", championTag: 'orsa'});
});

it('keeps a Legend with the supertype champion a Legend', () => {
  expect(parseRecords({types: ['legend'], superTypes: ['champion'], tags: ['Vesh']})).toMatchObject(
    [{type: 'Legend'}],
  );
});

it('links a Signature card to its only tag', () => {
  expect(parseRecords({superTypes: ['signature'], tags: ['Dr. Vesh']})).toMatchObject([
    {isSignature: true, championTag: 'drvesh'},
  ]);
});

it('refuses a Legend whose champion is ambiguous', () => {
  expect(() => parseRecords({types: ['legend'], tags: ['Dragon', 'Vesh']})).toThrow(
    'Card tst-001: field championTag: missing',
  );
});

it('ignores the subtitle of a card that is not a Champion', () => {
  expect(parseRecords({subtitle: 'Starter'})).toMatchObject([{name: 'Cinder Whelp'}]);
});

it('gives a colorless card no colors', () => {
  expect(parseRecords({colors: ['Colorless']})).toMatchObject([{colors: []}]);
});

it('omits tokens', () => {
  expect(parseRecords({types: [], superTypes: ['token']})).toEqual([]);
});

it('refuses an unknown symbol', () => {
  expect(() => parseRecords({html: '<p>:rb_shield:</p>'})).toThrow(
    'Card tst-001: field text: Contains an unknown :rb_…: symbol',
  );
});

it('names the record and the field of a malformed value', () => {
  expect(() => parseRecords({energy: {value: {id: 'X'}}})).toThrow(
    /^Card TST-001\/100: field energy\.value\.id: .*found "X"/,
  );
});

it('refuses one page of a longer response', () => {
  expect(() => parseCards({data: [], metadata: {totalPages: 2}}, {})).toThrow(
    'one page of several',
  );
});
