import { createContext, useContext } from 'react';
import { MS_PER_MINUTE, toLocalDate } from '../../functions/domain/dates';
import { useClockValue } from './useClockValue';

const NowContext = createContext(null);
const TodayContext = createContext(null);

export function ClockProvider({ children }) {
  const now = useClockValue((instant) => instant - (instant % MS_PER_MINUTE), MS_PER_MINUTE);
  return (
    <NowContext value={now}>
      <TodayContext value={toLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** Returns the instant at which the current minute began. */
export function useNow() {
  return useContext(NowContext);
}

export function useToday() {
  return useContext(TodayContext);
}
