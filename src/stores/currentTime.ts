import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { getLocalDate, type LocalDate } from '../domain/localDate';
import { getServices } from '../services/Services';

const MINUTE_MS = 60_000;

const timeChanges = createStore(() => ({}));

/** Calls `listener` at the start of each minute and when the app returns to the foreground. */
export function subscribeToTime(listener: () => void): () => void {
  return timeChanges.subscribe(listener);
}

export function getToday(): LocalDate {
  const { clock } = getServices();
  return getLocalDate(clock.getTime(), clock.getTimeZone());
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToTime, getToday);
}

/** Drives `subscribeToTime`, and returns the function that stops it. */
export function startTimeUpdates(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function publishTime(): void {
    clearTimeout(timer);
    timer = setTimeout(publishTime, MINUTE_MS - (getServices().clock.getTime() % MINUTE_MS));
    timeChanges.setState({});
  }
  publishTime();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && publishTime());
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
