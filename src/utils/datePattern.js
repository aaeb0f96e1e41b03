// The part of date-fns's `format` that the app uses. The whole function adds its locale and every
// token to the bundle.
import { WEEKDAY_NAMES } from '../../functions/domain/labels';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
// Quoted text, or a run of one letter.
const TOKEN_PATTERN = /'([^']*)'|([a-zA-Z])\2*/g;

function getWeekdayName(date) {
  // getDay() is 0 for Sunday, which is last in WEEKDAY_NAMES.
  return WEEKDAY_NAMES.at(date.getDay() - 1);
}

const TOKEN_FORMATTERS = {
  d: (date) => date.getDate(),
  EEE: (date) => getWeekdayName(date).slice(0, 3),
  EEEE: getWeekdayName,
  MMM: (date) => MONTH_NAMES[date.getMonth()].slice(0, 3),
  MMMM: (date) => MONTH_NAMES[date.getMonth()],
  yyyy: (date) => String(date.getFullYear()).padStart(4, '0'),
};

/** Formats a Date in local time. `pattern` takes the keys of TOKEN_FORMATTERS and 'quoted text'. */
export function applyDatePattern(date, pattern) {
  return pattern.replace(TOKEN_PATTERN, (token, quotedText) => {
    if (quotedText !== undefined) return quotedText;
    if (!(token in TOKEN_FORMATTERS))
      throw new RangeError(`Unsupported token "${token}" in pattern "${pattern}".`);
    return TOKEN_FORMATTERS[token](date);
  });
}
