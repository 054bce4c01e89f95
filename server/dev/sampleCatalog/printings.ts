import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {z} from 'zod';
import {CARD_RARITIES, CARD_TYPES, type Card} from '../../src/cards/card.js';
import {getCopyLimit} from '../../src/import/rulesText.js';

// The set codes are the game's own, because deck codes can encode no others.
const SET_NAMES = {OGN: 'First Embers', SFD: 'Steel and Starlight', UNL: 'The Wild Reaches'};
/** Each of these flags adds a Showcase printing whose collector number has this suffix. */
const SHOWCASE_SUFFIXES = {alternate: 'a', signed: '*'};

const wordListSchema = z.string().transform(value => value.split(' ').filter(Boolean));
const statSchema = z
  .string()
  .regex(/^\d*$/)
  .transform(value => (value === '' ? null : Number(value)));

/** A row of cards.csv. `icon` is a game-icons name; a Signature card's first tag is its champion. */
const rowSchema = z.object({
  setCode: z.enum(['OGN', 'SFD', 'UNL']),
  collectorNo: z.string().regex(/^\d{3}$/),
  name: z.string().min(1),
  type: z.enum(CARD_TYPES),
  colors: wordListSchema,
  rarity: z.enum(CARD_RARITIES),
  cost: statSchema,
  power: statSchema,
  might: statSchema,
  tags: wordListSchema,
  flags: wordListSchema.pipe(z.array(z.enum(['signature', 'banned', 'alternate', 'signed']))),
  icon: z.string().min(1),
  text: z.string().transform(value => value.replaceAll('\\n', '\n')),
});

type CardRow = Omit<z.infer<typeof rowSchema>, 'icon'>;

export interface SamplePrinting {
  card: Card;
  iconName: string;
}

export function readSamplePrintings(): SamplePrinting[] {
  const csv = readFileSync(new URL('cards.csv', import.meta.url), 'utf8');
  const {data} = Papa.parse(csv, {header: true, skipEmptyLines: true});
  return z
    .array(rowSchema)
    .parse(data)
    .flatMap(({icon, ...row}) =>
      [row, ...getShowcaseRows(row)].map(printingRow => ({
        card: buildCard(printingRow),
        iconName: icon,
      })),
    );
}

function getShowcaseRows(row: CardRow): CardRow[] {
  return row.flags
    .filter(flag => flag === 'alternate' || flag === 'signed')
    .map(flag => ({
      ...row,
      collectorNo: row.collectorNo + SHOWCASE_SUFFIXES[flag],
      rarity: 'Showcase',
    }));
}

function buildCard(row: CardRow): Card {
  const {flags, ...fields} = row;
  const id = `${row.setCode}-${row.collectorNo}`.toLowerCase().replace('*', 's');
  const isSignature = flags.includes('signature');
  const isChampionCard = row.type === 'Legend' || row.type === 'Champion';
  const tags = isChampionCard ? [row.name.split(', ')[0], ...row.tags] : row.tags;
  return {
    ...fields,
    id,
    tags,
    imageUrl: `/images/${id}.webp`,
    championTag: isChampionCard || isSignature ? tags[0].toLowerCase() : null,
    isSignature,
    setName: SET_NAMES[row.setCode],
    artist: 'game-icons.net',
    isBanned: flags.includes('banned'),
    copyLimit: getCopyLimit(row.text),
    thumbnailUrl: null,
  };
}
