import { buildAnswer } from '../../../test/builders';
import { calculateTotals, getAverageReactionMs } from './totals';

it.each([
  ['a time over 60,000 ms', { reactionMs: 60_001 }],
  ['a timed miss', { correct: false, reactionMs: 5000 }],
  ['an answer without a time', { reactionMs: null }],
])('excludes %s from the average', (_, overrides) => {
  const totals = calculateTotals([buildAnswer({ reactionMs: 1000 }), buildAnswer(overrides)]);

  expect(getAverageReactionMs(totals)).toBe(1000);
});

it('includes a time of exactly 60,000 ms in the average', () => {
  expect(getAverageReactionMs(calculateTotals([buildAnswer({ reactionMs: 60_000 })]))).toBe(60_000);
});

it('has no average without timed answers', () => {
  expect(getAverageReactionMs(calculateTotals([]))).toBeNull();
});
