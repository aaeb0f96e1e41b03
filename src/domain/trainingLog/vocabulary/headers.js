import { DISTANCE_UNITS, findUnit } from '../../../../functions/domain/units.js';
import { splitCamelCase, splitList, toKey, toWords } from '../cells/text.js';
import { findDurationUnit } from './units.js';

// These name a duration in some files, and a clock time in others.
const TIME_NAMES = 'time, temps, zeit, tiempo, tempo, tijd, tid, aika, czas, čas, время, タイム';

export const STRAVA_DATE_NAMES = `activity date, date de l'activité, aktivitätsdatum,
  fecha de la actividad, data da atividade, data dell'attività, datum van activiteit`;
export const ELAPSED_TIME_NAMES = `elapsed time, temps écoulé, verstrichene zeit,
  tiempo transcurrido, tempo decorrido, tempo complessivo, verstreken tijd`;

// The header names of each role, likeliest first, without their units.
const NAMES_BY_ROLE = {
  date: `date, ${STRAVA_DATE_NAMES}, workout date, session date, training date, start date,
    date time, datum, dato, data, fecha, päivämäärä, дата, 日付, day, workout day, jour, tag, día,
    dag, when, workout start time, start time, start, started, started at, start date time, timestamp, end date time`,
  year: 'year, jahr, année, año, ano',
  month: 'month, monat, mois, mes',
  startTime: `start time, start, started, from, begin, time of day, début, heure, beginn, uhrzeit,
    startzeit, von, hora, inicio, ora, ${TIME_NAMES}`,
  end: 'end time, end date time, end, ended, ended at, finish, finish time, to, until, fin, ende, bis',
  duration: `duration, workout duration, session duration, minutes, mins, min, durée, dauer,
    trainingsdauer, how long, practice length,
    duración, duração, durata, duur, varighet, varighed, varaktighet, kesto, czas trwania,
    длительность, продолжительность, minuten, minutos, minuti, minuter, minutter, hours, hrs,
    heures, stunden, horas, mat time, mat hours, training time, total time, time spent,
    session length, length, ${TIME_NAMES}, ${ELAPSED_TIME_NAMES}, moving time, seconds`,
  hours: 'hours, hrs, h, heures, stunden, horas',
  rpe: `rpe, session rpe, perceived exertion, perceived effort, rate of perceived exertion,
    rating of perceived exertion, effort, exertion, effort ressenti, effort perçu,
    gefühlte anstrengung, anstrengung, belastung, esfuerzo percibido, esfuerzo, esforço percebido, esforço,
    sforzo percepito, sforzo, ervaren inspanning, pse, intensity, intensité, intensität, intensidad,
    intensidade, difficulty, how hard, srpe`,
  activity: `activity type, activity, activity names, session type, workout type, training type,
    class type, practice type, type, session, workout, training, class, practice, kind,
    category, what, workout name,
    type d'activité, activité, séance, entraînement, nom de l'entraînement, aktivitätstyp,
    aktivitätsart, aktivität, einheit, art, typ, tipo de actividad, actividad, tipo de atividade,
    atividade, treino, tipo di attività, attività, tipo, activiteittype, activiteit, aktivitetstyp,
    aktivitetstype, aktivitet, тип, sport, sportart, discipline, exercise, title, activity name,
    name`,
  sport: 'sport, martial art, discipline, style, sportart, deporte',
  title: `title, titel, titre, título, titolo, activity name, nom de l'activité, name der aktivität,
    name`,
  distance: `distance, distanz, strecke, distancia, distanza, afstand, distans, distanse, dystans,
    расстояние, km, kilometres, kilometers, miles, mileage, metres, meters`,
  rounds: 'rounds, sparring rounds, rolls, runden',
  notes: `workout notes, notes d'entraînement, workout-notizen, activity description,
    description de l'activité, aktivitätsbeschreibung, notes, note, comments, comment, description,
    remarks, details, commentaire, commentaires, remarques, notizen, notiz, kommentar, bemerkung,
    bemerkungen, notas, comentarios, observações, opmerkingen, notater, заметки`,
  athlete: `athlete, athlete name, player, player name, judoka, fighter, student, athlete id,
    player id, athlet, atleta, name`,
  exercise: "exercise name, exercise title, exercise, nom de l'exercice, name der übung",
  setOrder: 'set order, set index, set, ordre de la série, reihenfolge festlegen',
  setCount: 'sets',
  weight: 'weight, kg, lb, lbs, poids, gewicht, peso',
  reps: 'reps, repetitions, wiederh, wiederholungen, repeticiones',
  setSeconds: 'seconds, duration seconds, secondes, sekunden',
};

const KEYS_BY_ROLE = Object.entries(NAMES_BY_ROLE).map(([role, names]) => [
  role,
  splitList(names).map(toKey),
]);
const TIME_KEYS = splitList(TIME_NAMES).map(toKey);
const QUALIFIER_PATTERN = /^(\d+|in|en|out|of|kg|lbs?|utc|gmt|local|h*m*s*)$/;

export const ROLES = Object.keys(NAMES_BY_ROLE);

/** 'durationMin' and 'DURATIONMIN' → ['duration', 'min'] */
function listWords(name) {
  return toWords(splitCamelCase(name))
    .replace(/^(duration|distance)(?=\w\w)/, '$1 ')
    .split(' ');
}

function isQualifier(word) {
  return QUALIFIER_PATTERN.test(word) || findDurationUnit(word) || findUnit(DISTANCE_UNITS, word);
}

/**
 * Returns { words, key, isTime, ranksByRole } for a header. `ranksByRole` has the roles that `name`
 * can stand for, and 0 is the likeliest name of a role.
 */
export function describeHeader(name) {
  const key = toKey(name);
  const [firstWord, ...otherWords] = listWords(name.split(/[([]/)[0]);
  // 'Min HR' is a heart rate, not minutes with a unit.
  const nameWords =
    firstWord === 'min' ? otherWords : otherWords.filter((word) => !isQualifier(word));
  const keyWithoutUnit = [firstWord, ...nameWords].join('');

  const ranksByRole = {};
  for (const [role, keys] of KEYS_BY_ROLE) {
    const rank = keys.findIndex((roleKey) => roleKey === key || roleKey === keyWithoutUnit);
    if (rank !== -1) ranksByRole[role] = rank;
  }
  return { words: listWords(name), key, isTime: TIME_KEYS.includes(keyWithoutUnit), ranksByRole };
}
