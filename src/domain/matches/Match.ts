import type { LocalDate } from '../time/localDate';

/** A real match, as the player recorded it. */
export interface Match {
  readonly id: string;
  readonly date: LocalDate;
  readonly opponent: string;
  readonly event: string;
  readonly round: number;
  readonly result: 'win' | 'loss';
  readonly cardDiff: number;
  readonly fouls: number;
  readonly takenIds: readonly number[];
  readonly lostIds: readonly number[];
  readonly notes: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}
