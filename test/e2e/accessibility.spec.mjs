import { AxeBuilder } from '@axe-core/playwright';
import { DEMO_LOGINS } from '../../dev/demo/logins.mjs';
import { expect, test } from './support/fixtures.mjs';
import { SCREENS_BY_LOGIN, visitScreens } from './support/screens.mjs';
import { enlargeText } from './support/textScale.mjs';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' };

test.describe.configure({ timeout: 600_000 });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Lists the controls that lack a role, a name or a 44-point target. */
function listDeficientControls(page) {
  return page.evaluate(() => {
    const hasPointer = (element) => getComputedStyle(element).cursor === 'pointer';
    const isInput = (element) => element.matches('input, textarea, [role="slider"]');
    return [...document.querySelectorAll('body *')]
      .filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="slider"] *'),
      )
      .filter(
        (element) =>
          isInput(element) || (hasPointer(element) && !hasPointer(element.parentElement)),
      )
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        const hasRole = isInput(element) || element.role;
        const hasName = /[\p{L}\d]/u.test(element.ariaLabel ?? element.textContent);
        return !hasRole || !hasName || Math.round(Math.min(width, height)) < 44;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** Lists the text that is cut off by, or reaches past, the left or right edge of the screen. */
function listClippedText(page) {
  return page.evaluate(() => {
    const isInCarousel = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInCarousel(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (element) =>
          element.checkVisibility() &&
          !element.closest('[aria-hidden="true"]') &&
          !isInCarousel(element),
      )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => element.textContent);
  });
}

for (const [loginName, screens] of Object.entries(SCREENS_BY_LOGIN)) {
  test(`every screen of the "${loginName}" login is accessible on a small phone`, async ({
    openPhone,
  }) => {
    const { page } = await openPhone(DEMO_LOGINS[loginName], SMALL_PHONE);

    await visitScreens(page, screens, async (screenName) => {
      expect.soft(await listSeriousViolations(page), `${screenName}: axe`).toEqual([]);
      expect.soft(await listDeficientControls(page), `${screenName}: controls`).toEqual([]);
      const restoreTextSize = await enlargeText(page);
      expect.soft(await listClippedText(page), `${screenName}: text at 200%`).toEqual([]);
      await restoreTextSize();
    });
  });
}

test('a name of one 60-letter word stays on the screen', async ({ createAccount, openPhone }) => {
  const displayName = 'W'.repeat(60);
  const coach = await createAccount({ displayName, teamName: displayName.slice(0, 40) });
  await createAccount({ displayName, memberOf: coach.team });
  const { page } = await openPhone(coach, SMALL_PHONE);
  const screens = {
    Dashboard: [],
    Athlete: [/^WWW/],
    Team: ['Manage team'],
    Settings: ['Settings'],
  };

  await visitScreens(page, screens, async (screenName) => {
    expect.soft(await listClippedText(page), screenName).toEqual([]);
  });
});
