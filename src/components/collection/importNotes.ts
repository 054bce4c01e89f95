import {type Card, getCardCode} from '../../domain/cards/card';
import type {
  CollectionImport,
  SubstitutedRow,
  UnmatchedRow,
} from '../../domain/collection/csvImport';
import {MAX_OWNED_COUNT} from '../../domain/collection/owned';

/** One row of the import preview. The first note of a section carries the section's title. */
export interface ImportNote {
  sectionTitle: string | null;
  isLast: boolean;
  title: string;
  subtitle: string;
  qty: number;
}

const SKIP_REASONS: Record<UnmatchedRow['reason'], string> = {
  token: 'Tokens are not tracked',
  unknownCard: 'No card has this code or name',
  numberMismatch: 'The number and the name are different cards',
  otherGame: 'From another game',
  invalidQuantity: 'The quantity is not a whole number',
};

function createSection<Item>(
  title: string,
  items: readonly Item[],
  describeItem: (item: Item) => Pick<ImportNote, 'title' | 'subtitle' | 'qty'>,
): ImportNote[] {
  return items.map((item, index) => ({
    sectionTitle: index === 0 ? `${title} · ${items.length}` : null,
    isLast: index === items.length - 1,
    ...describeItem(item),
  }));
}

export function getImportNotes(
  {unmatchedRows, substitutedRows}: CollectionImport,
  cappedCards: readonly Card[],
): ImportNote[] {
  const getSubstitutedRows = (reason: SubstitutedRow['reason']): SubstitutedRow[] =>
    substitutedRows.filter(row => row.reason === reason);
  return createSection('Skipped rows', unmatchedRows, row => ({
    title: row.label,
    subtitle: `Line ${row.lineNumber} · ${SKIP_REASONS[row.reason]}`,
    qty: row.qty,
  })).concat(
    createSection('Counted by code, not by name', getSubstitutedRows('nameMismatch'), row => ({
      title: row.label,
      subtitle: `Line ${row.lineNumber} · ${getCardCode(row.card)} is ${row.card.name}`,
      qty: row.qty,
    })),
    createSection('Counted as the base printing', getSubstitutedRows('basePrinting'), row => ({
      title: row.label,
      subtitle: `Line ${row.lineNumber} · Counted as ${getCardCode(row.card)}`,
      qty: row.qty,
    })),
    createSection(`Stopped at ${MAX_OWNED_COUNT} copies`, cappedCards, card => ({
      title: card.name,
      subtitle: getCardCode(card),
      qty: MAX_OWNED_COUNT,
    })),
  );
}
