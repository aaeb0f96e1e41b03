import { randomInt, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { requireCoach } from '../shared/guards.js';
import { TEAM_CODE_ALPHABET, TEAM_CODE_LENGTH } from '../domain/constants.js';
import { toSingleLine } from '../domain/names.js';
import { MAX_TEAMS_PER_COACH } from '../domain/teams.js';
import { addUpdatedAt, queryByCoach } from '../shared/documents.js';
import { createCallableError } from '../shared/errors.js';
import { detachMember } from './membership.js';

function queryMembers(db, teamId) {
  return db.collection('athleteProfiles').where('teamId', '==', teamId);
}

/** Ignores case and spacing. `teams` holds document snapshots. */
function findTeamByName(teams, name) {
  const toKey = (text) => toSingleLine(text).normalize('NFKC').toLowerCase();
  return teams.find((team) => toKey(team.get('name')) === toKey(name));
}

function createNameTakenError(team) {
  return createCallableError('team-name-taken', `Team ${team.id} already has this name.`);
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

function requireOwner(team, coachId) {
  if (team.get('coachId') !== coachId) {
    throw createCallableError('not-team-coach', `User ${coachId} does not own team ${team.id}.`);
  }
}

/** Returns the team's snapshot. A missing team and another coach's team get the same error. */
async function requireOwnTeam(db, transaction, { coachId, teamId }) {
  await requireCoach(db, transaction, coachId);
  const team = await transaction.get(db.doc(`teams/${teamId}`));
  requireOwner(team, coachId);
  return team;
}

/** A repeat with the same `name` and `requestId`, as after a lost reply, returns the first team. */
export function createTeam(db, { coachId, name, requestId = randomUUID() }) {
  const teamRef = db.collection('teams').doc();
  return db.runTransaction(async (transaction) => {
    await requireCoach(db, transaction, coachId);
    const ownTeams = await transaction.get(queryByCoach(db, 'teams', coachId));
    const existingTeam = findTeamByName(ownTeams.docs, name);
    if (existingTeam) {
      if (existingTeam.get('requestId') !== requestId) throw createNameTakenError(existingTeam);
      return { teamId: existingTeam.id, code: existingTeam.get('code') };
    }
    if (ownTeams.size >= MAX_TEAMS_PER_COACH) {
      throw createCallableError(
        'too-many-teams',
        `Coach ${coachId} has reached the limit of ${MAX_TEAMS_PER_COACH} teams.`,
      );
    }

    const code = await reserveCode(db, transaction, teamRef.id);
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(teamRef, { name, coachId, code, requestId, createdAt });
    return { teamId: teamRef.id, code };
  });
}

export function renameTeam(db, { coachId, teamId, name }) {
  return db.runTransaction(async (transaction) => {
    const team = await requireOwnTeam(db, transaction, { coachId, teamId });
    const ownTeams = await transaction.get(queryByCoach(db, 'teams', coachId));
    const otherTeams = ownTeams.docs.filter(({ id }) => id !== teamId);
    const existingTeam = findTeamByName(otherTeams, name);
    if (existingTeam) throw createNameTakenError(existingTeam);

    const members = await transaction.get(queryMembers(db, teamId));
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

function deleteTeamAndCode(db, transaction, team) {
  transaction.delete(db.doc(`teamCodes/${team.get('code')}`));
  transaction.delete(team.ref);
}

/** Deletes a team and its code, and detaches its members. Idempotent: a missing team is no error. */
export function deleteTeam(db, { coachId, teamId }) {
  return db.runTransaction(async (transaction) => {
    await requireCoach(db, transaction, coachId);
    const team = await transaction.get(db.doc(`teams/${teamId}`));
    if (!team.exists) return;
    requireOwner(team, coachId);
    const members = await transaction.get(queryMembers(db, teamId));
    deleteTeamAndCode(db, transaction, team);
    for (const member of members.docs) detachMember(transaction, member, 'team-deleted');
  });
}

/** Deletes a coach's teams and codes, and detaches their members, atomically. */
export function deleteTeamsByCoach(db, coachId) {
  return db.runTransaction(async (transaction) => {
    const teams = await transaction.get(queryByCoach(db, 'teams', coachId));
    const members = await transaction.get(queryByCoach(db, 'athleteProfiles', coachId));
    for (const team of teams.docs) deleteTeamAndCode(db, transaction, team);
    for (const member of members.docs) detachMember(transaction, member, 'coach-deleted');
  });
}
