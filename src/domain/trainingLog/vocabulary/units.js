import { splitList } from '../cells/text.js';

export const SECONDS_PER_UNIT = { days: 86_400, hours: 3600, minutes: 60, seconds: 1 };

const DURATION_UNIT_NAMES = {
  days: 'd',
  hours: `h, hr, hrs, hour, hours, heure, heures, st, std, stunde, stunden, hora, horas, ora, ore,
    u, uur, t, tim, timer, timmar, godz, ч, 時間, 小时, 시간`,
  minutes: `m, mn, min, mins, minute, minutes, minuten, minuto, minutos, minuti, minuter, minutter,
    ', ’, ′, м, мин, 分, 分钟, 분`,
  seconds:
    's, sec, secs, second, seconds, secondes, sek, sekunden, seg, segundos, ", с, сек, 秒, 초',
};

const DURATION_UNITS_BY_NAME = new Map(
  Object.entries(DURATION_UNIT_NAMES).flatMap(([unit, names]) =>
    splitList(names).map((name) => [name, unit]),
  ),
);

/** Returns a key of SECONDS_PER_UNIT for a lower-case `name`, or undefined. */
export function findDurationUnit(name) {
  return DURATION_UNITS_BY_NAME.get(name);
}
