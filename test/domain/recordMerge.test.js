import { CHECK_IN } from '../../functions/domain/records/checkIn';
import { COMPETITION } from '../../functions/domain/records/competition';
import { INJURY } from '../../functions/domain/records/injury';
import { ATHLETE_RECORD_TYPES } from '../../functions/domain/records/recordTypes';
import { SESSION } from '../../functions/domain/records/session';
import { applyChoices, listQuestions } from '../../src/domain/conflictChoices';
import { listUnits, mergeVersions } from '../../src/domain/recordMerge';
import { getUnitLabel } from '../../src/utils/conflictText';
import { BUILDERS, NO_RESULT } from '../functions/support/documents.mjs';

const GYM = { kind: 'gym', sport: null, judoType: null, cardioMode: null, gymFocus: ['mobility'] };

function createConflict(recordType, { base: baseFields, local, remote }) {
  const base = BUILDERS[recordType.collection]('athlete', baseFields);
  return { recordType, base, local: { ...base, ...local }, remote: { ...base, ...remote } };
}

function listConflictNames(recordType, changes) {
  return listQuestions(createConflict(recordType, changes)).map(({ name }) => name);
}

test('the same change on both phones is no conflict', () => {
  const conflict = createConflict(COMPETITION, {
    local: { placing: '1', wins: 4 },
    remote: { placing: '1' },
  });
  expect(mergeVersions(COMPETITION, conflict)).toMatchObject({
    hasConflict: false,
    merged: { placing: '1', wins: 4 },
  });
});

test.each([
  ['start', SESSION, { utcOffsetMin: 60 }, { startedAt: Date.parse('2025-06-04T09:00Z') }],
  ['activity', SESSION, { extraTypes: ['newaza'] }, { sport: 'bjj' }],
  ['scores', CHECK_IN, { sleep: 1 }, { mood: 1 }],
])('changes to different fields of the %s conflict', (name, recordType, local, remote) => {
  expect(listConflictNames(recordType, { local, remote })).toEqual([name]);
});

test('a status conflicts with a change of its healed date', () => {
  const changes = {
    base: { status: 'healed' },
    local: { healedDate: '2025-06-09' },
    remote: { status: 'active', healedDate: null },
  };
  expect(listConflictNames(INJURY, changes)).toEqual(['status']);
});

test('a result conflicts with a postponement on the other phone', () => {
  const changes = { base: NO_RESULT, local: { placing: '1' }, remote: { date: '2025-07-01' } };
  expect(listConflictNames(COMPETITION, changes)).toEqual(['date', 'placing']);
});

describe('the choice of a result and the postponed date', () => {
  const changes = { base: NO_RESULT, local: { placing: '1' }, remote: { date: '2025-07-01' } };
  const conflict = createConflict(COMPETITION, changes);
  const choices = { date: 'remote', placing: 'local' };

  test('is refused before that date', () => {
    expect(applyChoices(conflict, choices, '2025-06-30').error).toContain('in the future');
  });

  test('is accepted from that date', () => {
    const { value } = applyChoices(conflict, choices, '2025-07-01');
    expect(value).toMatchObject({ date: '2025-07-01', placing: '1' });
  });
});

test('a result combines with an earlier date from the other phone', () => {
  const changes = { base: NO_RESULT, local: { placing: '1' }, remote: { date: '2025-06-01' } };
  expect(listConflictNames(COMPETITION, changes)).toEqual([]);
});

test('a body weight combines with changed scores', () => {
  const changes = { local: { weightKg: 63.4 }, remote: { mood: 1 } };
  expect(listConflictNames(CHECK_IN, changes)).toEqual([]);
});

test('a check-in created on both phones conflicts', () => {
  const conflict = { ...createConflict(CHECK_IN, { remote: { sleep: 1 } }), base: null };
  expect(mergeVersions(CHECK_IN, conflict).hasConflict).toBe(true);
});

test.each(['local', 'remote'])(
  'a check-in created on both phones keeps the weight that only the %s one has',
  (side) => {
    const conflict = {
      ...createConflict(CHECK_IN, { base: { weightKg: null }, [side]: { weightKg: 63.4 } }),
      base: null,
    };
    expect(mergeVersions(CHECK_IN, conflict)).toMatchObject({
      hasConflict: false,
      merged: { weightKg: 63.4 },
    });
  },
);

test('a value of a later release does not make another change a conflict', () => {
  expect(
    listConflictNames(COMPETITION, { local: { wins: 4 }, remote: { level: 'olympic' } }),
  ).toEqual([]);
});

describe('a distance on one phone and a change to gym on the other', () => {
  const conflict = createConflict(SESSION, {
    base: { kind: 'cardio' },
    local: { distanceKm: 5, notes: 'Windy' },
    remote: GYM,
  });

  test('asks about both, and not about the notes', () => {
    expect(listQuestions(conflict).map(({ name }) => name)).toEqual(['activity', 'distanceKm']);
  });

  test('refuses the choice of both', () => {
    expect(applyChoices(conflict, { activity: 'remote', distanceKm: 'local' })).toEqual({
      error: 'These choices don’t go together.',
    });
  });

  test.each(['local', 'remote'])('accepts the %s side of both', (side) => {
    const { value } = applyChoices(conflict, { activity: side, distanceKm: side });
    expect(value).toEqual({ ...conflict[side], notes: 'Windy' });
  });
});

describe('notes changed on both phones', () => {
  function findBothNotes(localNotes, remoteNotes) {
    const changes = {
      base: { notes: 'Pool A' },
      local: { notes: localNotes },
      remote: { notes: remoteNotes },
    };
    return listQuestions(createConflict(COMPETITION, changes))[0].fieldsByChoice.both?.notes;
  }

  test('can both be kept, with their shared line once', () => {
    expect(findBothNotes('Pool A\nLost the semi', 'Pool A\nWon bronze')).toBe(
      'Pool A\nLost the semi\nWon bronze',
    );
  });

  test('cannot both be kept past the limit', () => {
    expect(findBothNotes('a'.repeat(1000), 'b'.repeat(1000))).toBeUndefined();
  });
});

test('no merge unit shows its identifier as its label', () => {
  const labels = ATHLETE_RECORD_TYPES.flatMap(listUnits).map(({ name }) => getUnitLabel(name));
  expect(labels.filter((label) => /[a-z][A-Z]/.test(label))).toEqual([]);
});
