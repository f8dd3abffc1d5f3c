import type { Database } from '@nozbe/watermelondb';

import type { Match } from '../domain/matches/Match';
import { addToMatchTotals, getMatchGroups } from '../domain/matches/matchTotals';
import { type BatchOperation, prepareChange, prepareDelete } from './database/records';
import { resolveChanges } from './database/resolveChanges';
import { getMatchTotalsId, matchTotalsTable } from './database/tables';

/** Takes `removedMatches` out of the match totals and adds `addedMatches`. An edit is both. */
export async function prepareMatchTotals(
  database: Database,
  removedMatches: readonly Match[],
  addedMatches: readonly Match[],
): Promise<BatchOperation[]> {
  const adjustments = [
    ...removedMatches.map(match => ({ match, sign: -1 as const })),
    ...addedMatches.map(match => ({ match, sign: 1 as const })),
  ].flatMap(adjustment =>
    getMatchGroups(adjustment.match).map(group => ({ ...adjustment, group })),
  );

  const changes = await resolveChanges(
    database,
    matchTotalsTable,
    adjustments,
    ({ group }) => getMatchTotalsId(group),
    (totals, { group, match, sign }) => addToMatchTotals(totals, group, match, sign),
  );
  return changes.map(change =>
    change.record.matchCount === 0
      ? prepareDelete(matchTotalsTable, getMatchTotalsId(change.record))
      : prepareChange(matchTotalsTable, change),
  );
}
