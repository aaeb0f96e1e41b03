export const TEST_PASSWORD = 'matside-demo';

/** Returns the credentials of a seeded account. `uid` is also the local part of its address. */
export function createLogin(uid) {
  return { uid, email: `${uid}@matside.test`, password: TEST_PASSWORD };
}

export const DEMO_LOGINS = {
  athlete: { ...createLogin('athlete'), label: 'Athlete' },
  coach: { ...createLogin('coach'), label: 'Coach' },
  both: { ...createLogin('both'), label: 'Both roles' },
  empty: { ...createLogin('empty'), label: 'Empty log' },
};
