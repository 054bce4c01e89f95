import type {Catalog} from '../../../cards/catalog';
import {getNameKey} from '../../../common/text';
import {findCardByNameKey} from '../cardLookup';
import type {SourceLine} from '../deckReading';
import {parseHeading} from './headings';

const QUANTITY_LINE = /^[x×]? ?(\d{1,2}) ?[x×]?$/i;
const MIN_PAIR_COUNT = 2;

/**
 * Joins each name with a quantity on the line above or below it, as a web page's table is copied.
 * Returns `lines` unchanged unless most names have one, and more on one side than on the other.
 */
export function joinQuantityLines(
  lines: readonly SourceLine[],
  catalog: Catalog,
): readonly SourceLine[] {
  const quantities = lines.map(({text}) => QUANTITY_LINE.exec(text)?.[1]);
  if (quantities.filter(Boolean).length < MIN_PAIR_COUNT) {
    return lines;
  }
  const areCardNames = lines.map(({text}) => Boolean(findCardByNameKey(catalog, getNameKey(text))));
  const [aboveCount, belowCount] = [-1, 1].map(
    offset => areCardNames.filter((isName, index) => isName && quantities[index + offset]).length,
  );
  const pairCount = Math.max(aboveCount, belowCount);
  const unpairedCount = areCardNames.filter(Boolean).length - pairCount;
  if (aboveCount === belowCount || pairCount < MIN_PAIR_COUNT || pairCount <= unpairedCount) {
    return lines;
  }

  const qtyOffset = aboveCount > belowCount ? -1 : 1;
  // A misspelled name takes its quantity too, so that its fix restores the whole line.
  const arePaired = lines.map(
    ({text}, index) =>
      quantities[index + qtyOffset] !== undefined &&
      (areCardNames[index] || (!/\d/.test(text) && !parseHeading(text))),
  );
  return lines.flatMap((line, index) => {
    if (arePaired[index]) {
      return {...line, text: `${quantities[index + qtyOffset]} ${line.text}`};
    }
    return arePaired[index - qtyOffset] ? [] : line;
  });
}
