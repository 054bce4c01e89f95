import Papa from 'papaparse';
import type {Result} from '../common/result';
import {getNameKey} from '../common/text';

/** Column indexes. An absent column is -1. */
export interface CsvColumns {
  /** Every column that can hold a code, because "ID" can also be a row number. */
  codes: number[];
  name: number;
  set: number;
  number: number;
  game: number;
  /** A "Foil" column that is read as yes or no, because the file has no "Normal" column. */
  foilFlag: number;
  /** A row's quantity is the sum of these columns. */
  quantities: number[];
}

export interface CsvLayout {
  delimiter: string;
  headerCells: string[];
  /** The index in the text at which the header row starts. */
  headerOffset: number;
  headerLineNumber: number;
  columns: CsvColumns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_OFFSET = 8192;

// Header names as `getNameKey` folds them, in order of preference.
const CODE_HEADERS = ['cardid', 'variantnumber', 'cardcode', 'code', 'id', 'cardnumber'];
const NAME_HEADERS = ['cardname', 'productname', 'name', 'card'];
const SET_HEADERS = ['setprefix', 'setcode', 'set', 'setname', 'expansion'];
const NUMBER_HEADERS = ['cardnumber', 'collectornumber', 'printnumber', 'number', 'no'];
const GAME_HEADERS = ['game', 'productline'];
const TOTAL_HEADERS = ['totalqtyowned', 'totalquantity', 'totalqty'];
const QUANTITY_HEADERS = ['quantity', 'qty', 'count', 'copies', 'owned', 'amount', 'have'];
const NORMAL_FINISHES = ['normal', 'nonfoil', 'regular'];
const NORMAL_HEADERS = [
  ...[...NORMAL_FINISHES, 'standard'].flatMap(getFinishHeaders),
  ...NORMAL_FINISHES,
];
const FOIL_HEADERS = getFinishHeaders('foil');

/** "Foil Qty", "Count (foil)", "Foils" and the like. */
function getFinishHeaders(finish: string): string[] {
  return [...QUANTITY_HEADERS.flatMap(name => [finish + name, name + finish]), `${finish}s`];
}

function findColumn(headers: string[], names: string[]): number {
  return names.map(name => headers.indexOf(name)).find(index => index !== -1) ?? -1;
}

function getQuantityHeaders(headers: string[]): string[][] {
  if (findColumn(headers, NORMAL_HEADERS) !== -1) {
    return [NORMAL_HEADERS, [...FOIL_HEADERS, 'foil'], ['provinggroundsqty']];
  }
  if (findColumn(headers, [...TOTAL_HEADERS, 'addtoquantity']) !== -1) {
    return [TOTAL_HEADERS, ['addtoquantity']];
  }
  // A foil quantity alone means that the other quantity has an unknown header.
  return findColumn(headers, QUANTITY_HEADERS) === -1 ? [] : [QUANTITY_HEADERS, FOIL_HEADERS];
}

function findColumns(headerCells: string[]): CsvColumns {
  const headers = headerCells.map(getNameKey);
  const quantities = getQuantityHeaders(headers)
    .map(names => findColumn(headers, names))
    .filter(index => index !== -1);
  const foilIndex = headers.indexOf('foil');
  return {
    codes: CODE_HEADERS.map(name => headers.indexOf(name)).filter(index => index !== -1),
    name: findColumn(headers, NAME_HEADERS),
    set: findColumn(headers, SET_HEADERS),
    number: findColumn(headers, NUMBER_HEADERS),
    game: findColumn(headers, GAME_HEADERS),
    foilFlag:
      quantities.length > 1 || TOTAL_HEADERS.includes(headers[quantities[0]]) ? -1 : foilIndex,
    quantities,
  };
}

function hasCardColumn({codes, name, set, number}: CsvColumns): boolean {
  return codes.length > 0 || name !== -1 || (set !== -1 && number !== -1);
}

function hasQuantityColumn(columns: CsvColumns): boolean {
  return columns.quantities.length > 0;
}

/** Each leading line under each delimiter, because a title can precede the header row. */
function* generateLayouts(text: string): Generator<CsvLayout> {
  let headerOffset = 0;
  for (const [lineIndex, line] of text.slice(0, MAX_HEADER_OFFSET).split('\n').entries()) {
    for (const delimiter of DELIMITERS) {
      const [headerCells = []] = Papa.parse<string[]>(line, {delimiter}).data;
      const columns = findColumns(headerCells);
      yield {delimiter, headerCells, headerOffset, headerLineNumber: lineIndex + 1, columns};
    }
    headerOffset += line.length + 1;
  }
}

/** Finds the header row of `text`, whose line breaks are "\n". */
export function findCsvLayout(text: string): Result<CsvLayout> {
  let missingColumns = 'a "Card ID" or "Name" column and a "Quantity" column';
  for (const layout of generateLayouts(text)) {
    if (hasCardColumn(layout.columns) && hasQuantityColumn(layout.columns)) {
      return {ok: true, value: layout};
    }
    if (hasCardColumn(layout.columns)) {
      missingColumns = 'a "Quantity" column';
    } else if (hasQuantityColumn(layout.columns)) {
      missingColumns = 'a "Card ID" or "Name" column';
    }
  }
  return {ok: false, message: `This is not a collection CSV file. It needs ${missingColumns}.`};
}
