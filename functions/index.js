import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { addRole as addUserRole } from './accounts/addRole.js';
import { createAccountForAuthUser } from './accounts/createAccount.js';
import { deleteAccount as deleteUserAccount } from './accounts/deleteAccount.js';
import { handleUserUpdate } from './accounts/handleUserUpdate.js';
import { removeCoachRole as removeUserCoachRole } from './accounts/removeCoachRole.js';
import { updateEmailStatus as updateUserEmailStatus } from './accounts/updateEmailStatus.js';
import { defineCallable } from './callables/defineCallable.js';
import { SCHEMAS } from './callables/schemas.js';
import { authorizeDeletion } from './callables/signIn.js';
import { ATHLETE_RECORD_TYPES } from './domain/records/recordTypes.js';
import { FUNCTIONS_REGION } from './domain/region.js';
import { runInsightSchedule } from './insights/runInsightSchedule.js';
import { handleRecordWrite } from './profiles/handleRecordWrite.js';
import { handleRebuildRequestWrite } from './profiles/rebuildRequests.js';
import { setStartingBelt as setAthleteStartingBelt } from './profiles/setStartingBelt.js';
import * as membership from './teams/membership.js';
import * as teams from './teams/teams.js';

const LONG_TIMEOUT_SECONDS = 540;
const MAX_INSTANCES_PER_FUNCTION = 10;

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES_PER_FUNCTION });

const app = initializeApp();
const auth = getAuth(app);
const db = getFirestore(app);

export const setUpAccount = defineCallable(SCHEMAS.setUpAccount, (uid, account, signIn) =>
  createAccountForAuthUser(db, signIn, account),
);
export const updateEmailStatus = defineCallable(SCHEMAS.updateEmailStatus, (uid, args, signIn) =>
  updateUserEmailStatus(db, signIn),
);
export const addRole = defineCallable(SCHEMAS.addRole, (uid, { role, startingBelt }) =>
  addUserRole(db, { uid, role, startingBelt }),
);
export const removeCoachRole = defineCallable(SCHEMAS.removeCoachRole, (uid) =>
  removeUserCoachRole(db, uid),
);
export const setStartingBelt = defineCallable(SCHEMAS.setStartingBelt, (uid, { startingBelt }) =>
  setAthleteStartingBelt(db, { athleteId: uid, startingBelt }),
);
export const deleteAccount = defineCallable(
  SCHEMAS.deleteAccount,
  async (uid, args, signIn) => {
    await authorizeDeletion(db, signIn, Date.now());
    await deleteUserAccount(db, auth, uid);
  },
  { timeoutSeconds: LONG_TIMEOUT_SECONDS },
);

export const createTeam = defineCallable(SCHEMAS.createTeam, (uid, { name, requestId }) =>
  teams.createTeam(db, { coachId: uid, name, requestId }),
);
export const renameTeam = defineCallable(SCHEMAS.renameTeam, (uid, { teamId, name }) =>
  teams.renameTeam(db, { coachId: uid, teamId, name }),
);
export const regenerateTeamCode = defineCallable(SCHEMAS.regenerateTeamCode, (uid, { teamId }) =>
  teams.regenerateTeamCode(db, { coachId: uid, teamId }),
);
export const deleteTeam = defineCallable(SCHEMAS.deleteTeam, (uid, { teamId }) =>
  teams.deleteTeam(db, { coachId: uid, teamId }),
);
export const joinTeam = defineCallable(SCHEMAS.joinTeam, (uid, { code }) =>
  membership.joinTeam(db, { athleteId: uid, code }),
);
export const leaveTeam = defineCallable(SCHEMAS.leaveTeam, (uid) =>
  membership.leaveTeam(db, { athleteId: uid }),
);
export const removeMember = defineCallable(SCHEMAS.removeMember, (uid, { athleteId }) =>
  membership.removeMember(db, { coachId: uid, athleteId }),
);

// The handlers are idempotent, so an event that fails under contention is safe to retry.
function defineRecordTrigger(collection) {
  return onDocumentWritten({ document: `${collection}/{recordId}`, retry: true }, (event) =>
    handleRecordWrite(db, {
      collection,
      recordId: event.params.recordId,
      before: event.data.before.data(),
      after: event.data.after.data(),
      now: Date.now(),
    }),
  );
}

const recordTriggers = Object.fromEntries(
  ATHLETE_RECORD_TYPES.map(({ collection }) => [collection, defineRecordTrigger(collection)]),
);

// A function is deployed under the name of its export, which an ES module cannot compute.
export const onSessionWritten = recordTriggers.sessions;
export const onCompetitionWritten = recordTriggers.competitions;
export const onInjuryWritten = recordTriggers.injuries;
export const onCheckInWritten = recordTriggers.checkIns;
export const onRebuildRequested = onDocumentWritten(
  { document: 'rebuildRequests/{athleteId}', retry: true },
  (event) =>
    handleRebuildRequestWrite(db, {
      athleteId: event.params.athleteId,
      after: event.data.after.data(),
      now: Date.now(),
    }),
);
export const onUserUpdated = onDocumentUpdated({ document: 'users/{uid}', retry: true }, (event) =>
  handleUserUpdate(db, {
    uid: event.params.uid,
    before: event.data.before.data(),
    after: event.data.after.data(),
  }),
);

// Every UTC offset is a multiple of 15 minutes, so one run falls on 18:00 in each time zone.
export const weeklyInsights = onSchedule(
  { schedule: '*/15 * * * *', timeZone: 'UTC', timeoutSeconds: LONG_TIMEOUT_SECONDS },
  (event) => runInsightSchedule(db, Date.parse(event.scheduleTime)),
);
