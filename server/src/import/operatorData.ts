import {z} from 'zod';
import type {Ban} from '../cards/bans.js';
import type {Card} from '../cards/card.js';
import {resolvePackagePath} from '../paths.js';
import {cardIdSchema, cardSchema} from './cardSchema.js';
import {readJsonFile} from './jsonFile.js';
import {parseValue} from './validation.js';

/** The fields to replace, by card id. */
export type Corrections = Record<string, Partial<Omit<Card, 'id'>>>;

const correctionsSchema = z.array(
  z.strictObject({
    fields: cardSchema.omit({id: true}).partial().strict(),
    cardIds: z.array(cardIdSchema),
  }),
);
const namesByDateSchema = z.record(z.iso.date('Expected YYYY-MM-DD'), z.array(z.string().min(1)));

async function readDataFile<Output>(schema: z.ZodType<Output>, fileName: string): Promise<Output> {
  return parseValue(schema, await readJsonFile(resolvePackagePath(fileName)), fileName);
}

export async function readCorrections(): Promise<Corrections> {
  const corrections: Corrections = {};
  for (const {fields, cardIds} of await readDataFile(correctionsSchema, 'data/corrections.json')) {
    for (const cardId of cardIds) {
      corrections[cardId] = {...corrections[cardId], ...fields};
    }
  }
  return corrections;
}

export async function readBans(): Promise<Ban[]> {
  const namesByDate = await readDataFile(namesByDateSchema, 'data/bans.json');
  return Object.entries(namesByDate).flatMap(([effectiveDate, names]) =>
    names.map(name => ({name, effectiveDate})),
  );
}
