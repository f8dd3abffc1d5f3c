import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from '../domain/time/localDate';
import { useServices } from '../services/ServicesContext';

const POLL_INTERVAL_MS = 30_000;

function subscribeToDateChanges(checkDate: () => void): () => void {
  const intervalId = setInterval(checkDate, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's local date, and re-renders the caller when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDateChanges, () => getLocalDate(clock.getDate()));
}
