import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';

import { addLocalDays, getLocalDate, type LocalDate } from './localDate';

const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

export function isSameMonth(first: LocalDate, second: LocalDate): boolean {
  return second.startsWith(first.slice(0, 'yyyy-MM'.length));
}

export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(addMonths(parseISO(localDate), monthCount));
}

/** Returns six weeks, each from Sunday, that contain the month of `localDate`. */
export function getCalendarWeeks(localDate: LocalDate): LocalDate[][] {
  const firstDate = getLocalDate(startOfWeek(startOfMonth(parseISO(localDate))));
  return chunk(
    range(WEEK_COUNT * DAYS_PER_WEEK).map(dayCount => addLocalDays(firstDate, dayCount)),
    DAYS_PER_WEEK,
  );
}
