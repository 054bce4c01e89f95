import type {Card} from '../cards/card';
import type {NumberIndex} from '../cards/collectorNo';

const PRINTED_DIGIT_COUNT = 3;
const DIGITS = [...'0123456789'];

/** The printings with the number `digits`: "39" and "039" give 039 and 039a. */
export function findPrintingsByNumber(index: NumberIndex, digits: string): Card[] {
  return index.get(String(Number(digits))) ?? [];
}

/** Whether no further digit can follow: "39" is complete in a set that ends before 390. */
export function isNumberComplete(index: NumberIndex, digits: string): boolean {
  const hasLongerNumber = (prefix: string): boolean =>
    prefix.length < PRINTED_DIGIT_COUNT &&
    DIGITS.some(
      digit =>
        findPrintingsByNumber(index, prefix + digit).length > 0 || hasLongerNumber(prefix + digit),
    );
  return !hasLongerNumber(digits);
}
