// The server's documents, by path, as its functions would have written them.
import { computeLoad } from '../../../../functions/domain/load';
import { createProfile } from '../../../domain/support/profiles';
import {
  createCheckIn,
  createCompetition,
  createGymSession,
  createInjury,
  createSession,
} from '../../../domain/support/records';
import { USER } from './fakeAuth';

/** A Thursday evening, in the time zone of this process. */
export const NOW = '2026-03-05T20:00';
export const YESTERDAY = '2026-03-04';

const CREATED_AT = new Date('2026-01-01');

export function toSessionDocument(session, athleteId = USER.uid) {
  return {
    ...session,
    athleteId,
    startedAt: new Date(session.startedAt),
    load: computeLoad(session),
  };
}

function buildUser(roles) {
  return {
    email: USER.email,
    displayName: 'Aiko',
    isEmailVerified: true,
    isDeleting: false,
    theme: 'navy',
    timeZone: 'Europe/London',
    utcOffsetMin: 0,
    focusTargets: {},
    createdAt: CREATED_AT,
    ...roles,
  };
}

function buildProfile(fields) {
  return createProfile({
    startingBelt: 'white',
    belt: 'white',
    beltTotals: { minutes: 0, competitions: 0, medals: 0 },
    teamId: null,
    teamName: null,
    coachId: null,
    coachName: null,
    joinedAt: null,
    ...fields,
  });
}

export const NEW_ATHLETE = {
  'users/aiko': buildUser({ isAthlete: true, isCoach: false }),
  'athleteProfiles/aiko': buildProfile({ userId: 'aiko', displayName: 'Aiko' }),
};

/** Has 62 belt points. */
export const ATHLETE = {
  ...NEW_ATHLETE,
  'sessions/randori': toSessionDocument(createSession(YESTERDAY, { notes: 'Late on the sweep' })),
  'sessions/gym': toSessionDocument(createGymSession('2026-02-25', ['hypertrophy'], { rpe: 7 })),
  'injuries/knee': createInjury('2026-02-20', { athleteId: 'aiko' }),
  'competitions/open': createCompetition('2026-02-15', { athleteId: 'aiko' }),
  [`checkIns/aiko_${YESTERDAY}`]: createCheckIn(YESTERDAY, { athleteId: 'aiko' }),
  'insights/aiko_2026-02-23': {
    athleteId: 'aiko',
    weekStart: '2026-02-23',
    body: 'This week: 1 session, 1 h, a load of 420 and an RPE of 7.0.',
    metrics: { minutes: 60, load: 420, sessions: 1, avgRpe: 7 },
    status: 'ready',
    createdAt: new Date('2026-03-01T18:00:00Z'),
  },
};

export const COACH = {
  'users/aiko': buildUser({ isAthlete: false, isCoach: true }),
  'teams/riverside': { name: 'Riverside', coachId: 'aiko', code: 'WQ9KLW', createdAt: CREATED_AT },
  'athleteProfiles/ben': buildProfile({
    userId: 'ben',
    displayName: 'Ben',
    teamId: 'riverside',
    teamName: 'Riverside',
    coachId: 'aiko',
    coachName: 'Aiko',
    joinedAt: CREATED_AT,
  }),
  'sessions/ben': toSessionDocument(createSession(YESTERDAY), 'ben'),
};
