export const VISIBLE_NAMES = [
  '山田\u3000花子',
  'Zoë O’Neil',
  'علی\u200cرضا',
  'सीता',
  '👩‍👩‍👧',
  '🥋🥋',
  '−63',
];

export const MULTILINE_NAMES = [
  '\n'.repeat(10),
  '\r\n',
  '\t',
  '\v',
  '\u0085',
  '\u2028',
  ' \u2029 ',
].map((gap) => `Mei${gap}Ito`);

export const INVISIBLE_NAMES = [
  '\u00a0',
  '\u00ad',
  '\u200b',
  '\u2060',
  '\u2800',
  '\u3164',
  '\ufe0f',
  '\u{e0041}',
].map((character) => character.repeat(2));
