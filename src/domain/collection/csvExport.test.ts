import {buildCard} from '../../../test/fixtures/cards';
import {buildCatalog} from '../cards/catalog';
import {formatCollectionCsv} from './csvExport';

const catalog = buildCatalog([
  buildCard({id: 'ogn-001', name: 'Vexa, Ember Queen', setName: 'Origins'}),
  buildCard({id: 'ogn-002', name: '=1+1'}),
]);

it('writes owned cards in the columns of riftbound.gg', () => {
  expect(formatCollectionCsv(catalog, new Map([['ogn-001', 2]]))).toBe(
    'CardId,Normal,Foil,Name,Set\r\nOGN-001,2,0,"Vexa, Ember Queen",Origins\r\n',
  );
});

it('writes a card that the catalog no longer has', () => {
  expect(formatCollectionCsv(catalog, new Map([['old-005', 1]]))).toContain('OLD-005,1,0,,');
});

it('starts no cell with a formula', () => {
  expect(formatCollectionCsv(catalog, new Map([['ogn-002', 1]]))).toContain(`"'=1+1"`);
});
