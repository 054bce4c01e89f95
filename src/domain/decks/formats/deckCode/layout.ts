/** A printing as a deck code stores it: "UNL-R05a" is set UNL, prefix R, number 5, variant a. */
export interface CardReference {
  setCode: string;
  prefix: string;
  number: number;
  variant: string;
}

export interface CountedReference {
  reference: CardReference;
  qty: number;
}

export interface DeckCodeContent {
  /** Every card outside the side deck, including the Legend and the Champion. */
  main: CountedReference[];
  side: CountedReference[];
  champion: CardReference | null;
  extraLegends: CardReference[];
}

// In these three tables the index is the encoded value.
export const SET_CODES = ['OGN', 'OGS', 'ARC', 'SFD', 'UNL', 'VEN', 'RAD', 'LGC'];
export const VARIANTS = ['', 'a', '*', 'b', 'c'];
export const PREFIXES = ['', 'R', 'SP'];

export const FORMAT_ID = 1;
export const VERSION_COUNT = 16;

/** The first version that has each part of the layout. */
export const FIRST_VERSION = {
  side: 2,
  champion: 3,
  prefixes: 4,
  listedQuantities: 5,
  extraLegends: 6,
};
export const LATEST_VERSION = 6;

/** Without listed quantities, a section has a group list for each quantity from this one down to 1. */
export const MAX_FIXED_QTY = {main: 12, side: 3};

/** A LEB128 byte holds seven bits of the value; its high bit means that another byte follows. */
export const VARINT_BASE = 128;

export function formatCardReference({setCode, prefix, number, variant}: CardReference): string {
  const digitCount = 3 - prefix.length;
  return `${setCode}-${prefix}${String(number).padStart(digitCount, '0')}${variant}`;
}

/** Returns `null` when the layout cannot store `code`, such as a code from a newer set. */
export function parseCardReference(code: string): CardReference | null {
  const match = /^([A-Z]+)-(R|SP|)(\d+)([abc*]?)$/.exec(code);
  return match && SET_CODES.includes(match[1])
    ? {setCode: match[1], prefix: match[2], number: Number(match[3]), variant: match[4]}
    : null;
}
