// Each function returns seedAccount options.
import { getDateDaysAgo, listCompletedWeeks } from '../seed/records.mjs';
import {
  createPicker,
  generateCheckIns,
  generateSessions,
  getSaturdayWeeksAgo,
} from './generators.mjs';
import { DEMO_LOGINS } from './logins.mjs';
import {
  BEGINNER_TIMETABLE,
  CLUB_TIMETABLE,
  COMPETITOR_TIMETABLE,
  MULTI_SPORT_TIMETABLE,
} from './timetables.mjs';

/** One athlete for each state of a dashboard row: steady, flagged and overloaded, injured, absent and new. */
export function buildSeniorSquad() {
  const pick = createPicker(81);
  const today = getDateDaysAgo(0);
  return [
    {
      uid: 'kenji',
      displayName: 'Kenji Watanabe',
      startingBelt: 'brown',
      grade: '1st kyu',
      sessions: generateSessions({ timetable: COMPETITOR_TIMETABLE, firstDaysAgo: 55, pick }),
      checkIns: [{ date: today }, ...generateCheckIns({ dayCount: 14, pick })],
      competitions: [
        {
          name: 'Northern Open',
          date: getSaturdayWeeksAgo(5),
          level: 'national',
          weightClass: '−73 kg',
          wins: 5,
          placing: '1',
        },
        {
          name: 'Nationals',
          date: getSaturdayWeeksAgo(-6),
          level: 'national',
          weightClass: '−73 kg',
          placing: null,
        },
      ],
    },
    {
      uid: 'sofia',
      displayName: 'Sofía Álvarez',
      startingBelt: 'green',
      grade: '3rd kyu',
      sessions: [
        ...generateSessions({ timetable: CLUB_TIMETABLE, firstDaysAgo: 48, pick }),
        ...[4, 3, 2].map((daysAgo) => ({
          localDate: getDateDaysAgo(daysAgo),
          time: '10:00',
          durationMin: 70,
          rpe: 7,
          notes: 'Regional training camp.',
        })),
      ],
      competitions: [
        { name: 'Riverside Open', date: getSaturdayWeeksAgo(1), wins: 3, losses: 1, placing: '2' },
        { name: 'Nationals', date: getSaturdayWeeksAgo(-6), level: 'national', placing: null },
      ],
      checkIns: [
        { date: today, sleep: 2, energy: 2, soreness: 5, mood: 3, stress: 4 },
        ...generateCheckIns({ dayCount: 14, pick }),
      ],
    },
    {
      uid: 'luka',
      displayName: 'Luka Beridze',
      startingBelt: 'blue',
      sessions: generateSessions({
        timetable: CLUB_TIMETABLE,
        firstDaysAgo: 48,
        lastDaysAgo: 8,
        pick,
      }),
      checkIns: [{ date: today, soreness: 3, mood: 3 }],
      injuries: [
        {
          bodyPart: 'shoulder',
          side: 'right',
          severity: 'severe',
          status: 'recovering',
          availability: 'off',
          onsetDate: getDateDaysAgo(8),
          expectedReturn: getDateDaysAgo(-34),
          notes: 'Landed on the point of the shoulder. Physio twice a week.',
        },
      ],
    },
    {
      uid: 'tom',
      displayName: 'Tom Whitfield',
      startingBelt: 'orange',
      sessions: generateSessions({
        timetable: BEGINNER_TIMETABLE,
        firstDaysAgo: 55,
        lastDaysAgo: 17,
        pick,
      }),
    },
    {
      uid: 'amira',
      displayName: 'Amira Haddad',
      startingBelt: 'white',
      sessions: generateSessions({ timetable: BEGINNER_TIMETABLE, firstDaysAgo: 10, pick }),
      checkIns: [{ date: today, soreness: 4, mood: 5 }],
    },
  ];
}

/** Trains with the seniors and coaches the juniors. */
export function buildDualRoleAccount() {
  const pick = createPicker(90);
  return {
    uid: DEMO_LOGINS.both.uid,
    displayName: 'Jonas Lindqvist',
    isAthlete: true,
    teamName: 'Riverside Juniors',
    startingBelt: 'brown',
    sports: ['judo', 'bjj', 'boxing'],
    sessions: generateSessions({ timetable: MULTI_SPORT_TIMETABLE, firstDaysAgo: 41, pick }),
    checkIns: generateCheckIns({ dayCount: 7, pick }),
    insightWeeks: listCompletedWeeks(2),
  };
}

export function buildJuniorSquad() {
  const pick = createPicker(48);
  return [
    { uid: 'noor', displayName: 'Noor Rahman', startingBelt: 'yellow' },
    { uid: 'finn', displayName: 'Finn O’Connell', startingBelt: 'white' },
  ].map((athlete) => ({
    ...athlete,
    sessions: generateSessions({ timetable: BEGINNER_TIMETABLE, firstDaysAgo: 27, pick }),
  }));
}
