import {z} from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../common/fields';
import {countCharacters, formatCount} from '../common/text';

const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;

export const feedbackSchema = z.object({
  id: idSchema,
  category: z.enum(['bug', 'idea']),
  message: createTextSchema(MIN_MESSAGE_LENGTH, MAX_MESSAGE_LENGTH),
  appVersion: z.string().min(1),
  status: z.enum(['queued', 'sent', 'failed']),
  createdAt: timestampSchema,
});

export type Feedback = z.infer<typeof feedbackSchema>;

// With the `u` flag, the range matches only a surrogate without its pair.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Removes outer white space, and the characters that the server refuses. */
export function normalizeMessage(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function setFeedbackStatus(
  items: readonly Feedback[],
  id: string,
  status: Feedback['status'],
): Feedback[] {
  return items.map(item => (item.id === id ? {...item, status} : item));
}

/** The reason why `message` cannot be sent, or `null`. */
export function getMessageError(message: string): string | null {
  const characterCount = countCharacters(message);
  if (characterCount < MIN_MESSAGE_LENGTH) {
    return `Write at least ${MIN_MESSAGE_LENGTH} characters`;
  }
  if (characterCount > MAX_MESSAGE_LENGTH) {
    return `${formatCount(characterCount - MAX_MESSAGE_LENGTH, 'character')} too many`;
  }
  return null;
}
