import times from 'lodash-es/times';

import { createSeededRandom } from '../../../dev/createSeededRandom';
import { getMedian } from '../statistics/getMedian';
import { createOpponentPlan } from './opponent';

function createPlans(opponentLevel: number) {
  const random = createSeededRandom(1);
  return times(5000, () => createOpponentPlan(opponentLevel, random));
}

it.each([
  [1, 3],
  [2, 1.8],
  [3, 1.1],
  [4, 0.7],
  [5, 0.4],
])('reacts at level %i with a median of %d s', (opponentLevel, expectedSeconds) => {
  expect(getMedian(createPlans(opponentLevel).map(plan => plan.reactionMs)) / 1000).toBeCloseTo(
    expectedSeconds,
    1,
  );
});

it('fouls on about 3% of the reads', () => {
  expect(createPlans(3).filter(plan => plan.commitsFoul).length / 5000).toBeCloseTo(0.03, 2);
});
