import { deleteNotesBySession } from '../../functions/notes/deleteNotes.js';
import { deleteWithTombstone, queryByAthlete } from '../../functions/shared/documents.js';
import { listCompletedWeeks } from './records.mjs';
import { seedAccount } from './seedAccount.mjs';

const INSIGHT_WEEK_COUNT = 4;

/** Deletes what an earlier, longer version of the log left. Sessions logged in the app are kept. */
async function deleteSurplusSessions(db, { uid: athleteId, sessions }) {
  const idPrefix = `${athleteId}-session-`;
  const { docs } = await queryByAthlete(db, 'sessions', athleteId).select().get();
  const surplusIds = docs
    .map((document) => document.id)
    .filter(
      (id) => id.startsWith(idPrefix) && Number(id.slice(idPrefix.length)) >= sessions.length,
    );

  for (const sessionId of surplusIds) {
    await db.runTransaction(async (transaction) =>
      deleteWithTombstone({ db, writer: transaction, athleteId }, 'sessions', sessionId),
    );
    await deleteNotesBySession(db, { athleteId, sessionId });
  }
}

/** Writes the result of planImport, and calls `onAccount(account)` as each account completes. */
export async function importLog(admin, plan, onAccount = () => {}) {
  const coach = await seedAccount(admin, plan.coach);
  onAccount(coach);

  const insightWeeks = listCompletedWeeks(INSIGHT_WEEK_COUNT);
  for (const athlete of plan.athletes) {
    await deleteSurplusSessions(admin.db, athlete);
    onAccount(await seedAccount(admin, { ...athlete, memberOf: coach.team, insightWeeks }));
  }
}
