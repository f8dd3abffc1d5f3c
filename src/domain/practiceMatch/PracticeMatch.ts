import { createReadingOrder, type Deal, dealBoard, type HomeSlots } from '../board/dealBoard';
import { CARDS, getCard } from '../cards/deck';
import { getCurrentKimariji } from '../cards/getCurrentKimariji';
import { getItemAt } from '../collections/getItemAt';
import type { RandomSource } from '../random/random';
import type { Answer } from '../sessions/Attempt';
import { createOpponentPlan, type OpponentPlan } from './opponent';
import { KANA_INTERVALS_MS, type PracticeMatchSetup } from './practiceMatchSetup';
import type { ReadResolution, Touch } from './resolveRead';

export const MEMORISE_MS = 15 * 60_000;

interface PlannedRead {
  readonly cardId: number;
  readonly opponentPlan: OpponentPlan;
}

export interface ReadRecord extends ReadResolution {
  readonly cardId: number;
  /** The length of the current kimariji when the poem was read. */
  readonly kimarijiLength: number;
}

/** Every `…AtMs` value is in session time. */
export interface PracticeMatch extends Deal {
  readonly phase:
    'memorising' | 'arranging' | 'silence' | 'reading' | 'resolved' | 'sending' | 'complete';
  readonly homeSlots: HomeSlots;
  readonly kanaIntervalMs: number;
  readonly reads: readonly PlannedRead[];
  readonly readIndex: number;
  /** When the first kana was drawn. `null` outside a read. */
  readonly shownAtMs: number | null;
  /** When the match advances without input, or `null` if it waits for the player. */
  readonly advanceAtMs: number | null;
  readonly lastReadEndAtMs: number;
  /** The player's touches in the current read. */
  readonly touches: readonly Touch[];
  /** The number of cards that the player still has to send. */
  readonly pendingSendCount: number;
  readonly selectedCardId: number | null;
  /** The cards that have changed territory since the last read. */
  readonly sentCardIds: readonly number[];
  readonly records: readonly ReadRecord[];
  readonly answers: readonly Answer[];
}

export function createPracticeMatch(
  setup: PracticeMatchSetup,
  homeSlots: HomeSlots,
  random: RandomSource,
): PracticeMatch {
  const deal = dealBoard(setup.cardsPerSide, homeSlots, random);
  const reads = createReadingOrder(deal.board, random).map(cardId => ({
    cardId,
    opponentPlan: createOpponentPlan(setup.opponentLevel, random),
  }));
  return {
    ...deal,
    phase: 'memorising',
    homeSlots,
    kanaIntervalMs: KANA_INTERVALS_MS[setup.tempo],
    reads,
    readIndex: 0,
    shownAtMs: null,
    advanceAtMs: MEMORISE_MS,
    lastReadEndAtMs: 0,
    touches: [],
    pendingSendCount: 0,
    selectedCardId: null,
    sentCardIds: [],
    records: [],
    answers: [],
  };
}

export function getCurrentRead(match: PracticeMatch): PlannedRead {
  return getItemAt(match.reads, match.readIndex);
}

/** Poems that a short match leaves out of its reading order count as unread. */
export function getCurrentKimarijiLength(match: PracticeMatch): number {
  const readCardIds = new Set(match.reads.slice(0, match.readIndex).map(read => read.cardId));
  const unreadCards = CARDS.filter(card => !readCardIds.has(card.id));
  return getCurrentKimariji(getCard(getCurrentRead(match).cardId), unreadCards).length;
}
