import { expect } from '@playwright/test';
import { seedAccount } from '../../../dev/seed/seedAccount.mjs';
import { seedRecords } from '../../../dev/seed/seedRecords.mjs';
import { seedInsight } from '../../../dev/seed/seedInsight.mjs';
import { hasResult } from '../../../functions/domain/competitions.js';
import { isInjuryActive } from '../../../functions/domain/injuries.js';
import { sumMinutes } from '../../../functions/domain/load.js';

// The profile fields that show that a collection's trigger has run.
const EXPECTED_PROFILE_FIELDS = {
  sessions: (records) => ({ beltTotals: { minutes: sumMinutes(records) } }),
  competitions: (records) => ({ beltTotals: { competitions: records.filter(hasResult).length } }),
  injuries: (records) => ({ activeInjuryCount: records.filter(isInjuryActive).length }),
  checkIns: (records) => ({
    latestCheckIn: {
      date: records
        .map(({ date }) => date)
        .sort()
        .at(-1),
    },
  }),
};

/**
 * Like seedAccount, but for emulators whose triggers are on. It writes one collection at a time,
 * because the emulator fails a contended transaction with an error that nothing retries.
 */
export async function seedAccountWithTriggers(admin, options) {
  const {
    sessions,
    competitions,
    injuries,
    checkIns,
    insightWeeks = [],
    ...accountOptions
  } = options;
  const account = await seedAccount(admin, accountOptions);
  const readProfile = async () =>
    (await admin.db.doc(`athleteProfiles/${account.uid}`).get()).data();

  for (const [collection, fieldsList] of Object.entries({
    sessions,
    competitions,
    injuries,
    checkIns,
  })) {
    if (!fieldsList) continue;
    const recordsByCollection = await seedRecords(admin.db, account.uid, {
      [collection]: fieldsList,
    });
    account[collection] = recordsByCollection[collection];
    await expect
      .poll(readProfile)
      .toMatchObject(EXPECTED_PROFILE_FIELDS[collection](account[collection]));
  }
  for (const weekStart of insightWeeks)
    await seedInsight(admin.db, { athleteId: account.uid, weekStart });
  return account;
}
