import { PROFILE_VERSION } from '../../functions/domain/profile';
import { buildSquadRow, sortSquadRows } from '../../src/domain/squad';
import { abbreviateNames, describeAlert } from '../../src/utils/squadText';
import { createProfile } from './support/profiles';
import { createCheckIn, createInjury } from './support/records';

// A Thursday.
const TODAY = '2026-03-12';
const YESTERDAY = '2026-03-11';
const USUAL_LOADS = { '2026-02-17': 400, '2026-02-24': 400, '2026-03-03': 400 };

function buildRow(fields) {
  return buildSquadRow(createProfile(fields), Date.parse(`${TODAY}T12:00Z`));
}

function createInjuryFields(fields) {
  return { activeInjuryCount: 1, injuries: [createInjury(YESTERDAY, fields)] };
}

function createWatchCheckIn(date, scores = { sleep: 2, soreness: 5 }) {
  return createCheckIn(date, { ...scores, flag: 'watch' });
}

function listAlertTexts(row) {
  return row.alerts.map((alert) => describeAlert(alert, row.today));
}

describe('the last 7 days', () => {
  const TOKYO_PROFILE = createProfile({
    utcOffsetMin: 540,
    loadByDate: { '2026-03-01': 9, '2026-03-02': 400, '2026-03-08': 50 },
    latestCheckIn: createWatchCheckIn('2026-03-08'),
  });

  test.each([
    ['2026-03-08T23:59+09:00', { rollingLoad: 450, flag: 'watch' }],
    ['2026-03-09T00:00+09:00', { rollingLoad: 450, flag: 'none', needsAttention: true }],
    ['2026-03-10T00:00+09:00', { rollingLoad: 50, needsAttention: false }],
    ['2026-03-16T00:00+09:00', { rollingLoad: 0 }],
  ])('age by the date of the athlete: at %s the row has %j', (time, expected) => {
    expect(buildSquadRow(TOKYO_PROFILE, Date.parse(time))).toMatchObject(expected);
  });

  test.each([
    ['before', {}],
    ['after', { [TODAY]: 400 }],
  ])('of a steady athlete equal the usual week %s the day’s session', (_, todayLoad) => {
    const loadByDate = {
      '2026-02-12': 400,
      '2026-02-19': 400,
      '2026-02-26': 400,
      '2026-03-05': 400,
      ...todayLoad,
    };
    expect(buildRow({ loadByDate })).toMatchObject({ rollingLoad: 400, ratio: 1 });
  });
});

describe('attention', () => {
  test.each([
    [
      'Off the mat: knee, minor, back 20 Mar',
      createInjuryFields({ availability: 'off', expectedReturn: '2026-03-20' }),
    ],
    ['Injured: head, minor', createInjuryFields({ bodyPart: 'head', availability: 'full' })],
    ['Injured: neck, minor', createInjuryFields({ bodyPart: 'neck', status: 'recovering' })],
    [
      'Injured: knee, moderate, was due back 11 Mar',
      createInjuryFields({ severity: 'moderate', expectedReturn: YESTERDAY }),
    ],
    ['Modified: knee, minor', createInjuryFields({ availability: 'modified' })],
    ['Watch: sleep 2, soreness 5', { latestCheckIn: createWatchCheckIn(TODAY) }],
    ['Watch: feeling worse than usual', { latestCheckIn: createWatchCheckIn(TODAY, {}) }],
    [
      'Watch yesterday: sleep 2, soreness 5',
      {
        latestCheckIn: createCheckIn(TODAY, { flag: 'ok' }),
        previousCheckIn: createWatchCheckIn(YESTERDAY),
      },
    ],
    ['1.5× usual week', { loadByDate: { ...USUAL_LOADS, '2026-03-10': 600 } }],
    ['No session for 10 days', { lastSessionDate: '2026-03-02' }],
  ])('is needed for "%s"', (expectedText, fields) => {
    const row = buildRow(fields);
    expect(row.needsAttention).toBe(true);
    expect(listAlertTexts(row)).toEqual([expectedText]);
  });

  test.each([
    ['no records', {}],
    ['a minor injury', createInjuryFields({ bodyPart: 'hand' })],
    ['a healed injury', createInjuryFields({ status: 'healed', availability: 'off' })],
    ['a Watch 2 days ago', { latestCheckIn: createWatchCheckIn('2026-03-10') }],
    ['a ratio of 1.4', { loadByDate: { ...USUAL_LOADS, '2026-03-10': 560 } }],
    ['a last session 9 days ago', { lastSessionDate: '2026-03-03' }],
  ])('is not needed for %s', (_, fields) => {
    expect(buildRow(fields).needsAttention).toBe(false);
  });

  test('sorts the most urgent first', () => {
    const rows = [
      { displayName: 'A', ...createInjuryFields() },
      { displayName: 'B', lastSessionDate: '2026-02-01' },
      { displayName: 'C', loadByDate: { ...USUAL_LOADS, '2026-03-10': 900 } },
      { displayName: 'D', latestCheckIn: createWatchCheckIn(TODAY), ...createInjuryFields() },
      { displayName: 'E', ...createInjuryFields({ bodyPart: 'head' }) },
      { displayName: 'F', ...createInjuryFields({ availability: 'off' }) },
    ].map(buildRow);
    const sortedRows = sortSquadRows(rows, { column: 'attention' });
    expect(sortedRows.map((row) => row.displayName)).toEqual(['F', 'E', 'D', 'C', 'B', 'A']);
  });
});

describe('a profile of release 1.0.0', () => {
  const buildOutdatedRow = (fields) =>
    buildRow({ version: undefined, injuries: undefined, competitions: undefined, ...fields });

  test('has no ratio, because its loads are incomplete', () => {
    expect(buildOutdatedRow({ loadByDate: USUAL_LOADS }).ratio).toBeNull();
  });

  test('needs attention for an injury of unknown severity', () => {
    expect(buildOutdatedRow({ activeInjuryCount: 1 }).needsAttention).toBe(true);
  });

  test('does not report the earlier Watch rule’s OK', () => {
    const latestCheckIn = createCheckIn(TODAY, { flag: 'ok' });
    expect(buildOutdatedRow({ latestCheckIn }).flag).toBe('unrated');
  });
});

test('a profile of a later version than the app’s keeps its figures', () => {
  const row = buildRow({
    version: PROFILE_VERSION + 1,
    ...createInjuryFields({ bodyPart: 'head' }),
  });
  expect(listAlertTexts(row)).toEqual(['Injured: head, minor']);
});

describe('sortSquadRows', () => {
  const ROWS = [
    { displayName: 'Mia', beltPoints: 750 },
    {
      displayName: 'Émile',
      beltPoints: 100,
      loadByDate: { '2026-03-09': 900 },
      lastSessionDate: '2026-03-09',
      latestCheckIn: createWatchCheckIn(TODAY),
      ...createInjuryFields(),
    },
    {
      displayName: 'aiko',
      beltPoints: 412,
      loadByDate: { ...USUAL_LOADS, '2026-03-10': 300 },
      lastSessionDate: '2026-03-10',
      latestCheckIn: createCheckIn(TODAY, { flag: 'ok' }),
    },
  ].map(buildRow);

  function listSortedNames(column, isReversed) {
    return sortSquadRows(ROWS, { column, isReversed }).map((row) => row.displayName);
  }

  test.each([
    ['name', ['aiko', 'Émile', 'Mia']],
    ['belt', ['Mia', 'aiko', 'Émile']],
    ['load', ['Émile', 'aiko', 'Mia']],
    ['ratio', ['aiko', 'Émile', 'Mia']],
    ['flag', ['Émile', 'aiko', 'Mia']],
    ['injury', ['Émile', 'aiko', 'Mia']],
    ['lastSession', ['aiko', 'Émile', 'Mia']],
  ])('sorts by %s', (column, expected) => {
    expect(listSortedNames(column, false)).toEqual(expected);
  });

  test('keeps ties in name order when reversed', () => {
    expect(listSortedNames('injury', true)).toEqual(['aiko', 'Mia', 'Émile']);
  });
});

test('abbreviateNames keeps whole the names that would read alike', () => {
  expect(abbreviateNames(['Maya Okafor', 'Tom Wu', 'Tom White', 'Noor'])).toEqual([
    'Maya O.',
    'Tom Wu',
    'Tom White',
    'Noor',
  ]);
});
