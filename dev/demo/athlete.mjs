import { getDateDaysAgo, listCompletedWeeks } from '../seed/records.mjs';
import {
  createPicker,
  generateCheckIns,
  generateSessions,
  getSaturdayWeeksAgo,
} from './generators.mjs';
import { DEMO_LOGINS } from './logins.mjs';
import { CLUB_TIMETABLE } from './timetables.mjs';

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
  ].map((competition) => ({ ...competition, weightClass: '−63 kg' }));
}

/** Returns the seedAccount options of the main demo athlete, who is halfway through green belt. */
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
    onsetDate: getDateDaysAgo(3),
    expectedReturn: getDateDaysAgo(-7),
    notes: 'Ring finger caught in a sleeve. Training with it taped.',
  };

  const isLogged = ({ localDate, kind }) => {
    const isInjured = localDate > healedInjury.onsetDate && localDate < healedInjury.healedDate;
    if (isInjured) return kind === 'gym';
    // Yesterday's club night stays unlogged, so that Home offers it as a usual session.
    if (localDate === getDateDaysAgo(1)) return false;
    return !competitions.some(({ date }) => date === localDate);
  };

  return {
    uid: DEMO_LOGINS.athlete.uid,
    displayName: 'Maya Okafor',
    startingBelt: 'white',
    focusTargets: { explosivity: 1, hypertrophy: 1, mobility: 2 },
    sessions: generateSessions({ timetable: CLUB_TIMETABLE, firstDaysAgo: 90, pick }).filter(
      isLogged,
    ),
    checkIns: generateCheckIns({ dayCount: 42, pick }),
    injuries: [healedInjury, activeInjury],
    competitions,
    insightWeeks: listCompletedWeeks(6),
  };
}
