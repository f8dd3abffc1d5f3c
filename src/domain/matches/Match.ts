import intersection from 'lodash-es/intersection';
import { z } from 'zod/v3';

import { cardIdSchema } from '../cards/deck';
import {
  countSchema,
  instantSchema,
  localDateSchema,
  recordIdSchema,
} from '../storage/recordFields';
import { createTextSchema } from '../text/playerText';

/** The greatest length of each text field, and the greatest value of each number. */
export const MATCH_LIMITS = { opponent: 40, event: 60, notes: 1000, cardDiff: 25, fouls: 99 };

export const matchContentSchema = z.object({
  date: localDateSchema,
  opponent: createTextSchema(MATCH_LIMITS.opponent),
  event: createTextSchema(MATCH_LIMITS.event),
  round: countSchema.min(1),
  result: z.enum(['win', 'loss']),
  cardDiff: countSchema.max(MATCH_LIMITS.cardDiff),
  fouls: countSchema.max(MATCH_LIMITS.fouls),
  takenIds: z.array(cardIdSchema),
  lostIds: z.array(cardIdSchema),
  notes: createTextSchema(MATCH_LIMITS.notes),
});

/** The part of a match that the player edits. */
export type MatchContent = z.infer<typeof matchContentSchema>;

type CardLists = Pick<MatchContent, 'takenIds' | 'lostIds'>;

export function getOverlappingCardIds({ takenIds, lostIds }: CardLists): number[] {
  return intersection(takenIds, lostIds);
}

export function validateCardLists(cardLists: CardLists, context: z.RefinementCtx): void {
  if (getOverlappingCardIds(cardLists).length === 0) return;
  context.addIssue({
    code: 'custom',
    path: ['lostIds'],
    message: 'Expected takenIds and lostIds to be disjoint',
  });
}

export const matchSchema = matchContentSchema
  .extend({ id: recordIdSchema, createdAt: instantSchema, updatedAt: instantSchema })
  .superRefine(validateCardLists);

/** A real match, as the player recorded it. */
export type Match = z.infer<typeof matchSchema>;

/** Returns the card difference, negative for a loss. */
export function getSignedCardDiff({ result, cardDiff }: Match): number {
  return result === 'win' ? cardDiff : -cardDiff;
}
