// Every sentence that an insight may hold, as `template` or [template, ...conditions].
// {name} is one of PLACEHOLDERS, and [text] is optional. A condition is (log, texts) => boolean.
import { averageField } from './recountLog.mjs';

const ITEM_SIGNS = { sleep: 1, energy: 1, soreness: -1, mood: 1, stress: -1 };

function computeImprovement({ checkIns, earlierCheckIns }, item) {
  return ITEM_SIGNS[item] * (averageField(checkIns, item) - averageField(earlierCheckIns, item));
}

const isEmpty = (log) => log.load === 0;
const isFirstWeek = (log) => log.load > 0 && log.gapDayCount === Infinity;
const isReturn = (log) => log.previousLoad === 0 && Number.isFinite(log.gapDayCount);
const isLighter = (log) => log.load * 10 < log.previousLoad * 7;
const reachesUsual = (log) => log.load >= log.usualLoad;
const isTaper = (log) => isLighter(log) && !reachesUsual(log) && log.injuries.length === 0;
const isAboveUsual = (log) => log.load > log.usualLoad;
const isBelowUsual = (log) => log.load < log.usualLoad;
const isFarAboveUsual = (log) => log.load >= log.usualLoad * 1.25;
const isSlightlyAboveUsual = (log) => isAboveUsual(log) && !isFarAboveUsual(log);
const isNearUsual = (log) => Math.abs(log.load - log.usualLoad) * 10 <= log.usualLoad;
const isNearPrevious = (log) => Math.abs(log.load - log.previousLoad) * 20 <= log.previousLoad;
const hasFullStreak = (log) => !log.weeklyLoads.includes(0);
const isHarder = (log) => log.rpe > log.earlierRpe;
const hasNoRestDay = (log) => log.restDays.length === 0;
const hasSevenTrainingDays = (log) => log.trainingDays.length === 7;
const hasCompetition = (log) => log.competitions.length > 0;
const isInjured = (log) => log.unhealedInjuryNames.length > 0;
const isUninjured = (log) => !isInjured(log);
const isHealed = (log) => log.injuries.length > 0 && isUninjured(log);
const isItemBetter = (log, { item }) => computeImprovement(log, item) > 0;
const areItemsSteady = (log) =>
  Object.keys(ITEM_SIGNS).every((item) => Math.abs(computeImprovement(log, item)) <= 0.501);

export const FIGURE_TEMPLATES = [
  '{sessions} this week.',
  '{sessions}, {time} and a load of {load} this week, at an [average ]RPE of {rpe}.',
  '{sessions} and {time} of training gave you a load of {load}, with an [average ]RPE of {rpe}.',
  'This week: {sessions}, {time}, a load of {load} and an [average ]RPE of {rpe}.',
  'You logged {sessions} for a load of {load}: {time} at an [average ]RPE of {rpe}.',
];

export const HEADLINE_TEMPLATES = [
  '{sessions} logged',
  '{sessions} in the log',
  '{bestResult} {bestEvent}',
  ['Recovery comes first', isInjured],
  ['Time to look after yourself', isInjured],
  ['Back from injury', isHealed],
  ['Healed and back', isHealed],
  ['Your first week of sessions', isFirstWeek],
  ['Back in training', isReturn],
  ['A week to recharge', isTaper],
  ['Room to freshen up', isTaper],
  ['Still above your usual week', isAboveUsual],
  ['Holding above your usual week', isAboveUsual],
  ['Still in line with your usual week', isNearUsual],
  ['Holding in line with your usual week', isNearUsual],
  '{ratio} times your usual week',
  ['A big week: {ratio} times your usual', isFarAboveUsual],
  ['A little above your usual week', isSlightlyAboveUsual],
  ['In line with your usual week', isNearUsual],
  ['A steady week', isNearPrevious],
  'Up {rise} on the week before',
  'Your highest load in {loadRecordWeeks} weeks',
  'Your biggest week of the last {loadRecordWeeks}',
  'Your longest session in {durationRecordWeeks} weeks',
  'A session of {longestTime}',
  ['Training in 8 weeks out of 8', hasFullStreak],
  '{streakWeeks} weeks in a row',
  ['A week of harder sessions', isHarder],
  ['The effort went up', isHarder],
  'A week with {parts}',
  'You put in {parts}',
  ['Active on all seven days', hasNoRestDay],
  'Training on {trainingDayCount}',
  '{trainingDayCount} of training',
  '{peakDay} was your biggest day',
  ['Steady check-ins', areItemsSteady],
  ['Your {item} scores improved', isItemBetter],
  ['A better week for {item}', isItemBetter],
];

export const FINDING_TEMPLATES_BY_TOPIC = {
  competitions: ['You {results}.', 'You {results}, winning {wins}[ of {bouts}] bout[s].'],
  injuries: [
    'You {injuryEvents}.',
    ['You {injuryEvents}: welcome back.', isHealed],
    'You ended the week with your {unhealedInjuries} not yet healed.',
  ],
  load: [
    ['It is the first week of sessions in your log, and the start of your baseline.', isFirstWeek],
    ['It was a lighter week, with no session in your log.', isLighter, isEmpty],
    ['It was a lighter week, {drop} below the {previousLoad} of the week before.', isLighter],
    ['After a load of {previousLoad} the week before, this was a lighter week.', isLighter],
    [
      'It was a lighter week: a taper of {drop} from the {previousLoad} of the week before.',
      isTaper,
    ],
    [
      'After a load of {previousLoad} the week before, this lighter week works as a taper.',
      isTaper,
    ],
    [
      'Count it as a taper: a lighter week, {drop} below the previous week’s {previousLoad}.',
      isTaper,
    ],
    [
      'It was a lighter week than the {previousLoad} before it, and still above your usual {usualLoad}.',
      isLighter,
      isAboveUsual,
    ],
    [
      'It was a lighter week than the {previousLoad} before it, and still in line with your usual {usualLoad}.',
      isLighter,
      isNearUsual,
    ],
    'You are back after {gapDays} days without a logged session.',
    'You are logging sessions again after a gap of {gapDays} days.',
    ['It was a big week for you, at {ratio} times your usual {usualLoad}.', isFarAboveUsual],
    'Your load came to {ratio} times your usual {usualLoad}.',
    ['The week was on the easier side of your usual {usualLoad}.', isBelowUsual],
    ['Against your usual week of {usualLoad}, this was a quieter one.', isBelowUsual],
    ['Your usual week is {usualLoad}, and this one was a little above it.', isSlightlyAboveUsual],
    ['Your load was a little above your usual week of {usualLoad}.', isSlightlyAboveUsual],
    ['You finished a little above your usual {usualLoad}.', isSlightlyAboveUsual],
    ['Your usual week is {usualLoad}, and this one was in line with it.', isNearUsual],
    ['Your load was in line with your usual week of {usualLoad}.', isNearUsual],
    ['You finished in line with your usual {usualLoad}.', isNearUsual],
    ['Your load was close to the {previousLoad} of the week before.', isNearPrevious],
    ['You finished close to the previous week’s load of {previousLoad}.', isNearPrevious],
    'Your load was {rise} above the {previousLoad} of the week before.',
    'You finished {rise} above the previous week’s load of {previousLoad}.',
    'Your load was {drop} below the {previousLoad} of the week before.',
    'You finished {drop} below the previous week’s load of {previousLoad}.',
  ],
  record: [
    'It is your highest load of the last {loadRecordWeeks} weeks, ahead of {previousHigh}.',
    'Your load tops the last {loadRecordWeeks} weeks, in which the previous high was {previousHigh}.',
    'One session ran to {longestTime}, your longest of the last {durationRecordWeeks} weeks.',
    'You logged your longest session of the last {durationRecordWeeks} weeks: {longestTime}.',
  ],
  streak: [
    ['You have trained in every one of the last 8 weeks.', hasFullStreak],
    'You have now trained {streakWeeks} weeks in a row.',
    'Your streak stands at {streakWeeks} weeks in a row.',
  ],
  effort: [
    'Sessions felt {effort} than your recent average of RPE {earlierRpe}.',
    'You rated the work {effort} than in recent weeks, which averaged RPE {earlierRpe}.',
  ],
  mix: ['Your {venue} time included {parts}.', 'Your {venue} work covered {parts}.'],
  habit: [
    'Your {venue} time had no {missedPart}, which it included in {habitWeeks} of the previous 4 weeks.',
    'After featuring in {habitWeeks} of the previous 4 weeks, {missedPart} was not part of your {venue} time.',
  ],
  rest: [
    ['You trained on all seven days, with no rest day.', hasSevenTrainingDays],
    ['You trained or competed on all seven days, with no rest day.', hasNoRestDay, hasCompetition],
    ['There was no rest day between Monday and Sunday.', hasNoRestDay],
    'You trained on {trainingDayCount}[, competed on {competitionDays}], and rested on {restDays}.',
    'You trained on {trainingDays}[, competed on {competitionDays}], and had {restDayCount}.',
  ],
  peak: [
    '{peakDay} was your biggest day, with a load of {peakLoad}.',
    '{peakDay} carried the most work: {peakShare} of the week’s load.',
    'The week peaked on {peakDay}, at a load of {peakLoad}.',
  ],
  wellness: [
    ['Your {checkIns} were in line with recent weeks.', areItemsSteady],
    ['Across {checkIns}, you felt much as you have lately.', areItemsSteady],
    'Your check-ins put {item} at {score} out of 5, {direction} than your recent {earlierScore}.',
    'You rated {item} {direction} than in recent weeks: {score} out of 5, against {earlierScore}.',
  ],
};

export const SUGGESTION_TEMPLATES = [
  ['While the competition is fresh, note one thing that worked and one to drill.', hasCompetition],
  ['Pick one exchange from the competition to work through at your next practice.', hasCompetition],
  ['Talk next week’s plan through with your coach before the first session.', isInjured],
  ['Use your session notes next week to record what you adapted or left out.', isInjured],
  ['Tell your training partners what you are working around before you start.', isInjured],
  ['Check that your injury log and its expected return date are up to date.', isInjured],
  ['Agree with your coach how next week builds back towards full training.', isHealed],
  ['Check in each day next week, so that you can see how the return is going.', isHealed],
  ['Use any extra freshness next week for sharp, high-quality rounds.', isTaper],
  ['Pick next week’s key session now, and keep the day before it easy.', isTaper],
  ['When you build again, add one session at a time.', isTaper],
  ['Settle back into regular training days next week before you add intensity.', isReturn],
  ['Choose next week’s training days now, and keep the first one comfortable.', isReturn],
  ['Aim nearer your usual {usualLoad} next week, so that this work can settle.', isFarAboveUsual],
  ['Hold here or ease off next week rather than stepping up.', isFarAboveUsual],
  ['Start next week with an easy session or a day off.', isFarAboveUsual],
  ['If you feel ready, build towards your usual {usualLoad} next week.', isBelowUsual, isUninjured],
  'Put next week’s sessions in your calendar now, starting with the one that matters most.',
  ['Make one session next week deliberately easy and technical.', isHarder],
  ['Follow each hard session next week with an easier one.', isHarder],
  ['Make room for {missedPart} once next week.', isUninjured],
  ['Bring {missedPart} back early next week.', isUninjured],
  ['Choose one full rest day for next week, and keep it free.', hasNoRestDay],
  ['Next week, take the day after your hardest session off.', hasNoRestDay],
  'If {peakDay} is your big day again next week, keep the day after it easy.',
  'Keep the day before your biggest session light next week, so that you reach it fresh.',
  'Look back at {peakDay}, and pick one thing from it to repeat next week.',
  'Plan an early night before your hardest session next week.',
  'Next week, move a hard session if it falls after a poor night.',
  'Save next week’s hardest session for a day when your energy is good.',
  'On a low-energy day next week, swap hard rounds for technique.',
  'Leave an easy day between your hard sessions next week.',
  'Open next week with light technique rather than hard rounds.',
  'Make room next week for the kind of session you enjoy most.',
  'Arrange one session next week with a partner you like working with.',
  'Keep next week’s plan simple, and count a short session as a win.',
  'Fit next week’s hard sessions around your busiest days, not on top of them.',
  'Pick one technique to sharpen next week, and note how it goes after each session.',
  'Set one goal for next week’s first session before you warm up.',
  'Ask your coach or a partner for one thing to work on next week.',
  'Give one practice next week a theme, such as timing or defence.',
  'After each session next week, note one thing that worked.',
];
