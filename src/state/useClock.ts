import { useSyncExternalStore } from 'react';
import { getTimestampDate, getTimestampTime } from '../domain/dates/timestamp';
import type { LocalDate, LocalTime } from '../domain/dates/types';
import { useServices } from '../services';
import { subscribeToForeground } from './subscribeToForeground';

/** Polling also catches a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
  };
}

/** Re-renders at midnight, and on a return to the foreground on a later date. */
export function useToday(): LocalDate {
  const { getTimestamp } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getTimestampDate(getTimestamp()));
}

/** Re-renders each minute. */
export function useCurrentTime(): LocalTime {
  const { getTimestamp } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getTimestampTime(getTimestamp()));
}
