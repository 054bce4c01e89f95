import {z} from 'zod';
import type {CardDraft} from './cardSchema.js';
import {mapRiotRecords, publicCodeSchema, type RiotRecord} from './riotRecord.js';
import {convertApiText} from './rulesText.js';
import {getRecordLabel, parseRecords, parseValue} from './validation.js';

const MEDIA_BASE_URL = 'https://map.rgpub.io/public/riftbound';

const fileSchema = z.object({
  data: z.object({
    version: z.string().min(1),
    sets: z.array(z.object({longName: z.string(), cards: z.array(z.unknown())})),
  }),
});

const recordSchema = z.object({
  publicCode: publicCodeSchema,
  name: z.string().trim().min(1),
  subtitle: z.string().trim().nullish(),
  cardTypeIds: z.array(z.string()),
  superTypeIds: z.array(z.string()),
  rarityId: z.string(),
  colors: z.array(z.string()),
  tagIds: z.array(z.string()),
  description: z.string(),
  effect: z.string().nullish(),
  stats: z.object({
    energy: z.int().nullish(),
    might: z.int().nullish(),
    // One letter per rune: "CC" is 2.
    power: z
      .string()
      .trim()
      .regex(/^[A-Z]*$/, 'Expected one letter per rune, such as "CC"')
      .nullish(),
  }),
  media: z.array(z.object({name: z.string(), url: z.string()})),
});

type ApiRecord = z.infer<typeof recordSchema>;

function getImageUrl({media}: ApiRecord, version: string): string | undefined {
  const image = media.find(({name}) => name === 'card_image_mockup');
  return image && `${MEDIA_BASE_URL}/${version}/${image.url}`;
}

function convertRecord(record: ApiRecord, setName: string, version: string): RiotRecord {
  return {
    publicCode: record.publicCode,
    name: record.name,
    subtitle: record.subtitle ?? '',
    typeIds: record.cardTypeIds,
    superTypeIds: record.superTypeIds,
    rarityId: record.rarityId,
    tags: record.tagIds,
    fields: {
      colors: record.colors,
      cost: record.stats.energy ?? null,
      might: record.stats.might ?? null,
      power: record.stats.power?.length || null,
      text: convertApiText([record.description, record.effect ?? ''], record.colors),
      setName,
      imageUrl: getImageUrl(record, version),
    },
  };
}

export function mapApiFile(json: unknown): CardDraft[] {
  const {version, sets} = parseValue(fileSchema, json, 'Riot API file').data;
  return mapRiotRecords(
    sets.flatMap(({longName, cards}) =>
      parseRecords(recordSchema, cards, getRecordLabel).map(record =>
        convertRecord(record, longName, version),
      ),
    ),
  );
}
