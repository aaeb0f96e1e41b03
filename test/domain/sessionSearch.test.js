import { createSessionMatcher, findNoteMatch } from '../../src/utils/sessionSearch';
import { createGymSession, createSession } from './support/records';

const DATE = '2026-03-04';
const SESSIONS = [
  createSession(DATE, { id: 'randori', notes: 'Uchi-mata with Łukasz' }),
  createSession(DATE, {
    id: 'mixed',
    judoType: 'uchikomi',
    extraTypes: ['randori'],
    notes: 'Seoinage. Søren’s Straße grip',
  }),
  createSession(DATE, { id: 'boxing', sport: 'boxing', notes: 'Jab with José' }),
  createGymSession(DATE, ['maxStrength'], { id: 'gym', notes: 'Squats (5×5)' }),
  createSession(DATE, {
    id: 'swim',
    kind: 'cardio',
    judoType: null,
    cardioMode: 'swim',
    notes: '',
  }),
];
const COACH_NOTES = [{ sessionId: 'gym', body: 'Go deeper' }];

function searchIds(searchText, kind = 'all') {
  const isMatch = createSessionMatcher({ kind, searchText }, COACH_NOTES);
  return SESSIONS.filter(isMatch).map(({ id }) => id);
}

describe('createSessionMatcher', () => {
  test.each([
    ['uchimata', ['randori']],
    ['UCHI MATA', ['randori']],
    ['seoi-nage', ['mixed']],
    ['seoi nage', ['mixed']],
    ['lukasz', ['randori']],
    ["soren's strasse", ['mixed']],
    ['jose', ['boxing']],
    ['randori', ['randori', 'mixed']],
    ['sparring', ['boxing']],
    ['boxing jab', ['boxing']],
    ['judo', ['randori', 'mixed']],
    ['max strength', ['gym']],
    ['swim', ['swim']],
    ['squats deeper', ['gym']],
    ['(5', ['gym']],
    ['.*', []],
    ['jab lukasz', []],
  ])('%j finds %j', (searchText, expectedIds) => {
    expect(searchIds(searchText)).toEqual(expectedIds);
  });

  test('keeps every session for text that has only ignored characters', () => {
    expect(searchIds(' - ')).toHaveLength(SESSIONS.length);
  });

  test('keeps only the chosen kind', () => {
    expect(searchIds('s', 'gym')).toEqual(['gym']);
  });
});

describe('findNoteMatch', () => {
  const findMatch = (notes, searchText) =>
    findNoteMatch({ notes, coachNotes: COACH_NOTES }, searchText);

  test.each([
    ['🥋 Straße, uchi-mata twice', 'uchi mata', '🥋 Straße, ', 'uchi-mata', ' twice'],
    ['With Jose\u0301', 'jose', 'With ', 'José', ''],
    [
      'A long warm-up today.\nThen rounds with Łukasz',
      'lukasz',
      '…Then rounds with ',
      'Łukasz',
      '',
    ],
  ])('splits %j at %j', (notes, searchText, prefix, match, suffix) => {
    expect(findMatch(notes, searchText)).toEqual({ prefix, match, suffix, isCoachNote: false });
  });

  test('marks a match in a coach note', () => {
    expect(findMatch('Squats', 'deep')).toMatchObject({ match: 'deep', isCoachNote: true });
  });

  test('returns null if no note matches', () => {
    expect(findMatch('Squats', 'gym')).toBeNull();
  });
});
