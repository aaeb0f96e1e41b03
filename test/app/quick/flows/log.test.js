import { expectText, fillInputs, openTab, slideRpe, tapControls } from '../support/app';
import { expectControl, expectElement, listControlNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

function expectOnlyRow(pattern) {
  expect(listControlNames(/RPE/)).toEqual([expect.stringMatching(pattern)]);
}

setUpFlowTests();

beforeEach(async () => {
  await launchAthlete({
    sessions: [
      { localDate: '2026-02-28', notes: 'Good grips today\nThrew Łukasz with uchi-mata' },
      { localDate: '2026-03-01', judoType: 'technique', notes: 'Ō-soto-gari drills' },
      { localDate: '2026-03-02', kind: 'cardio', durationMin: 30, rpe: 3 },
      { localDate: '2026-03-03', kind: 'gym', durationMin: 45, rpe: 8 },
    ],
  });
  await openTab('Log');
});

test('a row shows the first line of its notes', () => {
  expectText('Good grips today');
});

test('a search result shows the match', async () => {
  await fillInputs({ 'Search notes': 'uchimata' });
  expectOnlyRow(/Łukasz with uchi-mata/);
});

test('a search ignores case and accents', async () => {
  await fillInputs({ 'Search notes': ' o-SOTO ' });
  expectOnlyRow(/^Technique/);
});

test('a filter lists one kind', async () => {
  await tapControls('Gym');
  expectOnlyRow(/Gym.*Hypertrophy/);
});

test('week totals say that they are filtered', async () => {
  await tapControls('Gym');
  expectElement('heading', 'This week Filtered: 1 session · 45 min · 360 load');
});

test('a filter stays while a session is viewed', async () => {
  await tapControls('Gym', /RPE 8/, 'Back');
  expectOnlyRow(/Gym/);
});

test('a filter does not hide a newly saved session', async () => {
  await tapControls('Training', 'Log a past session');
  await slideRpe(3);
  await tapControls('Save', 'Done');
  expectControl(/^Gym.*RPE 3/);
});

test('a delete updates the week total', async () => {
  expectElement('heading', 'This week 2 sessions · 1 h 15 min · 450 load');
  await tapControls(/^Run/, 'Delete', 'Delete');
  expectElement('heading', 'This week 1 session · 45 min · 360 load');
});
