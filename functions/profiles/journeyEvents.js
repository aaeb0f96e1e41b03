// The journeyEvents documents follow from the profile and the ledger. `scope` is
// { db, batch, athleteId }.
import { isDeepStrictEqual } from 'node:util';
import { buildJourneyEvents } from '../domain/journey.js';
import { addUpdatedAt, queryByAthlete } from '../shared/documents.js';
import { mergeEntries } from './journeyLedger.js';

/** Returns a Map from document id to event, for `state` with `changes` applied. */
function buildEventsById(athleteId, state, changes = {}) {
  const { startingBelt } = { ...state.profile, ...changes.profile };
  const ledger = { ...state.ledger, ...changes.ledger };
  const events = buildJourneyEvents({
    startingBelt,
    sessions: mergeEntries(ledger.sessionPrefix, ledger.firstSessions),
    competitions: ledger.competitions,
    injuries: ledger.injuries,
  });
  return new Map(events.map((event) => [`${athleteId}_${event.key}`, { athleteId, ...event }]));
}

async function readEventsById({ db, athleteId }) {
  const { docs } = await queryByAthlete(db, 'journeyEvents', athleteId).get();
  return new Map(
    docs.map((snapshot) => {
      const { updatedAt, ...event } = snapshot.data();
      return [snapshot.id, event];
    }),
  );
}

function writeDifference({ db, batch }, previousEvents, events) {
  const getEventRef = (id) => db.doc(`journeyEvents/${id}`);
  for (const id of previousEvents.keys()) {
    if (!events.has(id)) batch.delete(getEventRef(id));
  }
  for (const [id, event] of events) {
    if (!isDeepStrictEqual(event, previousEvents.get(id))) {
      batch.set(getEventRef(id), addUpdatedAt(event));
    }
  }
}

/** Writes the events that `changes` alter, assuming that the stored events match `state`. */
export function writeJourneyChanges(scope, state, changes) {
  const previousEvents = buildEventsById(scope.athleteId, state);
  writeDifference(scope, previousEvents, buildEventsById(scope.athleteId, state, changes));
}

/** Like writeJourneyChanges, but reads the stored events instead of assuming them. */
export async function repairJourney(scope, state, changes) {
  const storedEvents = await readEventsById(scope);
  writeDifference(scope, storedEvents, buildEventsById(scope.athleteId, state, changes));
}
