import {buildCard} from '../../../test/fixtures/cards';
import {buildCatalog} from '../cards/catalog';
import {parseCollectionCsv} from './csvImport';

const catalog = buildCatalog([
  buildCard({id: 'ogn-007', name: 'Fury Rune', setName: 'Origins'}),
  buildCard({id: 'ogn-007a', name: 'Fury Rune'}),
  buildCard({id: 'ogn-013', name: "Kai'Sa, Survivor"}),
  buildCard({id: 'ogn-299s', name: 'Vexa, Ember Queen', type: 'Legend', collectorNo: '299*'}),
  buildCard({id: 'ogs-007', name: 'Flash', setName: 'Proving Grounds'}),
  buildCard({id: 'unl-013', name: 'Lotus Trap', setName: 'Unleashed'}),
  buildCard({id: 'unl-200', name: "Kai'Sa, Survivor"}),
]);

function parseLines(...lines) {
  return parseCollectionCsv(lines.join('\n'), catalog);
}

async function getCounts(...lines) {
  return Object.fromEntries((await parseLines(...lines)).value.counts);
}

describe('finding a card', () => {
  it.each([
    ['OGN-007A', 'ogn-007a'],
    ['ogn 7', 'ogn-007'],
    ['OGN-013/298', 'ogn-013'],
    ['OGN-007a-Foil', 'ogn-007a'],
    ['OGN-299S', 'ogn-299s'],
    ['OGN-299*', 'ogn-299s'],
  ])('reads the code %s', async (code, expectedId) => {
    expect(await getCounts('Card ID,Quantity', `${code},2`)).toEqual({[expectedId]: 2});
  });

  it.each([
    ['Unleashed,013/219', 'unl-013'],
    ['Origins - Main Set,13', 'ogn-013'],
    ['ogn,007a/298', 'ogn-007a'],
    ['Origins - Proving Grounds,7', 'ogs-007'],
    ['Riftbound: Origins,13.0', 'ogn-013'],
  ])('reads the set and number %s', async (cells, expectedId) => {
    expect(await getCounts('Set,Number,Qty', `${cells},1`)).toEqual({[expectedId]: 1});
  });

  it('reads a name without regard to punctuation or a suffix', async () => {
    expect(await getCounts('Name,Qty', 'Kai’Sa - Survivor (Foil),1')).toEqual({'ogn-013': 1});
  });

  it('takes the printing of a name from its set', async () => {
    expect(await getCounts('Name,Set,Qty', 'KaiSa Survivor,Unleashed,1')).toEqual({'unl-200': 1});
  });

  it.each([
    ['a code under "Card"', 'Card,Qty', 'OGN-007a,1', 'ogn-007a'],
    ['a code under "Card Number"', 'Card Number,Qty', 'OGN-007a,1', 'ogn-007a'],
    ['a code beside a numeric ID', 'Card ID,Code,Qty', '5,OGN-007a,1', 'ogn-007a'],
    ['a name and number without a set', 'Name,Number,Qty', 'Fury Rune,007a,1', 'ogn-007a'],
    ['the title of a Legend', 'Name,Qty', 'Ember Queen,1', 'ogn-299s'],
  ])('reads %s', async (_description, header, row, expectedId) => {
    expect(await getCounts(header, row)).toEqual({[expectedId]: 1});
  });

  it('reports a name that contradicts the code', async () => {
    const {value} = await parseLines('Code,Name,Qty', 'UNL-013,Fury Rune,1');

    expect(value.substitutedRows).toMatchObject([{lineNumber: 2, reason: 'nameMismatch'}]);
  });

  it('prefers the code to the name', async () => {
    expect(await getCounts('Code,Name,Qty', 'UNL-013,Fury Rune,1')).toEqual({'unl-013': 1});
  });

  it.each([
    ['UNL-200-P,', 'ogn-013'],
    ['OGN-013b,', 'ogn-013'],
    [',Fury Rune (Alternate Art)', 'ogn-007'],
    ['SFD-R01,Fury Rune', 'ogn-007'],
  ])('reports that %s counts toward the base printing', async (cells, expectedId) => {
    const {value} = await parseLines('Code,Name,Qty', `${cells},2`);

    expect(value.counts).toEqual(new Map([[expectedId, 2]]));
    expect(value.substitutedRows).toMatchObject([{lineNumber: 2, card: {id: expectedId}}]);
  });
});

describe('quantities', () => {
  it.each([
    ['CardId,Normal,Foil', 'OGN-007,2,1', 3],
    ['Card ID,Standard Qty,Foil Qty,Proving Grounds Qty', 'OGN-007,2,1,1', 4],
    ['Variant Number,Foil,Quantity', 'OGN-007,1,2', 2],
    ['Code,Total Quantity,Add to Quantity', 'OGN-007,,2', 2],
    ['Code,Non-Foil,Foils', 'OGN-007,2,1', 3],
    ['Code,Normal Count,Foil Count', 'OGN-007,2,1', 3],
    ['Code,Qty,Qty (foil)', 'OGN-007,2,1', 3],
    ['Code,Normal,Foil,Total Quantity', 'OGN-007,2,1,3', 3],
  ])('sums the right columns of %s', async (header, row, expectedCount) => {
    expect(await getCounts(header, row)).toEqual({'ogn-007': expectedCount});
  });

  it('adds repeated rows up', async () => {
    expect(await getCounts('Code,Qty', 'OGN-007,60', 'OGN-007,50')).toEqual({'ogn-007': 110});
  });

  it.each(['2.0', '2,00', ' 2 ', '２', '2x', '2E+00', '2,00E+00'])(
    'reads "%s" as 2',
    async cell => {
      expect(await getCounts('Code;Qty', `OGN-007;${cell}`)).toEqual({'ogn-007': 2});
    },
  );

  it.each(['-1', '1.5', '2.000', '1.5E+00', 'many'])('reports the quantity "%s"', async cell => {
    const {value} = await parseLines('Code;Qty', `OGN-007;${cell}`);

    expect(value.unmatchedRows).toMatchObject([{lineNumber: 2, reason: 'invalidQuantity'}]);
  });
});

describe('unmatched rows', () => {
  it.each([
    ['Unleashed,T03 // T04,Brush // Buff,', 'token'],
    ['Origins,272/298,Recruit (NX),', 'token'],
    ['Origins,500,No Such Card,', 'unknownCard'],
    ['Origins,7,Lotus Trap,', 'numberMismatch'],
    ['Alpha,1,Lotus Trap,Magic', 'otherGame'],
  ])('reports %s as %s', async (cells, reason) => {
    const {value} = await parseLines('Set,Number,Name,Game,Qty', `${cells},3`);

    expect(value.unmatchedRows).toMatchObject([{rowText: `${cells},3`, qty: 3, reason}]);
  });

  it('counts title lines and line breaks in cells toward the line number', async () => {
    const {value} = await parseLines('My cards', 'Code,Qty,Notes', 'OGN-007,1,"a\nb"', 'X,1,');

    expect(value.unmatchedRows).toMatchObject([{lineNumber: 5}]);
  });
});

describe('a file as a spreadsheet saves it', () => {
  it.each([
    ['semicolons', "Name;Qty\nKai'Sa, Survivor;2"],
    ['an unquoted comma in a name', "Name,Qty\nKai'Sa, Survivor,2"],
    ['a space before quoted cells', 'Qty, Name\n2, "KaiSa, Survivor"'],
    ['tabs', 'Code\tQty\nOGN-013\t2'],
    ['a BOM', '\uFEFF"Code",Qty\nOGN-013,2'],
    ['CRLF', 'Code,Qty\r\nOGN-013,"2"\r\n'],
    ['CR', 'Code,Qty\rOGN-013,2\r'],
    ['a title', 'Cards, "mine;;\nsep=;\n\nCode;Qty\nOGN-013;2'],
    ['empty rows', ',\nCode,Qty\n\n,\nOGN-013,2\n,\n'],
    ['upper case', ' CARD_ID , QUANTITY \nOGN-013,2'],
    ['a total row', 'Code,Qty\nOGN-013,2\nTotal,2'],
    ['a repeated header', 'Code,Qty\nOGN-013,1\nCode,Qty\nOGN-013,1'],
  ])('reads %s', async (_description, text) => {
    const {value} = await parseLines(text);

    expect(value).toEqual({
      counts: new Map([['ogn-013', 2]]),
      substitutedRows: [],
      unmatchedRows: [],
    });
  });
});

describe('a file that is refused', () => {
  it.each([
    ['Name,Price\nFury Rune,1', 'It needs a "Quantity" column.'],
    ['Name,Stock,Foil Qty\nFury Rune,3,1', 'It needs a "Quantity" column.'],
    ['Name,Qty,Foil\nFury Rune,3,2', 'Line 2 has a count under "Foil".'],
    ['Item,Quantity\nApples,1', 'It needs a "Card ID" or "Name" column.'],
    ['', 'It needs a "Card ID" or "Name" column and a "Quantity" column.'],
    ['Code,Qty\nOGN-007,0', 'This file lists no cards with a quantity.'],
    ['Code,Qty\nOGN-007,1\n"OGN-013,1\nOGN-007,1', 'Line 3 has a quotation mark'],
  ])('names the cause for %j', async (text, expectedMessage) => {
    expect(await parseLines(text)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describe('a long file', () => {
  const text = 'Code,Qty,Notes\n' + '"OGN-007",1,"a, ""b""\nc" \n'.repeat(30_000);

  it('counts the rows that span two chunks', async () => {
    expect(await getCounts(text)).toEqual({'ogn-007': 30_000});
  });

  it('reports rising progress up to 1', async () => {
    const fractions = [];

    await parseCollectionCsv(text, catalog, async fraction => fractions.push(fraction));

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });
});
