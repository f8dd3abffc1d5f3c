/** Every `timestamp` is in milliseconds on the monotonic clock. */
export interface Stopwatch {
  readonly accumulatedMs: number;
  /** `null` while paused. */
  readonly resumeTimestamp: number | null;
}

export function startStopwatch(timestamp: number): Stopwatch {
  return { accumulatedMs: 0, resumeTimestamp: timestamp };
}

/** Returns the running time up to `timestamp`, without paused time. */
export function readStopwatch(stopwatch: Stopwatch, timestamp: number): number {
  const { accumulatedMs, resumeTimestamp } = stopwatch;
  return resumeTimestamp === null ? accumulatedMs : accumulatedMs + timestamp - resumeTimestamp;
}

export function pauseStopwatch(stopwatch: Stopwatch, timestamp: number): Stopwatch {
  return { accumulatedMs: readStopwatch(stopwatch, timestamp), resumeTimestamp: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, timestamp: number): Stopwatch {
  return { accumulatedMs: readStopwatch(stopwatch, timestamp), resumeTimestamp: timestamp };
}
