import { SPORTS } from '../../functions/domain/constants';
import {
  applySessionDefaults,
  toSessionValues,
  validateSession,
} from '../../functions/domain/records/session';
import { sumTrainingTypeTotals } from '../../functions/domain/sports';
import { createPastSessionDefaults } from '../../src/utils/pastSessionDefaults';
import { getSessionTitle } from '../../src/utils/sessionText';
import { listSessionTypeRows } from '../../src/utils/sessionTypeRows';
import {
  createEditedSessionValues,
  createSessionValues,
  toSessionTemplate,
} from '../../src/utils/sessionValues';
import {
  describeTraining,
  listDictationVocabulary,
  listTypeOptions,
} from '../../src/utils/sportText';
import { createGymSession, createSession } from './support/records';

const DATE = '2026-03-04';
const NOW = Date.parse('2026-03-05T12:00Z');

function createTraining(fields) {
  return createSession(DATE, { notes: '', ...fields });
}

function validateTraining(values) {
  return validateSession({ ...toSessionValues(createTraining()), ...values }, NOW);
}

describe('a session stored by 1.0.0', () => {
  test('reads as judo with one type', () => {
    expect(applySessionDefaults(createTraining())).toMatchObject({
      sport: 'judo',
      extraTypes: [],
      rounds: null,
      durationSec: null,
    });
  });

  test('has no sport if it is gym work', () => {
    expect(applySessionDefaults(createGymSession(DATE, ['mobility'])).sport).toBeNull();
  });

  test('validates if it was left running', () => {
    const values = {
      kind: 'training',
      judoType: 'newaza',
      gymFocus: [],
      cardioMode: null,
      distanceKm: '',
      durationMin: '45',
      rpe: 6,
      notes: '',
      start: { startedAt: NOW, localDate: '2026-03-05', utcOffsetMin: 0 },
    };
    expect(validateSession(values, NOW).value).toMatchObject({
      sport: 'judo',
      judoType: 'newaza',
      extraTypes: [],
      rounds: null,
    });
  });
});

describe('validateSession', () => {
  test('stores the first chosen type as judoType', () => {
    const choices = { sport: 'bjj', judoType: 'newaza', extraTypes: ['randori'] };
    expect(validateTraining(choices).value).toMatchObject(choices);
  });

  test('refuses groundwork in a striking sport', () => {
    expect(validateTraining({ sport: 'boxing', extraTypes: ['newaza'] }).errors).toHaveProperty(
      'judoType',
    );
  });

  test.each([
    ['', null],
    [' 6 ', 6],
    ['50', 50],
  ])('reads the rounds %j as %p', (rounds, expected) => {
    expect(validateTraining({ rounds }).value.rounds).toBe(expected);
  });

  test.each(['0', '51', '2.5', 'six'])('refuses the rounds %j', (rounds) => {
    expect(validateTraining({ rounds }).errors).toEqual({
      rounds: 'Enter whole rounds, from 1 to 50.',
    });
  });

  test('drops the sport, types and rounds of a session changed to gym work', () => {
    const values = {
      kind: 'gym',
      gymFocus: ['mobility'],
      sport: 'bjj',
      extraTypes: ['newaza'],
      rounds: '6',
    };
    expect(validateTraining(values).value).toMatchObject({
      sport: null,
      judoType: null,
      extraTypes: [],
      rounds: null,
    });
  });
});

describe('wording', () => {
  test.each([
    [{ extraTypes: ['newaza'] }, 'Randori, newaza'],
    [{ judoType: 'other' }, 'Training'],
    [{ sport: 'bjj', extraTypes: ['uchikomi'] }, 'BJJ · Rolling, drilling'],
    [{ sport: 'boxing', judoType: 'uchikomi' }, 'Boxing · Pads and bag'],
    [{ sport: 'boxing', judoType: 'other' }, 'Boxing'],
    [{ sport: 'other' }, 'Sparring'],
  ])('the title of %j is "%s"', (fields, expected) => {
    expect(getSessionTitle(createTraining(fields))).toBe(expected);
  });

  test.each(SPORTS.filter((sport) => sport !== 'judo'))('%s has no judo word', (sport) => {
    const texts = [
      ...listTypeOptions(sport).flatMap(({ label, description }) => [label, description]),
      ...listDictationVocabulary([sport]),
      describeTraining([sport]),
    ];
    expect(texts.join(' ')).not.toMatch(/judo|randori|uchi|waza|throw/i);
  });
});

describe('time by type', () => {
  test('is split evenly among the types of a class, for each sport', () => {
    const sessions = [
      createTraining({ durationMin: 90, extraTypes: ['newaza'] }),
      createTraining({ durationMin: 30 }),
      createTraining({ durationMin: 20, sport: 'boxing' }),
      createGymSession(DATE, ['mobility']),
    ];
    expect(sumTrainingTypeTotals(sessions)).toMatchObject([
      { sport: 'judo', type: 'randori', minutes: 75, sessionCount: 2 },
      { sport: 'judo', type: 'newaza', minutes: 45, sessionCount: 1 },
      { sport: 'boxing', type: 'randori', minutes: 20, sessionCount: 1 },
    ]);
  });

  test('is shown in whole minutes that sum to the total', () => {
    const sessions = [
      createTraining({ durationMin: 100, extraTypes: ['newaza', 'technique'] }),
      createGymSession(DATE, ['mobility']),
    ];
    expect(listSessionTypeRows(sessions).map((row) => row.minutes)).toEqual([60, 34, 33, 33]);
  });
});

describe('the choices that a form starts with', () => {
  const gymSession = createGymSession(DATE, ['mobility']);
  const bjjChoices = { sport: 'bjj', judoType: 'uchikomi', extraTypes: ['randori'] };
  const sessions = [gymSession, createTraining(bjjChoices), createTraining({ judoType: 'newaza' })];
  const createState = (sports) => ({ sessions, user: { sports } });

  test("are last time's sport and types", () => {
    expect(createSessionValues('training', createState(['judo', 'bjj']))).toMatchObject(bjjChoices);
  });

  test('skip a sport that the athlete has dropped', () => {
    expect(createSessionValues('training', createState(['judo']))).toMatchObject({
      sport: 'judo',
      judoType: 'newaza',
      extraTypes: [],
    });
  });

  test('have no type in a sport that was never logged', () => {
    expect(createSessionValues('training', createState(['boxing']))).toMatchObject({
      sport: 'boxing',
      judoType: null,
    });
  });

  test("include last time's training when a gym session is logged again", () => {
    const options = { template: toSessionTemplate(gymSession), now: gymSession.startedAt };
    const values = createPastSessionDefaults(options, createState(['bjj'])).getValues({});
    expect(values).toMatchObject({ kind: 'gym', gymFocus: ['mobility'], ...bjjChoices });
  });

  test('keep the dropped sport of an edited session', () => {
    expect(createEditedSessionValues(sessions[1], createState(['boxing']))).toMatchObject(
      bjjChoices,
    );
  });
});
