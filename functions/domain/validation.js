// Each validator takes a form's values and returns { value } or { errors: { [field]: message } }.
import { findLatestDate } from './dates.js';
import { parseEmail } from './parsing.js';

export const NULL_RESULT = { value: null };

/** Combines { [field]: { value } | { error } } into { value } or { errors }. */
export function combineResults(resultsByField) {
  const value = {};
  const errors = {};
  for (const field of Object.keys(resultsByField)) {
    const result = resultsByField[field];
    if (result.error) errors[field] = result.error;
    else value[field] = result.value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { value };
}

export function requireChoice(value, options, error) {
  return options.includes(value) ? { value } : { error };
}

export function requireRating(value, { min, max }, error) {
  return Number.isInteger(value) && value >= min && value <= max ? { value } : { error };
}

/** `savedDates` have already begun somewhere, even if they are after `today` in this time zone. */
export function requirePastDate(date, today, savedDates = []) {
  if (!date) return { error: 'Choose a date.' };
  const latestDate = findLatestDate([today, ...savedDates]);
  return date > latestDate ? { error: 'This date is in the future.' } : { value: date };
}

export function validateEmailForm(form) {
  return combineResults({ email: parseEmail(form.email) });
}
