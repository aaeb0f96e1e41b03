import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, getMonday, getWeekEnd } from '../../functions/domain/dates';
import { applyDatePattern } from './datePattern';

let is24HourClock = true;

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Formats a YYYY-MM-DD or YYYY-MM string with a pattern of applyDatePattern. */
export function formatDate(date, pattern = 'd MMM yyyy') {
  return applyDatePattern(parseISO(date), pattern);
}

/** Adds the year to `pattern` unless it is the current year. */
export function formatNearDate(date, today, pattern) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
}

/** 'Today', 'Yesterday' or 'Tue 3 Mar' */
export function formatDay(date, today) {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    formatNearDate(date, today, 'EEE d MMM')
  );
}

/** Like formatDay, but 'Last Thursday' for 2 to 7 days ago. */
export function formatRecentDay(date, today) {
  const dayCount = countDaysBetween(date, today);
  return dayCount >= 2 && dayCount <= 7
    ? `Last ${formatDate(date, 'EEEE')}`
    : formatDay(date, today);
}

/** 'Today', 'Yesterday' or '9 days ago' */
export function formatDaysAgo(date, today) {
  const dayCount = Math.max(0, countDaysBetween(date, today));
  return ['Today', 'Yesterday'][dayCount] ?? `${dayCount} days ago`;
}

/** '2–8 Mar' or '23 Feb – 1 Mar' */
export function formatWeekRange(monday, today) {
  const sunday = getWeekEnd(monday);
  const isSameMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return (
    formatDate(monday, isSameMonth ? 'd–' : 'd MMM – ') + formatNearDate(sunday, today, 'd MMM')
  );
}

/** 'This week', 'Last week' or the date range */
export function formatWeek(monday, today) {
  const weeksAgo = countDaysBetween(monday, getMonday(today)) / 7;
  return ['This week', 'Last week'][weeksAgo] ?? formatWeekRange(monday, today);
}

/** Sets the format of every later formatClockTime call. ClockProvider passes the phone's setting. */
export function setClockFormat({ uses24HourClock }) {
  is24HourClock = uses24HourClock;
}

/** 1110 → '18:30' or '6:30 PM' */
export function formatClockTime(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = padTwoDigits(minuteOfDay % 60);
  if (is24HourClock) return `${padTwoDigits(hour)}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** '59:48' or '1:30:00' */
export function formatElapsed(elapsedMs) {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** 445 → '7:25' */
export function formatSeconds(seconds) {
  return formatElapsed(Math.round(seconds) * 1000).replace(/^0/, '');
}
