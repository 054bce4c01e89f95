import type {Card} from '../cards/card';
import type {Catalog} from '../cards/catalog';
import {sumBy} from '../common/lists';
import type {Result} from '../common/result';
import {type CardMatch, createCardMatcher} from './cardMatcher';
import {getCardCells, getCell, joinSplitName, MAX_CELL_LENGTH, parseQuantity} from './csvCells';
import {type CsvColumns, findCsvLayout} from './csvColumns';
import {type ChunkListener, type CsvRow, readCsvRows} from './csvRows';
import type {OwnedCounts} from './owned';

interface ImportRow {
  lineNumber: number;
  rowText: string;
  /** The row's card name, or else its code. */
  label: string;
  /** 0 when the quantity is not a whole number. */
  qty: number;
}

export interface UnmatchedRow extends ImportRow {
  reason: 'token' | 'unknownCard' | 'numberMismatch' | 'otherGame' | 'invalidQuantity';
}

export interface SubstitutedRow extends ImportRow {
  reason: 'basePrinting' | 'nameMismatch';
  card: Card;
}

export interface CollectionImport {
  /** The file's totals, which can exceed MAX_OWNED_COUNT. */
  counts: OwnedCounts;
  /** Rows that count toward another printing or card than they name. */
  substitutedRows: SubstitutedRow[];
  unmatchedRows: UnmatchedRow[];
}

const TOTAL_LABEL = /^(grand |sub)?(total|sum):?$/i;
const GAME_NAME = /riftbound/i;

function describeRow({lineNumber, cells}: CsvRow, columns: CsvColumns, qty: number): ImportRow {
  const {name, code} = getCardCells(cells, columns);
  const rowText = cells.map(cell => cell.trim()).join(',');
  return {lineNumber, rowText, label: name || code || rowText.slice(0, MAX_CELL_LENGTH), qty};
}

/** Reads another app's export. It calls `onChunk` between chunks, so that the UI can update. */
export async function parseCollectionCsv(
  fileText: string,
  catalog: Catalog,
  onChunk?: ChunkListener,
): Promise<Result<CollectionImport>> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const layout = findCsvLayout(text);
  if (!layout.ok) {
    return layout;
  }
  const {columns, headerCells} = layout.value;
  const matchCard = createCardMatcher(catalog);
  const counts = new Map<string, number>();
  const substitutedRows: SubstitutedRow[] = [];
  const unmatchedRows: UnmatchedRow[] = [];
  let foilCountLineNumber: number | undefined;

  function matchRow(cells: string[]): CardMatch | {kind: 'otherGame'} {
    const game = getCell(cells, columns.game);
    return game === '' || GAME_NAME.test(game)
      ? matchCard(getCardCells(cells, columns))
      : {kind: 'otherGame'};
  }

  function addRow(row: CsvRow): void {
    const {cells} = row;
    const isHeaderRow = columns.quantities.every(index => cells[index] === headerCells[index]);
    const qty = sumBy(columns.quantities, index => parseQuantity(getCell(cells, index)));
    const isTotalRow = TOTAL_LABEL.test(cells.find(Boolean)?.trim() ?? '');
    if (parseQuantity(getCell(cells, columns.foilFlag)) > 1) {
      foilCountLineNumber ??= row.lineNumber;
    }
    if (isHeaderRow || isTotalRow || qty === 0) {
      return;
    }
    if (Number.isNaN(qty)) {
      unmatchedRows.push({...describeRow(row, columns, 0), reason: 'invalidQuantity'});
      return;
    }
    const match = matchRow(cells);
    if (!('card' in match)) {
      unmatchedRows.push({...describeRow(row, columns, qty), reason: match.kind});
      return;
    }
    counts.set(match.card.id, (counts.get(match.card.id) ?? 0) + qty);
    if (match.kind !== 'exact') {
      substitutedRows.push({
        ...describeRow(row, columns, qty),
        reason: match.kind,
        card: match.card,
      });
    }
  }

  const errorLineNumber = await readCsvRows(
    text,
    layout.value,
    row => addRow({...row, cells: joinSplitName(row.cells, layout.value, catalog)}),
    onChunk,
  );
  if (errorLineNumber !== null) {
    return {
      ok: false,
      message: `Line ${errorLineNumber} has a quotation mark (") without its pair.`,
    };
  }
  if (foilCountLineNumber !== undefined) {
    return {
      ok: false,
      message: `Line ${foilCountLineNumber} has a count under "Foil". Rename that column "Foil Qty" to add it to the quantity, or delete it if the quantity includes foils.`,
    };
  }
  if (counts.size === 0 && unmatchedRows.length === 0) {
    return {ok: false, message: 'This file lists no cards with a quantity.'};
  }
  return {ok: true, value: {counts, substitutedRows, unmatchedRows}};
}
