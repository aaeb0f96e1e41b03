// The forms and the rules declare each limit separately. Both must accept every value in a case's
// `valid` list and refuse every value in its `invalid` list.
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import * as constants from '../../functions/domain/constants.js';
import { shiftDate } from '../../functions/domain/dates.js';
import { hasBodySide } from '../../functions/domain/injuries.js';
import { parseCoachNote, parseDisplayName } from '../../functions/domain/parsing.js';
import {
  validateCheckIn,
  validateCompetition,
  validateInjury,
  validateSession,
} from '../../functions/domain/validation.js';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
} from '../functions/support/documents.mjs';
import { seedMember, seedTeam } from '../functions/support/seeding.mjs';
import { isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { LIMITS } = constants;
const { adminDb, getClient } = setUpRulesProject();

// 1 to 4 bytes in UTF-8, an emoji sequence of 5 code points, and a combining accent.
const TEXT_SAMPLES = ['a', 'ж', '柔', '🥋', '👩‍👩‍👧', 'e\u0301'];
const FROM_ONSET_DATE = { valid: [DEFAULT_DATE], invalid: [shiftDate(DEFAULT_DATE, -1)] };

function buildTextCases({ min, max }) {
  const buildTexts = (length) => [
    ...TEXT_SAMPLES.map((sample) => [...sample.repeat(length)].slice(0, length).join('')),
    `a${'\n'.repeat(length - 2)}a`,
  ];
  return {
    valid: ['🥋'.repeat(min), ...buildTexts(max)],
    invalid: [...(min > 0 ? ['', ' \n'] : []), ...buildTexts(max + 1)],
  };
}

function buildRangeCases({ min, max }) {
  return { valid: [min, max], invalid: [min - 1, max + 1, min + 0.5] };
}

function buildEnumCases(values) {
  return { valid: values, invalid: ['unknown', null] };
}

async function checkRecord(path, data, { errors }) {
  return { form: !errors, rules: await isAllowed(saveDocument(getClient('owner'), path, data)) };
}

function checkSession(fields) {
  const session = buildSession('owner', fields);
  const form = {
    ...session,
    start: session,
    durationMin: String(session.durationMin),
    distanceKm: String(session.distanceKm ?? ''),
  };
  return checkRecord('sessions/record', session, validateSession(form, Date.now()));
}

const checkGymSession = (fields) => checkSession({ kind: 'gym', ...fields });
const checkCardioSession = (fields) => checkSession({ kind: 'cardio', ...fields });

function checkInjury(fields) {
  const injury = buildInjury('owner', fields);
  return checkRecord('injuries/record', injury, validateInjury(injury, DEFAULT_DATE));
}

const checkHealedInjury = (fields) => checkInjury({ status: 'healed', ...fields });

function checkCompetition(fields) {
  const competition = buildCompetition('owner', fields);
  const form = { ...competition, wins: `${competition.wins}`, losses: `${competition.losses}` };
  return checkRecord('competitions/record', competition, validateCompetition(form, DEFAULT_DATE));
}

function checkWellness(fields) {
  const checkIn = buildCheckIn('owner', fields);
  return checkRecord(`checkIns/owner_${DEFAULT_DATE}`, checkIn, validateCheckIn(checkIn));
}

async function checkCoachNote({ body }) {
  const note = buildCoachNote({ sessionId: 'record', athleteId: 'owner', coachId: 'coach', body });
  const rules = await isAllowed(saveDocument(getClient('coach'), 'coachNotes/note', note));
  return { form: !parseCoachNote(body).error, rules };
}

function canSaveSettings(fields) {
  const ref = doc(getClient('owner'), 'users/owner');
  return isAllowed(updateDoc(ref, { ...fields, updatedAt: serverTimestamp() }));
}

async function checkProfile(fields) {
  return {
    form: !parseDisplayName(fields.displayName).error,
    rules: await canSaveSettings(fields),
  };
}

beforeAll(async () => {
  await seedMember(adminDb, await seedTeam(adminDb, { uid: 'coach' }), { uid: 'owner' });
  await adminDb.doc('sessions/record').set(buildSession('owner'));
});

describe.each([
  ['session', 'durationMin', checkSession, buildRangeCases(LIMITS.durationMin)],
  ['session', 'rpe', checkSession, buildRangeCases(LIMITS.rpe)],
  ['session', 'notes', checkSession, buildTextCases(LIMITS.notes)],
  ['session', 'judoType', checkSession, buildEnumCases(constants.JUDO_TYPES)],
  ['gym', 'gymFocus', checkGymSession, { valid: [constants.GYM_FOCUSES], invalid: [[], ['yoga']] }],
  ['cardio', 'cardioMode', checkCardioSession, buildEnumCases(constants.CARDIO_MODES)],
  [
    'cardio',
    'distanceKm',
    checkCardioSession,
    {
      valid: [null, 0.001, LIMITS.distanceKm.max],
      invalid: [0, -1, LIMITS.distanceKm.max + 0.001, NaN],
    },
  ],
  ['injury', 'bodyPart', checkInjury, buildEnumCases(constants.BODY_PARTS)],
  ['injury', 'severity', checkInjury, buildEnumCases(constants.INJURY_SEVERITIES)],
  ['injury', 'status', checkInjury, buildEnumCases(constants.INJURY_STATUSES)],
  ['injury', 'expectedReturn', checkInjury, FROM_ONSET_DATE],
  ['injury', 'healedDate', checkHealedInjury, FROM_ONSET_DATE],
  ['injury', 'notes', checkInjury, buildTextCases(LIMITS.notes)],
  ['competition', 'name', checkCompetition, buildTextCases(LIMITS.eventName)],
  ['competition', 'level', checkCompetition, buildEnumCases(constants.COMPETITION_LEVELS)],
  ['competition', 'weightClass', checkCompetition, buildTextCases(LIMITS.weightClass)],
  ['competition', 'wins', checkCompetition, buildRangeCases(LIMITS.bouts)],
  ['competition', 'losses', checkCompetition, buildRangeCases(LIMITS.bouts)],
  ['competition', 'placing', checkCompetition, buildEnumCases(constants.PLACINGS)],
  ['competition', 'notes', checkCompetition, buildTextCases(LIMITS.notes)],
  ...constants.WELLNESS_ITEMS.map((item) => [
    'check-in',
    item,
    checkWellness,
    buildRangeCases(LIMITS.wellnessScore),
  ]),
  ['coach note', 'body', checkCoachNote, buildTextCases(LIMITS.coachNote)],
  ['profile', 'displayName', checkProfile, buildTextCases(LIMITS.displayName)],
])('%s %s', (_, field, checkFields, { valid, invalid }) => {
  async function checkValues(values) {
    const results = [];
    for (const value of values) results.push({ value, ...(await checkFields({ [field]: value })) });
    return results;
  }

  test('the form and the rules accept every value at the limit', async () => {
    const expected = valid.map((value) => ({ value, form: true, rules: true }));
    expect(await checkValues(valid)).toEqual(expected);
  });

  test('the form and the rules refuse every value past the limit', async () => {
    const expected = invalid.map((value) => ({ value, form: false, rules: false }));
    expect(await checkValues(invalid)).toEqual(expected);
  });
});

describe('choices that the app offers without a validator', () => {
  const { min, max } = LIMITS.focusTarget;

  test.each(constants.BODY_PARTS)('%s takes a side only if the form asks', async (bodyPart) => {
    const { rules } = await checkInjury({ bodyPart, side: 'left' });
    expect(rules).toBe(hasBodySide(bodyPart));
  });

  test.each([
    ...constants.THEMES.map((theme) => ({ theme })),
    ...constants.GYM_FOCUSES.map((focus) => ({ focusTargets: { [focus]: min } })),
    { focusTargets: { mobility: max } },
    { focusTargets: {} },
  ])('the rules accept the setting %j', async (settings) => {
    expect(await canSaveSettings(settings)).toBe(true);
  });

  test.each([
    { theme: 'unknown' },
    { focusTargets: { unknown: min } },
    { focusTargets: { mobility: min - 1 } },
    { focusTargets: { mobility: max + 1 } },
  ])('the rules refuse the setting %j', async (settings) => {
    expect(await canSaveSettings(settings)).toBe(false);
  });
});
