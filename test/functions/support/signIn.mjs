import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulatorConfig.js';
import { MS_PER_MINUTE } from '../../../functions/domain/dates.js';

/** Makes the Auth emulator issue the next ID tokens of `uid` with an `auth_time` of `ageMin` ago. */
export async function backdateSignIn(uid, ageMin) {
  const url = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  const lastLoginAt = String(Date.now() - ageMin * MS_PER_MINUTE);
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: uid, lastLoginAt, validSince: '1' }),
  });
  if (!response.ok) throw new Error(`accounts:update answered ${response.status} for uid ${uid}.`);
}
