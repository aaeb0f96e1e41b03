import { splitList, toKey } from '../cells/text.js';

// The starts of each month's names, in the languages of Western and Central Europe, Turkish and Russian.
const MONTH_PATTERNS = [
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
  'nov, lis, marras, kas, ноя',
  'dec, dez, dic, des, gru, joulu, ara, дек',
].map((list) => new RegExp(`^(${splitList(list).map(toKey).join('|')})`));

/** Returns 1 to 12 for a `word` from toWords, or 0. The last match wins: 'marras' is not March. */
export function findMonth(word) {
  return MONTH_PATTERNS.findLastIndex((pattern) => pattern.test(word)) + 1;
}
