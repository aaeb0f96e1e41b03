// A second count of the log, for checking insights. This directory imports nothing of the product.
const MS_PER_DAY = 86_400_000;
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

const TYPE_NAMES = {
  judo: { randori: 'randori', uchikomi: 'uchi-komi', newaza: 'newaza' },
  bjj: { randori: 'rolling', uchikomi: 'drilling', newaza: 'positional' },
  mma: { randori: 'sparring', uchikomi: 'drilling', newaza: 'groundwork' },
  boxing: { randori: 'sparring', uchikomi: 'pads and bag' },
};
const BODY_PART_NAMES = {
  hand: 'hand or fingers',
  hip: 'hip or groin',
  lowerLeg: 'lower leg',
  foot: 'foot or toes',
  other: '',
};

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

export function averageField(records, field) {
  return sumNumbers(records.map((record) => record[field])) / records.length;
}

function countLoad(sessions) {
  return sumNumbers(sessions.map(({ durationMin, rpe }) => durationMin * rpe));
}

function findUsualLoad(weeklyLoads) {
  const loads = weeklyLoads
    .slice(1, 5)
    .filter(Boolean)
    .sort((first, second) => first - second);
  if (loads.length < 3) return undefined;
  return loads.length === 3 ? loads[1] : (loads[1] + loads[2]) / 2;
}

function listPartNames({ kind, sport = 'judo', judoType, extraTypes = [], gymFocus }) {
  return kind === 'gym'
    ? gymFocus.map((focus) => (focus === 'maxStrength' ? 'max strength' : focus))
    : [judoType, ...extraTypes].map((type) => TYPE_NAMES[sport][type] ?? type);
}

/** Returns { [name]: minutes } for the types or focuses of the sessions of `kind`. */
function countPartMinutes(sessions, kind) {
  const minutesByName = {};
  for (const session of sessions.filter((candidate) => candidate.kind === kind)) {
    const names = listPartNames(session);
    for (const name of names) {
      minutesByName[name] = (minutesByName[name] ?? 0) + session.durationMin / names.length;
    }
  }
  return minutesByName;
}

function getInjuryName({ side, bodyPart }) {
  return [side, BODY_PART_NAMES[bodyPart] ?? bodyPart, 'injury'].filter(Boolean).join(' ');
}

/** In each weekly array of the result, index 0 is the week of `weekStart` and 1 the week before. */
export function recountLog({ weekStart, sessions, checkIns, injuries, competitions }) {
  const getDayIndex = (date) => (Date.parse(date) - Date.parse(weekStart)) / MS_PER_DAY;
  const getWeekday = (date) => WEEKDAYS[getDayIndex(date)];
  const groupByWeek = (records, dateField) =>
    WEEK_INDEXES.map((weekIndex) =>
      records.filter((record) => Math.floor(getDayIndex(record[dateField]) / 7) === -weekIndex),
    );

  const weeklySessions = groupByWeek(sessions, 'localDate');
  const weeklyLoads = weeklySessions.map(countLoad);
  const weeklyCheckIns = groupByWeek(checkIns, 'date');
  const [weekSessions] = weeklySessions;
  const [enteredCompetitions] = groupByWeek(competitions, 'date');
  const weekCompetitions = enteredCompetitions.filter(({ placing }) => placing !== null);
  const enteredDays = enteredCompetitions.map(({ date }) => getWeekday(date));
  const loadByDay = Object.fromEntries(
    WEEKDAYS.map((day) => [
      day,
      countLoad(weekSessions.filter(({ localDate }) => getWeekday(localDate) === day)),
    ]),
  );
  const competitionDays = WEEKDAYS.filter((day) =>
    weekCompetitions.some(({ date }) => getWeekday(date) === day),
  );
  const dayIndexes = sessions.map(({ localDate }) => getDayIndex(localDate));
  const listInjuriesUntil = (dayIndex) =>
    injuries.filter(
      ({ onsetDate, status, healedDate }) =>
        getDayIndex(onsetDate) < 7 && (status !== 'healed' || getDayIndex(healedDate) >= dayIndex),
    );

  return {
    sessions: weekSessions,
    weeklySessions,
    weeklyLoads,
    weeklyParts: weeklySessions.map((week) => ({
      class: countPartMinutes(week, 'training'),
      gym: countPartMinutes(week, 'gym'),
    })),
    load: weeklyLoads[0],
    previousLoad: weeklyLoads[1],
    usualLoad: findUsualLoad(weeklyLoads),
    rpe: averageField(weekSessions, 'rpe'),
    earlierRpe: averageField(weeklySessions.slice(1).flat(), 'rpe'),
    loadByDay,
    trainingDays: WEEKDAYS.filter((day) => loadByDay[day] > 0),
    competitionDays,
    restDays: WEEKDAYS.filter((day) => loadByDay[day] === 0 && !enteredDays.includes(day)),
    // Infinity in the first week of the log.
    gapDayCount:
      Math.min(...dayIndexes.filter((index) => index >= 0)) -
      Math.max(...dayIndexes.filter((index) => index < 0)) -
      1,
    checkIns: weeklyCheckIns[0],
    earlierCheckIns: weeklyCheckIns.slice(1).flat(),
    competitions: weekCompetitions.map((competition) => ({
      ...competition,
      day: getWeekday(competition.date),
    })),
    injuries: listInjuriesUntil(0).map((injury) => ({
      name: getInjuryName(injury),
      onsetDay: getWeekday(injury.onsetDate),
      healedDay: getWeekday(injury.healedDate),
    })),
    unhealedInjuryNames: listInjuriesUntil(7).map(getInjuryName),
  };
}
