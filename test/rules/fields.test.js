// Values that no form produces. Each case is [description, allowed fields, refused fields].
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { MS_PER_MINUTE, shiftDate, toDateAtOffset } from '../../functions/domain/dates.js';
import { getCheckInId } from '../../functions/domain/wellness.js';
import {
  buildCheckIn,
  BUILDERS,
  DEFAULT_DATE,
  NO_RESULT,
} from '../functions/support/documents.mjs';
import { createId } from '../functions/support/project.mjs';
import { seedUser } from '../functions/support/seeding.mjs';
import firestoreSample from '../sync/samples/firestore-v1.json';
import { isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();

const MAX_UTC_OFFSET_MIN = 14 * 60;

function createPath(collection, date) {
  const id = collection === 'checkIns' ? getCheckInId('owner', date) : createId('record');
  return `${collection}/${id}`;
}

function canCreate(collection, fields) {
  const data = BUILDERS[collection]('owner', fields);
  return isAllowed(saveDocument(getClient('owner'), createPath(collection, data.date), data));
}

function canUpdate(path, fields) {
  const ref = doc(getClient('owner'), path);
  return isAllowed(updateDoc(ref, { updatedAt: serverTimestamp(), ...fields }));
}

beforeAll(() => Promise.all(['owner', 'other'].map((uid) => seedUser(adminDb, { uid }))));

describe.each(Object.keys(BUILDERS))('every record of %s', (collection) => {
  const path = createPath(collection, DEFAULT_DATE);
  beforeEach(() => adminDb.doc(path).set(BUILDERS[collection]('owner')));

  test.each([
    ['an unknown field', {}, { syncState: 'synced' }],
    ['a client-side updatedAt', {}, { updatedAt: new Date() }],
    ['a change of owner', { athleteId: 'owner' }, { athleteId: 'other' }],
  ])('refuses %s', async (_, allowedFields, refusedFields) => {
    expect(await canUpdate(path, allowedFields)).toBe(true);
    expect(await canUpdate(path, refusedFields)).toBe(false);
  });

  test.each(Object.keys(BUILDERS[collection]('owner')))('requires %s', async (field) => {
    expect(await canUpdate(path, { [field]: deleteField() })).toBe(false);
  });

  test.each(Object.keys(BUILDERS[collection]('owner')))('refuses a map as %s', async (field) => {
    expect(await canUpdate(path, { [field]: {} })).toBe(false);
  });

  test("refuses an overwrite that claims another athlete's record", async () => {
    const canOverwrite = (uid) =>
      isAllowed(saveDocument(getClient(uid), path, BUILDERS[collection](uid)));
    expect(await canOverwrite('owner')).toBe(true);
    expect(await canOverwrite('other')).toBe(false);
  });
});

describe('sessions', () => {
  const createGymFields = (gymFocus) => ({ kind: 'gym', gymFocus });
  const createTimedFields = (durationMin, durationSec) => ({
    kind: 'cardio',
    durationMin,
    durationSec,
  });

  test.each([
    ['a forged load', { load: 360 }, { load: 361 }],
    ['a fractional duration', { durationMin: 30 }, { durationMin: 30.5 }],
    ['an estimate flag that is text', { isRpeEstimated: true }, { isRpeEstimated: 'yes' }],
    ['a start time flag that is null', { hasStartTime: false }, { hasStartTime: null }],
    ['an unknown kind', { kind: 'gym' }, { kind: 'yoga' }],
    ['a judo type on gym work', { kind: 'gym' }, { kind: 'gym', judoType: 'randori' }],
    ['a gym focus on training', createGymFields(['mobility']), { gymFocus: ['mobility'] }],
    [
      'a repeated gym focus',
      createGymFields(['mobility', 'cardio']),
      createGymFields(['mobility', 'mobility']),
    ],
    ['a sport on gym work', { kind: 'gym', sport: null }, { kind: 'gym', sport: 'judo' }],
    [
      'extra types on gym work',
      { kind: 'gym', extraTypes: [] },
      { kind: 'gym', extraTypes: ['other'] },
    ],
    ['rounds on gym work', { kind: 'gym', rounds: null }, { kind: 'gym', rounds: 3 }],
    ['a repeated type', { extraTypes: ['newaza'] }, { extraTypes: ['randori'] }],
    ['extra types that are not a list', { extraTypes: [] }, { extraTypes: 'newaza' }],
    [
      'groundwork in a striking sport',
      { sport: 'mma', judoType: 'newaza' },
      { sport: 'boxing', judoType: 'newaza' },
    ],
    ['seconds on training', createTimedFields(7, 445), { durationMin: 7, durationSec: 445 }],
    ['seconds that round to more minutes', createTimedFields(7, 449), createTimedFields(7, 450)],
    ['seconds that round to fewer minutes', createTimedFields(7, 390), createTimedFields(7, 389)],
    ['zero seconds', createTimedFields(1, 1), createTimedFields(1, 0)],
    ['fractional seconds', createTimedFields(7, 445), createTimedFields(7, 445.5)],
    ['a cardio mode on training', { kind: 'cardio', cardioMode: 'row' }, { cardioMode: 'row' }],
    ['a distance on training', { kind: 'cardio', distanceKm: 5 }, { distanceKm: 5 }],
    ['a localDate that is not the day it started', { utcOffsetMin: 0 }, { utcOffsetMin: -1 }],
    ['an offset beyond UTC+14', { utcOffsetMin: 840 }, { utcOffsetMin: 841 }],
  ])('refuses %s', async (_, allowedFields, refusedFields) => {
    expect(await canCreate('sessions', allowedFields)).toBe(true);
    expect(await canCreate('sessions', refusedFields)).toBe(false);
  });

  test.each([
    ['training', {}],
    ['gym', { judoType: null, gymFocus: ['mobility'] }],
    ['cardio', { judoType: null, cardioMode: 'run', distanceKm: 5 }],
  ])('allows a new %s session with only the fields of 1.0.0', async (kind, choices) => {
    const sample = firestoreSample['sessions/session'];
    const session = {
      ...sample,
      ...choices,
      kind,
      athleteId: 'owner',
      startedAt: new Date(sample.startedAt.$timestamp),
      updatedAt: serverTimestamp(),
    };
    const request = saveDocument(getClient('owner'), createPath('sessions'), session);
    expect(await isAllowed(request)).toBe(true);
  });

  test('allows 10 minutes of clock skew and no more', async () => {
    function buildStart(skewMin) {
      const instant = Date.now() + skewMin * MS_PER_MINUTE;
      return { startedAt: new Date(instant), localDate: toDateAtOffset(instant, 0) };
    }
    expect(await canCreate('sessions', buildStart(10))).toBe(true);
    expect(await canCreate('sessions', buildStart(11))).toBe(false);
  });

  test('allows a date before the Unix epoch', async () => {
    const start = { localDate: '1964-10-20', startedAt: new Date('1964-10-20T13:00Z') };
    expect(await canCreate('sessions', start)).toBe(true);
  });
});

describe('injuries', () => {
  test.each([
    ['an unknown side', { side: 'left' }, { side: 'both' }],
    ['a healedDate while active', { status: 'healed' }, { healedDate: DEFAULT_DATE }],
    ['a malformed expectedReturn', { expectedReturn: '2099-01-01' }, { expectedReturn: 'soon' }],
  ])('refuses %s', async (_, allowedFields, refusedFields) => {
    expect(await canCreate('injuries', allowedFields)).toBe(true);
    expect(await canCreate('injuries', refusedFields)).toBe(false);
  });
});

describe('competitions', () => {
  const upcoming = { ...NO_RESULT, date: '2099-02-20' };

  test.each([
    ['a placing dated ahead', upcoming, { ...upcoming, placing: 'dnp' }],
    ['wins with no placing', NO_RESULT, { ...NO_RESULT, wins: 0 }],
    ['losses with no placing', NO_RESULT, { ...NO_RESULT, losses: 0 }],
    ['a malformed date with no result', upcoming, { ...upcoming, date: '2099-02-30' }],
  ])('refuses %s', async (_, allowedFields, refusedFields) => {
    expect(await canCreate('competitions', allowedFields)).toBe(true);
    expect(await canCreate('competitions', refusedFields)).toBe(false);
  });
});

test('a check-in id must name its date', async () => {
  const canSaveAs = (date) =>
    isAllowed(
      saveDocument(getClient('owner'), createPath('checkIns', date), buildCheckIn('owner')),
    );
  expect(await canSaveAs(DEFAULT_DATE)).toBe(true);
  expect(await canSaveAs(shiftDate(DEFAULT_DATE, 1))).toBe(false);
});

describe.each([
  ['injuries', 'onsetDate'],
  ['competitions', 'date'],
  ['checkIns', 'date'],
])('%s.%s', (collection, field) => {
  const canUseDate = (date) => canCreate(collection, { [field]: date });

  test('allows the current date at UTC+14 and no later one', async () => {
    // The extra minute keeps the refused date in the future if midnight passes during the test.
    const futureDate = shiftDate(toDateAtOffset(Date.now(), MAX_UTC_OFFSET_MIN + 1), 1);
    expect(await canUseDate(toDateAtOffset(Date.now(), MAX_UTC_OFFSET_MIN))).toBe(true);
    expect(await canUseDate(futureDate)).toBe(false);
  });

  test.each([
    ['2024-02-29', '2023-02-29'],
    ['2024-12-01', '2024-13-01'],
    ['2024-06-01', '2024-6-1'],
    ['2024-06-01', '2024-06-00'],
  ])('allows %s and refuses %s', async (allowedDate, refusedDate) => {
    expect(await canUseDate(allowedDate)).toBe(true);
    expect(await canUseDate(refusedDate)).toBe(false);
  });
});

describe('users', () => {
  test.each([
    ['a forged coach role', { isCoach: false }, { isCoach: true }],
    ['a removed athlete role', { isAthlete: true }, { isAthlete: false }],
    ['a forged deletion flag', { isDeleting: false }, { isDeleting: true }],
    ['a forged belt', {}, { belt: 'black' }],
    ['a changed email', { email: 'owner@matside.test' }, { email: 'other@matside.test' }],
    ['a changed createdAt', {}, { createdAt: new Date() }],
    ['a client-side updatedAt', {}, { updatedAt: new Date() }],
    ['a removed setting', { timeZone: null }, { timeZone: deleteField() }],
    ['an oversized timeZone', { timeZone: 'x'.repeat(64) }, { timeZone: 'x'.repeat(65) }],
    ['an offset beyond UTC−12', { utcOffsetMin: -720 }, { utcOffsetMin: -721 }],
    ['a repeated sport', { sports: ['bjj', 'boxing'] }, { sports: ['bjj', 'bjj'] }],
    ['a fractional focus target', { 'focusTargets.cardio': 2 }, { 'focusTargets.cardio': 2.5 }],
  ])('refuses %s', async (_, allowedFields, refusedFields) => {
    expect(await canUpdate('users/owner', allowedFields)).toBe(true);
    expect(await canUpdate('users/owner', refusedFields)).toBe(false);
  });
});
