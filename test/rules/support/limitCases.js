// 1 to 4 bytes in UTF-8, an emoji sequence of 5 code points, and a combining accent.
const TEXT_SAMPLES = ['a', 'ж', '柔', '🥋', '👩‍👩‍👧', 'e\u0301'];

function buildTextCases({ min, max }, isSingleLine) {
  const buildTexts = (length) => [
    ...TEXT_SAMPLES.map((sample) => [...sample.repeat(length)].slice(0, length).join('')),
    ...(isSingleLine ? [] : [`a${'\n'.repeat(length - 2)}a`]),
  ];
  return {
    valid: ['🥋'.repeat(min), ...buildTexts(max)],
    invalid: [...(min > 0 ? ['', ' \n'] : []), ...buildTexts(max + 1)],
  };
}

/** Returns { valid, invalid } values around the limit of a field definition, or null for no limit. */
export function buildLimitCases({ options, itemOptions, range, length, isSingleLine }) {
  if (options) return { valid: options, invalid: ['unknown', null] };
  if (itemOptions) {
    return {
      valid: [itemOptions, ...itemOptions.map((item) => [item])],
      invalid: [[], ['unknown']],
    };
  }
  if (range) {
    const { min, max } = range;
    return { valid: [min, max], invalid: [min - 1, max + 1, min + 0.5] };
  }
  return length ? buildTextCases(length, isSingleLine) : null;
}
