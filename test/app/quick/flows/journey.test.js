import { getInput, tapControls } from '../support/app';
import { getControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

setUpFlowTests();

beforeEach(async () => {
  await launchAthlete({
    competitions: [{ name: 'Spring Cup' }],
    injuries: [{ onsetDate: '2026-02-01', status: 'healed', healedDate: '2026-02-10' }],
  });
  await tapControls('Journey');
});

test('a row opens its competition', async () => {
  await tapControls(/^Spring Cup/);
  expect(getInput('Event name')).toHaveDisplayValue('Spring Cup');
});

test('a row opens its injury', async () => {
  await tapControls(/^Back from injury/);
  expect(getControl('Healed')).toBeChecked();
});
