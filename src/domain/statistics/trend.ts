import range from 'lodash-es/range';

import { getItemAt } from '../collections/getItemAt';
import { addLocalDays, getDayDifference, type LocalDate } from '../time/localDate';
import { type DailyTotals, getAverageReactionMs } from './totals';

export type TrendRange = 'month' | 'year' | 'all';

const RANGE_DAY_COUNTS = { month: 30, year: 365 };
const TICK_STEPS_MS = [100, 200, 500, 1000, 2000, 5000, 10_000];
const MAX_TICK_STEP_MS = 20_000;
const MAX_STEP_COUNT = 3;

export interface TrendPoint {
  readonly localDate: LocalDate;
  readonly averageMs: number;
  /** From 0 at the first day to 1 at the last, in proportion to calendar days. */
  readonly x: number;
  /** From 0 at the highest tick to 1 at the lowest. */
  readonly y: number;
}

export interface Trend {
  /** At least one, in date order. */
  readonly points: readonly TrendPoint[];
  readonly ticks: readonly { readonly valueMs: number; readonly y: number }[];
}

/** Returns the first day of `trendRange`, or `null` if it has no limit. */
export function getTrendStartDate(trendRange: TrendRange, today: LocalDate): LocalDate | null {
  return trendRange === 'all' ? null : addLocalDays(today, 1 - RANGE_DAY_COUNTS[trendRange]);
}

/** Returns at least two round, ascending values that enclose `valuesMs`. */
function getTickValuesMs(valuesMs: readonly number[]): number[] {
  const lowestMs = Math.min(...valuesMs);
  const highestMs = Math.max(...valuesMs);
  const stepMs =
    TICK_STEPS_MS.find(step => highestMs - lowestMs <= step * MAX_STEP_COUNT) ?? MAX_TICK_STEP_MS;
  const firstStep = Math.floor(lowestMs / stepMs);
  const lastStep = Math.max(Math.ceil(highestMs / stepMs), firstStep + 1);
  return range(firstStep, lastStep + 1).map(step => step * stepMs);
}

/** `dailyTotals` must be in date order. Returns `null` if no day has a timed answer. */
export function createTrend(dailyTotals: readonly DailyTotals[]): Trend | null {
  const days = dailyTotals.flatMap(totals => {
    const averageMs = getAverageReactionMs(totals);
    return averageMs === null ? [] : { localDate: totals.localDate, averageMs };
  });
  if (days.length === 0) return null;

  const firstDate = getItemAt(days, 0).localDate;
  const daySpan = getDayDifference(getItemAt(days, days.length - 1).localDate, firstDate);
  const tickValuesMs = getTickValuesMs(days.map(day => day.averageMs));
  const topMs = Math.max(...tickValuesMs);
  const spanMs = topMs - Math.min(...tickValuesMs);

  return {
    points: days.map(day => ({
      ...day,
      x: daySpan === 0 ? 0.5 : getDayDifference(day.localDate, firstDate) / daySpan,
      y: (topMs - day.averageMs) / spanMs,
    })),
    ticks: tickValuesMs.map(valueMs => ({ valueMs, y: (topMs - valueMs) / spanMs })),
  };
}
