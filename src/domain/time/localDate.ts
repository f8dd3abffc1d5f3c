import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as `yyyy-MM-dd`. Text order is date order. */
export type LocalDate = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function getLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}
