import { type Database, Q } from '@nozbe/watermelondb';

import type { Match, MatchContent } from '../domain/matches/Match';
import type { MatchGroup, MatchTotals } from '../domain/matches/matchTotals';
import { fetchRecords, prepareChange, prepareDelete, writeBatch } from './database/records';
import { matchesTable, matchTotalsTable } from './database/tables';
import { prepareMatchTotals } from './prepareMatchTotals';

export interface MatchStore {
  /** Returns one page of the matches, newest first: by date, then round, then `createdAt`. */
  listMatches: (offset: number, limit: number) => Promise<Match[]>;
  /** Returns the non-empty groups of one kind, the one with the most matches first. */
  listMatchTotals: (kind: MatchGroup['kind']) => Promise<MatchTotals[]>;
  saveMatch: (matchId: string, content: MatchContent, savedAt: string) => Promise<void>;
  deleteMatch: (matchId: string) => Promise<void>;
}

export function createMatchStore(database: Database): MatchStore {
  return {
    listMatches: (offset, limit) =>
      fetchRecords(
        database,
        matchesTable,
        // Always true, but without it SQLite sorts the whole table instead of using the index.
        Q.where('date', Q.gt('')),
        Q.sortBy('date', Q.desc),
        Q.sortBy('round', Q.desc),
        Q.sortBy('created_at_iso', Q.desc),
        Q.skip(offset),
        Q.take(limit),
      ),

    listMatchTotals: kind =>
      fetchRecords(
        database,
        matchTotalsTable,
        Q.where('kind', kind),
        Q.sortBy('match_count', Q.desc),
        Q.sortBy('id'),
      ),

    saveMatch: (matchId, content, savedAt) =>
      writeBatch(database, async () => {
        const storedMatches = await fetchRecords(database, matchesTable, Q.where('id', matchId));
        const [storedRecord] = storedMatches;
        const record = {
          ...content,
          id: matchId,
          createdAt: storedRecord?.createdAt ?? savedAt,
          updatedAt: savedAt,
        };
        return [
          prepareChange(matchesTable, { record, storedRecord }),
          ...(await prepareMatchTotals(database, storedMatches, [record])),
        ];
      }),

    deleteMatch: matchId =>
      writeBatch(database, async () => {
        const storedMatches = await fetchRecords(database, matchesTable, Q.where('id', matchId));
        return [
          prepareDelete(matchesTable, matchId),
          ...(await prepareMatchTotals(database, storedMatches, [])),
        ];
      }),
  };
}
