import { createHash } from 'node:crypto';
import { LIMITS } from '../../functions/domain/constants.js';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  findLatestDate,
  shiftWeek,
} from '../../functions/domain/dates.js';
import { sumMinutes } from '../../functions/domain/load.js';
import { groupBy } from '../../functions/domain/math.js';
import { createStart, getMinuteOfDay } from '../../src/domain/sessionTime.js';

const DAY_END_MINUTE = 20 * 60;

/** 'Anna Berg' → 'anna-berg'. A name that loses characters gets a hash, to keep it distinct. */
function toSlug(name) {
  const normalizedName = name.normalize('NFKC').toLowerCase();
  const slug = normalizedName.replace(/[^a-z0-9]+/g, '-');
  if (/^[a-z0-9 ]+$/.test(normalizedName)) return slug;
  const hash = createHash('sha256').update(normalizedName).digest('hex').slice(0, 6);
  return `${slug}-${hash}`.replace(/^-+/, '');
}

function formatTime(minuteOfDay) {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** A log has no clock times, so the sessions of a day run back to back until `endMinute`. */
function scheduleDay(rows, { localDate, endMinute }) {
  let nextMinute = Math.max(0, endMinute - sumMinutes(rows));
  return rows.map(({ durationMin, rpe }) => {
    const time = formatTime(Math.min(nextMinute, endMinute));
    nextMinute += durationMin;
    return { kind: 'training', judoType: 'other', localDate, time, durationMin, rpe };
  });
}

/**
 * Turns the rows of the log named `logName` into seedAccount options: { coach, athletes }.
 * Every date moves by the same `weekCount`, the largest that starts no session after `now`.
 */
export function planImport({ logName, rows, now }) {
  const currentStart = createStart(now);
  const today = currentStart.localDate;
  const lastDate = findLatestDate(rows.map((row) => row.date));
  const weekCount = Math.floor(countDaysBetween(lastDate, today) / DAYS_PER_WEEK);

  const scheduleRows = (athleteRows) =>
    [...groupBy(athleteRows, (row) => row.date)].flatMap(([date, dayRows]) => {
      const localDate = shiftWeek(date, weekCount);
      const endMinute =
        localDate === today
          ? Math.min(DAY_END_MINUTE, getMinuteOfDay(currentStart))
          : DAY_END_MINUTE;
      return scheduleDay(dayRows, { localDate, endMinute });
    });

  const logSlug = toSlug(logName);
  const rowsByUid = groupBy(rows, (row) => `${toSlug(row.athlete)}.${logSlug}`);
  return {
    weekCount,
    coach: {
      uid: `coach.of.${logSlug}`,
      displayName: 'Squad coach',
      teamName: [...`Squad: ${logName}`].slice(0, LIMITS.teamName.max).join(''),
    },
    athletes: [...rowsByUid].map(([uid, athleteRows]) => ({
      uid,
      displayName: athleteRows[0].athlete,
      sessions: scheduleRows(athleteRows),
    })),
  };
}
