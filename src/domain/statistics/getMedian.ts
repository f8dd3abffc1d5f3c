import mean from 'lodash-es/mean';
import sortBy from 'lodash-es/sortBy';

/** Returns `NaN` for no values. */
export function getMedian(values: readonly number[]): number {
  const middle = (values.length - 1) / 2;
  return mean(sortBy(values).slice(Math.floor(middle), Math.ceil(middle) + 1));
}
