import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { MS_PER_MINUTE, toLocalDate } from '../../functions/domain/dates';
import { readUtcOffsetMin, watchTimeZone } from '../services/timeZone';
import { setClockFormat } from '../utils/dateText';
import { useServices } from './ServicesContext';
import { useClockValue } from './useClockValue';

const NowContext = createContext(null);
const CalendarContext = createContext(null);

export function ClockProvider({ children }) {
  const [utcOffsetMin, setUtcOffsetMin] = useState(readUtcOffsetMin);
  // A layout effect subscribes to AppState before the effects of the children do.
  useLayoutEffect(() => watchTimeZone(setUtcOffsetMin), []);

  const now = useClockValue((instant) => instant - (instant % MS_PER_MINUTE), MS_PER_MINUTE);
  const uses24HourClock = useClockValue(useServices().readUses24HourClock, MS_PER_MINUTE);
  // Not in an effect, which would run after the children have formatted their times.
  setClockFormat({ uses24HourClock });

  const today = toLocalDate(now);
  const calendar = useMemo(
    () => ({ today, uses24HourClock, utcOffsetMin }),
    [today, uses24HourClock, utcOffsetMin],
  );
  return (
    <NowContext value={now}>
      <CalendarContext value={calendar}>{children}</CalendarContext>
    </NowContext>
  );
}

/** Returns the instant at which the current minute began. */
export function useNow() {
  return useContext(NowContext);
}

export function useUtcOffsetMin() {
  return useContext(CalendarContext).utcOffsetMin;
}

/** The caller also re-renders when the phone switches between the 12- and 24-hour clock. */
export function useToday() {
  return useContext(CalendarContext).today;
}
