import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findGroup, findHeading, findInput, findText, tapControls, tapRpe } from './support/ui.mjs';

let athlete;
let phone;
let page;

test.beforeEach(async ({ createAccount, openPhone }) => {
  athlete = await createAccount();
  phone = await openPhone(athlete, { ...THURSDAY_EVENING, now: '2026-03-05T16:44:00Z' });
  page = phone.page;
});

test.describe('300 minutes from 15:40, logged at 16:44,', () => {
  test.beforeEach(async () => {
    await tapControls(page, 'Log a session', /^Randori/, /^Start time/);
    await phone.submitPicker('15:40');
    await findInput(page, 'Duration in minutes').fill('300');
    await tapRpe(page, 2);
    await tapControls(page, 'Save');
  });

  test('is corrected to 30 minutes by one button', async () => {
    await tapControls(page, '30 min from 15:40');
    await expect(findGroup(page, 'Load 60: 30 min × RPE 2')).toBeVisible();
  });

  test('is not questioned again once kept', async ({ readRecords }) => {
    await tapControls(page, 'Keep as entered', 'Edit');
    await tapRpe(page, 3);
    await tapControls(page, 'Save');
    await expect.poll(() => readRecords('sessions', athlete)).toMatchObject([{ load: 900 }]);
  });
});

test.describe('after a live swim of 20 minutes', () => {
  test.beforeEach(async () => {
    await tapControls(page, 'Start', /^Cardio/, 'Swim');
    await page.clock.fastForward('20:00');
    await tapRpe(page, 5);
  });

  test('a distance of 800 is offered as metres', async ({ readRecords }) => {
    await findInput(page, 'Distance in km').fill('800');
    await tapControls(page, 'Finish');
    await expect(findHeading(page, 'Did you mean 800 m?')).toBeVisible();
    await tapControls(page, '800 m');
    await expect.poll(() => readRecords('sessions', athlete)).toMatchObject([{ distanceKm: 0.8 }]);
  });

  test('a distance past the limit is offered as metres', async () => {
    await findInput(page, 'Distance in km').fill('1500');
    await tapControls(page, 'Finish', 'Did you mean 1,500 m?', 'Finish');
    await expect(findText(page, '1,500 m')).toBeVisible();
  });

  test('90 minutes typed on the saved screen can move the start back', async ({ readRecords }) => {
    await tapControls(page, 'Finish');
    await findInput(page, 'Duration in minutes').fill('90');
    await page.keyboard.press('Enter');
    await tapControls(page, /^90 min from 15:3/);

    await expect.poll(() => readRecords('sessions', athlete)).toMatchObject([{ load: 450 }]);
    const [session] = await readRecords('sessions', athlete);
    expect(session.startedAt).toBeLessThan(Date.parse('2026-03-05T15:40Z'));
  });
});
