import {applyOwnedCounts} from './owned';

const OLD_TIME = '2027-01-01T00:00:00.000Z';
const NEW_TIME = '2027-01-02T00:00:00.000Z';
const owned = [{cardId: 'ogn-001', count: 2, updatedAt: OLD_TIME}];

it('timestamps only the changed card', () => {
  expect(applyOwnedCounts(owned, new Map([['ogn-002', 1]]), NEW_TIME)).toEqual([
    {cardId: 'ogn-001', count: 2, updatedAt: OLD_TIME},
    {cardId: 'ogn-002', count: 1, updatedAt: NEW_TIME},
  ]);
});

it('stops a count at 99', () => {
  expect(applyOwnedCounts(owned, new Map([['ogn-001', 100]]), NEW_TIME)).toMatchObject([
    {count: 99},
  ]);
});

it.each([0, -1])('removes the record at a count of %i', count => {
  expect(applyOwnedCounts(owned, new Map([['ogn-001', count]]), NEW_TIME)).toEqual([]);
});
