// Events arrive at least once and in any order. An event therefore only names the record and the
// dates to recompute; every value is read again inside the transaction.
import { isInjuryActive } from '../domain/injuries.js';
import { rescheduleAfterChange } from '../insights/scheduleTimes.js';
import { deleteNotesBySession } from '../notes/deleteNotes.js';
import { runSerially } from '../shared/runSerially.js';
import { readAthleteState, writeAthleteState } from './athleteState.js';
import { readFirstSessions, refreshEntry, refreshSessionPrefix } from './journeyLedger.js';
import {
  computeBeltFields,
  readBeltTotals,
  readLastSessionDate,
  readLatestCheckIn,
  readLoadByDate,
} from './profileFields.js';

async function readSessionChanges(scope, { profile, ledger }, { recordId, changedDates, now }) {
  const [beltTotals, loadByDate, lastSessionDate, sessionPrefix, firstSessions] = await Promise.all(
    [
      readBeltTotals(scope),
      readLoadByDate(scope, { loadByDate: profile.loadByDate, changedDates, now }),
      readLastSessionDate(scope),
      refreshSessionPrefix(scope, ledger.sessionPrefix, recordId),
      readFirstSessions(scope),
    ],
  );
  const beltFields = computeBeltFields(profile.startingBelt, beltTotals);
  return {
    profile: { ...beltFields, loadByDate, lastSessionDate },
    ledger: { sessionPrefix, firstSessions },
  };
}

async function readCompetitionChanges(scope, { profile, ledger }, event) {
  return {
    profile: computeBeltFields(profile.startingBelt, await readBeltTotals(scope)),
    ledger: { competitions: await refreshEntry(scope, ledger.competitions, event) },
  };
}

async function readInjuryChanges(scope, { ledger }, event) {
  const injuries = await refreshEntry(scope, ledger.injuries, event);
  return {
    profile: { activeInjuryCount: injuries.filter(isInjuryActive).length },
    ledger: { injuries },
  };
}

async function readCheckInChanges(scope) {
  return { profile: { latestCheckIn: await readLatestCheckIn(scope) } };
}

const RECORD_TYPES = {
  sessions: { dateField: 'localDate', readChanges: readSessionChanges },
  competitions: { dateField: 'date', readChanges: readCompetitionChanges },
  injuries: { dateField: 'onsetDate', readChanges: readInjuryChanges },
  checkIns: { dateField: 'date', readChanges: readCheckInChanges },
};

/** `before` is undefined for a create, and `after` is undefined for a delete. */
export async function handleRecordWrite(db, { collection, recordId, before, after, now }) {
  const { dateField, readChanges } = RECORD_TYPES[collection];
  const { athleteId } = after ?? before;
  const changedDates = [before, after].filter(Boolean).map((data) => data[dateField]);

  async function recomputeState(transaction) {
    const scope = { db, transaction, athleteId };
    const state = await readAthleteState(scope);
    if (!state) return;
    const changes = await readChanges(scope, state, { collection, recordId, changedDates, now });
    const schedule = rescheduleAfterChange(state.schedule, changedDates, now);
    writeAthleteState(scope, state, { ...changes, schedule });
  }

  // An instance handles up to 80 events at once. In a burst, they would abort each other's
  // transactions on the athlete's documents.
  await runSerially(athleteId, () => db.runTransaction(recomputeState));

  if (collection === 'sessions' && !after) {
    await deleteNotesBySession(db, { athleteId, sessionId: recordId });
  }
}
