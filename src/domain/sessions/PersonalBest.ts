/** The lowest time among the finished sessions that share `key`. */
export interface PersonalBest {
  /** Starts with the session type and a colon, as in "flow:100". */
  readonly key: string;
  readonly valueMs: number;
  /** The time from the start of the run to each answer. Empty for the Trainer. */
  readonly splitsMs: readonly number[];
  readonly sessionId: string;
  readonly at: string;
}

export type BestCandidate = Pick<PersonalBest, 'valueMs' | 'splitsMs'>;

export const MIN_BEST_CARD_COUNT = 10;

/** A tie is not a new best. */
export function isNewBest(candidate: BestCandidate, previousBest: BestCandidate | null): boolean {
  return previousBest === null || candidate.valueMs < previousBest.valueMs;
}

export interface BestComparison {
  readonly isNewBest: boolean;
  readonly previousBestMs: number | null;
}

/** `candidate` is `null` for a run that cannot set a best. */
export function compareWithBest(
  candidate: BestCandidate | null,
  previousBest: BestCandidate | null,
): BestComparison {
  return {
    isNewBest: candidate !== null && isNewBest(candidate, previousBest),
    previousBestMs: previousBest?.valueMs ?? null,
  };
}
