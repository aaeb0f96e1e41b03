export function createSession(localDate, fields) {
  return {
    kind: 'training',
    judoType: 'randori',
    gymFocus: [],
    cardioMode: null,
    localDate,
    startedAt: Date.parse(`${localDate}T18:00Z`),
    utcOffsetMin: 0,
    durationMin: 60,
    rpe: 5,
    ...fields,
  };
}

/** `load` must be a multiple of 5. */
export function createSessionWithLoad(localDate, load) {
  return createSession(localDate, { durationMin: load / 5, rpe: 5 });
}

export function createGymSession(localDate, gymFocus, fields) {
  return createSession(localDate, { kind: 'gym', judoType: null, gymFocus, ...fields });
}

export function createCheckIn(date, fields) {
  return { date, sleep: 3, energy: 3, soreness: 3, mood: 3, stress: 3, ...fields };
}

export function createInjury(onsetDate, fields) {
  return { onsetDate, bodyPart: 'knee', severity: 'minor', status: 'active', ...fields };
}

export function createCompetition(date, fields) {
  return { date, name: 'City Open', level: 'club', wins: 3, losses: 1, placing: '2', ...fields };
}
