import { splitList, toKey } from '../cells/text.js';

// The starts of each month's names, in the languages of Western and Central Europe, Turkish and Russian.
const MONTH_PREFIXES = [
  'jan, ene, gen, sty, tammi, oca, янв',
  'feb, fév, lut, helmi, şub, фев',
  'mar, mrz, mrt, maa, мар',
  'apr, avr, abr, kwi, huhti, nis, апр',
  'may, mai, mag, mei, maj, touko, май, мая',
  'jun, juin, giu, cze, kesä, haz, июн',
  'jul, juil, lug, lip, heinä, tem, июл',
  'aug, aoû, ago, sie, elo, ağu, авг',
  'sep, set, wrz, syys, eyl, сен',
  'oct, okt, ott, out, paź, loka, eki, окт',
  'nov, lis, kas, ноя',
  'dec, dez, dic, des, gru, joulu, ara, дек',
];

const MONTH_PATTERN = new RegExp(
  `^(?:${MONTH_PREFIXES.map((list) => `(${splitList(list).map(toKey).join('|')})`).join('|')})`,
);

/** Returns 1 to 12 for a `word` from toWords, or 0. */
export function findMonth(word) {
  // Finnish November starts like March.
  if (word.startsWith('marras')) return 11;
  const match = word.match(MONTH_PATTERN);
  return match ? match.lastIndexOf(match[0]) : 0;
}
