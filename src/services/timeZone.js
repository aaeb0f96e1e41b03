import { getCalendars } from 'expo-localization';
import { createStart } from '../domain/sessionTime';

export function readTimeZone() {
  return {
    timeZone: getCalendars()[0].timeZone ?? null,
    utcOffsetMin: createStart(Date.now()).utcOffsetMin,
  };
}
