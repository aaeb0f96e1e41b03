/**
 * Emulates a system text size of 200%, which a browser does not have, with the per-size limits of
 * getMaxFontScale in src/theme/typography.js. Returns a function that restores the sizes.
 */
export async function enlargeText(page) {
  await page.evaluate(() => {
    const elements = [
      ...document.querySelectorAll('[dir="auto"], [dir="auto"] > span, input, textarea'),
    ];
    const isFixedSize = (element) =>
      element.closest('a[role="tab"]') || getComputedStyle(element).fontFamily.includes('ionicons');
    const sizes = elements
      .filter((element) => !isFixedSize(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          cssText: element.style.cssText,
          fontSize: parseFloat(fontSize),
          lineHeight: parseFloat(lineHeight),
        };
      });
    for (const { element, fontSize, lineHeight } of sizes.filter((size) => size.fontSize < 50)) {
      const scale = fontSize >= 20 ? 1.3 : 2;
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
    window.restoreTextSize = () =>
      sizes.forEach(({ element, cssText }) => (element.style.cssText = cssText));
  });
  return () => page.evaluate(() => window.restoreTextSize());
}
