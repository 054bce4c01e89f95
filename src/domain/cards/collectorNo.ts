import {groupBy} from '../common/lists';
import {memoizeByObject} from '../common/memoize';
import type {Card} from './card';
import type {CardSet} from './catalog';

/** A set's printings by `CollectorNumber.number`, plain printing first. */
export type NumberIndex = ReadonlyMap<string, Card[]>;

export interface CollectorNumber {
  /** Without leading zeros, with its letter prefix: "7", "r1", "sp3". */
  number: string;
  /** "" for the plain printing, a letter for alternate art, "s" for a signed printing. */
  variant: string;
}

const COLLECTOR_NO = /^([a-z]{0,2})0*(\d+)([a-z*]?)$/;

/** Reads "007A", "7a", "299*" or "R01". */
export function parseCollectorNo(text: string): CollectorNumber | null {
  const match = COLLECTOR_NO.exec(text.toLowerCase());
  if (!match) {
    return null;
  }
  const [, prefix, digits, variant] = match;
  return {number: prefix + digits, variant: variant === '*' ? 's' : variant};
}

export const getNumberIndex = memoizeByObject((set: CardSet): NumberIndex =>
  groupBy(set.cards, card => parseCollectorNo(card.collectorNo)?.number ?? ''),
);
