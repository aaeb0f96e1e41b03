import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { expectNoText, expectText } from '../support/app';
import { fastForward } from '../support/device';
import { expectElement } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

setUpFlowTests();

describe('Home left open into Monday', () => {
  beforeEach(() => {
    setClock('2026-03-08T23:50');
    return launchAthlete({
      sessions: [{ localDate: '2026-03-08' }],
      checkIns: [{ date: '2026-03-08' }],
    });
  });

  test('starts a new week', async () => {
    expectElement('group', /^This week: 360 load/);
    await fastForward(20 * MS_PER_MINUTE);
    expectElement('group', /^This week: 0 load/);
  });

  test('asks for a check-in', async () => {
    expectNoText('How are you today?');
    await fastForward(20 * MS_PER_MINUTE);
    expectText('How are you today?');
  });
});
