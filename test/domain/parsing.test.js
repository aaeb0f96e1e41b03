import * as fc from 'fast-check';
import {
  parseBoutCount,
  parseCoachNote,
  parseDisplayName,
  parseDistanceKm,
  parseDurationMin,
  parseEmail,
  parseEventName,
  parseNewPassword,
  parseNotes,
  parseTeamCode,
  parseTeamName,
  parseWeightClass,
} from '../../functions/domain/parsing';
import { assertProperty } from './support/properties';

function expectError(result, cause) {
  expect(result).toEqual({ error: expect.stringContaining(cause) });
}

describe('parseDistanceKm', () => {
  test.each([
    ['4.3', 4.3],
    ['4,3', 4.3],
    [' 4.3 km ', 4.3],
    ['4.3KM', 4.3],
    ['.5', 0.5],
    ['1000', 1000],
    ['４．３', 4.3],
    ['٤٫٣', 4.3],
    ['', null],
    ['  ', null],
  ])('reads %j as %j', (text, value) => {
    expect(parseDistanceKm(text)).toEqual({ value });
  });

  test.each([
    ['4,3,1', 'one decimal separator'],
    ['1,000.5', 'one decimal separator'],
    ['five', 'number'],
    ['km', 'number'],
    ['.', 'number'],
    ['1e2', 'number'],
    ['4 3', 'number'],
    ['0', 'more than 0'],
    ['-2', 'more than 0'],
    ['1000.1', '1,000 km at most'],
  ])('refuses %j, naming "%s"', (text, cause) => {
    expectError(parseDistanceKm(text), cause);
  });

  test('never accepts a value outside the limits', () => {
    assertProperty(fc.stringMatching(/^[-0-9.,]{1,6}$/), (text) => {
      const { value, error } = parseDistanceKm(text);
      expect(error !== undefined || (value > 0 && value <= 1000)).toBe(true);
    });
  });
});

describe('parseDurationMin', () => {
  test.each([
    ['1', 1],
    [' 600 ', 600],
    ['९०', 90],
  ])('reads %j as %i', (text, value) => {
    expect(parseDurationMin(text)).toEqual({ value });
  });

  test.each(['', '0', '601', '-5', '1.5', '1,5', '1:30', '1e2', '0x10', '60 min'])(
    'refuses %j',
    (text) => {
      expectError(parseDurationMin(text), 'from 1 to 600');
    },
  );
});

describe('parseBoutCount', () => {
  test.each([
    ['', null],
    ['0', 0],
    ['30', 30],
  ])('reads %j as %j', (text, value) => {
    expect(parseBoutCount(text)).toEqual({ value });
  });

  test.each(['31', '-1', '2.5'])('refuses %j', (text) => {
    expectError(parseBoutCount(text), 'from 0 to 30');
  });
});

describe('parseTeamCode', () => {
  test.each([
    ['abc234', 'ABC234'],
    [' abc-2 34 ', 'ABC234'],
    ['ABC–234', 'ABC234'],
    ['j0d1ka', 'JODIKA'],
  ])('reads %j as %s', (text, value) => {
    expect(parseTeamCode(text)).toEqual({ value });
  });

  test.each(['', 'ABC23', 'ABC2345', 'ABC23!', 'ABCD🥋'])('refuses %j', (text) => {
    expectError(parseTeamCode(text), '6 characters');
  });

  test('accepts every code that the server can issue, in lower case', () => {
    assertProperty(fc.stringMatching(/^[A-Z2-9]{6}$/), (code) => {
      expect(parseTeamCode(code.toLowerCase())).toEqual({ value: code });
    });
  });
});

describe('parseEmail', () => {
  test('trims and converts to lower case', () => {
    expect(parseEmail(' Aiko+Judo@Example.CO.jp ')).toEqual({ value: 'aiko+judo@example.co.jp' });
  });

  test.each(['', 'aiko', 'aiko@example', 'a b@example.com', 'a@@example.com', 'a@example..com'])(
    'refuses %j',
    (text) => {
      expectError(parseEmail(text), 'email address');
    },
  );
});

describe('parseNewPassword', () => {
  test('keeps surrounding spaces', () => {
    expect(parseNewPassword(' secret ')).toEqual({ value: ' secret ' });
  });

  test('refuses 7 characters', () => {
    expectError(parseNewPassword('1234567'), 'at least 8');
  });
});

describe.each([
  ['a display name', 60, parseDisplayName],
  ['a team name', 40, parseTeamName],
  ['an event name', 100, parseEventName],
  ['a weight class', 20, parseWeightClass],
  ['a note', 2000, parseNotes],
  ['a coach note', 1000, parseCoachNote],
])('%s', (_, maxLength, parseText) => {
  test(`may have ${maxLength} characters after trimming`, () => {
    const value = '柔'.repeat(maxLength);
    expect(parseText(` ${value}\n`)).toEqual({ value });
  });

  test(`is refused, not truncated, at ${maxLength + 1} characters`, () => {
    expectError(parseText('a'.repeat(maxLength + 1)), 'Shorten this by 1.');
  });
});

test.each([
  ['display name', ' ', parseDisplayName],
  ['team name', ' A ', parseTeamName],
  ['event name', '', parseEventName],
  ['coach note', '\n', parseCoachNote],
])('the %s %j is too short', (_, text, parseText) => {
  expect(parseText(text)).toEqual({ error: expect.any(String) });
});
