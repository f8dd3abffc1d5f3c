// The 'worklet' directives let LiveTimer call these functions on the UI thread.

/** Formats 1184 as "1.184". */
export function formatSeconds(durationMs: number): string {
  'worklet';
  return (Math.round(durationMs) / 1000).toFixed(3);
}

/** Formats 72480 as "1:12.480". */
export function formatClock(durationMs: number): string {
  'worklet';
  const roundedMs = Math.round(durationMs);
  const minutes = Math.floor(roundedMs / 60_000);
  return `${minutes}:${formatSeconds(roundedMs % 60_000).padStart(6, '0')}`;
}

/** Formats 90000 as "1:30", rounding up to whole seconds. */
export function formatMinutes(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats 2400 as "3" and 90000 as "1:30". */
export function formatCountdown(remainingMs: number): string {
  return remainingMs > 60_000 ? formatMinutes(remainingMs) : String(Math.ceil(remainingMs / 1000));
}
