import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findText } from './support/ui.mjs';

const OVERDUE_INJURY = { onsetDate: '2026-02-10', expectedReturn: '2026-03-04' };

test('a double tap on Yes heals one injury', async ({ createAccount, openPhone, readRecords }) => {
  const athlete = await createAccount({
    injuries: [OVERDUE_INJURY, { ...OVERDUE_INJURY, bodyPart: 'ankle', onsetDate: '2026-02-01' }],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await expect(findText(page, 'Left knee healed?')).toBeVisible();
  await findControl(page, 'Yes, it has healed').dblclick({ delay: 60 });

  await expect
    .poll(() => readRecords('injuries', athlete))
    .toContainEqual(expect.objectContaining({ bodyPart: 'knee', healedDate: '2026-03-05' }));
  await expect(findText(page, 'Left ankle healed?')).toBeVisible();
});
