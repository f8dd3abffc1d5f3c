import { z } from 'zod/v3';

import { type Card, SOUND_GROUPS } from './Card';
import { cardIdSchema, CARDS } from './deck';

const cardFilterSchema = z.object({
  kimarijiLength: z.number().int().min(1).max(6).optional(),
  soundGroup: z.enum(SOUND_GROUPS).optional(),
  weakOnly: z.boolean().optional(),
  cardIds: z.array(cardIdSchema).optional(),
});

/** A card matches if it meets every condition that is set. `{}` matches all cards. */
export type CardFilter = z.infer<typeof cardFilterSchema>;

/** Returns the cards that match `filter`, in canonical order. */
export function filterCards(filter: CardFilter, weakCardIds: readonly number[]): Card[] {
  const { kimarijiLength, soundGroup, weakOnly, cardIds } = filter;
  return CARDS.filter(
    card =>
      (kimarijiLength === undefined || card.kimarijiLength === kimarijiLength) &&
      (soundGroup === undefined || card.soundGroup === soundGroup) &&
      (!weakOnly || weakCardIds.includes(card.id)) &&
      (cardIds === undefined || cardIds.includes(card.id)),
  );
}

/** Returns the text stored in `Settings.lastFilter` and `Session.filterDesc`. */
export function serializeCardFilter(filter: CardFilter): string {
  return JSON.stringify(filter);
}

/** Throws if `text` is not the output of `serializeCardFilter`. */
export function parseCardFilter(text: string): CardFilter {
  return cardFilterSchema.parse(JSON.parse(text));
}

function isSerializedCardFilter(text: string): boolean {
  try {
    parseCardFilter(text);
    return true;
  } catch {
    return false;
  }
}

export const serializedCardFilterSchema = z
  .string()
  .refine(isSerializedCardFilter, 'Expected a CardFilter as JSON');
