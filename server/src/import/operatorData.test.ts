import {expect, it} from 'vitest';
import {readBans, readCorrections} from './operatorData.js';

it('merges the corrections of a card that is in several entries', async () => {
  expect((await readCorrections())['rad-009']).toEqual({colors: ['Fury'], type: 'Unit'});
});

it('gives each banned name the date that it is listed under', async () => {
  expect(await readBans()).toContainEqual({name: 'Called Shot', effectiveDate: '2026-03-31'});
});
