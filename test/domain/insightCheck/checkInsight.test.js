import { createCompetition, createSessionWithLoad } from '../support/records';
import { createWeeklySessions, MONDAY } from '../support/weeks';
import { checkInsight } from './checkInsight.mjs';

const RECORDS = {
  weekStart: MONDAY,
  sessions: [
    ...createWeeklySessions([1000, 1000, 1000, 2000, 1000]),
    createSessionWithLoad('2026-03-04', 300),
  ],
  checkIns: [],
  injuries: [],
  competitions: [createCompetition('2026-03-07', { placing: '1', losses: null })],
};

function listErrors(finding) {
  const paragraphs = [
    '2 sessions this week.',
    finding,
    'After each session next week, note one thing that worked.',
  ];
  return checkInsight({ headline: 'Gold at City Open', body: paragraphs.join('\n\n') }, RECORDS)
    .errors;
}

test('accepts a true finding', () => {
  expect(listErrors('Your load came to 1.3 times your usual 1,000.')).toEqual([]);
});

test.each([
  ['Unrecognized', 'You had a great week.'],
  ['ratio', 'Your load came to 1.4 times your usual 1,000.'],
  ['usualLoad', 'Your load came to 1.3 times your usual 1,250.'],
  ['isTaper', 'After a load of 2,000 the week before, this lighter week works as a taper.'],
  ['loadRecordWeeks', 'It is your highest load of the last 5 weeks, ahead of 2,000.'],
  ['peakDay', 'Wednesday was your biggest day, with a load of 1,000.'],
  ['restDayCount', 'You trained on Monday and Wednesday, and had 5 rest days.'],
  ['results', 'You took silver at City Open.'],
  ['bouts', 'You took gold at City Open, winning 3 of 3 bouts.'],
])('reports %s for "%s"', (name, finding) => {
  expect(listErrors(finding)).toEqual([expect.stringMatching(`^${name} `)]);
});
