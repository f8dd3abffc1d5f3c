import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `yyyy-MM-dd`. Text order is date order. */
export type LocalDate = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function getLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}

/** Returns the number of days from `earlierDate` to `laterDate`. */
export function getDayDifference(laterDate: LocalDate, earlierDate: LocalDate): number {
  // Date.parse reads both as UTC midnight, where every day has the same length.
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}
