import { formatCount, formatInteger } from '../../domain/formatting.js';
import { WEEKDAY_NAMES } from '../../domain/labels.js';
import { formatList, formatShare, getWeekdayName } from './phrases.js';
import { PRIORITY } from './priorities.js';

const MAX_LISTED_DAYS = 3;

function listWeekdays({ summary }, matchesLoad) {
  return WEEKDAY_NAMES.filter((_, index) => matchesLoad(summary.dailyLoads[index]));
}

function listCompetitionDays(context) {
  const days = context.competitions.map(({ date }) => getWeekdayName(context, date));
  return WEEKDAY_NAMES.filter((day) => days.includes(day));
}

function describeNoRestDay(competitionDays) {
  const activity = competitionDays.length > 0 ? 'trained or competed' : 'trained';
  return {
    key: 'no rest day',
    priority: PRIORITY.noRestDay,
    texts: [
      `You ${activity} on all seven days, with no rest day.`,
      'There was no rest day between Monday and Sunday.',
    ],
    headlines: ['Active on all seven days'],
    suggestions: [
      'Choose one full rest day for next week, and keep it free.',
      'Next week, take the day after your hardest session off.',
    ],
    isCaution: true,
  };
}

export function describeRestDays(context) {
  const trainingDays = listWeekdays(context, (load) => load > 0);
  // Without a result, it is unknown whether the athlete competed or rested on that day.
  if (trainingDays.length === 0 || context.isResultMissing) return null;

  const competitionDays = listCompetitionDays(context);
  const activeDays = [...trainingDays, ...competitionDays];
  const restDays = WEEKDAY_NAMES.filter((day) => !activeDays.includes(day));
  if (restDays.length === 0) return describeNoRestDay(competitionDays);

  const dayCountText = formatCount(trainingDays.length, 'day');
  const competitionClause =
    competitionDays.length > 0 ? `, competed on ${formatList(competitionDays)}` : '';
  const text =
    restDays.length <= MAX_LISTED_DAYS
      ? `You trained on ${dayCountText}${competitionClause}, and rested on ${formatList(restDays)}.`
      : `You trained on ${formatList(trainingDays)}${competitionClause}, and had ${restDays.length} rest days.`;
  return {
    key: `rest on ${formatList(restDays)}${competitionClause}`,
    priority: PRIORITY.routine,
    texts: [text],
    headlines: [`Training on ${dayCountText}`, `${dayCountText} of training`],
  };
}

export function describePeakDay(context) {
  const { load, dailyLoads } = context.summary;
  const peakLoad = Math.max(...dailyLoads);
  const peakDays = listWeekdays(context, (dailyLoad) => dailyLoad === peakLoad);
  // A competition has no load, so its day cannot be ranked.
  const hasCompetition = context.competitions.length > 0 || context.isResultMissing;
  if (peakLoad === load || peakDays.length > 1 || hasCompetition) return null;

  const [day] = peakDays;
  return {
    key: `peak on ${day}`,
    priority: PRIORITY.routine,
    texts: [
      `${day} was your biggest day, with a load of ${formatInteger(peakLoad)}.`,
      `${day} carried the most work: ${formatShare((peakLoad * 100) / load)} of the week’s load.`,
      `The week peaked on ${day}, at a load of ${formatInteger(peakLoad)}.`,
    ],
    headlines: [`${day} was your biggest day`],
    suggestions: [
      `If ${day} is your big day again next week, keep the day after it easy.`,
      'Keep the day before your biggest session light next week, so that you reach it fresh.',
      `Look back at ${day}, and pick one thing from it to repeat next week.`,
    ],
  };
}
