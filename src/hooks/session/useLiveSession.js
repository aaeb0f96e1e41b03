import { startTimer } from '../../domain/timer';
import { createSessionValues } from '../../utils/sessionValues';
import { useAccount } from '../../state/AccountContext';
import { useScreenStore } from '../../state/useScreenStore';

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

  return {
    getSession,
    /** Does nothing while another session is live. */
    startSession(kind) {
      if (getSession()) return;
      const values = createSessionValues(kind, records.getState());
      live.updateValue({
        session: { id: records.createId(), timer: startTimer(Date.now()), values },
      });
    },
    /** `transformTimer` receives (timer, now) and returns the next timer. */
    updateTimer: (transformTimer) =>
      updateSession(({ timer }) => ({ timer: transformTimer(timer, Date.now()) })),
    setField: (field, value) =>
      updateSession(({ values }) => ({ values: { ...values, [field]: value } })),
    clearSession: () => live.updateValue({ session: null }),
  };
}
