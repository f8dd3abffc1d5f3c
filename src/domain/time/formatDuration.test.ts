import { formatClock, formatSeconds } from './formatDuration';

it('formats seconds with three decimals', () => {
  expect(formatSeconds(1180)).toBe('1.180');
});

it.each([
  [0, '0:00.000'],
  [72_480, '1:12.480'],
  [59_999.6, '1:00.000'],
])('formats %d ms as the clock time %s', (durationMs, expected) => {
  expect(formatClock(durationMs)).toBe(expected);
});
