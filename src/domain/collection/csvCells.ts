import {type Catalog, findCardByName} from '../cards/catalog';
import {getNameKey} from '../common/text';
import type {CardCells} from './cardMatcher';
import type {CsvColumns, CsvLayout} from './csvColumns';
import {parseCode} from './printing';

// A spreadsheet may write 2 as "2.0" or "2,00". "2.000" is ambiguous, and does not match.
const QUANTITY = /^[x×+']?\s*(\d{1,6})(?:[.,]0{1,2})?\s*[x×]?$/i;
const SCIENTIFIC_QUANTITY = /^\d(?:[.,]\d+)?E\+0\d$/i;
const EMPTY_QUANTITY = /^[-–—]?$/;
// Longer than any card name. It bounds the time that the patterns spend on one cell.
export const MAX_CELL_LENGTH = 200;
// A quoted cell keeps its quotation marks when a space follows the delimiter.
const OUTER_QUOTES = /^"|"$/g;

export function parseQuantity(cell: string): number {
  if (SCIENTIFIC_QUANTITY.test(cell)) {
    const quantity = Number(cell.replace(',', '.'));
    return Number.isInteger(quantity) ? quantity : NaN;
  }
  return EMPTY_QUANTITY.test(cell) ? 0 : Number(QUANTITY.exec(cell.normalize('NFKC'))?.[1]);
}

export function getCell(cells: string[], columnIndex: number): string {
  return cells[columnIndex]?.trim().slice(0, MAX_CELL_LENGTH).replace(OUTER_QUOTES, '') ?? '';
}

export function getCardCells(cells: string[], columns: CsvColumns): CardCells {
  const codes = columns.codes.map(index => getCell(cells, index));
  return {
    code: (codes.length > 1 ? codes.find(parseCode) : undefined) ?? codes[0] ?? '',
    name: getCell(cells, columns.name),
    set: getCell(cells, columns.set),
    number: getCell(cells, columns.number),
  };
}

/** Rejoins a name that was typed without quotation marks, and so split at its comma. */
export function joinSplitName(
  cells: string[],
  {columns, headerCells}: CsvLayout,
  catalog: Catalog,
): string[] {
  const nameIndex = columns.name;
  if (nameIndex === -1 || cells.length <= headerCells.length) {
    return cells;
  }
  const [shortName, title] = [getCell(cells, nameIndex), getCell(cells, nameIndex + 1)];
  const name = `${shortName}, ${title}`;
  return getNameKey(title) !== '' && findCardByName(catalog, name)
    ? [...cells.slice(0, nameIndex), name, ...cells.slice(nameIndex + 2)]
    : cells;
}
