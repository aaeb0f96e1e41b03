import { getDateDaysAgo, listCompletedWeeks } from '../seed/records.mjs';
import {
  createPicker,
  generateCheckIns,
  generateSessions,
  getSaturdayWeeksAgo,
} from './generators.mjs';
import { DEMO_LOGINS } from './logins.mjs';
import { CLUB_TIMETABLE, COMPETITOR_TIMETABLE, OFF_SEASON_TIMETABLE } from './timetables.mjs';

// The gap between the first two is a holiday.
const TRAINING_PHASES = [
  { timetable: OFF_SEASON_TIMETABLE, firstDaysAgo: 270, lastDaysAgo: 140 },
  { timetable: COMPETITOR_TIMETABLE, firstDaysAgo: 126, lastDaysAgo: 91 },
  { timetable: CLUB_TIMETABLE, firstDaysAgo: 90 },
];

function isInjuredOn({ onsetDate, healedDate }, date) {
  return date > onsetDate && date < healedDate;
}

function buildCompetitions() {
  return [
    {
      name: 'Riverside Club Championship',
      date: getSaturdayWeeksAgo(10),
      level: 'club',
      wins: 3,
      losses: 0,
      placing: '1',
      notes: 'Two wins by hold-down, and the final by waza-ari.',
    },
    {
      name: 'Northern Open',
      date: getSaturdayWeeksAgo(5),
      level: 'national',
      wins: 2,
      losses: 2,
      placing: '5',
      notes: 'Lost the bronze contest on shidos in golden score.',
    },
    {
      name: 'County Championships',
      date: getSaturdayWeeksAgo(2),
      level: 'regional',
      wins: 3,
      losses: 1,
      placing: '2',
    },
    { name: 'Nationals', date: getSaturdayWeeksAgo(-6), level: 'national', placing: null },
  ].map((competition) => ({ ...competition, weightClass: '−63 kg' }));
}

/** Six months, with every sixth day missed, and poor scores while `injury` was unhealed. */
function buildCheckIns(injury, pick) {
  const poorScores = { sleep: 2, soreness: 4, mood: 2 };
  return generateCheckIns({ dayCount: 182, usualWeightKg: 64.5, pick })
    .filter((_, index) => index % 6 !== 4)
    .map((checkIn) =>
      isInjuredOn(injury, checkIn.date) ? { ...checkIn, ...poorScores } : checkIn,
    );
}

/** Returns the seedAccount options of the main demo athlete, who is nine months into her log. */
export function buildDemoAthlete() {
  const pick = createPicker(63);
  const competitions = buildCompetitions();
  const healedInjury = {
    bodyPart: 'knee',
    side: 'left',
    severity: 'moderate',
    status: 'healed',
    onsetDate: getDateDaysAgo(57),
    expectedReturn: getDateDaysAgo(43),
    healedDate: getDateDaysAgo(46),
    notes: 'Twisted it defending tai-otoshi. No mat work until the swelling goes.',
  };
  const activeInjury = {
    bodyPart: 'hand',
    side: 'right',
    severity: 'minor',
    status: 'active',
    availability: 'modified',
    onsetDate: getDateDaysAgo(3),
    expectedReturn: getDateDaysAgo(-7),
    notes: 'Ring finger caught in a sleeve. Training with it taped.',
  };

  const isLogged = ({ localDate, kind }) => {
    if (isInjuredOn(healedInjury, localDate)) return kind === 'gym';
    // Yesterday's club night stays unlogged, so that Home offers it as a usual session.
    if (localDate === getDateDaysAgo(1)) return false;
    return !competitions.some(({ date }) => date === localDate);
  };

  return {
    uid: DEMO_LOGINS.athlete.uid,
    displayName: 'Maya Okafor',
    startingBelt: 'blue',
    grade: 'Brown belt, 1st kyu',
    focusTargets: { explosivity: 1, hypertrophy: 1, mobility: 2 },
    sessions: TRAINING_PHASES.flatMap((phase) => generateSessions({ ...phase, pick })).filter(
      isLogged,
    ),
    checkIns: buildCheckIns(healedInjury, pick),
    injuries: [healedInjury, activeInjury],
    competitions,
    insightWeeks: listCompletedWeeks(6),
  };
}
