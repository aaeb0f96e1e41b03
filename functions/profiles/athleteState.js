// An athlete's derived state is { profile, ledger, schedule }. A transaction would lock every
// record that its queries match, so updates use optimistic concurrency control instead.
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../shared/documents.js';
import { runSerially } from '../shared/runSerially.js';

const STATE_COLLECTIONS = ['athleteProfiles', 'journeyLedgers', 'insightSchedules'];
export const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];
const MAX_ATTEMPT_COUNT = 20;
const BACKOFF_STEP_MS = 100;

function hasChanges(snapshot, fields = {}) {
  return !isDeepStrictEqual({ ...snapshot.data(), ...fields }, snapshot.data());
}

function addConditionalUpdate(batch, snapshot, fields) {
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
}

/** Returns false if another writer changed the state between the read and the commit. */
async function attemptUpdate(db, athleteId, readChanges) {
  const refs = STATE_COLLECTIONS.map((collection) => db.doc(`${collection}/${athleteId}`));
  const snapshots = await db.getAll(...refs);
  if (!snapshots.every((snapshot) => snapshot.exists)) return true;

  const [profile, ledger, schedule] = snapshots;
  const state = { profile: profile.data(), ledger: ledger.data(), schedule: schedule.data() };
  const batch = db.batch();
  const changes = await readChanges({ db, batch, athleteId }, state);

  // The revision advances even if nothing else changes. Otherwise a slower update could still
  // commit a total that includes a record which this update saw deleted.
  addConditionalUpdate(batch, ledger, { ...changes.ledger, revision: FieldValue.increment(1) });
  // Each write to the profile costs every listening phone a read.
  if (hasChanges(profile, changes.profile)) {
    addConditionalUpdate(batch, profile, addUpdatedAt(changes.profile));
  }
  if (hasChanges(schedule, changes.schedule)) {
    addConditionalUpdate(batch, schedule, changes.schedule);
  }

  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) return false;
    throw error;
  }
}

/**
 * Calls `readChanges(scope, state)`, where `scope` is { db, batch, athleteId }, and atomically
 * commits the { profile, ledger, schedule } fields that it returns and the writes that it adds to
 * `batch`. Repeats the call after a conflict. Does nothing if `athleteId` is not an athlete, or
 * once the deletion of the account has begun.
 */
export function updateAthleteState(db, athleteId, readChanges) {
  // An instance handles up to 80 events at once. In a burst, they would conflict with each other.
  return runSerially(athleteId, async () => {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      if (await attemptUpdate(db, athleteId, readChanges)) return;
      await sleep(randomInt(attemptCount * BACKOFF_STEP_MS));
    }
    throw new Error(`The update of athleteId ${athleteId} conflicted ${MAX_ATTEMPT_COUNT} times.`);
  });
}
