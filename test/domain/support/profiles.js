import { PROFILE_VERSION } from '../../../functions/domain/profile';

export function createProfile(fields) {
  return {
    version: PROFILE_VERSION,
    displayName: 'Aiko',
    utcOffsetMin: 0,
    beltPoints: 0,
    loadByDate: {},
    lastSessionDate: null,
    latestCheckIn: null,
    previousCheckIn: null,
    activeInjuryCount: 0,
    injuries: [],
    competitions: [],
    ...fields,
  };
}
