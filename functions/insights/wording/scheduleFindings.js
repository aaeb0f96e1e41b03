import { DAYS_PER_WEEK } from '../../domain/dates.js';
import { formatCount, formatInteger } from '../../domain/formatting.js';
import { WEEKDAY_NAMES } from '../../domain/labels.js';
import { PRIORITY } from './priorities.js';
import { formatList, pickVariant } from './phrases.js';

const MAX_LISTED_DAYS = 3;

function listWeekdays({ summary }, matchesLoad) {
  return WEEKDAY_NAMES.filter((_, index) => matchesLoad(summary.dailyLoads[index]));
}

function describeNoRestDay(context) {
  return {
    priority: PRIORITY.noRestDay,
    isCaution: true,
    text: pickVariant(context, [
      'You trained on all seven days, with no rest day.',
      'There was no rest day between Monday and Sunday.',
      'Every day had a session, which left no rest day.',
    ]),
    suggestion: pickVariant(context, [
      'Choose one full rest day for next week, and keep it free.',
      'Next week, take the day after your hardest session off.',
    ]),
  };
}

export function describeRestDays(context) {
  const restDays = listWeekdays(context, (load) => load === 0);
  if (restDays.length === 0) return describeNoRestDay(context);
  if (restDays.length === DAYS_PER_WEEK) {
    return { priority: PRIORITY.lighterWeek, text: 'It was a lighter week, given over to rest.' };
  }

  const trainingDays = listWeekdays(context, (load) => load > 0);
  const restDayCount = formatCount(restDays.length, 'rest day');
  const variants =
    restDays.length <= MAX_LISTED_DAYS
      ? [
          `You trained on ${trainingDays.length} days and rested on ${formatList(restDays)}.`,
          `You kept ${formatList(restDays)} free for rest.`,
        ]
      : [
          `You trained on ${formatList(trainingDays)}, which left ${restDayCount}.`,
          `The work fell on ${formatList(trainingDays)}, with ${restDayCount}.`,
        ];
  return { priority: PRIORITY.routine, text: pickVariant(context, variants) };
}

export function describePeakDay(context) {
  const { load, dailyLoads } = context.summary;
  const peakLoad = Math.max(...dailyLoads);
  const peakDays = listWeekdays(context, (dailyLoad) => dailyLoad === peakLoad);
  if (peakLoad === load || peakDays.length > 1) return null;

  const [day] = peakDays;
  const share = `${formatInteger((peakLoad * 100) / load)}%`;
  return {
    priority: PRIORITY.routine,
    text: pickVariant(context, [
      `${day} was your biggest day, with a load of ${formatInteger(peakLoad)}.`,
      `${day} carried the most work: ${share} of the week’s load.`,
      `The week peaked on ${day}, at a load of ${formatInteger(peakLoad)}.`,
    ]),
    suggestion: pickVariant(context, [
      `If ${day} is your big day again next week, keep the day after it easy.`,
      'Keep the day before your biggest session light next week, so that you reach it fresh.',
      `Look back at ${day}, and pick one thing from it to repeat next week.`,
    ]),
  };
}
