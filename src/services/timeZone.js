import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createStart } from '../domain/sessionTime';

// The phone sets its zone when it finds a network, which can be while the app is open.
const POLL_INTERVAL_MS = 5000;
// More than the 32 intervals in Hermes's cache, and too far apart to share one.
const PROBE_INSTANTS = Array.from({ length: 40 }, (_, index) => Date.UTC(1980 + index, 0));

/** Hermes caches UTC offsets, and reads the system's time zone again only on a cache miss. */
function flushOffsetCache() {
  PROBE_INSTANTS.forEach((instant) => new Date(instant).getTimezoneOffset());
}

export function readUtcOffsetMin() {
  return createStart(Date.now()).utcOffsetMin;
}

/**
 * Keeps Date in the phone's current time zone, and calls `onRefresh(utcOffsetMin)` after each check.
 * Start it before any other AppState listener that reads the clock. Returns the stop function.
 */
export function watchTimeZone(onRefresh) {
  function refreshTimeZone() {
    flushOffsetCache();
    onRefresh(readUtcOffsetMin());
  }
  refreshTimeZone();
  const intervalId = setInterval(refreshTimeZone, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', refreshTimeZone);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

export function readTimeZone() {
  return {
    timeZone: getCalendars()[0].timeZone ?? null,
    utcOffsetMin: readUtcOffsetMin(),
  };
}
