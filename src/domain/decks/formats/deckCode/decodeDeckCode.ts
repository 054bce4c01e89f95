import {fromBase32} from '@exodus/bytes/base32.js';
import type {Result} from '../../../common/result';
import {
  type CardReference,
  type CountedReference,
  type DeckCodeContent,
  FIRST_VERSION,
  FORMAT_ID,
  LATEST_VERSION,
  MAX_FIXED_QTY,
  PREFIXES,
  SET_CODES,
  VARIANTS,
  VARINT_BASE,
  VERSION_COUNT,
} from './layout';

const BASE32_BLOCK_LENGTH = 8;
const BYTES_PER_CHARACTER = 5 / 8;
const MAX_VARINT_BYTES = 3;

const TRUNCATED_MESSAGE = 'This deck code is cut off. Copy the whole code and paste it again.';
const DAMAGED_MESSAGE = 'This deck code is damaged. Copy it again from where you found it.';

/** `message` is text for the player. */
class DeckCodeError extends Error {}

interface Reader {
  bytes: Uint8Array;
  offset: number;
  version: number;
  hasPrefixes: boolean;
}

function createUnknownValueError(description: string): DeckCodeError {
  return new DeckCodeError(
    `This deck code uses ${description}, which Runetally doesn't know. Ask for the deck as a text list.`,
  );
}

function readByte(reader: Reader): number {
  if (reader.offset >= reader.bytes.length) {
    throw new DeckCodeError(TRUNCATED_MESSAGE);
  }
  return reader.bytes[reader.offset++];
}

function readFlag(reader: Reader): boolean {
  const value = readByte(reader);
  if (value > 1) {
    throw new DeckCodeError(DAMAGED_MESSAGE);
  }
  return value === 1;
}

function readVarint(reader: Reader): number {
  let value = 0;
  for (let byteIndex = 0; byteIndex < MAX_VARINT_BYTES; byteIndex++) {
    const byte = readByte(reader);
    value += (byte % VARINT_BASE) * VARINT_BASE ** byteIndex;
    if (byte < VARINT_BASE) {
      return value;
    }
  }
  throw new DeckCodeError(DAMAGED_MESSAGE);
}

function readTableValue(reader: Reader, table: string[], label: string): string {
  const index = readByte(reader);
  if (index >= table.length) {
    throw createUnknownValueError(`${label} ${index}`);
  }
  return table[index];
}

/** Each item consumes a byte or more, so a corrupt `itemCount` fails at the end of the input. */
function readItems<Item>(itemCount: number, readItem: (index: number) => Item): Item[] {
  const items: Item[] = [];
  while (items.length < itemCount) {
    items.push(readItem(items.length));
  }
  return items;
}

function readReferences(reader: Reader, cardCount: number): CardReference[] {
  const setCode = readTableValue(reader, SET_CODES, 'card set');
  const variant = readTableValue(reader, VARIANTS, 'card variant');
  return readItems(cardCount, () => {
    const prefix = reader.hasPrefixes ? readTableValue(reader, PREFIXES, 'card prefix') : '';
    return {setCode, prefix, number: readVarint(reader), variant};
  });
}

function readGroupList(reader: Reader, qty: number): CountedReference[] {
  return readItems(readVarint(reader), () => readReferences(reader, readVarint(reader)))
    .flat()
    .map(reference => ({reference, qty}));
}

function readSection(reader: Reader, maxFixedQty: number): CountedReference[] {
  return reader.version >= FIRST_VERSION.listedQuantities
    ? readItems(readVarint(reader), () => readGroupList(reader, readVarint(reader))).flat()
    : readItems(maxFixedQty, index => readGroupList(reader, maxFixedQty - index)).flat();
}

function createReader(bytes: Uint8Array): Reader {
  const reader = {bytes, offset: 0, version: 0, hasPrefixes: false};
  const header = readByte(reader);
  const formatId = Math.floor(header / VERSION_COUNT);
  const version = header % VERSION_COUNT;
  if (formatId !== FORMAT_ID) {
    throw createUnknownValueError(`format ${formatId}`);
  }
  if (version < 1 || version > LATEST_VERSION) {
    throw createUnknownValueError(`version ${version}`);
  }
  const hasPrefixes =
    version >= FIRST_VERSION.listedQuantities
      ? readFlag(reader)
      : version === FIRST_VERSION.prefixes;
  return {...reader, version, hasPrefixes};
}

function readContent(reader: Reader): DeckCodeContent {
  const {version} = reader;
  const main = readSection(reader, MAX_FIXED_QTY.main);
  const side = version >= FIRST_VERSION.side ? readSection(reader, MAX_FIXED_QTY.side) : [];
  const hasChampion = version >= FIRST_VERSION.champion && readFlag(reader);
  const champion = hasChampion ? readReferences(reader, 1)[0] : null;
  const extraLegendCount = version >= FIRST_VERSION.extraLegends ? readVarint(reader) : 0;
  const extraLegends = readItems(extraLegendCount, () => readReferences(reader, 1)[0]);
  if (reader.offset < reader.bytes.length) {
    throw new DeckCodeError(DAMAGED_MESSAGE);
  }
  return {main, side, champion, extraLegends};
}

function decodeBytes(code: string): Uint8Array {
  const invalidCharacter = /[^A-Za-z2-7]/.exec(code)?.[0];
  if (invalidCharacter) {
    throw new DeckCodeError(
      `This deck code is damaged: a code never contains “${invalidCharacter}”. Copy it again.`,
    );
  }
  // fromBase32 rejects a partial last block. Completing it lets the reader report the truncation.
  const blockCount = Math.ceil(code.length / BASE32_BLOCK_LENGTH);
  const bytes = fromBase32(code.toUpperCase().padEnd(blockCount * BASE32_BLOCK_LENGTH, 'A'));
  return bytes.subarray(0, Math.floor(code.length * BYTES_PER_CHARACTER));
}

export function decodeDeckCode(code: string): Result<DeckCodeContent> {
  try {
    return {ok: true, value: readContent(createReader(decodeBytes(code)))};
  } catch (error) {
    if (error instanceof DeckCodeError) {
      return {ok: false, message: error.message};
    }
    throw error;
  }
}
