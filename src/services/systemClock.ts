import type { Clock } from './Services';

// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getTimestamp: () => performance.now(),
  getDate: () => new Date(),
};
