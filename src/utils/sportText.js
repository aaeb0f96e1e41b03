import { getSportLabel, getTrainingTypeLabels } from '../../functions/domain/sports';
import { toOptions } from './options';
import { formatTrainingTypes } from './sessionText';

const EXAMPLE_TYPE_COUNT = 3;

const TYPE_DESCRIPTIONS = {
  randori: 'Live rounds',
  uchikomi: 'Repetition work',
  newaza: 'From set positions',
  technique: 'Learning skills',
  other: 'Anything else',
};
const JUDO_TYPE_DESCRIPTIONS = {
  ...TYPE_DESCRIPTIONS,
  randori: 'Free sparring',
  uchikomi: 'Throw-entry reps',
  newaza: 'Groundwork',
  technique: 'Learning, drilling',
};

// Words that a speech recognizer would otherwise mishear.
const VOCABULARY_BY_SPORT = {
  judo: ['randori', 'uchi-komi', 'newaza', 'ippon', 'waza-ari', 'shido', 'kuzushi'],
  bjj: ['gi', 'no-gi', 'kimura', 'omoplata', 'de la Riva', 'berimbolo'],
  wrestling: ['underhook', 'whizzer', 'par terre'],
  sambo: ['sambo', 'kurtka', 'kneebar'],
  mma: ['underhook', 'kimura', 'southpaw'],
  boxing: ['southpaw', 'uppercut', 'shadowboxing'],
  kickboxing: ['Muay Thai', 'teep', 'southpaw'],
  karate: ['kata', 'kumite', 'kihon'],
  taekwondo: ['poomsae', 'kyorugi', 'dobok'],
};

/** Returns [{ value, label, description }] for the types that `sport` offers. */
export function listTypeOptions(sport) {
  const descriptions = sport === 'judo' ? JUDO_TYPE_DESCRIPTIONS : TYPE_DESCRIPTIONS;
  return toOptions(getTrainingTypeLabels(sport)).map((option) => ({
    ...option,
    description: descriptions[option.value],
  }));
}

/** 'Randori, uchi-komi, newaza' for one sport, or 'BJJ, Boxing' for several. */
export function describeTraining(sports) {
  if (sports.length > 1) return sports.map(getSportLabel).join(', ');
  const [sport] = sports;
  const types = Object.keys(getTrainingTypeLabels(sport));
  return formatTrainingTypes(sport, types.slice(0, EXAMPLE_TYPE_COUNT));
}

export function listDictationVocabulary(sports) {
  return [...new Set(sports.flatMap((sport) => VOCABULARY_BY_SPORT[sport] ?? []))];
}
