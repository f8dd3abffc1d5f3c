import { z } from 'zod/v3';

export const recordIdSchema = z.string().regex(/^[\w:,.-]{1,400}$/);

/** The format of `Date.toISOString`, in which text order is time order. */
export const instantSchema = z.string().datetime({ precision: 3 });

export const localDateSchema = z.string().date();

export const countSchema = z.number().int().nonnegative().safe();
