// firestore.rules grants a coach access by the profile's `coachId`, so one write here grants or
// revokes all of it.
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { readActiveUser, requireAthleteProfile, requireCoach } from '../shared/guards.js';
import { MS_PER_MINUTE } from '../domain/dates.js';
import { normalizeNames } from '../domain/names.js';
import { addUpdatedAt } from '../shared/documents.js';
import { createCallableError } from '../shared/errors.js';

const MAX_FAILED_JOINS = 10;
const FAILED_JOIN_WINDOW_MIN = 60;

export const NO_TEAM = {
  teamId: null,
  teamName: null,
  coachId: null,
  coachName: null,
  joinedAt: null,
};

/**
 * Ends the membership of the `profile` snapshot on its coach's behalf, and stores the `removal` that
 * the athlete's Home reports. `reason` is 'removed', 'team-deleted' or 'coach-deleted'.
 */
export function detachMember(transaction, profile, reason) {
  const { teamName, coachId } = normalizeNames('athleteProfiles', profile.data());
  const removal = coachId === profile.id ? null : { id: randomUUID(), reason, teamName };
  transaction.update(profile.ref, addUpdatedAt({ ...NO_TEAM, removal }));
}

/** Returns the profile's team fields for `code`, or null if no active team has it. */
async function readTeamByCode(db, transaction, code) {
  const reservation = await transaction.get(db.doc(`teamCodes/${code}`));
  if (!reservation.exists) return null;
  const team = await transaction.get(db.doc(`teams/${reservation.get('teamId')}`));
  const { name, coachId } = team.data();
  const coach = await readActiveUser(db, transaction, coachId);
  if (!coach) return null;
  const fields = { teamId: team.id, teamName: name, coachId, coachName: coach.displayName };
  return normalizeNames('athleteProfiles', fields);
}

async function readRecentFailures(transaction, attemptsRef, now) {
  const failureInstants = (await transaction.get(attemptsRef)).get('failureInstants') ?? [];
  const windowStart = now - FAILED_JOIN_WINDOW_MIN * MS_PER_MINUTE;
  return failureInstants.filter((instant) => instant > windowStart);
}

/** Idempotent: the code of the athlete's current team changes nothing. */
export async function joinTeam(db, { athleteId, code, now = Date.now() }) {
  const attemptsRef = db.doc(`joinAttempts/${athleteId}`);
  const joinedTeam = await db.runTransaction(async (transaction) => {
    const profile = await requireAthleteProfile(db, transaction, athleteId);
    const failureInstants = await readRecentFailures(transaction, attemptsRef, now);
    if (failureInstants.length >= MAX_FAILED_JOINS) {
      throw createCallableError(
        'too-many-attempts',
        `${MAX_FAILED_JOINS} unknown codes in ${FAILED_JOIN_WINDOW_MIN} minutes. Try again later.`,
      );
    }

    const team = await readTeamByCode(db, transaction, code);
    if (!team) {
      transaction.set(attemptsRef, { failureInstants: [...failureInstants, now] });
    } else if (profile.get('teamId') === null) {
      const joinedAt = FieldValue.serverTimestamp();
      transaction.update(profile.ref, addUpdatedAt({ ...team, joinedAt, removal: null }));
    } else if (profile.get('teamId') !== team.teamId) {
      throw createCallableError('already-member', `Athlete ${athleteId} is in another team.`);
    }
    return team;
  });

  // Thrown after the commit, because an error inside the transaction rolls back the failure count.
  if (!joinedTeam) throw createCallableError('code-not-found', 'Code not found');
  const { teamId, teamName, coachName } = joinedTeam;
  return { teamId, teamName, coachName };
}

/** Idempotent: an athlete without a team stays without one. */
export function leaveTeam(db, { athleteId }) {
  return db.runTransaction(async (transaction) => {
    const profile = await requireAthleteProfile(db, transaction, athleteId);
    transaction.update(profile.ref, addUpdatedAt({ ...NO_TEAM, removal: null }));
  });
}

/** Idempotent, like leaveTeam. */
export function removeMember(db, { coachId, athleteId }) {
  return db.runTransaction(async (transaction) => {
    await requireCoach(db, transaction, coachId);
    const profile = await transaction.get(db.doc(`athleteProfiles/${athleteId}`));
    if (profile.get('coachId') === null) return;
    if (profile.get('coachId') !== coachId) {
      throw createCallableError(
        'not-a-member',
        `Athlete ${athleteId} is not in a team of coach ${coachId}.`,
      );
    }
    detachMember(transaction, profile, 'removed');
  });
}
