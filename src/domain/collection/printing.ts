import type {Catalog} from '../cards/catalog';
import {type CollectorNumber, parseCollectorNo} from '../cards/collectorNo';
import {getNameKey} from '../common/text';

/** A printing as a CSV row names it. The catalog may lack it. */
export interface Printing extends CollectorNumber {
  /** Empty when the row names no set of the catalog. */
  setCode: string;
  isPromo: boolean;
}

const CARD_CODE = /^([a-z]{3})[\s_\-–—]*([a-z]{0,2}\d+[a-z*]?)(?:\/\d+)?(?:[\s_\-–—]+(.+))?$/i;
// Any other suffix of a code marks a promo.
const FINISH_SUFFIX = /^\(?(normal|(non-?)?foil)\)?$/i;
const PROMO = /promo/i;
const SET_NAME_SEPARATOR = /\s[-–—]\s|[:()]/;
// The set size of "013/298", the decimals of "13.0", and a spreadsheet's text marker.
const NUMBER_DECORATION = /\/.*$|[.,]0+$|^[#']/g;
const TOKEN_NUMBER = /^t\d/;
// Origins numbers its tokens like other cards; later sets use "T01".
const ORIGINS_TOKEN_KEYS = ['OGN-271', 'OGN-272', 'OGN-273', 'OGN-274'];

export function getPrintingKey(setCode: string, {number, variant}: CollectorNumber): string {
  return `${setCode}-${number}${variant}`;
}

export function isToken(printing: Printing): boolean {
  return (
    TOKEN_NUMBER.test(printing.number) ||
    ORIGINS_TOKEN_KEYS.includes(getPrintingKey(printing.setCode, printing))
  );
}

export function parseCode(code: string): Printing | null {
  const [, setCode, collectorNo = '', suffix] = CARD_CODE.exec(code) ?? [];
  const collectorNumber = parseCollectorNo(collectorNo);
  const isPromo = suffix !== undefined && !FINISH_SUFFIX.test(suffix);
  return collectorNumber && {...collectorNumber, setCode: setCode.toUpperCase(), isPromo};
}

export function parseNumber(number: string, set: string, setCode: string): Printing | null {
  const collectorNumber = parseCollectorNo(number.replace(NUMBER_DECORATION, '').trim());
  return collectorNumber && {...collectorNumber, setCode, isPromo: PROMO.test(set)};
}

/**
 * Returns a function that gives the code of the set in a cell, or "". The last part that names a
 * set decides: "Origins - Main Set" is Origins, and "Origins: Proving Grounds" is not.
 */
export function createSetCodeLookup(catalog: Catalog): (set: string) => string {
  const codesByNameKey = new Map<string, string>();
  for (const {code, name} of catalog.sets) {
    codesByNameKey.set(getNameKey(code), code).set(getNameKey(name), code);
  }
  return set =>
    [...set.split(SET_NAME_SEPARATOR), set]
      .flatMap(part => codesByNameKey.get(getNameKey(part)) ?? [])
      .at(-1) ?? '';
}
