import { setTimeZone } from '../../../../domain/support/timeZones';

/** `localTime` is YYYY-MM-DDTHH:mm, with optional seconds, in `timeZone`. */
export function setClock(localTime, timeZone = 'Europe/London') {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(localTime));
}

/** Starts each test on a Thursday evening, when London is at UTC, and fails it on a console error. */
export function setUpFlowTests() {
  beforeEach(() => {
    setClock('2026-03-05T18:00');
    jest.spyOn(console, 'error');
  });
  afterEach(() => expect(console.error).not.toHaveBeenCalled());
}
