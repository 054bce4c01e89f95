import {z} from 'zod';
import {normalizeName} from '../cards/bans.js';
import type {CardDraft} from './cardSchema.js';

export const publicCodeSchema = z
  .string()
  .trim()
  .regex(/^[A-Z0-9]+-[A-Z0-9]+\*?(\/\w+)?$/i, 'Expected a code such as "OGN-007a/298"');

/** What Riot's gallery and content API have in common. */
export interface RiotRecord {
  publicCode: string;
  name: string;
  subtitle: string;
  typeIds: string[];
  superTypeIds: string[];
  rarityId: string;
  tags: string[];
  /** The fields that need no further mapping. */
  fields: Omit<CardDraft, 'id'>;
}

type ChampionNames = Map<string, string>;

function capitalizeWord(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getCardType({typeIds, superTypeIds}: RiotRecord): string | undefined {
  // Some Legends also carry the supertype champion.
  if (typeIds.includes('legend')) {
    return 'Legend';
  }
  if (typeIds.includes('unit') && superTypeIds.includes('champion')) {
    return 'Champion';
  }
  return typeIds.length === 0 ? undefined : capitalizeWord(typeIds[0]);
}

/** The content API gives tags as slugs: "kaisa" becomes "Kai'Sa". */
function getTagLabel(tag: string, championNames: ChampionNames): string {
  return championNames.get(normalizeName(tag)) ?? capitalizeWord(tag);
}

function findChampionName({tags}: RiotRecord, championNames: ChampionNames): string | undefined {
  const championTag =
    tags.find(tag => championNames.has(normalizeName(tag))) ??
    (tags.length === 1 ? tags[0] : undefined);
  return championTag && getTagLabel(championTag, championNames);
}

/** An undefined championTag fails validation unless a correction supplies it. */
function getIdentity(
  record: RiotRecord,
  championNames: ChampionNames,
): {name: string; championTag: string | null | undefined} {
  const {name, subtitle, superTypeIds} = record;
  const type = getCardType(record);
  if (type === 'Champion') {
    // The name decides, because Riot's tags are wrong on some Champions.
    return {name: subtitle ? `${name}, ${subtitle}` : name, championTag: normalizeName(name)};
  }
  if (type !== 'Legend' && !superTypeIds.includes('signature')) {
    return {name, championTag: null};
  }
  const championName = findChampionName(record, championNames);
  return {
    name: type === 'Legend' && championName ? `${championName}, ${name}` : name,
    championTag: championName && normalizeName(championName),
  };
}

function mapRiotRecord(record: RiotRecord, championNames: ChampionNames): CardDraft {
  const [code] = record.publicCode.split('/');
  const [setCode, collectorNo] = code.split('-');
  return {
    ...record.fields,
    ...getIdentity(record, championNames),
    id: code.toLowerCase().replace('*', 's'),
    type: getCardType(record),
    rarity: capitalizeWord(record.rarityId),
    setCode,
    collectorNo,
    isSignature: record.superTypeIds.includes('signature'),
    tags: record.tags.map(tag => getTagLabel(tag, championNames)),
  };
}

/** Omits tokens, which are neither collected nor put in decks. */
export function mapRiotRecords(records: RiotRecord[]): CardDraft[] {
  const cardRecords = records.filter(record => !record.superTypeIds.includes('token'));
  const championNames = new Map(
    cardRecords
      .filter(record => getCardType(record) === 'Champion')
      .map(({name}) => [normalizeName(name), name]),
  );
  return cardRecords.map(record => mapRiotRecord(record, championNames));
}
