import { BELTS, countBeltTotals } from '../domain/belts.js';
import { PROFILE_VERSION } from '../domain/profile.js';
import { applySettingDefaults } from '../domain/records/settings.js';
import { createSchedule, getUpcomingWeekStart } from '../insights/scheduleTimes.js';
import { addUpdatedAt } from '../shared/documents.js';
import { NO_TEAM } from '../teams/membership.js';
import { EMPTY_LEDGER } from './journeyLedger.js';
import { computeBeltFields } from './profileFields.js';

/** Writes the profile, ledger and insight schedule of a new athlete. A null belt means white. */
export function createAthleteDocuments({ db, transaction, athleteId }, user, startingBelt) {
  const beltTotals = countBeltTotals({ sessions: [], competitions: [] });
  const profile = {
    version: PROFILE_VERSION,
    userId: athleteId,
    displayName: user.displayName,
    grade: applySettingDefaults(user).grade,
    utcOffsetMin: user.utcOffsetMin,
    ...computeBeltFields(startingBelt ?? BELTS[0], beltTotals),
    ...NO_TEAM,
    loadByDate: {},
    lastSessionDate: null,
    activeInjuryCount: 0,
    latestCheckIn: null,
    previousCheckIn: null,
    injuries: [],
    competitions: [],
  };
  const schedule = createSchedule(user, getUpcomingWeekStart(user, Date.now()));

  transaction.create(db.doc(`athleteProfiles/${athleteId}`), addUpdatedAt(profile));
  transaction.create(db.doc(`journeyLedgers/${athleteId}`), EMPTY_LEDGER);
  transaction.create(db.doc(`insightSchedules/${athleteId}`), schedule);
}
