// Matching that ignores letter case, accents, hyphens, apostrophes and spaces.

const IGNORED_PATTERN = /[\u0300-\u036f\s\u00ad\u2010-\u2015\u2212'‘’ʼ-]/g;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
// Short enough for the match to begin on the first line of a row on a small phone.
const MAX_PREFIX_LENGTH = 20;

export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns a normalizeText that normalizes each distinct text once. */
export function createCachedNormalizer() {
  const normalizedTexts = new Map();
  return (text) => {
    if (!normalizedTexts.has(text)) normalizedTexts.set(text, normalizeText(text));
    return normalizedTexts.get(text);
  };
}

const normalizeCharacter = createCachedNormalizer();

/** Returns the normalized words of `searchText`. */
export function listSearchTerms(searchText) {
  return searchText.split(/\s+/).map(normalizeText).filter(Boolean);
}

/** Keeps the last whole words of `characters` that fit in MAX_PREFIX_LENGTH. */
function truncatePrefix(characters) {
  if (characters.length <= MAX_PREFIX_LENGTH) return characters.join('');
  const prefix = characters.slice(-MAX_PREFIX_LENGTH).join('');
  return `…${prefix.replace(/^\S* /, '')}`;
}

/** Splits `text` as { prefix, match, suffix } at the normalized `term`, or returns null. */
export function findExcerpt(text, term) {
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ')];
  const normalizedParts = characters.map(normalizeCharacter);
  const termIndex = normalizedParts.join('').indexOf(term);
  if (termIndex === -1) return null;

  // For each code unit of the normalized text, the index of the character that it came from.
  const sourceIndexes = normalizedParts.flatMap((part, index) => Array(part.length).fill(index));
  const startIndex = sourceIndexes[termIndex];
  const endIndex = sourceIndexes[termIndex + term.length - 1] + 1;
  return {
    prefix: truncatePrefix(characters.slice(0, startIndex)),
    match: characters.slice(startIndex, endIndex).join(''),
    suffix: characters.slice(endIndex).join(''),
  };
}
