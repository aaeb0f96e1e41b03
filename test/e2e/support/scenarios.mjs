// Fixtures that several specs share.

/** Options for openPhone. London is at UTC on this date. */
export const THURSDAY_EVENING = { now: '2026-03-05T18:00:00Z', timeZone: 'Europe/London' };

export const SESSIONS_WORTH_95_POINTS = [
  { localDate: '2026-01-05', durationMin: 500 },
  { localDate: '2026-01-12', durationMin: 450 },
];

/** Makes the real rules reject the account's writes, as they do while it is being deleted. */
export async function setWritesRejected({ db }, { uid }, isRejected) {
  await db.doc(`users/${uid}`).update({ isDeleting: isRejected });
}
