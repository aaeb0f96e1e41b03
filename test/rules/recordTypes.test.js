// Holds firestore.rules to the definitions in functions/domain/records/. The cases are generated
// from each field's limits, and both the validator and the rules must agree with them.
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import {
  BODY_PARTS,
  GYM_FOCUSES,
  INJURY_AVAILABILITIES,
  LIMITS,
} from '../../functions/domain/constants.js';
import { shiftDate } from '../../functions/domain/dates.js';
import { hasBodySide } from '../../functions/domain/injuries.js';
import { getNoteKey, MAX_READ_NOTE_KEYS } from '../../functions/domain/noteReads.js';
import { parseDisplayName } from '../../functions/domain/parsing.js';
import { COMPETITION } from '../../functions/domain/records/competition.js';
import { INJURY } from '../../functions/domain/records/injury.js';
import { RECORD_TYPES } from '../../functions/domain/records/recordTypes.js';
import { SETTING_FIELDS } from '../../functions/domain/records/settings.js';
import { BUILDERS, buildCoachNote, DEFAULT_DATE } from '../functions/support/documents.mjs';
import { seedMember, seedTeam } from '../functions/support/seeding.mjs';
import { buildLimitCases } from './support/limitCases';
import {
  isAllowed,
  readRules,
  saveDocument,
  SERVER_NOTE_TIMES,
  setUpRulesProject,
} from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();

const CLIENT_RECORD_TYPES = RECORD_TYPES.filter(({ writer }) => writer !== 'server');
const RECORD_ID = `owner_${DEFAULT_DATE}`;
const FROM_ONSET_DATE = { valid: [DEFAULT_DATE], invalid: [shiftDate(DEFAULT_DATE, -1)] };

// The other values that a record needs before the field applies to it.
const FIELD_CONTEXTS = {
  gymFocus: { kind: 'gym' },
  cardioMode: { kind: 'cardio' },
  distanceKm: { kind: 'cardio' },
  healedDate: { status: 'healed' },
};

// Limits that a field definition cannot express.
const CUSTOM_CASES = {
  distanceKm: {
    valid: [null, 0.001, LIMITS.distanceKm.max],
    invalid: [0, -1, LIMITS.distanceKm.max + 0.001, NaN],
  },
  extraTypes: {
    valid: [[], ['newaza'], ['uchikomi', 'newaza', 'technique', 'other']],
    invalid: [['unknown']],
  },
  weightKg: {
    valid: [null, LIMITS.weightKg.min, 63.45, LIMITS.weightKg.max],
    invalid: [LIMITS.weightKg.min - 0.01, LIMITS.weightKg.max + 0.01, NaN],
  },
  availability: { valid: [null, ...INJURY_AVAILABILITIES], invalid: ['unknown'] },
  expectedReturn: FROM_ONSET_DATE,
  healedDate: FROM_ONSET_DATE,
};

function getWriterClient({ writer }) {
  return getClient(writer === 'coach' ? 'coach' : 'owner');
}

function buildDocument({ collection, writer }, fields) {
  return writer === 'coach'
    ? buildCoachNote({ sessionId: 'annotated', athleteId: 'owner', coachId: 'coach', ...fields })
    : BUILDERS[collection]('owner', fields);
}

/** Resolves to whether the validator and the rules each accept a new record with `fields`. */
async function checkRecord(recordType, fields) {
  const path = `${recordType.collection}/${RECORD_ID}`;
  const serverTimes = recordType.writer === 'coach' ? SERVER_NOTE_TIMES : {};
  const document = buildDocument(recordType, { ...serverTimes, ...fields });
  const { errors } = recordType.validateRecord(document, { now: Date.now(), today: DEFAULT_DATE });
  await adminDb.doc(path).delete();
  const rules = await isAllowed(saveDocument(getWriterClient(recordType), path, document));
  return { validator: !errors, rules };
}

function canUpdate(client, path, fields) {
  return isAllowed(updateDoc(doc(client, path), { ...fields, updatedAt: serverTimestamp() }));
}

function canSaveSettings(settings) {
  return canUpdate(getClient('owner'), 'users/owner', settings);
}

/** Returns the field names in the first call of `functionName` in the rules of `collection`. */
function listRuleFields(collection, functionName) {
  const pattern = new RegExp(`match /${collection}/.*?${functionName}\\((.*?)\\)`, 's');
  const [, argumentText] = readRules().match(pattern);
  return argumentText.match(/\w+/g).sort();
}

function listLimitedFields(fields) {
  return Object.entries(fields)
    .map(([field, definition]) => [field, CUSTOM_CASES[field] ?? buildLimitCases(definition)])
    .filter(([, cases]) => cases);
}

beforeAll(async () => {
  await seedMember(adminDb, await seedTeam(adminDb, { uid: 'coach' }), { uid: 'owner' });
  await adminDb.doc('sessions/annotated').set(BUILDERS.sessions('owner'));
});

describe.each(CLIENT_RECORD_TYPES)('$collection', (recordType) => {
  const { collection, fields } = recordType;
  const path = `${collection}/${RECORD_ID}`;
  const canUpdateRecord = (changes) => canUpdate(getWriterClient(recordType), path, changes);

  test('the rules list exactly the fields of the definition', () => {
    const expectedFields = ['athleteId', ...Object.keys(fields)].sort();
    expect(listRuleFields(collection, 'hasFields')).toEqual(expectedFields);
  });

  describe.each(listLimitedFields(fields))('%s', (field, { valid, invalid }) => {
    async function checkValues(values) {
      const results = [];
      for (const value of values) {
        const result = await checkRecord(recordType, { ...FIELD_CONTEXTS[field], [field]: value });
        results.push({ value, ...result });
      }
      return results;
    }

    test('the validator and the rules accept every value at the limit', async () => {
      const expected = valid.map((value) => ({ value, validator: true, rules: true }));
      expect(await checkValues(valid)).toEqual(expected);
    });

    test('the validator and the rules refuse every value past the limit', async () => {
      const expected = invalid.map((value) => ({ value, validator: false, rules: false }));
      expect(await checkValues(invalid)).toEqual(expected);
    });
  });

  describe('a stored document with a field of a later release', () => {
    beforeEach(() => adminDb.doc(path).set(buildDocument(recordType, { laterField: 1 })));

    test('can be updated', async () => {
      expect(await canUpdateRecord({ writeIds: ['abc'] })).toBe(true);
    });

    test('refuses a change of that field', async () => {
      expect(await canUpdateRecord({ laterField: 2 })).toBe(false);
    });

    test.each([...Object.keys(fields), 'laterField'])('refuses to drop %s', async (field) => {
      expect(await canUpdateRecord({ [field]: deleteField() })).toBe(false);
    });

    test.each([
      ['21 ids', Array(21).fill('a')],
      ['an oversized id', ['a'.repeat(401)]],
      ['a map', [{ text: 'a' }]],
    ])('refuses writeIds with %s', async (_, writeIds) => {
      expect(await canUpdateRecord({ writeIds })).toBe(false);
    });
  });
});

test.each(BODY_PARTS)('%s takes a side only if the form asks', async (bodyPart) => {
  const { rules } = await checkRecord(INJURY, { bodyPart, side: 'left' });
  expect(rules).toBe(hasBodySide(bodyPart));
});

test('the validator and the rules accept unknown bout counts', async () => {
  expect(await checkRecord(COMPETITION, { wins: null, losses: null })).toEqual({
    validator: true,
    rules: true,
  });
});

describe('settings', () => {
  const { min, max } = LIMITS.focusTarget;

  test('the rules list exactly the fields of the definition', () => {
    expect(listRuleFields('users', 'changesOnly')).toEqual(Object.keys(SETTING_FIELDS).sort());
  });

  test.each(listLimitedFields(SETTING_FIELDS))(
    'the rules accept only the values of %s within its limit',
    async (field, { valid, invalid }) => {
      const acceptedValues = [];
      for (const value of [...valid, ...invalid]) {
        if (await canSaveSettings({ [field]: value })) acceptedValues.push(value);
      }
      expect(acceptedValues).toEqual(valid);
    },
  );

  test('the form accepts the same names as the rules', () => {
    const { valid, invalid } = buildLimitCases(SETTING_FIELDS.displayName);
    expect([...valid, ...invalid].filter((name) => !parseDisplayName(name).error)).toEqual(valid);
  });

  test.each([
    ...GYM_FOCUSES.map((focus) => ({ [focus]: min })),
    { mobility: max },
    { mobility: null },
    {},
  ])('the rules accept the focus targets %j', async (focusTargets) => {
    expect(await canSaveSettings({ focusTargets })).toBe(true);
  });

  test.each([{ unknown: min }, { mobility: min - 1 }, { mobility: max + 1 }])(
    'the rules refuse the focus targets %j',
    async (focusTargets) => {
      expect(await canSaveSettings({ focusTargets })).toBe(false);
    },
  );

  const longestKey = getNoteKey({ id: 'a'.repeat(160), writtenAt: Date.parse(DEFAULT_DATE) });
  test.each([
    ['a full list of the longest keys', Array(MAX_READ_NOTE_KEYS).fill(longestKey), true],
    ['one key too many', Array(MAX_READ_NOTE_KEYS + 1).fill('a'), false],
    ['oversized keys', Array(MAX_READ_NOTE_KEYS).fill(`${longestKey}a`), false],
    ['a map', [{ text: 'a' }], false],
  ])('the rules check readNoteKeys with %s', async (_, readNoteKeys, isAccepted) => {
    expect(await canSaveSettings({ readNoteKeys })).toBe(isAccepted);
  });

  test('a stored theme of a later release blocks no other setting', async () => {
    await adminDb.doc('users/owner').update({ theme: 'laterTheme' });
    expect(await canSaveSettings({ displayName: 'Mei' })).toBe(true);
  });
});
