import type {Catalog} from '../../../cards/catalog';
import {foldText} from '../../../common/text';
import {type CardLine, type NameCorrections, parseCardLine, splitCardCode} from './cardLine';

/** Room for a whole deck with a card code after each name. */
const MAX_SERIES_LENGTH = 4000;
const SEPARATOR = /[,;|+&•·]| \/ /;
/** Also the gap before a quantity, as in "7 Fury and 5 Mind" or a list in two columns. */
const QUANTIFIED_SEPARATOR = /[,;|+&•·]| \/ |(?: and |\/|\s)(?=\d{1,2}x? [a-z])/i;
const LEADING_QTY = /^\W*\d/;

/** Reads "7 Fury Rune, 5 Mind Rune". Returns `null` unless every part is a card. */
export function parseCardSeries(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections,
): CardLine[] | null {
  if (text.length > MAX_SERIES_LENGTH) {
    return null;
  }
  const separator = LEADING_QTY.test(text) ? QUANTIFIED_SEPARATOR : SEPARATOR;
  const segments = text.split(separator);
  const parts = segments.length === 1 ? [] : segments.filter(part => foldText(part) !== '');
  const cardLines: CardLine[] = [];
  for (let index = 0; index < parts.length; index++) {
    // A Champion's or Legend's name has a comma of its own.
    const pairLine =
      index + 1 < parts.length &&
      splitCardCode(parts[index]).code === null &&
      parseCardLine(`${parts[index]} ${parts[index + 1]}`, catalog, corrections);
    const cardLine = pairLine || parseCardLine(parts[index], catalog, corrections);
    if (!cardLine) {
      return null;
    }
    cardLines.push(cardLine);
    index += pairLine ? 1 : 0;
  }
  return cardLines.length > 1 ? cardLines : null;
}
