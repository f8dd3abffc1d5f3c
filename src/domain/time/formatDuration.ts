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
