import { z } from 'zod/v3';

export const recordIdSchema = z.string().regex(/^[\w:,.-]{1,400}$/);

/** Converts an RFC 3339 time to the format of `toISOString`, in which text order is time order. */
export const instantSchema = z
  .string()
  .transform(text => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true }))
  .pipe(z.coerce.date())
  .transform(date => date.toISOString());

export const localDateSchema = z.string().date();

export const countSchema = z.number().int().nonnegative().safe();
