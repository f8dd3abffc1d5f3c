import { buildCardTotals } from '../../../test/builders';
import { createTrend, getTrendStartDate } from './trend';

function buildDay(localDate: string, reactionSumMs: number, timedCount = 1) {
  return { ...buildCardTotals({ reactionSumMs, timedCount }), localDate };
}

it('centres a single day between two ticks', () => {
  expect(createTrend([buildDay('2027-01-09', 1250)])).toMatchObject({
    points: [{ x: 0.5, y: 0.5 }],
    ticks: [{ valueMs: 1200 }, { valueMs: 1300 }],
  });
});

it('draws equal values at one finite height', () => {
  const trend = createTrend([buildDay('2027-01-08', 1000), buildDay('2027-01-09', 1000)]);

  expect(trend?.points).toMatchObject([
    { x: 0, y: 1 },
    { x: 1, y: 1 },
  ]);
});

it('spaces days by the calendar across a gap', () => {
  const trend = createTrend([
    buildDay('2026-12-30', 900),
    buildDay('2026-12-31', 900),
    buildDay('2027-01-09', 900),
  ]);

  expect(trend?.points.map(point => point.x)).toEqual([0, 0.1, 1]);
});

it('encloses the values with round ticks', () => {
  const trend = createTrend([buildDay('2027-01-08', 2900), buildDay('2027-01-09', 1270)]);

  expect(trend?.ticks.map(tick => tick.valueMs)).toEqual([1000, 2000, 3000]);
});

it('returns null when no day has a timed answer', () => {
  expect(createTrend([buildDay('2027-01-09', 0, 0)])).toBeNull();
});

it('counts today as one of the 30 days', () => {
  expect(getTrendStartDate('month', '2027-01-30')).toBe('2027-01-01');
});
