import {z} from 'zod';
import {countCharacters} from './text';

export const idSchema = z.string().min(1).max(100);

/** An ISO 8601 instant in UTC with milliseconds, so that string order is time order. */
export const timestampSchema = z.iso.datetime({precision: 3});

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().refine(text => {
    const characterCount = countCharacters(text);
    return characterCount >= minLength && characterCount <= maxLength;
  }, `must have ${minLength} to ${maxLength} characters`);
}
