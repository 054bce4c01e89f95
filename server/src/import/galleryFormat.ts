import {z} from 'zod';
import type {CardDraft} from './cardSchema.js';
import {mapRiotRecords, publicCodeSchema, type RiotRecord} from './riotRecord.js';
import {convertGalleryText} from './rulesText.js';
import {getRecordLabel, parseRecords, parseValue} from './validation.js';

// The original is a PNG of about 780 KB; the image host converts and resizes on request.
const IMAGE_PARAMETERS = 'fm=webp&q=85';
const THUMBNAIL_PARAMETERS = 'w=372&fm=webp&q=75';

const idsSchema = z.array(z.object({id: z.string()}).transform(({id}) => id)).nullish();
const labelsSchema = z.object({
  values: z.array(z.object({label: z.string()}).transform(({label}) => label)),
});
const statSchema = z.object({value: z.object({id: z.int()})}).nullish();
const richTextSchema = z.object({richText: z.object({body: z.string()})}).nullish();

const fileSchema = z.object({
  data: z.array(z.unknown()),
  metadata: z
    .object({
      totalPages: z
        .int()
        .max(1, 'The file is one page of several; raise limit in the URL')
        .nullish(),
    })
    .nullish(),
});

const recordSchema = z.object({
  publicCode: publicCodeSchema,
  name: z.string().trim().min(1),
  subtitle: z.string().trim().nullish(),
  set: z.object({value: z.object({label: z.string()})}),
  cardType: z.object({type: idsSchema, superType: idsSchema}),
  rarity: z.object({value: z.object({id: z.string()})}),
  domain: labelsSchema,
  cardImage: z.object({url: z.url()}),
  illustrator: labelsSchema.nullish(),
  tags: z.object({tags: z.array(z.string().trim())}).nullish(),
  text: richTextSchema,
  effect: richTextSchema,
  energy: statSchema,
  might: statSchema,
  power: statSchema,
});

function appendQuery(url: string, query: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}${query}`;
}

function convertRecord(record: z.infer<typeof recordSchema>): RiotRecord {
  const htmlSections = [record.text, record.effect].map(section => section?.richText.body ?? '');
  return {
    publicCode: record.publicCode,
    name: record.name,
    subtitle: record.subtitle ?? '',
    typeIds: record.cardType.type ?? [],
    superTypeIds: record.cardType.superType ?? [],
    rarityId: record.rarity.value.id,
    tags: record.tags?.tags ?? [],
    fields: {
      colors: record.domain.values,
      cost: record.energy?.value.id ?? null,
      might: record.might?.value.id ?? null,
      power: record.power?.value.id ?? null,
      text: convertGalleryText(htmlSections),
      setName: record.set.value.label,
      artist: record.illustrator?.values.join(', ') || null,
      imageUrl: appendQuery(record.cardImage.url, IMAGE_PARAMETERS),
      thumbnailUrl: appendQuery(record.cardImage.url, THUMBNAIL_PARAMETERS),
    },
  };
}

export function mapGalleryFile(json: unknown): CardDraft[] {
  const {data} = parseValue(fileSchema, json, 'Riot gallery file');
  return mapRiotRecords(parseRecords(recordSchema, data, getRecordLabel).map(convertRecord));
}
