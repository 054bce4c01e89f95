import {toBase32} from '@exodus/bytes/base32.js';
import {createRange, groupBy, sortBy} from '../../../common/lists';
import {
  type CardReference,
  type CountedReference,
  type DeckCodeContent,
  FIRST_VERSION,
  FORMAT_ID,
  MAX_FIXED_QTY,
  PREFIXES,
  SET_CODES,
  VARIANTS,
  VARINT_BASE,
  VERSION_COUNT,
} from './layout';

type WritableContent = Omit<DeckCodeContent, 'extraLegends'>;

interface Encoding {
  version: number;
  hasPrefixes: boolean;
}

/** The lowest version from 3 that stores the deck, because more sites read it. */
function selectEncoding({main, side, champion}: WritableContent): Encoding {
  const prefixes = [...main, ...side].map(({reference}) => reference.prefix);
  prefixes.push(champion?.prefix ?? '');
  const hasPrefixes = prefixes.some(prefix => prefix !== '');
  const exceedsFixedQty =
    main.some(({qty}) => qty > MAX_FIXED_QTY.main) ||
    side.some(({qty}) => qty > MAX_FIXED_QTY.side);
  if (exceedsFixedQty || prefixes.includes('SP')) {
    return {version: FIRST_VERSION.listedQuantities, hasPrefixes};
  }
  return {version: hasPrefixes ? FIRST_VERSION.prefixes : FIRST_VERSION.champion, hasPrefixes};
}

function encodeVarint(value: number): number[] {
  return value < VARINT_BASE
    ? [value]
    : [VARINT_BASE + (value % VARINT_BASE), ...encodeVarint(Math.floor(value / VARINT_BASE))];
}

/** All of `references` have one set and one variant. */
function encodeReferences(references: CardReference[], {hasPrefixes}: Encoding): number[] {
  const [{setCode, variant}] = references;
  const numberBytes = references.flatMap(({prefix, number}) =>
    hasPrefixes ? [PREFIXES.indexOf(prefix), ...encodeVarint(number)] : encodeVarint(number),
  );
  return [SET_CODES.indexOf(setCode), VARIANTS.indexOf(variant), ...numberBytes];
}

function getGroupIndex({setCode, variant}: CardReference): number {
  return SET_CODES.indexOf(setCode) * VARIANTS.length + VARIANTS.indexOf(variant);
}

function encodeGroupList(section: CountedReference[], qty: number, encoding: Encoding): number[] {
  const references = section.filter(card => card.qty === qty).map(card => card.reference);
  const byNumber = sortBy(references, reference => reference.number);
  const byPrefix = sortBy(byNumber, reference => reference.prefix);
  const groups = [...groupBy(sortBy(byPrefix, getGroupIndex), getGroupIndex).values()];
  return [
    ...encodeVarint(groups.length),
    ...groups.flatMap(group => [
      ...encodeVarint(group.length),
      ...encodeReferences(group, encoding),
    ]),
  ];
}

function encodeSection(
  section: CountedReference[],
  maxFixedQty: number,
  encoding: Encoding,
): number[] {
  if (encoding.version < FIRST_VERSION.listedQuantities) {
    return createRange(maxFixedQty).flatMap(index =>
      encodeGroupList(section, maxFixedQty - index, encoding),
    );
  }
  const quantities = sortBy([...new Set(section.map(({qty}) => qty))], qty => qty, 'descending');
  return [
    ...encodeVarint(quantities.length),
    ...quantities.flatMap(qty => [
      ...encodeVarint(qty),
      ...encodeGroupList(section, qty, encoding),
    ]),
  ];
}

export function encodeDeckCode(content: WritableContent): string {
  const encoding = selectEncoding(content);
  const hasPrefixFlag = encoding.version >= FIRST_VERSION.listedQuantities;
  return toBase32(
    Uint8Array.from([
      FORMAT_ID * VERSION_COUNT + encoding.version,
      ...(hasPrefixFlag ? [Number(encoding.hasPrefixes)] : []),
      ...encodeSection(content.main, MAX_FIXED_QTY.main, encoding),
      ...encodeSection(content.side, MAX_FIXED_QTY.side, encoding),
      ...(content.champion ? [1, ...encodeReferences([content.champion], encoding)] : [0]),
    ]),
  );
}
