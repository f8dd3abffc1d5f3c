import maxBy from 'lodash-es/maxBy';

import type { Answer } from '../sessions/Attempt';
import { calculateTotals, getAverageReactionMs, type Totals } from '../statistics/totals';
import { BOARD_AREAS, type BoardArea, isSameArea } from './areas';

export interface AreaAnswer extends Answer {
  /** Where the card lay when it was read, or `null` for an empty read. */
  readonly area: BoardArea | null;
}

export function getAreaTotals(answers: readonly AreaAnswer[], area: BoardArea): Totals {
  return calculateTotals(answers.filter(answer => answer.area && isSameArea(answer.area, area)));
}

/** Returns the area with the highest average, if at least two areas have one. */
export function findSlowestArea(answers: readonly AreaAnswer[]): BoardArea | undefined {
  const timedAreas = BOARD_AREAS.filter(area => getAreaTotals(answers, area).timedCount > 0);
  if (timedAreas.length < 2) return undefined;
  return maxBy(timedAreas, area => getAverageReactionMs(getAreaTotals(answers, area)));
}
