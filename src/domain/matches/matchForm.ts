import maxBy from 'lodash-es/maxBy';
import uniqBy from 'lodash-es/uniqBy';
import { z } from 'zod/v3';

import type { LocalDate } from '../time/localDate';
import { type Match, type MatchContent, matchContentSchema, validateCardLists } from './Match';
import { normalizeOpponent } from './matchTotals';

const RECENT_OPPONENT_COUNT = 8;

type NumberField = 'round' | 'cardDiff' | 'fouls';

export type MatchFormValues = Omit<MatchContent, NumberField> & Record<NumberField, string>;

/** Accepts full-width digits and surrounding spaces. */
const integerTextSchema = z
  .string()
  .transform(text => text.normalize('NFKC').trim())
  .pipe(z.string().regex(/^\d+$/))
  .transform(Number);

export function createMatchFormSchema(
  latestDate: LocalDate,
): z.ZodType<MatchContent, z.ZodTypeDef, MatchFormValues> {
  const { date, round, cardDiff, fouls } = matchContentSchema.shape;
  return matchContentSchema
    .extend({
      date: date.refine(value => value <= latestDate),
      round: integerTextSchema.pipe(round),
      cardDiff: integerTextSchema.pipe(cardDiff),
      fouls: integerTextSchema.pipe(fouls),
    })
    .superRefine(validateCardLists);
}

export function createFormValues(match: MatchContent): MatchFormValues {
  return {
    ...match,
    round: String(match.round),
    cardDiff: String(match.cardDiff),
    fouls: String(match.fouls),
  };
}

/** Continues the event of the match most recently entered for `today` with its next round. */
export function createNewMatchContent(
  today: LocalDate,
  recentMatches: readonly Match[],
): MatchContent {
  const previousMatch = maxBy(
    recentMatches.filter(match => match.date === today),
    match => match.createdAt,
  );
  return {
    date: today,
    opponent: '',
    event: previousMatch?.event ?? '',
    round: (previousMatch?.round ?? 0) + 1,
    result: 'win',
    cardDiff: 0,
    fouls: 0,
    takenIds: [],
    lostIds: [],
    notes: '',
  };
}

/** `recentMatches` must be newest first. */
export function getRecentOpponents(recentMatches: readonly Match[]): string[] {
  const opponents = recentMatches.map(match => match.opponent).filter(opponent => opponent !== '');
  return uniqBy(opponents, normalizeOpponent).slice(0, RECENT_OPPONENT_COUNT);
}
