import {z} from 'zod';

export const idSchema = z.string().min(1).max(100);

/** An ISO 8601 instant in UTC with milliseconds, so that string order is time order. */
export const timestampSchema = z.iso.datetime({precision: 3});

/** Counts Unicode code points, as the server does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().refine(text => {
    const characterCount = countCharacters(text);
    return characterCount >= minLength && characterCount <= maxLength;
  }, `must have ${minLength} to ${maxLength} characters`);
}
