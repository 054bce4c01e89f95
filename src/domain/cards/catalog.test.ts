import {buildCard} from '../../../test/fixtures/cards';
import {buildCatalog, findCardByName, getBasePrinting} from './catalog';

it('orders cards by set release and then by collector number', () => {
  const ids = ['abc-001', 'rad-001', 'sfd-10', 'sfd-9', 'ogn-007a', 'ogn-007'];

  const catalog = buildCatalog(ids.map(id => buildCard({id})));

  expect(catalog.cards.map(card => card.id)).toEqual([...ids].reverse());
});

it('takes the lowest plain number in the earliest set as the base printing', () => {
  const cards = ['sfd-001', 'ogn-007a', 'ogn-200', 'ogn-100'].map(id => buildCard({id}));

  expect(getBasePrinting(buildCatalog(cards), cards[0]).id).toBe('ogn-100');
});

it('finds a name without regard to case and punctuation', () => {
  const catalog = buildCatalog([buildCard({id: 'ogn-039', name: "Kai'Sa, Survivor"})]);

  expect(findCardByName(catalog, 'KAI’SA - survivor')?.id).toBe('ogn-039');
});
