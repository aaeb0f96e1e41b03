// An athlete's derived state is { profile, ledger, schedule }, and the journey events that follow
// from it. `scope` is { db, transaction, athleteId }.
import { isDeepStrictEqual } from 'node:util';
import { buildJourneyEvents } from '../domain/journey.js';
import { addUpdatedAt } from '../shared/documents.js';
import { mergeEntries } from './journeyLedger.js';

function getStateRefs({ db, athleteId }) {
  return ['athleteProfiles', 'journeyLedgers', 'insightSchedules'].map((collection) =>
    db.doc(`${collection}/${athleteId}`),
  );
}

/** Returns null once the deletion of the account has begun. */
export async function readAthleteState(scope) {
  const snapshots = await scope.transaction.getAll(...getStateRefs(scope));
  if (!snapshots.every((snapshot) => snapshot.exists)) return null;
  const [profile, ledger, schedule] = snapshots.map((snapshot) => snapshot.data());
  return { profile, ledger, schedule };
}

function buildEventsByKey({ profile, ledger }) {
  const events = buildJourneyEvents({
    startingBelt: profile.startingBelt,
    sessions: mergeEntries(ledger.sessionPrefix, ledger.firstSessions),
    competitions: ledger.competitions,
    injuries: ledger.injuries,
  });
  return new Map(events.map((event) => [event.key, event]));
}

function writeJourneyChanges({ db, transaction, athleteId }, previousEvents, events) {
  const getEventRef = (key) => db.doc(`journeyEvents/${athleteId}_${key}`);
  for (const key of previousEvents.keys()) {
    if (!events.has(key)) transaction.delete(getEventRef(key));
  }
  for (const [key, event] of events) {
    if (!isDeepStrictEqual(event, previousEvents.get(key))) {
      transaction.set(getEventRef(key), addUpdatedAt({ athleteId, ...event }));
    }
  }
}

/**
 * Merges the fields in `changes` into `previous`, and writes only the documents that differ. A
 * repeated event therefore writes nothing, and costs the listening phones no reads.
 */
export function writeAthleteState(scope, previous, changes) {
  const { transaction } = scope;
  const [profileRef, ledgerRef, scheduleRef] = getStateRefs(scope);
  const profile = { ...previous.profile, ...changes.profile };
  const ledger = { ...previous.ledger, ...changes.ledger };
  const schedule = { ...previous.schedule, ...changes.schedule };

  if (!isDeepStrictEqual(profile, previous.profile)) {
    transaction.update(profileRef, addUpdatedAt(changes.profile));
  }
  if (!isDeepStrictEqual(ledger, previous.ledger)) transaction.update(ledgerRef, changes.ledger);
  if (!isDeepStrictEqual(schedule, previous.schedule)) transaction.update(scheduleRef, schedule);
  writeJourneyChanges(scope, buildEventsByKey(previous), buildEventsByKey({ profile, ledger }));
}
