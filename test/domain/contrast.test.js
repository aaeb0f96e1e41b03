import { THEMES } from '../../functions/domain/constants';
import { BELT_COLORS, PALETTES } from '../../src/theme/palettes';

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEMES)('theme %s', (theme) => {
  const palette = PALETTES[theme];
  const computeLowestContrast = (color) =>
    Math.min(
      ...[palette.page, palette.surface, palette.raised].map((background) =>
        computeContrast(color, background),
      ),
    );

  test.each([
    ['text', 7],
    ['subtle', 7],
    ['brand', 4.5],
    ['good', 4.5],
    ['caution', 4.5],
    ['bad', 4.5],
    ['control', 3],
  ])('%s has a contrast of %d on every background', (role, minContrast) => {
    expect(computeLowestContrast(palette[role])).toBeGreaterThanOrEqual(minContrast);
  });

  test('button text has a contrast of 4.5 on the brand colour', () => {
    expect(computeContrast(palette.onBrand, palette.brand)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['focus', 'marker', 'medal'])('every %s colour has a contrast of 3', (group) => {
    expect(
      Object.values(palette[group]).filter((color) => computeLowestContrast(color) < 3),
    ).toEqual([]);
  });

  test.each([
    ['white', 3],
    ['black', 7],
  ])('the %s belt has a contrast of %d by its fill or its outline', (belt, minContrast) => {
    expect(
      Math.max(...Object.values(BELT_COLORS[belt]).map(computeLowestContrast)),
    ).toBeGreaterThanOrEqual(minContrast);
  });
});
