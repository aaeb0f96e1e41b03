import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { requireCoach } from '../shared/guards.js';
import { TEAM_CODE_ALPHABET, TEAM_CODE_LENGTH } from '../domain/constants.js';
import { MAX_TEAMS_PER_COACH } from '../domain/teams.js';
import { addUpdatedAt } from '../shared/documents.js';
import { createCallableError } from '../shared/errors.js';
import { NO_TEAM } from './membership.js';

function queryByCoach(db, collection, coachId) {
  return db.collection(collection).where('coachId', '==', coachId);
}

function generateCode() {
  const pickCharacter = () => TEAM_CODE_ALPHABET[randomInt(TEAM_CODE_ALPHABET.length)];
  return Array.from({ length: TEAM_CODE_LENGTH }, pickCharacter).join('');
}

/** Reserves an unused code for `teamId` and returns it. Must follow the transaction's reads. */
async function reserveCode(db, transaction, teamId) {
  const reservation = await transaction.get(db.doc(`teamCodes/${generateCode()}`));
  if (reservation.exists) return reserveCode(db, transaction, teamId);
  transaction.create(reservation.ref, { teamId });
  return reservation.id;
}

/** Returns the team's snapshot. A missing team and another coach's team get the same error. */
async function requireOwnTeam(db, transaction, { coachId, teamId }) {
  await requireCoach(db, transaction, coachId);
  const team = await transaction.get(db.doc(`teams/${teamId}`));
  if (team.get('coachId') !== coachId) {
    throw createCallableError('not-team-coach', `User ${coachId} does not own team ${teamId}.`);
  }
  return team;
}

/** Returns the coach's existing team of that name, so a retry after a lost response adds none. */
export function createTeam(db, { coachId, name }) {
  const teamRef = db.collection('teams').doc();
  return db.runTransaction(async (transaction) => {
    await requireCoach(db, transaction, coachId);
    const ownTeams = await transaction.get(queryByCoach(db, 'teams', coachId));
    const existingTeam = ownTeams.docs.find((team) => team.get('name') === name);
    if (existingTeam) return { teamId: existingTeam.id, code: existingTeam.get('code') };
    if (ownTeams.size >= MAX_TEAMS_PER_COACH) {
      throw createCallableError(
        'too-many-teams',
        `Coach ${coachId} has reached the limit of ${MAX_TEAMS_PER_COACH} teams.`,
      );
    }

    const code = await reserveCode(db, transaction, teamRef.id);
    transaction.create(teamRef, { name, coachId, code, createdAt: FieldValue.serverTimestamp() });
    return { teamId: teamRef.id, code };
  });
}

export function renameTeam(db, { coachId, teamId, name }) {
  return db.runTransaction(async (transaction) => {
    const team = await requireOwnTeam(db, transaction, { coachId, teamId });
    const members = await transaction.get(
      db.collection('athleteProfiles').where('teamId', '==', teamId),
    );
    transaction.update(team.ref, { name });
    for (const { ref } of members.docs) transaction.update(ref, addUpdatedAt({ teamName: name }));
  });
}

export function regenerateTeamCode(db, { coachId, teamId }) {
  return db.runTransaction(async (transaction) => {
    const team = await requireOwnTeam(db, transaction, { coachId, teamId });
    const code = await reserveCode(db, transaction, teamId);
    transaction.delete(db.doc(`teamCodes/${team.get('code')}`));
    transaction.update(team.ref, { code });
    return { code };
  });
}

/** Deletes a coach's teams and codes, and detaches their members, atomically. */
export function deleteTeamsByCoach(db, coachId) {
  return db.runTransaction(async (transaction) => {
    const teams = await transaction.get(queryByCoach(db, 'teams', coachId));
    const members = await transaction.get(queryByCoach(db, 'athleteProfiles', coachId));
    for (const team of teams.docs) {
      transaction.delete(db.doc(`teamCodes/${team.get('code')}`));
      transaction.delete(team.ref);
    }
    for (const { ref } of members.docs) transaction.update(ref, addUpdatedAt(NO_TEAM));
  });
}
