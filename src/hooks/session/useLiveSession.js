import { applyClockReading, getClockSetBackMs, startTimer } from '../../domain/timer';
import { createSessionValues } from '../../utils/sessionValues';
import { useAccount } from '../../state/AccountContext';
import { useScreenStore } from '../../state/useScreenStore';

function readClocks() {
  return { now: Date.now(), monotonicMs: Math.round(performance.now()) };
}

/** Returns `selector(session)`, where `session` is { id, timer, values } or null. */
export function useLiveSession(selector = (session) => session) {
  return useScreenStore(useAccount().live, (state) => selector(state.value.session));
}

export function useLiveSessionActions() {
  const { live, records } = useAccount();
  const getSession = () => live.getValue().session;

  // Dictation can deliver its final text after the session has ended.
  function updateSession(createPatch) {
    const session = getSession();
    if (session) live.updateValue({ session: { ...session, ...createPatch(session) } });
  }

  /** `transformTimer` receives (timer, now) and returns the next timer. */
  function updateTimer(transformTimer) {
    const reading = readClocks();
    updateSession(({ timer }) => ({
      timer: transformTimer(applyClockReading(timer, reading), reading.now),
    }));
  }

  const recordClockReading = () => updateTimer((timer) => timer);

  return {
    getSession,
    /** Does nothing while another session is live. */
    startSession(kind) {
      if (getSession()) return;
      const reading = readClocks();
      const timer = applyClockReading(startTimer(reading.now), reading);
      const values = createSessionValues(kind, records.getState());
      live.updateValue({ session: { id: records.createId(), timer, values } });
    },
    updateTimer,
    recordClockReading,
    /** Writes nothing, and so re-renders nothing, unless the system clock was set back. */
    recordClockSetBack() {
      if (getClockSetBackMs(getSession().timer, readClocks()) > 0) recordClockReading();
    },
    setField: (field, value) =>
      updateSession(({ values }) => ({ values: { ...values, [field]: value } })),
    clearSession: () => live.updateValue({ session: null }),
  };
}
