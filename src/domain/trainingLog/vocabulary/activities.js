// A keyword matches a whole word or, if it ends with *, the start of one.
import { isTypeOffered, toTypeFields } from '../../../../functions/domain/sports.js';
import { getChoices } from '../../../../functions/domain/records/session.js';
import { splitCamelCase, splitList, toWords } from '../cells/text.js';

function toAlternatives(keywords) {
  return splitList(keywords)
    .map(
      (keyword) => toWords(keyword).replaceAll(' ', ' ?') + (keyword.endsWith('*') ? '\\S*' : ''),
    )
    .join('|');
}

function compileKeywords(keywords) {
  return new RegExp(`(?:^| )(${toAlternatives(keywords)})(?: |$)`);
}

function compileTable(keywordsByValue) {
  return Object.entries(keywordsByValue).map(([value, keywords]) => ({
    value,
    pattern: compileKeywords(keywords),
  }));
}

const SPORT_TABLE = compileTable({
  judo: 'judo*, дзюдо, 柔道',
  bjj: 'bjj, jjb, jiu jitsu, no gi, gi, grappling',
  wrestling: 'wrestl*, lutte, ringen, lucha, борьба',
  sambo: 'sambo, самбо',
  mma: 'mma, mixed martial arts',
  kickboxing: 'kick box*, muay thai, thai box*, boxe thaï, k1',
  boxing: 'boxing, shadow box*, box training, boxe, boxen, boxeo, boks*, бокс',
  karate: 'karate',
  taekwondo: 'tae kwon do, tkd',
  other: 'martial arts, kampfsport, aikido, ju jitsu, ju jutsu, krav maga, kung fu',
});
const TYPE_TABLE = compileTable({
  randori: 'randori, spar, sparring, roll, rolls, rolling, open mat, live, kumite, shiai',
  uchikomi:
    'uchi komi*, nage komi*, drill*, pads, pad work, bag, bag work, mitts, sandsack, pratzen*',
  newaza: 'ne waza, ground*, positional',
  technique: 'techni*, técnica, kata, fundamentals, basics, tachi waza, seminar',
});
const FOCUS_TABLE = compileTable({
  mobility: 'mobili*, yoga, ioga, stretch*, pilates, flexibility, foam roll*, rehab, prehab',
  explosivity: 'explosiv*, plyo*, olympic lift*',
  hypertrophy: 'hypertroph*, body building',
  cardio: 'circuit*, cross fit, hiit, high intensity, wod, metcon',
  maxStrength: `strength, weight*, lift*, power lifting, gym, s&c, resistance, kettlebell*,
    calisthenics, muscu*, kraft*, fuerza, força, forza, pesas, kracht*, styrke*, siłow*,
    erősítő, силов*`,
});
const CARDIO_MODE_TABLE = compileTable({
  swim: `swim*, natation, natación, natação, nuoto, schwimm*, freiwasser*, zwem*, svøm*, simning,
    simbassäng, pływanie, úszás, плавание`,
  bike: `bike, biking, cycl*, ride, spin, spinning, mtb, vélo, vtt, rad, radfahr*, rennrad*, cicl*,
    bici*, pedalada, fiets*, cykling, inomhuscykling, sykling, kolarstwo, kerékpár*, вело*`,
  row: 'row, rowing, rower, erg, aviron, rameur, ruder*, remo, roeien, rodd, roing, гребля',
  run: `run, runs, running, jog*, treadmill, sprint*, trail, parkrun, fartlek, road work, course,
    lauf*, carrera, correr, cinta, corrida, esteira, corsa, tapis roulant, hardlo*, loopband, löp*,
    løp*, løb*, juoksu, bieg*, futás, бег`,
  other: `cardio, conditioning, endurance, kondition*, ausdauer*, walk*, hike, hiking, elliptical,
    interval*, stair*, skipping, jump rope, seilspringen, kardió,
    ski, skiing, snow*, skate, skating, kayak*, canoe*, paddl*, surf*,
    climb*, boulder*, soccer, football, basketball, volleyball, rugby, tennis, padel, squash,
    badminton, golf, multisport, marche, randonnée, gehen, wander*, camin*, gång, vandring, wandel*`,
});
// These outrank a cardio keyword: 'Kata course' is not a run.
const COMBAT_PATTERN = compileKeywords('randori, sparring, kata, uchi komi*, ne waza');
// These decide only where no table above matches: 'Strength training' is not a class.
const GYM_PATTERN = compileKeywords(`legs, leg day, push, pull, upper, lower, full body, total body,
  chest, arms, shoulders, core, abs, squat*, bench, deadlift*, power`);
const CLASS_PATTERN = compileKeywords(`training, class, club, practice, dojo, mat, lesson, private,
  squad, camp, grading, competition, comp, tournament, dual, turnier, wettkampf, entraînement,
  entrenamiento, treino`);
const REST_PATTERN = compileKeywords(`rest, off, holiday, vacation, sick, ill, injured, cancel*,
  no practice, no training, no class, repos, ruhe*, pause, frei, krank, urlaub, verletzt, descanso,
  riposo, rust*, vila, hvile*, отдых`);
const SUMMARY_PATTERN = new RegExp(
  `^(\\S+ ){0,2}(${toAlternatives(`total, totals, subtotal, sum, average, avg, mean, summe, gesamt,
    totaal, totale, totalt, moyenne, итого`)})( (\\d+|time|minutes|mins|hours|week.*|month.*))?$`,
);

function listMatches(table, words) {
  return table.filter(({ pattern }) => pattern.test(words)).map(({ value }) => value);
}

/** True for a name such as 'Club night', which tells neither a sport nor a type. */
export function isClassName(name) {
  return CLASS_PATTERN.test(toWords(name));
}

export function isRestName(name) {
  return REST_PATTERN.test(toWords(name));
}

/** True for 'Total' and 'Week 2 total', and false for 'Total body'. */
export function isSummaryName(name) {
  return SUMMARY_PATTERN.test(toWords(name));
}

/** Returns the combat sport that `text` names, or null. */
export function findSport(text) {
  return listMatches(SPORT_TABLE, toWords(text))[0] ?? null;
}

export function createTrainingChoices(sport, types = []) {
  const offeredTypes = types.filter((type) => isTypeOffered(sport, type));
  const typeFields = toTypeFields(offeredTypes.length > 0 ? offeredTypes : ['other']);
  return getChoices({ kind: 'training', sport, ...typeFields });
}

export function createGymChoices(focus = 'maxStrength') {
  return getChoices({ kind: 'gym', gymFocus: [focus] });
}

function createCardioChoices(cardioMode = 'other') {
  return getChoices({ kind: 'cardio', cardioMode });
}

/** Returns the choices of a session of which only the `kind` is known. */
export function createDefaultChoices(kind, sport) {
  if (kind === 'training') return createTrainingChoices(sport);
  return kind === 'gym' ? createGymChoices() : createCardioChoices();
}

/** Returns the session choices that an activity's `name` suggests, or null. */
export function proposeChoices(name, defaultSport) {
  const words = toWords(splitCamelCase(name));
  const [sport] = listMatches(SPORT_TABLE, words);
  const [focus] = listMatches(FOCUS_TABLE, words);
  const [cardioMode] = listMatches(CARDIO_MODE_TABLE, words);
  const types = listMatches(TYPE_TABLE, words);

  if (sport && (types.length > 0 || !focus)) return createTrainingChoices(sport, types);
  if (focus) return createGymChoices(focus);
  if (cardioMode && !COMBAT_PATTERN.test(words)) return createCardioChoices(cardioMode);
  if (types.length > 0) return createTrainingChoices(defaultSport, types);
  return GYM_PATTERN.test(words) ? createGymChoices() : null;
}
