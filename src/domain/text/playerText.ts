import inRange from 'lodash-es/inRange';
import { z } from 'zod/v3';

/** Counts code points, so that an emoji or a rare kanji is one character and not two. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema that trims text, composes its kana and limits its length. */
export function createTextSchema(maxLength: number, minLength = 0): z.ZodType<string> {
  return z
    .string()
    .transform(text => text.normalize('NFC').trim())
    .refine(
      text => inRange(countCharacters(text), minLength, maxLength + 1),
      `Expected ${minLength} to ${maxLength} characters`,
    );
}
