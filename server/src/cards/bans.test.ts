import {expect, it} from 'vitest';
import {buildCard} from '../../test/builders.js';
import {applyBans, findUnmatchedBans} from './bans.js';

const BAN = {name: "Reaver's Row", effectiveDate: '2026-03-31'};

it('bans every printing of the name and no other card', () => {
  const cards = [BAN.name, 'Skyfire', BAN.name].map(name => buildCard({name, isBanned: false}));

  const result = applyBans(cards, [BAN], '2027-01-01');

  expect(result.map(card => card.isBanned)).toEqual([true, false, true]);
});

it('matches a name with another case and apostrophe', () => {
  const [card] = applyBans([buildCard({name: 'REAVER’S ROW'})], [BAN], '2027-01-01');

  expect(card.isBanned).toBe(true);
});

it('finds a ban that matches no card', () => {
  const misspelledBan = {...BAN, name: 'Reever Row'};

  expect(findUnmatchedBans([buildCard({name: BAN.name})], [BAN, misspelledBan])).toEqual([
    misspelledBan,
  ]);
});
