import {
  parseDisplayName,
  parseEventName,
  parseTeamName,
  parseWeightClass,
} from '../../functions/domain/parsing.js';
import { applyRecordDefaults } from '../../functions/domain/records/recordTypes.js';
import { applySettingDefaults } from '../../functions/domain/records/settings.js';
import { INVISIBLE_NAMES, MULTILINE_NAMES, VISIBLE_NAMES } from './support/names';

describe.each([
  ['a person', parseDisplayName],
  ['a team', parseTeamName],
  ['an event', parseEventName],
])('the name of %s', (_, parseName) => {
  test.each(VISIBLE_NAMES)('keeps %j', (name) => {
    expect(parseName(name)).toEqual({ value: name });
  });

  test.each(MULTILINE_NAMES)('joins %j into one line', (name) => {
    expect(parseName(name)).toEqual({ value: 'Mei Ito' });
  });

  test.each(INVISIBLE_NAMES)('refuses the invisible %j', (name) => {
    expect(parseName(name)).toEqual(parseName(''));
  });

  test('drops a text direction override', () => {
    expect(parseName('\u202eMei')).toEqual({ value: 'Mei' });
  });
});

test('an invisible weight class is empty', () => {
  expect(parseWeightClass('\u200b')).toEqual({ value: '' });
});

describe('a name that 1.0.0 stored', () => {
  test.each([
    ['athleteProfiles', 'displayName'],
    ['athleteProfiles', 'teamName'],
    ['athleteProfiles', 'coachName'],
    ['teams', 'name'],
    ['competitions', 'name'],
    ['competitions', 'weightClass'],
    ['coachNotes', 'coachName'],
  ])('reads as one line in %s.%s', (collection, field) => {
    expect(applyRecordDefaults(collection, { [field]: 'Mei\n\nIto' })[field]).toBe('Mei Ito');
  });

  test('reads as a placeholder if it is invisible', () => {
    expect(applySettingDefaults({ displayName: '\u3164' }).displayName).toBe('Unnamed');
  });
});
