// Groups entries into activities, and applies the athlete's answers on each one's kind and RPE.
import { LIMITS, SESSION_KINDS } from '../../../functions/domain/constants.js';
import { formatCount, formatInteger } from '../../../functions/domain/formatting.js';
import { KIND_LABELS, SPORT_LABELS } from '../../../functions/domain/labels.js';
import { getChoices } from '../../../functions/domain/records/session.js';
import { LEAVE_OUT } from './answers.js';
import { isMissing, memoizeByText, toExcerpt, toKey } from './cells/text.js';
import { hasSetRows } from './proposeColumns.js';
import {
  createDefaultChoices,
  createGymChoices,
  createTrainingChoices,
  findSport,
  isClassName,
  proposeChoices,
} from './vocabulary/activities.js';

const MAX_LISTED_NAME_COUNT = 3;
const LEAVE_OUT_OPTION = { value: LEAVE_OUT, label: 'Leave out' };
const RPE_OPTIONS = [
  ...Array.from({ length: LIMITS.rpe.max }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  })),
  LEAVE_OUT_OPTION,
];

/** PMSys writes "['individual', 'strength']", and older Garmin exports 'lap_swimming'. */
function formatName(cell) {
  const text = cell.startsWith('[') ? cell.replace(/[[\]']/g, '') : cell.replaceAll('_', ' ');
  return isMissing(text) ? '' : toExcerpt(text.trim());
}

/** For a name with no sport or type: 'Easy' under the header 'Run type', 'Club night', or ''. */
function proposeFallbackChoices(name, { headers, columns, format, defaultSport }) {
  const headerChoices = proposeChoices(headers[columns.activity]?.name ?? '', defaultSport);
  if (headerChoices?.kind === 'cardio') return headerChoices;
  // Strava and Garmin translate their type 'Workout', which can be anything, as 'Training'.
  const isClass =
    name === '' ? columns.distance === null : format.name === 'spreadsheet' && isClassName(name);
  return isClass ? createTrainingChoices(defaultSport) : null;
}

function proposeActivityChoices(name, context) {
  const choices = proposeChoices(name, context.defaultSport);
  if (!hasSetRows(context.columns)) return choices ?? proposeFallbackChoices(name, context);
  // In a gym app, 'BJJ' is a class and 'Run' is cardio, but 'Bench and row' is neither.
  const isOtherKind = !name.includes(' ') && (findSport(name) || choices?.kind === 'cardio');
  return isOtherKind || choices?.kind === 'gym' ? choices : createGymChoices();
}

function joinNames(first, second) {
  return first && second ? `${first}, ${second}` : first || second;
}

function createNameReader({ defaultSport }) {
  const getName = memoizeByText(formatName);
  const getTitleSport = memoizeByText(findSport);
  const isVague = memoizeByText(
    (name) => toKey(name) === 'cardio' || !proposeChoices(name, defaultSport),
  );

  return ({ sport, activity, title }) => {
    const name = joinNames(getName(sport), getName(activity));
    // Watches have no type for most combat sports, so athletes name the sport in the title.
    const titleSport = isVague(name) && getTitleSport(title);
    return titleSport ? joinNames(SPORT_LABELS[titleSport], name) : name;
  };
}

function createActivity(name, key, context) {
  const { answers, columns } = context;
  const [id, rpeId] = [`activity:${key}`, `rpe:${key}`];
  const isAnswered = SESSION_KINDS.includes(answers[id]?.kind);
  const isRpeAnswered = RPE_OPTIONS.some(({ value }) => value === answers[rpeId]);
  return {
    id,
    name: name || (columns.activity === null ? 'All sessions' : 'No activity'),
    rowCount: 0,
    choices: isAnswered ? getChoices(answers[id]) : proposeActivityChoices(name, context),
    isLeftOut: answers[id] === LEAVE_OUT,
    rpeId,
    missingRpeCount: 0,
    typicalRpe: isRpeAnswered ? answers[rpeId] : null,
  };
}

/** Asks one question for all activities that have no proposal, and applies its answer to them. */
function resolveUnknownActivities(activities, { askQuestion, defaultSport }) {
  const unknownActivities = activities.filter(({ choices, isLeftOut }) => !choices && !isLeftOut);
  if (unknownActivities.length === 0) return;

  const names = unknownActivities.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => `"${name}"`);
  const otherCount = unknownActivities.length - names.length;
  const subject =
    names.join(', ') + (otherCount > 0 ? ` and ${formatInteger(otherCount)} more` : '');
  const answer = askQuestion({
    id: 'unknownActivities',
    type: 'activity',
    text: `${subject}: training, gym or cardio?`,
    options: [
      ...SESSION_KINDS.map((value) => ({ value, label: KIND_LABELS[value] })),
      LEAVE_OUT_OPTION,
    ],
  });
  if (answer === null) return;
  for (const activity of unknownActivities) {
    if (answer === LEAVE_OUT) activity.isLeftOut = true;
    else activity.choices = createDefaultChoices(answer, defaultSport);
  }
}

/** Returns { activities, entryActivities }: most rows first, and the activity of each entry. */
export function groupActivities(entries, context) {
  const readName = createNameReader(context);
  // A name of symbols alone has an empty key.
  const getKey = memoizeByText((name) => toKey(name) || name);
  const activitiesByKey = new Map();
  const entryActivities = entries.map((entry) => {
    const name = readName(entry);
    const key = getKey(name);
    if (!activitiesByKey.has(key)) activitiesByKey.set(key, createActivity(name, key, context));
    const activity = activitiesByKey.get(key);
    activity.rowCount += 1;
    if (isMissing(entry.rpe)) activity.missingRpeCount += 1;
    return activity;
  });

  const activities = [...activitiesByKey.values()].sort(
    (first, second) => second.rowCount - first.rowCount,
  );
  resolveUnknownActivities(activities, context);
  return { activities, entryActivities };
}

export function askTypicalRpes(activities, { askQuestion }) {
  for (const { name, isLeftOut, rpeId, missingRpeCount, typicalRpe } of activities) {
    if (isLeftOut || missingRpeCount === 0 || typicalRpe !== null) continue;
    askQuestion({
      id: rpeId,
      type: 'rpe',
      text: `${name}: ${formatCount(missingRpeCount, 'session has', 'sessions have')} no RPE. How hard is a typical one?`,
      options: RPE_OPTIONS,
    });
  }
}
