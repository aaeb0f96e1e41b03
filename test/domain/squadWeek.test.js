import { buildSquadRow } from '../../src/domain/squad';
import {
  listUpcomingEvents,
  listWeekInjuries,
  listWeekResults,
  summarizeAthleteWeek,
} from '../../src/domain/squadWeek';
import { createProfile } from './support/profiles';
import { createCompetition, createInjury } from './support/records';

const MONDAY = '2026-03-09';
const TODAY = '2026-03-12';
const LOAD_BY_DATE = {
  '2026-02-14': 400,
  '2026-02-21': 400,
  '2026-02-28': 400,
  '2026-03-07': 600,
  '2026-03-10': 200,
};

function buildRow(fields) {
  return buildSquadRow(createProfile(fields), Date.parse(`${TODAY}T12:00Z`));
}

test('an unfinished week has its own load, and the ratio of the last 7 days', () => {
  expect(summarizeAthleteWeek(buildRow({ loadByDate: LOAD_BY_DATE }), MONDAY)).toEqual({
    dailyLoads: [0, 200, 0, 0, 0, 0, 0],
    load: 200,
    ratio: 2,
  });
});

test('a finished week has the ratio of its own load', () => {
  const week = summarizeAthleteWeek(buildRow({ loadByDate: LOAD_BY_DATE }), '2026-03-02');
  expect(week).toMatchObject({ load: 600, ratio: 1.5 });
});

test('results are the week’s competitions that have a placing', () => {
  const competitions = [
    createCompetition('2026-03-08'),
    createCompetition(MONDAY),
    createCompetition(TODAY, { placing: null }),
  ];
  expect(listWeekResults([buildRow({ competitions })], MONDAY)).toMatchObject([{ date: MONDAY }]);
});

test('new injuries are those that began in the week', () => {
  const injuries = [createInjury('2026-03-08'), createInjury(MONDAY)];
  expect(listWeekInjuries([buildRow({ injuries })], MONDAY)).toMatchObject([{ onsetDate: MONDAY }]);
});

test('athletes who entered the same competition share one upcoming event', () => {
  const rows = ['Nationals', 'nationals'].map((name) =>
    buildRow({ competitions: [createCompetition('2026-04-04', { name, placing: null })] }),
  );
  expect(listUpcomingEvents(rows, TODAY)).toMatchObject([{ name: 'Nationals', rows }]);
});

test('a past competition without a result is not upcoming', () => {
  const row = buildRow({ competitions: [createCompetition(MONDAY, { placing: null })] });
  expect(listUpcomingEvents([row], TODAY)).toEqual([]);
});
