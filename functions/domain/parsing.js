// Each parser takes text as typed and returns { value } or { error }. `error` is shown to the user.
import { LIMITS, TEAM_CODE_ALPHABET, TEAM_CODE_LENGTH } from './constants.js';
import { formatInteger } from './formatting.js';
import { toSingleLine } from './names.js';
import { convertFromKm, convertToKm, DISTANCE_UNITS, findUnit } from './units.js';

// Code points of zero in the Arabic-Indic, Persian, Devanagari and Bengali keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const DISTANCE_PATTERN = /^([-−]?[\d.,]+)\s*([a-z]*)$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
// Matches the last code of a pasted invitation, whose team name can hold any text.
const INVITATION_PATTERN = /^[\s\S]*team\s+code\s+([a-z\d]+)/i;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

/** Converts full-width characters and non-Latin digits to ASCII, and trims. */
export function normalizeInput(text) {
  return (text ?? '')
    .normalize('NFKC')
    .replace('\u066b', '.')
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.codePointAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
      return zero ? codePoint - zero : character;
    })
    .trim();
}

/** Counts Unicode code points, as firestore.rules does. */
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** '800 m' → { numberText: '800', unit: 'm' }. `unit` is undefined if the typed unit is unknown. */
export function splitDistanceText(text, defaultUnit) {
  const [, numberText = '', unitText] = normalizeInput(text).match(DISTANCE_PATTERN) ?? [];
  return { numberText, unit: unitText ? findUnit(DISTANCE_UNITS, unitText) : defaultUnit };
}

/**
 * Returns kilometres. A number typed with no unit is in `defaultUnit`, a key of DISTANCE_UNITS.
 * Empty text gives { value: null }.
 */
export function parseDistanceKm(text, defaultUnit = 'km') {
  const input = normalizeInput(text);
  if (input === '') return { value: null };

  const { numberText, unit } = splitDistanceText(input, defaultUnit);
  if (!unit || !/\d/.test(numberText)) {
    const { name, example } = DISTANCE_UNITS[defaultUnit];
    return { error: `Enter the distance as a number of ${name}, like ${example}.` };
  }
  const isGrouped = DISTANCE_UNITS[unit].isShort && GROUPED_INTEGER_PATTERN.test(numberText);
  const digits = isGrouped ? numberText.replace(/[.,]/g, '') : numberText;
  if (/[.,].*[.,]/.test(digits)) {
    return { error: 'Use only one decimal separator, like 4.3 or 4,3.' };
  }
  const value = convertToKm(Number(digits.replace(',', '.').replace('−', '-')), unit);
  if (value <= 0) return { error: `The distance must be more than 0 ${unit}.` };
  if (value > LIMITS.distanceKm.max) {
    const maxDistance = Math.floor(convertFromKm(LIMITS.distanceKm.max, unit));
    return { error: `The distance can be ${formatInteger(maxDistance)} ${unit} at most.` };
  }
  return { value };
}

function parseInteger(digits, { min, max }, error) {
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? { value } : { error };
}

export function parseDurationMin(text) {
  const { min, max } = LIMITS.durationMin;
  const error = `Enter whole minutes, from ${min} to ${max}.`;
  return parseInteger(normalizeInput(text), LIMITS.durationMin, error);
}

/** Empty text gives { value: null }: the count is unknown. */
export function parseBoutCount(text) {
  const input = normalizeInput(text);
  if (input === '') return { value: null };
  const { min, max } = LIMITS.bouts;
  const error = `Enter a whole number, from ${min} to ${max}.`;
  return parseInteger(input, LIMITS.bouts, error);
}

/** Empty text gives { value: null }. */
export function parseRoundCount(text) {
  const input = normalizeInput(text);
  if (input === '') return { value: null };
  const { min, max } = LIMITS.rounds;
  return parseInteger(input, LIMITS.rounds, `Enter whole rounds, from ${min} to ${max}.`);
}

export function parseTeamCode(text) {
  const input = normalizeInput(text);
  const value = (input.match(INVITATION_PATTERN)?.[1] ?? input)
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
  if (![...value].every((character) => TEAM_CODE_ALPHABET.includes(character))) {
    return {
      error: `A team code has ${TEAM_CODE_LENGTH} characters: letters A–Z and digits only.`,
    };
  }
  if (value.length !== TEAM_CODE_LENGTH) {
    return { error: `A team code has ${TEAM_CODE_LENGTH} characters. This has ${value.length}.` };
  }
  return { value };
}

export function parseEmail(text) {
  const value = normalizeInput(text).toLowerCase();
  return EMAIL_PATTERN.test(value)
    ? { value }
    : { error: 'Enter an email address, like name@example.com.' };
}

export function parsePassword(text) {
  return text === '' ? { error: 'Enter your password.' } : { value: text };
}

export function parseNewPassword(text) {
  const { min } = LIMITS.password;
  return text.length >= min ? { value: text } : { error: `Use at least ${min} characters.` };
}

function createTextParser({ min, max }, tooShortError) {
  return (text) => {
    const value = text.trim();
    const length = countCharacters(value);
    if (length < min) return { error: tooShortError };
    if (length <= max) return { value };
    const [limit, excess] = [max, length - max].map(formatInteger);
    return { error: `The limit is ${limit} characters. Shorten this by ${excess}.` };
  };
}

function createSingleLineParser(limits, tooShortError) {
  const parseText = createTextParser(limits, tooShortError);
  return (text) => parseText(toSingleLine(text));
}

export const parseDisplayName = createSingleLineParser(LIMITS.displayName, 'Enter your name.');
export const parseTeamName = createSingleLineParser(
  LIMITS.teamName,
  `Enter a team name of at least ${LIMITS.teamName.min} characters.`,
);
export const parseEventName = createSingleLineParser(
  LIMITS.eventName,
  'Enter the name of the event.',
);
export const parseWeightClass = createSingleLineParser(LIMITS.weightClass);
export const parseGrade = createSingleLineParser(LIMITS.grade);
export const parseNotes = createTextParser(LIMITS.notes);
export const parseCoachNote = createTextParser(LIMITS.coachNote, 'Write a note first.');
