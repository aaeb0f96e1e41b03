import { normalizeInput } from '../../../../functions/domain/parsing.js';

// Longer than any date, number or name. It bounds the work of every pattern that reads a cell.
const MAX_VALUE_LENGTH = 80;
const MAX_EXCERPT_LENGTH = 40;
const NON_ASCII_PATTERN = /[^ -~]/;
const SEPARATOR_PATTERN = /[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g;
const MISSING_VALUES = new Set(['', '-', '--', '–', '—', '?', 'na', 'n/a', 'nan', 'null', 'none']);
const MAX_MISSING_VALUE_LENGTH = 4;

/** Returns the trimmed cell. An `index` that is null, or past the record's end, gives ''. */
export function getCell({ cells }, index) {
  return index === null ? '' : (cells[index] ?? '').trim();
}

export function isMissing(cell) {
  return cell.length <= MAX_MISSING_VALUE_LENGTH && MISSING_VALUES.has(cell.toLowerCase());
}

/** Returns `cell` in lower case, with ASCII digits and spaces. */
export function normalizeCell(cell) {
  const text = cell.slice(0, MAX_VALUE_LENGTH);
  return (NON_ASCII_PATTERN.test(text) ? normalizeInput(text) : text).toLowerCase();
}

/** 'Durée (min)' → 'duree min' */
export function toWords(text) {
  return text
    .slice(0, MAX_VALUE_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** 'Uchi-komi' → 'uchikomi'. Spellings of one name have the same key. */
export function toKey(text) {
  return toWords(text).replaceAll(' ', '');
}

/** 'durationMin' → 'duration Min' */
export function splitCamelCase(text) {
  return text.replace(/([a-z])([A-Z])/g, '$1 $2');
}

/** Splits a comma-separated vocabulary list. */
export function splitList(list) {
  return list.split(',').map((item) => item.trim());
}

/** Returns the start of `cell` on one line. */
export function toExcerpt(cell) {
  const characters = [...cell.slice(0, MAX_VALUE_LENGTH + 2).replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns { error } such as 'the duration is "DNF"', followed by `detail` if given. */
export function refuseCell(name, cell, detail) {
  if (cell === '') return { error: `it has no ${name}` };
  return { error: `the ${name} is "${toExcerpt(cell)}"${detail ? `, ${detail}` : ''}` };
}

/** Caches `compute(text)` unless it is undefined. A column repeats few values. */
export function memoizeByText(compute) {
  const resultsByText = new Map();
  return (text) => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(text);
    resultsByText.set(text, result);
    return result;
  };
}
