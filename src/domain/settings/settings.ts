import {z} from 'zod';
import {timestampSchema} from '../common/fields';
import {DECK_FORMATS} from '../decks/deck';

export const settingsSchema = z.object({
  keepAwake: z.boolean(),
  haptics: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  /** When the server last confirmed or replaced the card data. */
  lastCardUpdate: timestampSchema.nullable(),
  lastDeckFormat: z.enum(DECK_FORMATS),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  keepAwake: true,
  haptics: true,
  theme: 'system',
  lastCardUpdate: null,
  lastDeckFormat: 'classic',
};

/** The `settings` collection is empty until the first change. */
export function getSettings(records: readonly Settings[] = []): Settings {
  return records[0] ?? DEFAULT_SETTINGS;
}

export function mergeSettings(
  records: readonly Settings[],
  changes: Partial<Settings>,
): Settings[] {
  return [{...getSettings(records), ...changes}];
}
