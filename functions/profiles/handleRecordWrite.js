// Events arrive at least once and in any order. An event therefore only names the record and the
// dates to recompute; every value is read again.
import { isDeepStrictEqual } from 'node:util';
import { isInjuryActive } from '../domain/injuries.js';
import { CHECK_IN } from '../domain/records/checkIn.js';
import { COMPETITION } from '../domain/records/competition.js';
import { INJURY } from '../domain/records/injury.js';
import { applyRecordDefaults, findRecordType } from '../domain/records/recordTypes.js';
import { SESSION } from '../domain/records/session.js';
import { rescheduleAfterChange } from '../insights/scheduleTimes.js';
import { deleteNotesBySession } from '../notes/deleteNotes.js';
import { updateAthleteState } from './athleteState.js';
import { writeJourneyChanges } from './journeyEvents.js';
import { readFirstSessions, refreshEntry, refreshSessionPrefix } from './journeyLedger.js';
import {
  computeBeltFields,
  readBeltTotals,
  readCheckInFields,
  readLastSessionDate,
  refreshLoadByDate,
} from './profileFields.js';
import { readCompetitionSummaries, readInjurySummaries } from './recordSummaries.js';

async function readSessionChanges(scope, { profile, ledger }, { recordId, changedDates, now }) {
  const [beltTotals, loadByDate, lastSessionDate, sessionPrefix, firstSessions] = await Promise.all(
    [
      readBeltTotals(scope),
      refreshLoadByDate(scope, { loadByDate: profile.loadByDate, changedDates, now }),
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
    profile: {
      ...computeBeltFields(profile.startingBelt, await readBeltTotals(scope)),
      competitions: await readCompetitionSummaries(scope, event.now),
    },
    ledger: { competitions: await refreshEntry(scope, ledger.competitions, event) },
  };
}

async function readInjuryChanges(scope, { ledger }, event) {
  const injuries = await refreshEntry(scope, ledger.injuries, event);
  return {
    profile: {
      activeInjuryCount: injuries.filter(isInjuryActive).length,
      injuries: await readInjurySummaries(scope, event.now),
    },
    ledger: { injuries },
  };
}

async function readCheckInChanges(scope) {
  return { profile: await readCheckInFields(scope) };
}

const CHANGE_READERS = {
  [SESSION.collection]: readSessionChanges,
  [COMPETITION.collection]: readCompetitionChanges,
  [INJURY.collection]: readInjuryChanges,
  [CHECK_IN.collection]: readCheckInChanges,
};

/** Returns false for an edit of only `notes`, or of fields outside the record's definition. */
function canAffectInsights({ collection, before, after }) {
  if (!before || !after) return true;
  const previousRecord = applyRecordDefaults(collection, before);
  const record = applyRecordDefaults(collection, after);
  return Object.keys(findRecordType(collection).fields).some(
    (field) => field !== 'notes' && !isDeepStrictEqual(previousRecord[field], record[field]),
  );
}

/** `before` is undefined for a create, and `after` is undefined for a delete. */
export async function handleRecordWrite(db, { collection, recordId, before, after, now }) {
  const { athleteId, importId } = after ?? before;
  // An edit clears importId, so this is a create or a delete, which rebuildRequests.js handles.
  if (importId) return;

  const [dateField] = findRecordType(collection).sortFields;
  const changedDates = [before, after].filter(Boolean).map((data) => data[dateField]);
  const readChanges = CHANGE_READERS[collection];

  await updateAthleteState(db, athleteId, async (scope, state) => {
    const changes = await readChanges(scope, state, { collection, recordId, changedDates, now });
    writeJourneyChanges(scope, state, changes);
    if (!canAffectInsights({ collection, before, after })) return changes;
    return { ...changes, schedule: rescheduleAfterChange(state.schedule, changedDates, now) };
  });

  if (collection === SESSION.collection && !after) {
    await deleteNotesBySession(db, { athleteId, sessionId: recordId });
  }
}
