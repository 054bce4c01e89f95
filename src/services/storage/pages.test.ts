import fc from 'fast-check';
import {createRange} from '../../domain/common/lists';
import {planPages} from './pages';

const buildRecord = (id: number, length = 10_000) => ({id, text: 'x'.repeat(length)});
// Four of these fill a page.
const RECORDS = createRange(20).map(id => buildRecord(id));
const STORED_PAGES = planPages([], RECORDS).pages;

const getChangedIndexes = (records: unknown[]) => [
  ...planPages(STORED_PAGES, records).changedPages.keys(),
];

it('splits a long collection into pages', () => {
  expect(STORED_PAGES.map(page => page.length)).toEqual([4, 4, 4, 4, 4]);
});

it('writes only the last page for an appended record', () => {
  expect(getChangedIndexes([...RECORDS, buildRecord(20, 10)])).toEqual([4]);
});

it('writes only the page of a deleted record', () => {
  expect(getChangedIndexes(RECORDS.filter(({id}) => id !== 5))).toEqual([1]);
});

it('writes only the page of a record that grew', () => {
  const records = RECORDS.map(record => (record.id === 9 ? buildRecord(9, 30_000) : record));

  expect(getChangedIndexes(records)).toEqual([2]);
});

it('empties the pages that a shorter collection no longer needs', () => {
  const {changedPages} = planPages(STORED_PAGES, []);

  expect([...changedPages.values()]).toEqual(['[]', '[]', '[]', '[]', '[]']);
});

it('stores exactly the records, in order, after any sequence of splices', () => {
  const splice = fc.record({
    start: fc.nat(30),
    deleteCount: fc.nat(12),
    lengths: fc.array(fc.constantFrom(1, 9_000, 45_000, 120_000), {maxLength: 6}),
  });
  fc.assert(
    fc.property(fc.array(splice, {maxLength: 10}), splices => {
      const pageTexts: string[] = [];
      let pages: unknown[][] = [];
      let records: {id: number}[] = [];
      let nextId = 0;
      for (const {start, deleteCount, lengths} of splices) {
        records = [...records];
        records.splice(start, deleteCount, ...lengths.map(length => buildRecord(nextId++, length)));
        const plan = planPages(pages, records);
        plan.changedPages.forEach((text, index) => (pageTexts[index] = text));
        pages = plan.pages;

        const storedRecords = Array.from(pageTexts, text => JSON.parse(text)).flat();
        expect(storedRecords.map(({id}) => id)).toEqual(records.map(({id}) => id));
      }
    }),
    {seed: 1},
  );
});
